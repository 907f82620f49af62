const combiningMarks = /[\u0300-\u036f]/g;

/** The form in which text is searched: "ÇAĞRI" and "cagri" fold alike. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(combiningMarks, '')
    .replace(/ı/g, 'i')
    .toLowerCase();
}

/** The folded words of a search box. A hit contains every one of them. */
export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function searchMatcher(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return folded => words.every(word => folded.includes(word));
}

// "~" sorts after "z", which puts each Turkish letter behind its neighbour.
const turkishLetterKeys: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};

/** A key whose plain character order is Turkish alphabetical order. */
export function sortKey(text: string): string {
  return fold(
    text
      .normalize('NFC')
      .replace(/I/g, 'ı')
      .toLowerCase()
      .replace(/[çğıöşü]/g, letter => turkishLetterKeys[letter] ?? letter),
  );
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function compareNames(a: string, b: string): number {
  return compareText(sortKey(a), sortKey(b));
}
