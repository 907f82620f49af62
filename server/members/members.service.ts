import type {Member, MemberChanges, NewMember} from '../../contract/members.ts';
import {belongsOnlyTo} from '../accounts/accounts.service.ts';
import {issueLink} from '../accounts/links.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../context.ts';
import {brokenRule, clash, forbidden} from '../http/refusal.ts';
import type {Revision} from '../module.ts';
import {changedMemberRow, newMemberRow, presentMember} from './member-rows.ts';
import {
  activeMembersWithRole,
  chosenMember,
  loadMemberRow,
} from './members.queries.ts';
import type {MemberRow} from './members.tables.ts';
import {saveMember} from './save-member.ts';

async function checkUnique(
  {db}: MemberWriting,
  member: MemberRow,
): Promise<void> {
  for (const field of ['login', 'staff_no'] as const) {
    const other = await db
      .selectFrom('memberships')
      .select('display_name')
      .where('org_id', '=', member.org_id)
      .where(field, '=', member[field])
      .where('id', '!=', member.id)
      .executeTakeFirst();
    if (other) {
      const phrase = {
        en: `${member[field]} already belongs to ${other.display_name}.`,
        tr: `${member[field]} zaten ${other.display_name} adına kayıtlı.`,
      };
      throw clash(`${field}_taken`, phrase, field);
    }
  }
}

async function checkManager(
  tx: MemberWriting,
  {before, after}: Revision<MemberRow>,
): Promise<void> {
  if (!after.manager_id || after.manager_id === before?.manager_id) {
    return;
  }
  let above = await chosenMember(tx, after.manager_id, 'manager_id');
  while (above.id !== after.id && above.manager_id) {
    above = await loadMemberRow(tx, after.org_id, above.manager_id);
  }
  if (above.id === after.id) {
    const phrase = {
      en: 'Nobody can report to themselves or to someone below them.',
      tr: 'Kişi kendisine ya da kendisine bağlı birine bağlanamaz.',
    };
    throw brokenRule('manager_cycle', phrase, 'manager_id');
  }
}

function canAdminister(member: MemberRow): boolean {
  return (
    member.active && member.user_id !== null && member.roles.includes('admin')
  );
}

async function checkAdministratorRemains(
  tx: MemberWriting,
  before: MemberRow,
  after: MemberRow,
): Promise<void> {
  if (!canAdminister(before) || canAdminister(after)) {
    return;
  }
  const administrators = await activeMembersWithRole(tx, after.org_id, 'admin');
  if (
    !administrators.some(other => other.id !== after.id && canAdminister(other))
  ) {
    throw clash('last_administrator', {
      en: 'The last administrator cannot be removed. Appoint another first.',
      tr: 'Son sistem yöneticisi kaldırılamaz. Önce başka birini atayın.',
    });
  }
}

async function renameAccount(
  tx: MemberWriting,
  userId: string,
  login: string,
): Promise<void> {
  if (!(await belongsOnlyTo(tx, userId, tx.caller.org_id))) {
    throw forbidden({
      en: 'This account is also used outside this organisation, so its login cannot be changed here.',
      tr: 'Bu hesap kurum dışında da kullanıldığı için giriş adı buradan değiştirilemez.',
    });
  }
  await tx.db
    .updateTable('users')
    .set({login})
    .where('id', '=', userId)
    .execute();
}

export async function addMember(
  tx: MemberWriting,
  fields: NewMember,
): Promise<Member & {invite_url: string}> {
  const after = newMemberRow(tx.now, tx.caller.org_id, fields);
  await checkUnique(tx, after);
  await checkManager(tx, {after});
  await saveMember(tx, {after});
  await audit(tx, {
    area: 'people',
    subject_id: after.id,
    summary: {
      en: `Added ${after.display_name}`,
      tr: `${after.display_name} eklendi`,
    },
  });
  const invite_url = await issueLink(tx, 'invite', {membership_id: after.id});
  return {...presentMember(after), invite_url};
}

export async function changeMember(
  tx: MemberWriting,
  {id, ...changes}: MemberChanges & {id: string},
): Promise<Member> {
  const before = await loadMemberRow(tx, tx.caller.org_id, id);
  const after = changedMemberRow(before, changes);
  await checkUnique(tx, after);
  await checkManager(tx, {before, after});
  await checkAdministratorRemains(tx, before, after);
  if (after.user_id && after.login !== before.login) {
    await renameAccount(tx, after.user_id, after.login);
  }
  await saveMember(tx, {before, after});
  await audit(tx, {
    area: 'people',
    subject_id: id,
    summary: {
      en: `Changed the record of ${after.display_name}`,
      tr: `${after.display_name} kaydı değiştirildi`,
    },
  });
  return presentMember(after);
}
