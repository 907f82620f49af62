import {changedMeanwhile} from '../../contract/edits.ts';
import type {ErrorReply} from '../../contract/endpoint.ts';
import type {Phrase} from '../../contract/language.ts';
import type {FieldProblems} from '../../contract/validation.ts';
import {currentLanguage} from './language';

export type ApiErrorKind =
  /** No answer from our server: no network, a time-out or a gateway's page. */
  | 'offline'
  | 'signed-out'
  | 'forbidden'
  | 'missing'
  /** The request itself is at fault, so repeating it is no use. */
  | 'refused'
  /** The server is in trouble or busy. */
  | 'failed'
  | 'cancelled';

/** Every failure of a request. The message is ready to show. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** 0 when the failure is not the server's answer. */
  readonly status: number;
  readonly code: string;
  readonly fields: FieldProblems;
  readonly current: ErrorReply['current'];

  constructor(kind: ApiErrorKind, reply: ErrorReply, status = 0) {
    super(reply.message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = reply.code;
    this.fields = reply.fields ?? {};
    this.current = reply.current;
  }
}

const localErrors = {
  offline: {
    kind: 'offline',
    en: 'The server cannot be reached. Check your connection and try again.',
    tr: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edip yeniden deneyin.',
  },
  untrusted_certificate: {
    kind: 'offline',
    en: 'This phone does not trust the server’s certificate. If your organisation issues its own, ask IT to install its certificate authority on the phone.',
    tr: 'Bu telefon sunucunun sertifikasına güvenmiyor. Kurumunuz kendi sertifikasını kullanıyorsa bilgi işlemden kök sertifikayı telefona yüklemesini isteyin.',
  },
  signed_out: {
    kind: 'signed-out',
    en: 'Your session has ended. Sign in again.',
    tr: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  },
  cancelled: {kind: 'cancelled', en: 'Cancelled.', tr: 'İptal edildi.'},
  unexpected: {
    kind: 'failed',
    en: 'Something went wrong. Try again.',
    tr: 'Bir sorun oluştu. Yeniden deneyin.',
  },
  too_large: {
    kind: 'refused',
    en: 'This is larger than the server accepts.',
    tr: 'Boyutu, sunucunun kabul ettiği sınırı aşıyor.',
  },
  file_missing: {
    kind: 'refused',
    en: 'The file is no longer on this device. Attach it again.',
    tr: 'Dosya artık bu cihazda bulunmuyor. Yeniden ekleyin.',
  },
  read_only: {
    kind: 'forbidden',
    en: 'You can read this task, but not change it.',
    tr: 'Bu görevi görüntüleyebilir, ancak değiştiremezsiniz.',
  },
  no_room: {
    kind: 'refused',
    en: 'This could not be saved because the device has no room left.',
    tr: 'Cihazda yer kalmadığı için kaydedilemedi.',
  },
  changed_meanwhile: {kind: 'refused', ...changedMeanwhile},
  depends_on_unsent: {
    kind: 'refused',
    en: 'The record that this belongs to was not sent.',
    tr: 'Bağlı olduğu kayıt gönderilemedi.',
  },
  sign_in_failed: {
    kind: 'refused',
    en: 'Signing in could not be completed. Try again.',
    tr: 'Giriş tamamlanamadı. Yeniden deneyin.',
  },
  bad_address: {
    kind: 'refused',
    en: 'Enter an address such as hr.example.com.',
    tr: 'ik.example.com gibi bir adres girin.',
  },
  needs_https: {
    kind: 'refused',
    en: 'The address must start with https://.',
    tr: 'Adres https:// ile başlamalı.',
  },
  no_server: {
    kind: 'refused',
    en: 'No Hr Task Approval server answers there. Check the address and your connection.',
    tr: 'Bu adreste Hr Task Approval sunucusu bulunamadı. Adresi ve bağlantınızı kontrol edin.',
  },
} satisfies Record<string, Phrase & {kind: ApiErrorKind}>;

/** A failure that the device finds without the server's help. */
export function localError(code: keyof typeof localErrors): ApiError {
  const known = localErrors[code];
  return new ApiError(known.kind, {code, message: known[currentLanguage()]});
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : localError('unexpected');
}

const kindsByStatus: Record<number, ApiErrorKind> = {
  401: 'signed-out',
  403: 'forbidden',
  404: 'missing',
  408: 'failed',
  429: 'failed',
};

function isErrorReply(body: unknown): body is ErrorReply {
  const {code, message} = (body ?? {}) as Partial<ErrorReply>;
  return typeof code === 'string' && typeof message === 'string';
}

/**
 * Only our own server's word counts as a refusal or a sign-out. Any other page
 * comes from a gateway or a guest network's portal, and means being offline.
 */
export function errorFromReply(status: number, body: unknown): ApiError {
  if (!isErrorReply(body)) {
    return localError(status === 413 ? 'too_large' : 'offline');
  }
  const kind = kindsByStatus[status] ?? (status >= 500 ? 'failed' : 'refused');
  return new ApiError(kind, body, status);
}
