import {setImmediate} from 'node:timers/promises';
import {monthAfter} from '../../../contract/month-end.ts';
import {dayTypes} from '../../../contract/overtime.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Figure, MonthLines} from '../../schema/tables/month-end.ts';
import {linesAsSent, type SentMonth} from './month-end.queries.ts';
import {presentLines} from './month-lines.ts';

function figuresOf({leave, overtime}: MonthLines): Figure[] {
  return [
    ...leave.flatMap(({membership_id, leave_type_id, dates}) =>
      dates.map(day => ({membership_id, leave_type_id, ...day})),
    ),
    ...overtime.flatMap(({membership_id, date, minutes_by_day_type: split}) =>
      dayTypes
        .filter(day_type => split[day_type] > 0)
        .map(day_type => ({
          membership_id,
          date,
          day_type,
          days: 0,
          calendar_days: 0,
          minutes: split[day_type],
        })),
    ),
  ];
}

/** What must be added to `told` to reach `present`. */
function difference(present: Figure[], told: Figure[]): Figure[] {
  const sums = new Map<string, Figure>();
  function add(figure: Figure, sign: number): void {
    const key =
      figure.membership_id +
      figure.date +
      (figure.leave_type_id ?? figure.day_type);
    const sum = sums.get(key) ?? {
      ...figure,
      days: 0,
      calendar_days: 0,
      minutes: 0,
    };
    sum.days += sign * figure.days;
    sum.calendar_days += sign * figure.calendar_days;
    sum.minutes += sign * figure.minutes;
    sums.set(key, sum);
  }
  present.forEach(figure => add(figure, 1));
  told.forEach(figure => add(figure, -1));
  return [...sums.values()]
    .filter(sum => sum.days || sum.calendar_days || sum.minutes)
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** Every change to a sent month that payroll has not been told of. */
async function untold(
  context: MemberReading,
  sent: SentMonth[],
): Promise<Figure[]> {
  const corrected = sent.flatMap(month => month.corrections);
  const changes: Figure[][] = [];
  // A month at a time, to keep memory low and let other requests through.
  for (const {period} of sent) {
    const asSent = await linesAsSent(context, period);
    const told = [
      ...(asSent ? figuresOf(asSent) : []),
      ...corrected.filter(({date}) => date.startsWith(period)),
    ];
    changes.push(
      difference(figuresOf(await presentLines(context, period)), told),
    );
    await setImmediate();
  }
  return changes.flat();
}

/** A change is in one month's file only: the first after those that were sent. */
export async function correctionsIn(
  context: MemberReading,
  period: string,
  sent: SentMonth[],
): Promise<Figure[]> {
  const last = sent.at(-1);
  return last && period === monthAfter(last.period)
    ? untold(context, sent)
    : (sent.find(month => month.period === period)?.corrections ?? []);
}
