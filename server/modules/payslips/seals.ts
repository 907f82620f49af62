import {hash} from 'node:crypto';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {payslipApi} from '../../../contract/payslips.ts';
import {loadUser} from '../accounts/accounts.service.ts';
import type {AccountsTables} from '../../schema/tables/accounts.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {
  brokenRule,
  forbidden,
  invalidField,
  unauthorised,
} from '../../platform/http/refusal.ts';
import {tellOfAccess} from '../members/access-notices.ts';
import {namedMember} from '../members/members.queries.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';

type SessionRow = AccountsTables['sessions'];

export interface Seal {
  /** Payslips published by this instant are sealed. */
  until: string;
  code: string;
}

export function isSealed(
  {published_at}: {published_at: string},
  seal: Seal,
): boolean {
  return published_at <= seal.until;
}

/** It tells the session on the owner's own screen from any other of the account. */
function codeOf({id}: SessionRow): string {
  const number = hash('sha256', id, 'buffer').readUInt32BE();
  return String(number % 1_000_000).padStart(6, '0');
}

export async function ownSeal({db, caller}: MemberReading): Promise<Seal> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', caller.session_id ?? '')
    .executeTakeFirstOrThrow(unauthorised);
  return {until: session.sealed_until, code: codeOf(session)};
}

/**
 * A witness vouches only for the time that they have held their own account,
 * so one that an administrator makes or takes over today unseals nothing.
 */
async function vouchedSince(
  tx: MemberWriting,
  ownerId: string,
): Promise<string> {
  const {id, roles, user_id} = tx.caller;
  if (id === ownerId || roles.includes('admin')) {
    throw forbidden({
      en: 'A colleague who is not an administrator must confirm this.',
      tr: 'Bu doğrulamayı kurum yöneticisi olmayan bir çalışma arkadaşı yapmalı.',
    });
  }
  const {until} = await ownSeal(tx);
  const {witness_since} = await loadUser(tx, user_id);
  return until > witness_since ? until : witness_since;
}

async function sealedSession(
  {db}: MemberReading,
  userId: string | null,
  code: string,
): Promise<SessionRow> {
  const sealed = await db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', userId)
    .where('sealed_until', '<>', '')
    .execute();
  const session = sealed.find(each => codeOf(each) === code.replace(/\s/g, ''));
  if (!session) {
    throw invalidField('code', {
      en: 'This is not the code on that person’s screen.',
      tr: 'Bu kod, seçtiğiniz kişinin ekranındaki kodla eşleşmiyor.',
    });
  }
  return session;
}

async function checkUnsealsAny(
  {db}: MemberReading,
  ownerId: string,
  since: string,
  until: string,
): Promise<void> {
  await db
    .selectFrom('payslips')
    .select('id')
    .where('membership_id', '=', ownerId)
    .where('published_at', '>', since)
    .where('published_at', '<=', until)
    .executeTakeFirstOrThrow(() =>
      brokenRule('witness_too_new', {
        en: 'Your own access is newer than these payslips. A colleague who has used the app for longer can confirm, or HR can publish them again.',
        tr: 'Sizin erişiminiz bu bordrolardan daha yeni. Uygulamayı daha uzun süredir kullanan biri doğrulayabilir ya da İK bordroları yeniden yayımlayabilir.',
      }),
    );
}

/** A password is confirmed for good. A provider may be another person's next time. */
async function moveSeal(
  {db}: MemberWriting,
  {id, user_id, via_provider}: SessionRow,
  sealed_until: string,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({sealed_until})
    .where(eb => eb.and(via_provider ? {id} : {user_id, via_provider}))
    .execute();
  if (!via_provider) {
    await db
      .updateTable('users')
      .set({sealed_until})
      .where('id', '=', user_id)
      .execute();
  }
}

export async function unseal(
  tx: MemberWriting,
  {membership_id, code}: ParsedInputOf<typeof payslipApi.unseal>,
): Promise<Record<string, never>> {
  const since = await vouchedSince(tx, membership_id);
  const owner = await namedMember(tx, membership_id, 'membership_id');
  const session = await sealedSession(tx, owner.user_id, code);
  await checkUnsealsAny(tx, membership_id, since, session.sealed_until);
  await moveSeal(tx, session, since);
  const witness = tx.caller.display_name;
  await audit(tx, {
    area: 'payslips',
    subject_id: membership_id,
    summary: {
      en: `Confirmed that ${owner.display_name} holds their own account`,
      tr: `${owner.display_name} için hesabın kendisinde olduğu doğrulandı`,
    },
  });
  await tellOfAccess(tx, [membership_id], {
    en: `${witness} confirmed that you hold your account`,
    tr: `${witness} hesabınızın sizde olduğunu doğruladı`,
  });
  tellMembers(tx, [membership_id], {topics: ['payslips']});
  return {};
}
