import type {ApiToken} from '../../../contract/api-tokens.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {paged} from '../../platform/db/paging.ts';
import type {ApiTokenRow} from '../../schema/tables/accounts.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

type Key = Partial<
  Pick<ApiTokenRow, 'id' | 'org_id' | 'membership_id' | 'token_hash'>
>;

export function pageOfTokens(
  {db}: Reading,
  key: Key,
  paging: Paging,
): Promise<Page<ApiToken>> {
  const query = db
    .selectFrom('api_tokens')
    .select(['id', 'name', 'membership_id', 'read_only'])
    .select(['created_at', 'expires_at', 'last_used_at'])
    .select(eb =>
      eb
        .selectFrom('memberships as m')
        .select('m.display_name')
        .whereRef('m.id', '=', 'membership_id')
        .$asScalar()
        .$notNull()
        .as('owner_name'),
    )
    .where(eb => eb.and(key));
  return paged(query, paging, ['id'], 'desc');
}

export function findLiveToken(
  {db, now}: Reading,
  key: Key,
): Promise<ApiTokenRow | undefined> {
  return db
    .selectFrom('api_tokens')
    .selectAll()
    .where(eb => eb.and(key))
    .where('expires_at', '>', now.toISOString())
    .executeTakeFirst();
}

export function findActiveOwner(
  {db}: Reading,
  memberId: string,
): Promise<(MemberRow & {user_id: string; time_zone: string}) | undefined> {
  return db
    .selectFrom('memberships as m')
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .selectAll('m')
    .select('o.time_zone')
    .where('m.id', '=', memberId)
    .where('m.active', '=', true)
    .where('m.user_id', 'is not', null)
    .$narrowType<{user_id: string}>()
    .executeTakeFirst();
}

export async function insertToken(
  {db}: Writing,
  row: ApiTokenRow,
): Promise<void> {
  await db.insertInto('api_tokens').values(row).execute();
}

/** False if another request has noted a use since this row was read. */
export async function markUsed(
  {db, now}: Writing,
  {id, last_used_at}: ApiTokenRow,
): Promise<boolean> {
  const marked = await db
    .updateTable('api_tokens')
    .set({last_used_at: now.toISOString()})
    .where(eb => eb.and({id, last_used_at}))
    .returning('id')
    .execute();
  return marked.length > 0;
}

export async function deleteToken({db}: Writing, id: string): Promise<void> {
  await db.deleteFrom('api_tokens').where('id', '=', id).execute();
}

export async function deleteTokensOf(
  {db}: Writing,
  memberIds: string[],
): Promise<void> {
  for (const batch of batches(memberIds)) {
    await db
      .deleteFrom('api_tokens')
      .where('membership_id', 'in', batch)
      .execute();
  }
}
