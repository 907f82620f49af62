import axios, {
  isAxiosError,
  type AxiosProgressEvent,
  type AxiosResponse,
} from 'axios';
import {type Endpoint, requestParts} from '../../contract/endpoint.ts';
import {ApiError, errorFromReply, localError} from './api-error';
import {currentLanguage} from './language';
import {type LocalFile, localFiles, MissingFileError} from './local-file';
import {reachability} from './reachability';
import {serverAddress} from './server-address';

export type Route = Pick<Endpoint, 'method' | 'path'>;

export interface ExchangeOptions {
  address?: string;
  token?: string;
  orgId?: string;
  idempotencyKey?: string;
  /** Sends the input as a multipart form with these files. */
  files?: readonly LocalFile[];
  /** Takes the reply as a file. */
  download?: boolean;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  /** How long the request may go without any sign of life. */
  timeoutMs?: number;
  signal?: AbortController['signal'];
}

const patienceMs = 15_000;
const transferPatienceMs = 60_000;

const client = axios.create({validateStatus: null});

async function toForm(
  fields: Record<string, unknown>,
  files: readonly LocalFile[],
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) {
      const isPlain = typeof value !== 'object';
      form.append(name, isPlain ? String(value) : JSON.stringify(value));
    }
  }
  for (const file of files) {
    await localFiles.appendTo(form, file).catch((error: unknown) => {
      throw error instanceof MissingFileError
        ? localError('file_missing')
        : error;
    });
  }
  return form;
}

interface Watchdog {
  signal: AbortController['signal'];
  feed(): void;
  stop(): void;
}

/** Aborts on silence, where a fixed time-out would cut a slow upload short. */
function startWatchdog(options: ExchangeOptions): Watchdog {
  const isTransfer = options.files || options.download;
  const ms =
    options.timeoutMs ?? (isTransfer ? transferPatienceMs : patienceMs);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, ms);
  options.signal?.addEventListener('abort', abort);
  if (options.signal?.aborted) {
    abort();
  }
  return {
    signal: controller.signal,
    feed() {
      clearTimeout(timer);
      timer = setTimeout(abort, ms);
    },
    stop() {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abort);
    },
  };
}

/**
 * React Native puts the system's own words for a failure in the response, and
 * iOS gives them in the phone's language. A browser tells nothing.
 */
function causeOf(error: unknown): 'untrusted_certificate' | 'offline' {
  const words: unknown = isAxiosError(error) && error.request?.response;
  return typeof words === 'string' &&
    /certifica|sertifika|CertPath/i.test(words)
    ? 'untrusted_certificate'
    : 'offline';
}

async function transmit(
  route: Route,
  input: unknown,
  options: ExchangeOptions,
): Promise<AxiosResponse<unknown>> {
  const {url, body} = requestParts(route, input);
  const data = options.files ? await toForm(body ?? {}, options.files) : body;
  const watchdog = startWatchdog(options);
  const onProgress = ({progress}: AxiosProgressEvent): void => {
    watchdog.feed();
    options.onProgress?.(progress ?? 0);
  };
  try {
    return await client.request({
      method: route.method,
      url: `${options.address ?? serverAddress.get()}/api${url}`,
      data,
      headers: {
        'Accept-Language': currentLanguage(),
        Authorization: options.token && `Bearer ${options.token}`,
        'X-Org-Id': options.orgId,
        'Idempotency-Key': options.idempotencyKey,
      },
      responseType: options.download ? 'blob' : 'json',
      onUploadProgress: options.files && onProgress,
      onDownloadProgress: options.files ? undefined : onProgress,
      signal: watchdog.signal,
    });
  } catch (error) {
    throw localError(options.signal?.aborted ? 'cancelled' : causeOf(error));
  } finally {
    watchdog.stop();
  }
}

/** A download's refusal arrives as a file too. */
async function errorBody(
  {data}: AxiosResponse<unknown>,
  {download}: ExchangeOptions,
): Promise<unknown> {
  return download ? new Response(data as Blob).json().catch(() => null) : data;
}

/** One request and its answer. Throws `ApiError`; renews no token. */
export async function exchange(
  route: Route,
  input: unknown,
  options: ExchangeOptions = {},
): Promise<AxiosResponse<unknown>> {
  try {
    const reply = await transmit(route, input, options);
    if (reply.status >= 300) {
      throw errorFromReply(reply.status, await errorBody(reply, options));
    }
    // A guest network's portal answers anything with a page of its own.
    if (!options.download && typeof reply.data !== 'object') {
      throw localError('offline');
    }
    reachability.report(true);
    return reply;
  } catch (error) {
    if (
      error instanceof ApiError &&
      (error.status || error.kind === 'offline')
    ) {
      reachability.report(error.kind !== 'offline');
    }
    throw error;
  }
}
