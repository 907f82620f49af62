import type {Phrase} from '../../../contract/language.ts';

/** An expected "no". Throwing it rolls the write back and tells the user why. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly phrase: Phrase,
    /** Messages for a form to show beside its fields. */
    readonly fields?: Record<string, Phrase>,
    /** The present values of the fields in which an edit clashes. */
    readonly current?: Record<string, unknown>,
  ) {
    super(phrase.en);
  }
}

/** 422. With `field`, a form shows the message beside that field. */
export function brokenRule(
  code: string,
  phrase: Phrase,
  field?: string,
): Refusal {
  return new Refusal(422, code, phrase, field ? {[field]: phrase} : undefined);
}

export function invalidField(field: string, phrase: Phrase): Refusal {
  return brokenRule('invalid_input', phrase, field);
}

/** 409: the request is fine in itself, but other data stands in its way. */
export function clash(code: string, phrase: Phrase, field?: string): Refusal {
  return new Refusal(409, code, phrase, field ? {[field]: phrase} : undefined);
}

export function tooLarge(phrase: Phrase): Refusal {
  return new Refusal(413, 'too_large', phrase);
}

export function forbidden(
  phrase: Phrase = {
    en: 'You are not authorised to do this.',
    tr: 'Bu işlem için yetkiniz yok.',
  },
): Refusal {
  return new Refusal(403, 'forbidden', phrase);
}

/** Also the answer for a record that the caller may not see. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', {
    en: 'This record was removed, or is not one that you can see.',
    tr: 'Kayıt silinmiş ya da görüntüleme yetkiniz yok.',
  });
}

export function unauthorised(): Refusal {
  return new Refusal(401, 'unauthorised', {
    en: 'Your session has ended. Sign in again.',
    tr: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  });
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) {
    throw notFound();
  }
  return row;
}
