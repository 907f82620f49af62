import type {
  Account,
  accountApi,
  Membership,
} from '../../../contract/accounts.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {Language} from '../../../contract/language.ts';
import {compareNames, compareText} from '../../../contract/text.ts';
import type {
  AccountCaller,
  AccountReading,
  AccountWriting,
  Reading,
  Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {pageOfList} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {isUnread} from '../notifications/unread.ts';
import type {Sealed, UserRow} from '../../schema/tables/accounts.ts';
import {checkPassword, hashPassword} from './passwords.ts';
import {signOutEverywhere} from './sessions.ts';

export async function createUser(
  {db, now}: Writing,
  fields: Pick<
    UserRow,
    'login' | 'display_name' | 'language' | 'password_hash' | 'is_operator'
  >,
): Promise<UserRow> {
  const created_at = now.toISOString();
  const user = {
    ...fields,
    id: newId(),
    created_at,
    sealed_until: '',
    login_changed_at: '',
    email_changed_at: '',
    witness_since: created_at,
  };
  await db.insertInto('users').values(user).execute();
  return user;
}

export function loadUser({db}: Reading, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function describeAccount(
  {db, services}: Reading,
  userId: string,
): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'login', 'display_name', 'language', 'is_operator'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {...user, mail_available: Boolean(services.settings.smtpUrl)};
}

export async function setLanguage(
  {db, caller}: AccountWriting,
  {language}: {language: Language},
): Promise<Record<string, never>> {
  await db
    .updateTable('users')
    .set({language})
    .where('id', '=', caller.user_id)
    .execute();
  return {};
}

/** Also ends the user's sessions, sign-in codes and reset links. */
export async function replacePassword(
  tx: Writing,
  userId: string,
  password: Pick<UserRow, 'password_hash'> & Partial<Sealed>,
  keptSessionId?: string,
): Promise<void> {
  const {db} = tx;
  await db
    .updateTable('users')
    .set(password)
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('account_links').where('user_id', '=', userId).execute();
  await signOutEverywhere(tx, userId, {except: keptSessionId});
}

export async function changePassword(
  context: Staging<AccountCaller>,
  input: ParsedInputOf<typeof accountApi.changePassword>,
): Promise<Record<string, never>> {
  const {user_id, session_id} = context.caller;
  const {login} = await describeAccount(context, user_id);
  const attempt = {login, password: input.current_password, source: session_id};
  if (!(await checkPassword(context.services, attempt))) {
    throw invalidField('current_password', {
      en: 'The current password is wrong.',
      tr: 'Mevcut parola hatalı.',
    });
  }
  const password_hash = await hashPassword(input.password);
  return context.commit(async tx => {
    await replacePassword(tx, user_id, {password_hash}, session_id);
    return {};
  });
}

/**
 * Whether one organisation may set an account's login or password. It may not
 * when that would also open another organisation, or the operator's rights.
 */
export async function belongsOnlyTo(
  {db}: Reading,
  userId: string,
  orgId: string,
): Promise<boolean> {
  const memberships = await db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .select(['m.org_id', 'u.is_operator'])
    .where('m.user_id', '=', userId)
    .execute();
  return memberships.every(row => row.org_id === orgId && !row.is_operator);
}

const findMemberships = prepared((db, param: Params<{user_id: string}>) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .select(['m.id', 'm.org_id', 'o.name as org_name', 'o.time_zone'])
    .select(['m.display_name', 'm.manager_id', 'm.roles'])
    .select(eb =>
      eb
        .selectFrom('notifications')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('membership_id', '=', 'm.id')
        .where(isUnread)
        .$asScalar()
        .$notNull()
        .as('unread'),
    )
    .where('m.user_id', '=', param('user_id'))
    .where('m.active', '=', true),
);

export async function listMemberships(
  {db, caller}: AccountReading,
  paging: Partial<Paging>,
): Promise<Page<Membership>> {
  const memberships = await findMemberships(db, caller);
  return pageOfList(
    memberships.sort(
      (a, b) => compareNames(a.org_name, b.org_name) || compareText(a.id, b.id),
    ),
    paging,
    ({id}) => id,
  );
}
