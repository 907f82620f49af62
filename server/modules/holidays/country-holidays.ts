import {addDays, eachDate} from '../../../contract/dates.ts';
import type {Holiday} from '../../../contract/holidays.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import {turkishHolidays} from './turkey.ts';

type Day = Omit<Holiday, 'id'>;

/** Where date-holidays and vacanza/holidays agree on every weekday off from 2025 to 2032. */
const checkedCountries =
  'AD AT BE BJ BL BR CG CK CL CO CY CZ DE DK EE ES FR GF HR IE IL IT JE JM LR LS LT LU MK MT MX MZ NC NO NZ PA PE PL PM PT RE RO SE SI SJ SM SN TR UG WF YT ZA'.split(
    ' ',
  );

/** Its list may miss moved and regional days, so HR has to compare each year. */
export function needsChecking(country: string | null): boolean {
  return country !== null && !checkedCountries.includes(country);
}

const yearsBack = 2;
const yearsAhead = 5;
const hourMs = 3_600_000;

async function libraryHolidays(country: string, year: number): Promise<Day[]> {
  const {default: Holidays} = await import('date-holidays');
  const library = new Holidays(country, {types: ['public'], timezone: 'UTC'});
  return Array.from({length: yearsBack + 1 + yearsAhead})
    .flatMap((_, offset) =>
      library.getHolidays(year - yearsBack + offset, 'en'),
    )
    .flatMap(({date, name, start, end}) => {
      // "date" names the first day off, even if the feast begins at dusk before.
      const first = date.slice(0, 10);
      const hours = (end.getTime() - start.getTime()) / hourMs;
      const length = Math.max(1, Math.round(hours / 24));
      // China's half days are for women, the young or soldiers, not for all.
      if (hours < 23 && country === 'CN') {
        return [];
      }
      return eachDate(first, addDays(first, length - 1)).map(day => ({
        date: day,
        names: {en: name, tr: name},
        half_day: hours < 23,
      }));
    });
}

function oneEachDate(days: Day[]): Day[] {
  const byDate = new Map<string, Day>();
  for (const day of days) {
    const other = byDate.get(day.date);
    byDate.set(
      day.date,
      other && other.names.en !== day.names.en
        ? {
            date: day.date,
            names: inEachLanguage(
              language => `${other.names[language]}, ${day.names[language]}`,
            ),
            half_day: other.half_day && day.half_day,
          }
        : day,
    );
  }
  return [...byDate.values()];
}

/** What a new organisation begins with. An unknown country has none. */
export async function countryHolidays(
  country: string,
  year: number,
): Promise<Day[]> {
  return oneEachDate(
    country === 'TR' ? turkishHolidays() : await libraryHolidays(country, year),
  );
}
