import {eachDate, monthBounds} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  monthEndSheets,
  type monthEndApi,
  type MonthEndSheet,
  type MonthScope,
} from '../../../contract/month-end.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Download} from '../../platform/http/download.ts';
import {
  csvDownload,
  xlsxDownload,
  type Sheet,
} from '../../platform/sheets/sheets.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {loadLeaveTypes} from '../leave/types.queries.ts';
import {correctionsIn} from './corrections.ts';
import {daysSheet, keySheet, leaveCodes} from './days.sheets.ts';
import {peopleIn, sentMonths} from './month-end.queries.ts';
import {
  correctionsSheet,
  leaveSheet,
  overtimeSheet,
  totalsSheet,
} from './month-end.sheets.ts';
import {linesOf} from './month-lines.ts';
import type {PersonsMonth} from './person-columns.ts';

/** Everyone who had not left when the month began, and anyone else who has a line in it. */
async function loadByPerson(
  context: MemberReading,
  scope: MonthScope,
): Promise<PersonsMonth[]> {
  const {period} = scope;
  const corrections = await correctionsIn(
    context,
    period,
    await sentMonths(context),
  );
  const {leave, overtime} = await linesOf(context, period);
  const months = new Map<string, PersonsMonth>();
  for (const person of await peopleIn(context, scope)) {
    months.set(person.id, {person, leave: [], overtime: [], corrections: []});
  }
  leave.forEach(line => months.get(line.membership_id)?.leave.push(line));
  overtime.forEach(line => months.get(line.membership_id)?.overtime.push(line));
  corrections.forEach(line =>
    months.get(line.membership_id)?.corrections.push(line),
  );
  return [...months.values()].filter(
    ({person, ...lines}) =>
      person.active ||
      (person.leaving_date ?? '') >= `${period}-01` ||
      Object.values(lines).some(each => each.length > 0),
  );
}

export async function exportMonth(
  context: MemberReading,
  {format, sheet: wanted, ...scope}: ParsedInputOf<typeof monthEndApi.file>,
): Promise<Download> {
  const {caller, language} = context;
  const {start, end} = monthBounds(scope.period);
  const months = await loadByPerson(context, scope);
  const types = await loadLeaveTypes(context, caller.org_id);
  const calendarOf = await loadWorkCalendars(
    context,
    caller.org_id,
    start,
    end,
  );
  const spelling = {codes: leaveCodes(types, language), language};
  const draw: Record<MonthEndSheet, () => Sheet> = {
    totals: () => totalsSheet(months, types),
    leave: () => leaveSheet(months, types, language),
    overtime: () => overtimeSheet(months),
    days: () => daysSheet(months, eachDate(start, end), calendarOf, spelling),
    corrections: () => correctionsSheet(months, types, language),
    key: () => keySheet(types, spelling),
  };
  const name = `${{en: 'Month-end', tr: 'Ay sonu'}[language]} ${scope.period}`;
  if (format === 'xlsx') {
    return xlsxDownload(
      name,
      monthEndSheets.map(each => draw[each]()),
      language,
    );
  }
  const one = draw[wanted]();
  return csvDownload(`${name} ${one.name[language]}`, one, language);
}
