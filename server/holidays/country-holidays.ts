import {addDays, eachDate} from '../../contract/dates.ts';
import type {Holiday} from '../../contract/holidays.ts';
import {inEachLanguage} from '../../contract/language.ts';
import {turkishHolidays} from './turkey.ts';

type Day = Omit<Holiday, 'id'>;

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
