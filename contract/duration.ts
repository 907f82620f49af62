const hoursAndMinutes = [
  /^(\d+):([0-5]\d)$/,
  /^(?:(\d+) ?(?:h|hours?|sa|saat))? ?(?:(\d+) ?(?:m|min|minutes?|dk|dakika)?)?$/,
];

const decimalHours = /^(\d*)[.,](\d\d?) ?(?:h|hours?|sa|saat)?$/;

/**
 * The minutes that "1:30", "1,5", "1 h 30" or "90" mean. "1.30" gives nothing,
 * because some people mean an hour and a half by it, and others 1.3 hours.
 */
export function readDuration(typed: string): number | undefined {
  const text = typed.trim().toLowerCase();
  const [, whole, fraction = ''] = decimalHours.exec(text) ?? [];
  if (fraction) {
    const couldBeMinutes =
      /^[0-5]\d$/.test(fraction) && Number(fraction) % 25 !== 0;
    return couldBeMinutes
      ? undefined
      : Math.round(Number(`${whole}.${fraction}`) * 60);
  }
  for (const pattern of hoursAndMinutes) {
    const [match, hours = 0, minutes = 0] = pattern.exec(text) ?? [];
    if (match) {
      return Number(hours) * 60 + Number(minutes);
    }
  }
  return undefined;
}
