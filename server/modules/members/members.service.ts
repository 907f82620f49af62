import type {
  Member,
  MemberChanges,
  NewMember,
} from '../../../contract/members.ts';
import {issueLink} from '../accounts/links.ts';
import type {MemberWriting} from '../../platform/context.ts';
import type {Revision} from '../../platform/module.ts';
import {todayOf} from '../../platform/today.ts';
import {tellOfAddressChanges} from './access-notices.ts';
import {brokenLoginRules} from './logins.ts';
import {auditMembers} from './member-changes.ts';
import {brokenMemberRules} from './member-rules.ts';
import {
  asManager,
  newMemberRow,
  presentMember,
  revisedMemberRow,
} from './member-rows.ts';
import {
  activeMembersWithRole,
  loadMemberRow,
  namedMember,
} from './members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {saveMembers} from './save-member.ts';
import {withKnownWorkplace} from './workplace.queries.ts';

/** Everyone whom the rules need to see to judge a change to one person. */
async function peopleAround(
  tx: MemberWriting,
  member: MemberRow,
): Promise<Map<string, MemberRow>> {
  const {org_id, login, staff_no, national_id} = member;
  const inOrganisation = tx.db
    .selectFrom('memberships')
    .selectAll()
    .where('org_id', '=', org_id);
  const others = [
    ...(await inOrganisation.where('login', '=', login).execute()),
    ...(await inOrganisation.where('staff_no', '=', staff_no).execute()),
    ...(await inOrganisation.where('national_id', '=', national_id).execute()),
    ...(await activeMembersWithRole(tx, org_id, 'admin')),
  ];
  const people = new Map([...others, member].map(row => [row.id, row]));
  const climbed = new Set([member.id]);
  for (let id = member.manager_id; id && !climbed.has(id);) {
    const above = await namedMember(tx, id, 'manager_id');
    climbed.add(id);
    people.set(id, above);
    id = above.manager_id;
  }
  return people;
}

export async function checkMember(
  tx: MemberWriting,
  revision: Revision<MemberRow>,
): Promise<void> {
  const [broken] = [
    ...brokenMemberRules(
      await peopleAround(tx, revision.after),
      [revision],
      todayOf(tx),
    ),
    ...(await brokenLoginRules(tx, [revision], {countInvited: true})),
  ];
  if (broken) {
    throw broken.refusal;
  }
}

/** Whoever is newly chosen as the person's manager gains that role. */
async function saveWithManager(
  tx: MemberWriting,
  revision: Revision<MemberRow>,
): Promise<void> {
  const {org_id, manager_id} = revision.after;
  await checkMember(tx, revision);
  const revisions = [revision];
  if (manager_id && manager_id !== revision.before?.manager_id) {
    const before = await loadMemberRow(tx, org_id, manager_id);
    if (before.active && !before.roles.includes('manager')) {
      revisions.push({before, after: asManager(before)});
    }
  }
  await saveMembers(tx, org_id, revisions);
  await auditMembers(tx, revisions);
}

export async function addMember(
  tx: MemberWriting,
  fields: NewMember,
): Promise<Member & {invite_url: string}> {
  const after = newMemberRow(
    tx.now,
    tx.caller.org_id,
    await withKnownWorkplace(tx, fields),
    todayOf(tx),
  );
  await saveWithManager(tx, {after});
  const invite_url = await issueLink(tx, 'invite', {membership_id: after.id});
  return {...presentMember(after), invite_url};
}

export async function changeMember(
  tx: MemberWriting,
  {id, ...changes}: MemberChanges & {id: string},
): Promise<Member> {
  const before = await loadMemberRow(tx, tx.caller.org_id, id);
  const after = revisedMemberRow(
    before,
    await withKnownWorkplace(tx, changes),
    todayOf(tx),
  );
  await saveWithManager(tx, {before, after});
  await tellOfAddressChanges(tx, [{before, after}]);
  return presentMember(after);
}
