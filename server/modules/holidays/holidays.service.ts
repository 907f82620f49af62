import {dateIn, dayFirst, yearOf} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Holiday, holidayApi} from '../../../contract/holidays.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {countryHolidays} from './country-holidays.ts';
import {holidaysBetween} from './holidays.queries.ts';

export async function preloadHolidays(
  {db, now}: Writing,
  {id: org_id, country, time_zone}: OrganisationRow,
): Promise<void> {
  const year = yearOf(dateIn(now, time_zone));
  const days = country ? await countryHolidays(country, year) : [];
  for (const batch of batches(days)) {
    await db
      .insertInto('holidays')
      .values(batch.map(day => ({...day, id: newId(), org_id})))
      .execute();
  }
}

async function holidayChanged(
  tx: MemberWriting,
  day: {date: string; giveBack?: boolean},
): Promise<void> {
  for (const module of tx.services.modules) {
    await module.holidayChanged?.(tx, tx.caller.org_id, day);
  }
  tellOrganisation(tx, tx.caller.org_id, {topics: ['holidays']});
}

export async function saveHoliday(
  tx: MemberWriting,
  input: ParsedInputOf<typeof holidayApi.save>,
): Promise<Holiday> {
  const {date, name, half_day} = input;
  const {org_id} = tx.caller;
  const [before] = await holidaysBetween(tx, org_id, date, date);
  if (before && !input.replace) {
    const phrase = {
      en: `${dayFirst(date)} is already a holiday: ${before.names.en}.`,
      tr: `${dayFirst(date)} zaten tatil: ${before.names.tr}.`,
    };
    throw clash('holiday_exists', phrase, 'date');
  }
  // A preloaded holiday keeps its translation until it is renamed.
  const names =
    before?.names[tx.language] === name ? before.names : {tr: name, en: name};
  const holiday = {id: before?.id ?? newId(), date, names, half_day};
  await tx.db
    .insertInto('holidays')
    .values({...holiday, org_id})
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({names, half_day}),
    )
    .execute();
  await holidayChanged(tx, {date, giveBack: input.give_back});
  await audit(tx, {
    area: 'leave',
    subject_id: holiday.id,
    summary: {
      en: `Made ${dayFirst(date)} a ${half_day ? 'half-day ' : ''}holiday: ${names.en}`,
      tr: `${dayFirst(date)} ${half_day ? 'yarım gün ' : ''}tatil yapıldı: ${names.tr}`,
    },
  });
  return holiday;
}

export async function removeHoliday(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {date, names} = found(
    await tx.db
      .deleteFrom('holidays')
      .where('org_id', '=', tx.caller.org_id)
      .where('id', '=', id)
      .returning(['date', 'names'])
      .executeTakeFirst(),
  );
  await holidayChanged(tx, {date});
  await audit(tx, {
    area: 'leave',
    subject_id: id,
    summary: {
      en: `Removed the holiday on ${dayFirst(date)}: ${names.en}`,
      tr: `${dayFirst(date)} tarihli tatil kaldırıldı: ${names.tr}`,
    },
  });
  return {};
}
