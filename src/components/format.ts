import type {TFunction} from 'i18next';
import moment from 'moment';
import {dateIn, daysBetween, wallClock} from '../../contract/dates.ts';
import {formatNumber, type Language} from '../../contract/language.ts';

interface DayWording {
  /** Today, Tomorrow, Yesterday, Mon 8 Mar, or in another year 8 Mar 2028 */
  day: (date: string) => string;
  /** Today 14:30 */
  dateTime: (instant: string) => string;
  /** Today 09:00–14:30 */
  timeRange: (from: string, to: string) => string;
}

/** A date is YYYY-MM-DD and never shifts. An instant is shown in `zone`. */
export interface Format extends DayWording {
  /** The organisation's time zone. */
  zone: string;
  today: () => string;
  /** The date that an instant falls on. */
  dateOf: (instant: string) => string;
  /** 8 Mar 2027 */
  date: (date: string) => string;
  /** Monday, 8 March 2027 */
  longDate: (date: string) => string;
  /** 8–12 Mar 2027 */
  range: (start: string, end: string) => string;
  /** March 2027, from YYYY-MM */
  month: (month: string) => string;
  /** Mon, from 1 to 7 */
  weekday: (weekday: number) => string;
  /** 14:30 */
  time: (instant: string) => string;
  /** The same formats for the middle of a sentence: today 14:30 */
  inline: DayWording;
  /** 2 hours ago */
  ago: (instant: string) => string;
  number: (value: number) => string;
  /** 1.5 days */
  days: (days: number) => string;
  /** 1 h 30 min */
  minutes: (minutes: number) => string;
  /** 1.2 MB */
  bytes: (bytes: number) => string;
}

const nearDays: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createFormat(
  language: Language,
  zone: string,
  t: TFunction,
): Format {
  // moment is given numbers, since its own parsing is most of its cost.
  const write = (date: string, en: string, tr = en): string =>
    moment.utc(Date.parse(date)).locale(language).format({en, tr}[language]);
  function dayWording(cased: (word: string) => string): DayWording {
    const day = (date: string): string => {
      const today = format.today();
      const near = nearDays[daysBetween(today, date)];
      if (near) {
        return cased(t(`common.${near}`));
      }
      return date.startsWith(today.slice(0, 4))
        ? write(date, 'ddd D MMM', 'D MMM ddd')
        : format.date(date);
    };
    const dateTime = (instant: string): string => {
      const {date, time} = wallClock(instant, zone);
      return `${day(date)} ${time}`;
    };
    const timeRange = (from: string, to: string): string =>
      format.dateOf(from) === format.dateOf(to)
        ? `${dateTime(from)}–${format.time(to)}`
        : `${dateTime(from)} – ${dateTime(to)}`;
    return {day, dateTime, timeRange};
  }
  const format: Format = {
    zone,
    today: () => dateIn(new Date(), zone),
    dateOf: instant => dateIn(instant, zone),
    date: date => write(date, 'D MMM YYYY'),
    longDate: date => write(date, 'dddd, D MMMM YYYY', 'D MMMM YYYY dddd'),
    ...dayWording(word => word),
    inline: dayWording(word => word.toLowerCase()),
    range(start, end) {
      if (start === end) {
        return format.date(end);
      }
      if (start.slice(0, 7) === end.slice(0, 7)) {
        return `${write(start, 'D')}–${format.date(end)}`;
      }
      const sameYear = start.slice(0, 4) === end.slice(0, 4);
      return `${sameYear ? write(start, 'D MMM') : format.date(start)} – ${format.date(end)}`;
    },
    month: month => write(`${month}-01`, 'MMMM YYYY'),
    weekday: weekday =>
      moment().locale(language).isoWeekday(weekday).format('ddd'),
    time: instant => wallClock(instant, zone).time,
    // The device's clock may run a little behind the server's.
    ago: instant =>
      Math.abs(Date.now() - Date.parse(instant)) < 60_000
        ? t('common.justNow')
        : moment(Date.parse(instant)).locale(language).fromNow(),
    number: value => formatNumber(value, language),
    days: days =>
      t('common.units.days', {count: days, amount: format.number(days)}),
    minutes(total) {
      const [hours, rest] = [Math.floor(total / 60), total % 60];
      return [
        hours > 0 && t('common.units.hours', {amount: hours}),
        (rest > 0 || hours === 0) && t('common.units.minutes', {amount: rest}),
      ]
        .filter(Boolean)
        .join(' ');
    },
    bytes(bytes) {
      const [size, unit] = bytes < 2 ** 30 ? [2 ** 20, 'MB'] : [2 ** 30, 'GB'];
      return bytes < 2 ** 20
        ? `${Math.ceil(bytes / 1024)} KB`
        : `${format.number(Math.round((bytes / size) * 10) / 10)} ${unit}`;
    },
  };
  return format;
}
