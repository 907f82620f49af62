import {addMonths, dateIn, yearOf} from '../../../contract/dates.ts';
import {
  reading,
  transactIn,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {notify, type Notice} from '../notifications/notify.ts';
import {allOrganisations} from '../organisations/organisations.queries.ts';
import {needsChecking} from './country-holidays.ts';
import {yearsWithoutHolidays} from './holidays.queries.ts';

const monthsOfNotice = 3;

function warningFor(
  year: number,
  isEmpty: boolean,
): Pick<Notice, 'title' | 'body'> {
  return isEmpty
    ? {
        title: {
          en: `No holidays are entered for ${year}`,
          tr: `${year} yılı için resmî tatil tanımlı değil`,
        },
        body: {
          en: 'Until you add them, leave on those dates counts as working days.',
          tr: 'Tatiller eklenene kadar o tarihlerdeki izinler iş günü sayılır.',
        },
      }
    : {
        title: {
          en: `Check the holidays of ${year}`,
          tr: `${year} yılı resmî tatillerini kontrol edin`,
        },
        body: {
          en: 'The list for your country is a draft. Compare it with the official calendar, since leave is counted by it.',
          tr: 'Ülkeniz için yüklenen liste taslaktır. İzinler bu listeye göre hesaplandığı için resmî takvimle karşılaştırın.',
        },
      };
}

/** Tells the administrators, once for each year. */
async function warnOnce(
  tx: Writing,
  org_id: string,
  year: number,
  isEmpty: boolean,
): Promise<void> {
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
        ...warningFor(year, isEmpty),
      },
    );
  }
}

/** An organisation without a country chose to have no holidays. */
export async function checkComingYears(services: Services): Promise<void> {
  const context = reading(services);
  const organisations = await allOrganisations(context);
  for (const {id, time_zone, country} of organisations.filter(
    org => org.country,
  )) {
    const today = dateIn(context.now, time_zone);
    const years = [today, addMonths(today, monthsOfNotice)].map(yearOf);
    const missing = await yearsWithoutHolidays(context, id, years);
    for (const year of new Set(needsChecking(country) ? years : missing)) {
      await transactIn(services, id, tx =>
        warnOnce(tx, id, year, missing.includes(year)),
      );
    }
  }
}
