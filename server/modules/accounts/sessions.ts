import type {accountApi, Session, Tokens} from '../../../contract/accounts.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {
  AccountReading,
  AccountWriting,
  Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged} from '../../platform/db/paging.ts';
import {found, unauthorised} from '../../platform/http/refusal.ts';
import {disconnect, rooms, tellUser} from '../../platform/realtime/realtime.ts';
import type {AccountsTables, Grant} from '../../schema/tables/accounts.ts';
import {digest, minutesFromNow, newSecret} from '../../platform/secrets.ts';

const accessTokenMinutes = 60;

type SessionRow = AccountsTables['sessions'];

async function issueTokens(
  {db}: Writing,
  {id, user_id, storage_key}: SessionRow,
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
  return {access_token, refresh_token, storage_key, user_id};
}

async function openSession(
  tx: Writing,
  grant: Grant,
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
    .returning(['user_id', 'via_provider', 'sealed_until'])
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
