import type {ChainLink} from '../../../contract/approval-chains.ts';
import {pathToTop, type Department} from '../../../contract/departments.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {RequestRow, StepRow} from '../../schema/tables/approvals.ts';

export type Person = Pick<
  MemberRow,
  'id' | 'display_name' | 'manager_id' | 'department_id' | 'active' | 'user_id'
>;

/** Everyone that a request's chain can reach. */
export interface Staff {
  people: Map<string, Person>;
  administrators: Person[];
  departments: ReadonlyMap<string, Department>;
}

/** The people who could decide today. */
export interface Deciding {
  staff: Staff;
  /** Today's substitute of each member who has one. */
  substitutes: Map<string, string>;
}

export type PlannedStep = Pick<StepRow, 'link' | 'kind' | 'asked_ids'>;

type Asking = Pick<RequestRow, 'requester_id' | 'assignee_ids' | 'chain'>;

type DecidedStep = Pick<StepRow, 'link' | 'approver_id' | 'decided_by'>;

export const managerAlone: ChainLink[] = [{kind: 'manager', member_id: null}];

function managerOf({people}: Staff, person?: Person): Person | undefined {
  return people.get(person?.manager_id ?? '');
}

/** The nearest head at or above a person's department, other than themselves. */
export function headAbove(
  departments: Staff['departments'],
  person?: Person,
): string | undefined {
  return pathToTop(departments, person?.department_id ?? null)
    .flatMap(({head_id}) => head_id ?? [])
    .find(id => id !== person?.id);
}

function approverOf(
  {kind, member_id}: ChainLink,
  requesterId: string,
  staff: Staff,
): Person | undefined {
  const requester = staff.people.get(requesterId);
  const manager = managerOf(staff, requester);
  return {
    manager,
    managers_manager: managerOf(staff, manager),
    department_head: staff.people.get(
      headAbove(staff.departments, requester) ?? '',
    ),
    member: staff.people.get(member_id ?? ''),
    admin: undefined,
  }[kind];
}

/** Nobody decides their own request, or a task that is assigned to them. */
export function ownersOf({requester_id, assignee_ids}: Asking): string[] {
  return [requester_id, ...assignee_ids];
}

function walk(
  request: Asking,
  decided: DecidedStep[],
  {staff, substitutes}: Deciding,
  isPresent: (person: Person) => boolean,
): PlannedStep[] {
  const owners = ownersOf(request);
  const canDecide = (person: Person): boolean =>
    !owners.includes(person.id) && isPresent(person);
  const asked = new Set(
    decided.flatMap(step => [step.approver_id, step.decided_by]),
  );
  const isAwayWithoutCover = ({id}: Person): boolean => {
    const substitute = substitutes.get(id);
    return (
      substitute !== undefined &&
      (owners.includes(substitute) || asked.has(substitute))
    );
  };
  const steps: PlannedStep[] = [];
  const first = (decided.at(-1)?.link ?? -1) + 1;
  for (const [link, chainLink] of [...request.chain.entries()].slice(first)) {
    const approver = approverOf(chainLink, request.requester_id, staff);
    const isFilled = approver !== undefined && canDecide(approver);
    if (isFilled && asked.has(approver.id)) {
      continue;
    }
    const administrators = staff.administrators
      .filter(person => canDecide(person) && !asked.has(person.id))
      .map(person => person.id)
      .filter(id => id !== approver?.id);
    // Each earlier step that is open to several administrators takes one of them.
    const taken = steps.filter(step => step.asked_ids.length > 1).length;
    if (isFilled) {
      const cover = isAwayWithoutCover(approver) ? administrators : [];
      steps.push({
        link,
        kind: chainLink.kind,
        asked_ids: [approver.id, ...cover],
      });
      asked.add(approver.id);
    } else if (administrators.length > taken) {
      steps.push({link, kind: 'admin', asked_ids: administrators});
      if (administrators.length === 1) {
        administrators.forEach(id => asked.add(id));
      }
    }
  }
  return steps;
}

const hasJoined = (person: Person): boolean =>
  person.active && person.user_id !== null;

const isInvited = (person: Person): boolean => person.active;

/**
 * The steps still to be taken, as the organisation stands now. Before letting
 * a request through unseen, it tries the manager, then people who are invited
 * but have not joined.
 */
export function planSteps(
  request: Asking,
  decided: DecidedStep[],
  people: Deciding,
): PlannedStep[] {
  if (decided.length > 0) {
    return walk(request, decided, people, hasJoined);
  }
  for (const isPresent of [hasJoined, isInvited]) {
    for (const chain of [request.chain, managerAlone]) {
      const steps = walk({...request, chain}, [], people, isPresent);
      if (steps.length > 0) {
        return steps;
      }
    }
  }
  return [];
}
