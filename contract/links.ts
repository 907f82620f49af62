import {
  findPhoneNumbersInText,
  isSupportedCountry,
} from 'libphonenumber-js/min';
import {find} from 'linkifyjs';
import {dialString} from './phone.ts';

/** A stretch of a text, and the address that it opens if it is a link. */
export interface TextPart {
  text: string;
  url?: string;
}

const mayBeOpened = /^(https?:\/\/|mailto:|tel:)/i;

/** Splits a text at its web and e-mail addresses, and at phone numbers as `country` writes them. */
export function linkedParts(text: string, country?: string | null): TextPart[] {
  const defaultCountry =
    country && isSupportedCountry(country) ? country : undefined;
  const links = [
    ...find(text, {defaultProtocol: 'https'}),
    ...findPhoneNumbersInText(text, {defaultCountry}).map(
      ({startsAt: start, endsAt: end}) => ({
        start,
        end,
        href: `tel:${dialString(text.slice(start, end))}`,
      }),
    ),
  ].sort((a, b) => a.start - b.start);
  const parts: TextPart[] = [];
  let done = 0;
  for (const {start, end, href} of links) {
    // Digits inside a web address are part of it.
    if (start >= done && mayBeOpened.test(href)) {
      parts.push(
        {text: text.slice(done, start)},
        {text: text.slice(start, end), url: href},
      );
      done = end;
    }
  }
  return [...parts, {text: text.slice(done)}].filter(part => part.text);
}
