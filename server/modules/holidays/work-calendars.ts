import type {Holiday} from '../../../contract/holidays.ts';
import {
  workCalendar,
  type WorkCalendar,
} from '../../../contract/leave-count.ts';
import type {Reading} from '../../platform/context.ts';
import {holidaysBetween} from './holidays.queries.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';

interface Calendar {
  work_days: number[];
  holidays: Omit<Holiday, 'id'>[];
}

/** Makes a person's calendar from the organisation's and their own week. */
export type Supposition = (
  organisation: Calendar,
  ownDays: number[] | null,
) => Calendar;

const asStored: Supposition = ({work_days, holidays}, ownDays) => ({
  work_days: ownDays ?? work_days,
  holidays,
});

/**
 * Gives the calendar of a person's own week, or with null the organisation's.
 * It knows the holidays from `from` to `to`. A preview passes a `supposition`.
 */
export async function loadWorkCalendars(
  context: Reading,
  orgId: string,
  from: string,
  to: string,
  supposition = asStored,
): Promise<(workDays: number[] | null) => WorkCalendar> {
  const [organisation, holidays] = await Promise.all([
    loadOrganisation(context, orgId),
    holidaysBetween(context, orgId, from, to),
  ]);
  const stored = {work_days: organisation.work_days, holidays};
  return ownDays => {
    const own = supposition(stored, ownDays);
    return workCalendar(own.work_days, own.holidays);
  };
}
