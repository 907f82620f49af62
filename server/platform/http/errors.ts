import type {FastifyReply, FastifyRequest} from 'fastify';
import type {ErrorReply} from '../../../contract/endpoint.ts';
import type {Language} from '../../../contract/language.ts';
import {storeFault, type StoreFault} from '../db/faults.ts';
import {languageOf} from './language.ts';
import {brokenRule, clash, Refusal, tooLarge} from './refusal.ts';

const storeRefusals: Record<StoreFault, Refusal> = {
  duplicate: clash('duplicate', {
    en: 'A record like this already exists.',
    tr: 'Böyle bir kayıt zaten var.',
  }),
  reference: brokenRule('unknown_reference', {
    en: 'This refers to a record that does not exist or is still in use.',
    tr: 'Bu işlem, bulunmayan ya da hâlâ kullanılan bir kayda bağlı.',
  }),
  full: new Refusal(507, 'storage_full', {
    en: "The server's disk is full, so nothing was saved. Tell your administrator.",
    tr: 'Sunucunun diski dolu olduğu için kaydedilemedi. Kurum yöneticinize bildirin.',
  }),
  unreachable: new Refusal(503, 'unavailable', {
    en: 'The server cannot reach its data just now. Try again shortly.',
    tr: 'Sunucu şu anda verilerine ulaşamıyor. Birazdan yeniden deneyin.',
  }),
};

const oversized = tooLarge({
  en: 'The request is too large.',
  tr: 'İstek çok büyük.',
});

export const unreadable = brokenRule('unreadable_request', {
  en: 'The request could not be read.',
  tr: 'İstek okunamadı.',
});

const internal = new Refusal(500, 'internal_error', {
  en: 'Something went wrong on the server. Try again.',
  tr: 'Sunucuda bir hata oluştu. Yeniden deneyin.',
});

/** What to tell the user about anything that was thrown. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500} = error as {statusCode?: number};
  if (statusCode < 500) {
    return statusCode === 413 ? oversized : unreadable;
  }
  const fault = storeFault(error);
  return fault ? storeRefusals[fault] : internal;
}

export function errorReply(refusal: Refusal, language: Language): ErrorReply {
  const fields = Object.entries(refusal.fields ?? {}).map(
    ([name, phrase]) => [name, phrase[language]] as const,
  );
  return {
    code: refusal.code,
    message: refusal.phrase[language],
    ...(refusal.fields && {fields: Object.fromEntries(fields)}),
    ...(refusal.current && {current: refusal.current}),
  };
}

export function refusalFor(request: FastifyRequest, error: unknown): Refusal {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) {
    const route = request.routeOptions.url;
    request.log.error({err: error, route}, 'Request failed');
  }
  return refusal;
}

export function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(request, error);
  reply
    .code(refusal.status)
    .type('application/json')
    .send(errorReply(refusal, languageOf(request.headers['accept-language'])));
}
