// Calendar dates (YYYY-MM-DD) are reckoned in UTC so that no device's zone
// shifts them. An organisation's zone only enters through the last functions.

const dayMs = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

/** 31 January plus one month is the last day of February. */
export function addMonths(date: string, months: number): string {
  const month = Number(date.slice(5, 7)) - 1 + months;
  const lastDay = new Date(Date.UTC(yearOf(date), month + 1, 0)).getUTCDate();
  const day = Math.min(Number(date.slice(8)), lastDay);
  return new Date(Date.UTC(yearOf(date), month, day))
    .toISOString()
    .slice(0, 10);
}

/** The first and last date of a YYYY-MM month. */
export function monthBounds(month: string): {start: string; end: string} {
  const start = `${month}-01`;
  return {start, end: addDays(addMonths(start, 1), -1)};
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / dayMs;
}

/** Every date from `start` to `end`, both included. */
export function eachDate(start: string, end: string): string[] {
  const length = Math.max(0, daysBetween(start, end) + 1);
  return Array.from({length}, (_, offset) => addDays(start, offset));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** 08.03.2027, the spelling used in messages and documents. */
export function dayFirst(date: string): string {
  return date.split('-').reverse().join('.');
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

function zoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormats.set(timeZone, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneFormat(name);
    return true;
  } catch {
    return false;
  }
}

export interface WallClock {
  date: string;
  time: string;
}

function readClock(moment: Date, timeZone: string): WallClock {
  const [month, day, year, hour, minute] =
    zoneFormat(timeZone).format(moment).match(/\d+/g) ?? [];
  return {
    date: `${year}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

// Formatting is slow, and nearly every call asks about the present minute.
const recentClocks = new Map<string, Readonly<WallClock>>();

/** What a calendar and a clock in that zone show at an instant. */
export function wallClock(
  instant: Date | string,
  timeZone: string,
): Readonly<WallClock> {
  const moment = new Date(instant);
  const key = `${Math.floor(moment.getTime() / 60_000)} ${timeZone}`;
  const clock = recentClocks.get(key) ?? readClock(moment, timeZone);
  if (recentClocks.size >= 2000) {
    recentClocks.clear();
  }
  recentClocks.set(key, clock);
  return clock;
}

export function dateIn(instant: Date | string, timeZone: string): string {
  return wallClock(instant, timeZone).date;
}

/** The instant of a wall-clock reading. A skipped hour moves forwards. */
export function instantAt(
  date: string,
  time: string,
  timeZone: string,
): string {
  const wanted = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (at: number): number => {
    const shown = wallClock(new Date(at), timeZone);
    return Date.parse(`${shown.date}T${shown.time}:00Z`) - at;
  };
  const before = offsetAt(wanted - dayMs);
  const offset =
    [before, offsetAt(wanted + dayMs)].find(
      candidate => offsetAt(wanted - candidate) === candidate,
    ) ?? before;
  return new Date(wanted - offset).toISOString();
}
