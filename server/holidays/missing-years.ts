import {addMonths, dateIn, yearOf} from '../../contract/dates.ts';
import {reading, transactIn, type Services, type Writing} from '../context.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {allOrganisations} from '../organisations/organisations.queries.ts';
import {yearsWithoutHolidays} from './holidays.queries.ts';

const monthsOfNotice = 3;

/** Tells the administrators, once for each year. */
async function warnOfMissingYears(
  tx: Writing,
  org_id: string,
  years: number[],
): Promise<void> {
  for (const year of years) {
    const isNews = await tx.db
      .insertInto('holiday_warnings')
      .values({org_id, year})
      .onConflict(conflict => conflict.doNothing())
      .returning('year')
      .executeTakeFirst();
    if (isNews) {
      const administrators = await activeMembersWithRole(tx, org_id, 'admin');
      await notify(
        tx,
        administrators.map(({id}) => id),
        {
          org_id,
          type: 'other',
          subject_type: 'holidays',
          subject_id: org_id,
          title: {
            en: `No holidays are entered for ${year}`,
            tr: `${year} yılı için resmî tatil tanımlı değil`,
          },
          body: {
            en: 'Until you add them, leave on those dates counts as working days.',
            tr: 'Tatiller eklenene kadar o tarihlerdeki izinler iş günü sayılır.',
          },
        },
      );
    }
  }
}

/** An organisation without a country chose to have no holidays. */
export async function checkComingYears(services: Services): Promise<void> {
  const context = reading(services);
  const organisations = await allOrganisations(context);
  for (const {id, time_zone} of organisations.filter(({country}) => country)) {
    const today = dateIn(context.now, time_zone);
    const years = [today, addMonths(today, monthsOfNotice)].map(yearOf);
    const missing = await yearsWithoutHolidays(context, id, years);
    if (missing.length > 0) {
      await transactIn(services, id, tx => warnOfMissingYears(tx, id, missing));
    }
  }
}
