import {saying, text} from './fields.ts';

/** Whether it is a Turkish national id (T.C. kimlik no): 11 digits, of which the last two check the rest. */
export function isNationalId(value: string): boolean {
  if (!/^[1-9]\d{10}$/.test(value)) {
    return false;
  }
  const sum = (...places: number[]): number =>
    places.reduce((total, place) => total + Number(value[place - 1]), 0);
  const odd = sum(1, 3, 5, 7, 9);
  const even = sum(2, 4, 6, 8);
  // Adding nine times a number is, modulo 10, the same as subtracting it.
  return (
    (7 * odd + 9 * even) % 10 === sum(10) &&
    (odd + even + sum(10)) % 10 === sum(11)
  );
}

export const nationalId = text(20)
  .overwrite(value => value.replace(/\s/g, ''))
  .refine(
    isNationalId,
    saying({
      en: 'This is not a valid national id. Check its 11 digits.',
      tr: 'Bu geçerli bir T.C. kimlik no değil. 11 haneyi kontrol edin.',
    }),
  );
