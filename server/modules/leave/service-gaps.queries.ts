import type {EnteredGap} from '../../../contract/leave-records.ts';
import type {Reading, Writing} from '../../platform/context.ts';
import type {ServiceGapRow} from '../../schema/tables/leave.ts';

export function gapsOf(
  {db}: Reading,
  member: {org_id: string; id: string},
): Promise<EnteredGap[]> {
  return db
    .selectFrom('service_gaps')
    .select(['id', 'start', 'end', 'cause', 'reason'])
    .where('org_id', '=', member.org_id)
    .where('membership_id', '=', member.id)
    .orderBy('start')
    .execute();
}

export function deleteGap(
  {db}: Writing,
  orgId: string,
  id: string,
): Promise<ServiceGapRow | undefined> {
  return db
    .deleteFrom('service_gaps')
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
