import type {Project} from '../../../contract/projects.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {audit} from '../audit/audit.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {membersOfProjects, writeMembers} from './project-members.queries.ts';

/** Members see every task of the project, so who joins and who goes is on record. */
export async function setMembers(
  tx: MemberWriting,
  {id, name}: Project,
  memberIds: string[],
): Promise<void> {
  const {org_id} = tx.caller;
  const former = (await membersOfProjects(tx, [id])).map(row => row.member_id);
  const added = memberIds.filter(each => !former.includes(each));
  const removed = former.filter(each => !memberIds.includes(each));
  const changes: string[] = [];
  for (const each of added) {
    changes.push(
      `+ ${(await chosenMember(tx, each, 'member_ids')).display_name}`,
    );
  }
  for (const each of removed) {
    changes.push(`− ${(await loadMemberRow(tx, org_id, each)).display_name}`);
  }
  if (changes.length === 0) {
    return;
  }
  await writeMembers(tx, org_id, id, memberIds);
  tellMembers(tx, [...added, ...removed], {topics: ['tasks']});
  await audit(tx, {
    area: 'organisation',
    subject_id: id,
    summary: {
      en: `Members of the project “${name}”: ${changes.join(', ')}`,
      tr: `“${name}” projesinin üyeleri: ${changes.join(', ')}`,
    },
  });
}
