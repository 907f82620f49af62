/** Whether 03/04 means 3 April where the organisation is. With no country, nobody can say. */
export function writesDayFirst(country: string | null): boolean {
  if (!country) {
    return false;
  }
  const {language} = new Intl.Locale(`und-${country}`).maximize();
  const [first] = new Intl.DateTimeFormat(
    `${language}-${country}`,
  ).formatToParts(0);
  return first?.type === 'day';
}
