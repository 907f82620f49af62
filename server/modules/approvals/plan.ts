import type {ChainLink} from '../../../contract/approval-chains.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {RequestRow, StepRow} from '../../schema/tables/approvals.ts';

export type Person = Pick<
  MemberRow,
  'id' | 'display_name' | 'manager_id' | 'active' | 'user_id'
>;

/** Everyone that a request's chain can reach. */
export interface Staff {
  people: Map<string, Person>;
  administrators: Person[];
}

export type PlannedStep = Pick<StepRow, 'link' | 'kind' | 'asked_ids'>;

type Asking = Pick<RequestRow, 'requester_id' | 'chain'>;

type DecidedStep = Pick<StepRow, 'link' | 'approver_id' | 'decided_by'>;

export const managerAlone: ChainLink[] = [{kind: 'manager', member_id: null}];

function managerOf({people}: Staff, person?: Person): Person | undefined {
  return people.get(person?.manager_id ?? '');
}

function holderOf(
  {kind, member_id}: ChainLink,
  requesterId: string,
  staff: Staff,
): Person | undefined {
  const manager = managerOf(staff, staff.people.get(requesterId));
  return {
    manager,
    managers_manager: managerOf(staff, manager),
    member: staff.people.get(member_id ?? ''),
    admin: undefined,
  }[kind];
}

function walk(
  {requester_id, chain}: Asking,
  decided: DecidedStep[],
  staff: Staff,
  isPresent: (person: Person) => boolean,
): PlannedStep[] {
  const canDecide = (person: Person): boolean =>
    person.id !== requester_id && isPresent(person);
  const asked = new Set(
    decided.flatMap(step => [step.approver_id, step.decided_by]),
  );
  const steps: PlannedStep[] = [];
  const first = (decided.at(-1)?.link ?? -1) + 1;
  for (const [link, chainLink] of [...chain.entries()].slice(first)) {
    const holder = holderOf(chainLink, requester_id, staff);
    const isFilled = holder !== undefined && canDecide(holder);
    const asked_ids = (isFilled ? [holder] : staff.administrators)
      .filter(person => canDecide(person) && !asked.has(person.id))
      .map(person => person.id);
    // Each earlier step that is open to several will use one of them up.
    const usedUp = steps.filter(step => step.asked_ids.length > 1).length;
    if (asked_ids.length > (isFilled ? 0 : usedUp)) {
      steps.push({link, kind: isFilled ? chainLink.kind : 'admin', asked_ids});
      if (asked_ids.length === 1) {
        asked_ids.forEach(id => asked.add(id));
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
  staff: Staff,
): PlannedStep[] {
  if (decided.length > 0) {
    return walk(request, decided, staff, hasJoined);
  }
  for (const isPresent of [hasJoined, isInvited]) {
    for (const chain of [request.chain, managerAlone]) {
      const steps = walk({...request, chain}, [], staff, isPresent);
      if (steps.length > 0) {
        return steps;
      }
    }
  }
  return [];
}
