/** The shortest whole number. A slash before that many digits only follows an area code. */
const wholeNumber = /^(?:\D*\d){7}/;

/** Whatever word or mark stands before it: "dahili", "D:", "ext." or a slash. */
const extension = /[,;#/(a-z]\D*(\d{1,6})\)?\s*$/i;

/** What a phone dials. The comma makes it wait before the extension. */
export function dialString(phone: string): string {
  const [start = phone] = wholeNumber.exec(phone) ?? [];
  const rest = phone.slice(start.length);
  const [ending = '', digits] = extension.exec(rest) ?? [];
  const [end = ''] = rest.slice(0, rest.length - ending.length).split(/[/,;]/);
  return (
    (start + end).replace('(0)', '').replace(/[^\d+]/g, '') +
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
