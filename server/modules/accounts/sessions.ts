import {
  sharedIdleMinutes,
  type accountApi,
  type Session,
  type Tokens,
} from '../../../contract/accounts.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import {
  transact,
  type AccountReading,
  type AccountWriting,
  type Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged} from '../../platform/db/paging.ts';
import {found, unauthorised} from '../../platform/http/refusal.ts';
import type {Job} from '../../platform/jobs.ts';
import {disconnect, rooms, tellUser} from '../../platform/realtime/realtime.ts';
import type {AccountsTables, Grant} from '../../schema/tables/accounts.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';

const accessTokenMinutes = 60;

type SessionRow = AccountsTables['sessions'];

/** A shared computer's session that was last used before this instant has ended. */
export function sharedIdleSince(): string {
  return minutesFromNow(-sharedIdleMinutes);
}

async function issueTokens(
  {db}: Writing,
  {id, user_id, storage_key, shared_computer}: SessionRow,
  parent_hash: string | null,
): Promise<Tokens> {
  const [access_token, refresh_token] = [newSecret(), newSecret()];
  await db
    .insertInto('session_tokens')
    .values({
      access_hash: digest(access_token),
      refresh_hash: digest(refresh_token),
      parent_hash,
      session_id: id,
      expires_at: minutesFromNow(accessTokenMinutes),
    })
    .execute();
  return {access_token, refresh_token, storage_key, user_id, shared_computer};
}

async function openSession(
  tx: Writing,
  grant: Grant & Pick<SessionRow, 'shared_computer'>,
  device_name: string,
): Promise<Tokens> {
  const session = {
    ...grant,
    id: newId(),
    device_name,
    storage_key: newSecret(),
    last_seen: new Date().toISOString(),
  };
  await tx.db.insertInto('sessions').values(session).execute();
  tellUser(tx, grant.user_id, {topics: ['sessions']});
  return issueTokens(tx, session, null);
}

export async function redeemSignInCode(
  tx: Writing,
  input: ParsedInputOf<typeof accountApi.startSession>,
): Promise<Tokens> {
  const code = await tx.db
    .deleteFrom('sign_in_codes')
    .where('code_hash', '=', digest(input.code))
    .where('code_challenge', '=', digest(input.code_verifier))
    .where('expires_at', '>', new Date().toISOString())
    .returning(['user_id', 'via_provider', 'sealed_until', 'shared_computer'])
    .executeTakeFirst();
  if (!code) {
    throw unauthorised();
  }
  return openSession(tx, code, input.device_name);
}

/**
 * A refresh token stays valid until its successor is used. So a client whose
 * reply was lost can ask again, and two tabs can refresh at once.
 */
export async function refreshSession(
  tx: Writing,
  {refresh_token}: {refresh_token: string},
): Promise<Tokens> {
  const used = digest(refresh_token);
  const session = await tx.db
    .updateTable('sessions')
    .set({last_seen: new Date().toISOString()})
    .where('id', 'in', eb =>
      eb
        .selectFrom('session_tokens')
        .select('session_id')
        .where('refresh_hash', '=', used),
    )
    .where(eb =>
      eb.or([
        eb('shared_computer', '=', false),
        eb('last_seen', '>', sharedIdleSince()),
      ]),
    )
    .returningAll()
    .executeTakeFirst();
  if (!session) {
    throw unauthorised();
  }
  await tx.db
    .deleteFrom('session_tokens')
    .where('session_id', '=', session.id)
    .where('refresh_hash', '!=', used)
    .where('parent_hash', 'is distinct from', used)
    .execute();
  return issueTokens(tx, session, used);
}

interface SessionChoice {
  id?: string;
  via_provider?: true;
  except?: string;
}

/** Ends the chosen sessions of an account, or all. Gives their ids. */
export async function endSessions(
  tx: Writing,
  userId: string,
  {except, ...choice}: SessionChoice = {},
): Promise<string[]> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where(eb => eb.and({user_id: userId, ...choice}))
    .where('id', '!=', except ?? '')
    .returning('id')
    .execute();
  ended.forEach(({id}) => disconnect(tx, rooms.session(id)));
  tellUser(tx, userId, {topics: ['sessions']});
  return ended.map(({id}) => id);
}

/** Also ends the sign-ins that have not yet become sessions. */
export async function signOutEverywhere(
  tx: Writing,
  userId: string,
  {except, ...choice}: Omit<SessionChoice, 'id'> = {},
): Promise<void> {
  for (const table of ['pending_sign_ins', 'sign_in_codes'] as const) {
    await tx.db
      .deleteFrom(table)
      .where(eb => eb.and({user_id: userId, ...choice}))
      .execute();
  }
  await endSessions(tx, userId, {except, ...choice});
}

/** Requests refuse these sessions already. This closes their sockets and tidies the list. */
export const endIdleSharedSessions: Job = {
  name: 'end idle sessions on shared computers',
  everyMs: 60_000,
  async run(services) {
    const idle = await services.database.db
      .selectFrom('sessions')
      .select(['id', 'user_id'])
      .where('shared_computer', '=', true)
      .where('last_seen', '<=', sharedIdleSince())
      .execute();
    for (const {id, user_id} of idle) {
      await transact(services, tx => endSessions(tx, user_id, {id}));
    }
  },
};

export async function revokeSession(
  tx: AccountWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const [ended] = await endSessions(tx, tx.caller.user_id, {id});
  found(ended);
  return {};
}

export async function listSessions(
  {db, caller}: AccountReading,
  {id, ...paging}: Paging & {id?: string},
): Promise<Page<Session>> {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'device_name', 'last_seen'])
    .where(eb => eb.and({user_id: caller.user_id, id}));
  const page = await paged(query, paging, ['id'], 'desc');
  const items = page.items.map(session => ({
    ...session,
    current: session.id === caller.session_id,
  }));
  return {...page, items};
}
