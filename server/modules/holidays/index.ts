import {holidayApi} from '../../../contract/holidays.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {read, write} from '../../platform/http/routes.ts';
import {hourly} from '../../platform/jobs.ts';
import {thisYear} from '../../platform/today.ts';
import type {Module} from '../../platform/module.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {needsChecking} from './country-holidays.ts';
import {holidaysIn, yearsWithoutHolidays} from './holidays.queries.ts';
import {
  preloadHolidays,
  removeHoliday,
  saveHoliday,
} from './holidays.service.ts';
import {checkComingYears} from './missing-years.ts';

export const holidaysModule: Module = {
  routes: [
    read(holidayApi.list, async (context, {year = thisYear(context)}) =>
      wholeList(await holidaysIn(context, context.caller.org_id, year)),
    ),
    read(holidayApi.missingYears, async context => ({
      years: await yearsWithoutHolidays(context, context.caller.org_id, [
        thisYear(context),
        thisYear(context) + 1,
      ]),
      is_draft: needsChecking(
        (await loadOrganisation(context, context.caller.org_id)).country,
      ),
    })),
    write(holidayApi.save, saveHoliday),
    write(holidayApi.remove, removeHoliday),
  ],
  jobs: [{name: 'missing holidays', everyMs: hourly, run: checkComingYears}],
  async organisationChanged(tx, {before, after}) {
    if (!before) {
      await preloadHolidays(tx, after);
    }
  },
};
