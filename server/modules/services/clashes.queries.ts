import {nameKey} from '../../../contract/departments.ts';
import type {ParsedInputOf, ReplyOf} from '../../../contract/endpoint.ts';
import type {gatheringActions} from '../../../contract/services.ts';
import type {MemberReading} from '../../platform/context.ts';
import {endsAt} from './gatherings.ts';

type Clashes = typeof gatheringActions.clashes;

/** One with no end is taken to last this long. */
const usualLengthMs = 3_600_000;

const shifted = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();

/** Says only that a place or a person is booked, never for what. */
export async function findClashes(
  {db, caller}: MemberReading,
  plan: ParsedInputOf<Clashes>,
): Promise<ReplyOf<Clashes>> {
  const {
    starts_at,
    ends_at = shifted(starts_at, usualLengthMs),
    except = '',
  } = plan;
  const places = new Set<string>();
  const busy = new Set<string>();
  for (const table of ['meetings', 'trainings'] as const) {
    const rows = await db
      .selectFrom(table)
      .select(['organiser_id', 'assignee_ids', 'location', 'ends_at'])
      .where(eb => eb.and({org_id: caller.org_id, status: 'planned'}))
      .where('id', '<>', except)
      .where('sort_key', '<', ends_at)
      .where(endsAt, '>', shifted(starts_at, -usualLengthMs))
      .execute();
    for (const row of rows.filter(
      each => (each.ends_at ?? ends_at) > starts_at,
    )) {
      places.add(nameKey(row.location));
      row.assignee_ids.forEach(id => busy.add(id));
      // Whoever arranges a training need not attend it.
      if (table === 'meetings') {
        busy.add(row.organiser_id);
      }
    }
  }
  return {
    place_taken: plan.location !== '' && places.has(nameKey(plan.location)),
    busy_ids: plan.assignee_ids.filter(id => busy.has(id)),
  };
}
