import {dateIn} from '../../../contract/dates.ts';
import {
  datesInOrder,
  endsBeforeStart,
  type NewProject,
  type Project,
  type ProjectChanges,
  type ProjectOverview,
} from '../../../contract/projects.ts';
import {fold, sortKey} from '../../../contract/text.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {forbidden, found, invalidField} from '../../platform/http/refusal.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {asLeader} from '../members/managers.queries.ts';
import {
  findProject,
  mayEditProject,
  showProject,
  writeProject,
} from './projects.queries.ts';
import {setMembers} from './project-members.ts';

export function searchColumns({name, description}: Project): {
  search_text: string;
  sort_name: string;
} {
  return {
    search_text: fold(`${name} ${description}`),
    sort_name: sortKey(name),
  };
}

async function saveProject(
  tx: MemberWriting,
  before: Project,
  {member_ids, ...changes}: ProjectChanges,
): Promise<Project> {
  const after = {...before, ...changes};
  const {owner_id} = after;
  const {org_id} = tx.caller;
  if (!datesInOrder(after)) {
    throw invalidField('end', endsBeforeStart);
  }
  if (owner_id !== before.owner_id) {
    await chosenMember(tx, owner_id, 'owner_id');
  }
  await writeProject(tx, {
    ...after,
    org_id,
    ...searchColumns(after),
  });
  if (member_ids) {
    await setMembers(tx, after, member_ids);
  }
  tellOrganisation(tx, org_id, {topics: ['projects']});
  return after;
}

/** The owner sees every task of the project, so a hand-over is on record. */
async function handOver(
  tx: MemberWriting,
  {id, name, owner_id}: Project,
  former: string,
): Promise<void> {
  for (const module of tx.services.modules) {
    await module.projectHandedOver?.(tx, id, {former, next: owner_id});
  }
  const {display_name} = await loadMemberRow(tx, tx.caller.org_id, owner_id);
  await audit(tx, {
    area: 'organisation',
    subject_id: id,
    summary: {
      en: `Project “${name}” handed over to ${display_name}`,
      tr: `“${name}” projesi devredildi: ${display_name}`,
    },
  });
}

export async function createProject(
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
  return showProject(tx, await saveProject(tx, blank, fields));
}

export async function changeProject(
  tx: MemberWriting,
  {id, ...changes}: ProjectChanges & {id: string},
): Promise<ProjectOverview> {
  const before = found(await findProject(tx, tx.caller.org_id, id));
  const leader = await asLeader(tx, tx.caller.id, [before.owner_id]);
  if (!mayEditProject(tx.caller, before, leader)) {
    throw forbidden({
      en: "Only the project's owner, their manager or an administrator can change it.",
      tr: 'Projeyi yalnızca sahibi, onun yöneticisi ya da bir kurum yöneticisi değiştirebilir.',
    });
  }
  const after = await saveProject(tx, before, changes);
  if (after.owner_id !== before.owner_id) {
    await handOver(tx, after, before.owner_id);
  }
  return showProject(tx, after);
}
