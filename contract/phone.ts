const extension =
  /\s*(?:[,;#/x(]|ext\.?|dahili|dah\.?|int\.?)[\s:.(]*(?:ext\.?|dahili|dah\.?)?[\s:.]*(\d{1,6})\)?\s*$/i;

/** What a phone dials. The comma makes it wait before the extension. */
export function dialString(phone: string): string {
  const [ending = '', digits] = extension.exec(phone) ?? [];
  const [first = ''] = phone
    .slice(0, phone.length - ending.length)
    .split(/[/,;]/);
  return (
    first.replace('(0)', '').replace(/[^\d+]/g, '') +
    (digits ? `,${digits}` : '')
  );
}

/** The digits to look for if a search is a phone number, whatever its prefix and spacing. */
export function searchedDigits(query: string): string | undefined {
  const digits = query.replace(/\D/g, '').slice(-10).replace(/^0+/, '');
  return /^[\d\s()+.-]+$/.test(query) && digits.length >= 3
    ? digits
    : undefined;
}
