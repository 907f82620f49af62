import {dateIn} from '../../contract/dates.ts';
import {
  datesInOrder,
  endsBeforeStart,
  type NewProject,
  type Project,
  type ProjectChanges,
  type ProjectOverview,
} from '../../contract/projects.ts';
import {fold, sortKey} from '../../contract/text.ts';
import type {MemberWriting} from '../context.ts';
import {newId} from '../db/ids.ts';
import {forbidden, found, invalidField} from '../http/refusal.ts';
import {chosenMember} from '../members/members.queries.ts';
import {tellOrganisation} from '../realtime/realtime.ts';
import {followProjectOwner} from '../tasks/task-reach.ts';
import {managersOf} from '../tasks/task-viewers.ts';
import {
  findProject,
  mayEditProject,
  showProject,
  writeProject,
} from './projects.queries.ts';

async function saveProject(
  tx: MemberWriting,
  before: Project,
  changes: ProjectChanges,
): Promise<ProjectOverview> {
  const after = {...before, ...changes};
  const {id, name, description, owner_id} = after;
  const {org_id} = tx.caller;
  if (!datesInOrder(after)) {
    throw invalidField('end', endsBeforeStart);
  }
  const handedOver = owner_id !== before.owner_id;
  if (handedOver) {
    await chosenMember(tx, owner_id, 'owner_id');
  }
  await writeProject(tx, {
    ...after,
    org_id,
    search_text: fold(`${name} ${description}`),
    sort_name: sortKey(name),
  });
  if (handedOver) {
    await followProjectOwner(tx, id, {former: before.owner_id, next: owner_id});
  }
  tellOrganisation(tx, org_id, {topics: ['projects']});
  return showProject(tx, after);
}

export function createProject(
  tx: MemberWriting,
  fields: NewProject,
): Promise<ProjectOverview> {
  const blank: Project = {
    id: newId(),
    name: '',
    description: '',
    owner_id: tx.caller.id,
    status: 'active',
    start: dateIn(tx.now, tx.caller.time_zone),
    end: null,
  };
  return saveProject(tx, blank, fields);
}

export async function changeProject(
  tx: MemberWriting,
  {id, ...changes}: ProjectChanges & {id: string},
): Promise<ProjectOverview> {
  const before = found(await findProject(tx, tx.caller.org_id, id));
  const managers = await managersOf(tx, [before.owner_id]);
  if (!mayEditProject(tx.caller, before, managers)) {
    throw forbidden({
      en: "Only the project's owner, their manager or an administrator can change it.",
      tr: 'Projeyi yalnızca sahibi, onun yöneticisi ya da bir sistem yöneticisi değiştirebilir.',
    });
  }
  return saveProject(tx, before, changes);
}
