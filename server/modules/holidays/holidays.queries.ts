import type {Holiday} from '../../../contract/holidays.ts';
import type {Reading} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';

const findBetween = prepared(
  (db, param: Params<{org_id: string; from: string; to: string}>) =>
    db
      .selectFrom('holidays')
      .select(['id', 'date', 'names', 'half_day'])
      .where('org_id', '=', param('org_id'))
      .where('date', '>=', param('from'))
      .where('date', '<=', param('to'))
      .orderBy('date'),
);

export function holidaysBetween(
  {db}: Reading,
  org_id: string,
  from: string,
  to: string,
): Promise<Holiday[]> {
  return findBetween(db, {org_id, from, to});
}

export function holidaysIn(
  context: Reading,
  orgId: string,
  year: number,
): Promise<Holiday[]> {
  return holidaysBetween(context, orgId, `${year}-01-01`, `${year}-12-31`);
}

export async function yearsWithoutHolidays(
  context: Reading,
  orgId: string,
  years: number[],
): Promise<number[]> {
  const lists = await Promise.all(
    years.map(year => holidaysIn(context, orgId, year)),
  );
  return years.filter((_, index) => lists[index]?.length === 0);
}

const findNext = prepared(
  (db, param: Params<{org_id: string; today: string}>) =>
    db
      .selectFrom('holidays')
      .select(['id', 'date', 'names', 'half_day'])
      .where('org_id', '=', param('org_id'))
      .where('date', '>=', param('today'))
      .orderBy('date')
      .limit(1),
);

/** Today's holiday, or else the first to come. */
export async function nextHoliday(
  {db}: Reading,
  org_id: string,
  today: string,
): Promise<Holiday | null> {
  return (await findNext(db, {org_id, today}))[0] ?? null;
}
