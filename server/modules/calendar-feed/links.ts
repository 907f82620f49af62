import {requestParts} from '../../../contract/endpoint.ts';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {digest, newSecret} from '../../platform/secrets.ts';
import type {
  CalledBy,
  Caller,
  MemberReading,
  MemberWriting,
  Reading,
  Writing,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {found} from '../../platform/http/refusal.ts';

export async function readLink({
  db,
  caller,
}: MemberReading): Promise<{created_at: string | null}> {
  const link = await db
    .selectFrom('calendar_feeds')
    .select('created_at')
    .where('membership_id', '=', caller.id)
    .executeTakeFirst();
  return link ?? {created_at: null};
}

export async function endLinks(
  {db}: Writing,
  memberIds: string[],
): Promise<void> {
  for (const batch of batches(memberIds)) {
    await db
      .deleteFrom('calendar_feeds')
      .where('membership_id', 'in', batch)
      .execute();
  }
}

export async function createLink(
  tx: MemberWriting,
): Promise<{created_at: string; url: string}> {
  const {id: membership_id, org_id} = tx.caller;
  const token = newSecret();
  const created_at = tx.now.toISOString();
  await endLinks(tx, [membership_id]);
  await tx.db
    .insertInto('calendar_feeds')
    .values({membership_id, org_id, token_hash: digest(token), created_at})
    .execute();
  const {url} = requestParts(leaveCalendarApi.readFeed, {token});
  return {created_at, url: `${tx.services.settings.publicUrl}/api${url}`};
}

/** The person whose link it is. */
export async function holderOf(
  {db}: Reading,
  token: string,
): Promise<CalledBy<Caller>> {
  const {language, ...caller} = found(
    await db
      .selectFrom('calendar_feeds as f')
      .innerJoin('memberships as m', 'm.id', 'f.membership_id')
      .innerJoin('users as u', 'u.id', 'm.user_id')
      .innerJoin('organisations as o', 'o.id', 'm.org_id')
      .select(['m.id', 'm.org_id', 'm.display_name', 'm.roles', 'm.manager_id'])
      .select(['u.id as user_id', 'u.language', 'o.time_zone'])
      .where('f.token_hash', '=', digest(token))
      .executeTakeFirst(),
  );
  return {caller, language};
}
