import {
  workCalendar,
  type WorkCalendar,
} from '../../../contract/leave-count.ts';
import type {Reading} from '../../platform/context.ts';
import {holidaysBetween} from './holidays.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';

/**
 * Gives the calendar of a person's own week, or with null the organisation's.
 * It knows the holidays from `from` to `to`.
 */
export async function loadWorkCalendars(
  context: Reading,
  orgId: string,
  from: string,
  to: string,
): Promise<(workDays: number[] | null) => WorkCalendar> {
  const [organisation, holidays] = await Promise.all([
    loadOrganisation(context, orgId),
    holidaysBetween(context, orgId, from, to),
  ]);
  return workDays => workCalendar(workDays ?? organisation.work_days, holidays);
}
