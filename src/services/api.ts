import type {AxiosResponse} from 'axios';
import {accountApi, type Tokens} from '../../contract/accounts.ts';
import type {Endpoint, InputOf, ReplyOf} from '../../contract/endpoint.ts';
import {ApiError, localError} from './api-error';
import {
  type Credentials,
  readCredentials,
  saveCredentials,
} from './credentials';
import {createEmitter} from './emitter';
import {exchange, type ExchangeOptions, type Route} from './http';
import {type LocalFile, localFiles} from './local-file';
import {unknownMime} from './local-file.types';
import {exclusively} from './lock';

export type CallOptions = Omit<
  ExchangeOptions,
  'address' | 'token' | 'orgId'
> & {
  /** Always stated, so that no request follows a switch it knows nothing of. */
  orgId: string | undefined;
};

/** The server no longer accepts this session. */
export const sessionRevoked = createEmitter();
/** The server says that the user is no longer a member of this organisation. */
export const membershipDenied = createEmitter<string | undefined>();

/** The latest credentials of the same sign-in. Throws once that has ended. */
function latest(earlier: Credentials | undefined): Credentials {
  const current = readCredentials();
  if (!current || current.sign_in_id !== earlier?.sign_in_id) {
    throw localError('signed_out');
  }
  return current;
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

async function refreshTokens(stale: Credentials): Promise<void> {
  const renewedElsewhere = (): boolean =>
    latest(stale).access_token !== stale.access_token;
  if (renewedElsewhere()) {
    return;
  }
  try {
    const {refresh_token} = stale;
    const {data} = await exchange(accountApi.refresh, {refresh_token});
    if (!renewedElsewhere()) {
      saveCredentials(data as Tokens, stale.sign_in_id);
    }
  } catch (error) {
    if (!isUnauthorised(error)) {
      throw error;
    }
    if (!renewedElsewhere()) {
      sessionRevoked.emit();
      throw localError('signed_out');
    }
  }
}

const renewals = new Map<string, Promise<void>>();

/** Everything that was turned away with the same token shares one refresh. */
export function renewCredentials(stale: Credentials): Promise<void> {
  const renewal =
    renewals.get(stale.access_token) ??
    exclusively('refresh', () => refreshTokens(stale)).finally(() =>
      renewals.delete(stale.access_token),
    );
  renewals.set(stale.access_token, renewal);
  return renewal;
}

async function authorised(
  route: Route,
  input: unknown,
  options: CallOptions,
): Promise<AxiosResponse<unknown>> {
  const first = latest(readCredentials());
  const attempt = (): Promise<AxiosResponse<unknown>> =>
    exchange(route, input, {...options, token: latest(first).access_token});
  try {
    return await attempt().catch(async (error: unknown) => {
      if (!isUnauthorised(error)) {
        throw error;
      }
      await renewCredentials(first);
      return attempt();
    });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_a_member') {
      membershipDenied.emit(options.orgId);
    }
    throw error;
  } finally {
    // An answer that outlives its session is handed to nobody.
    latest(first);
  }
}

/** Calls a route as the signed-in user, for callers that hold it as data. */
export async function callRoute(
  route: Route & Partial<Pick<Endpoint, 'access'>>,
  input: unknown,
  options: CallOptions,
): Promise<unknown> {
  const send = route.access === 'public' ? exchange : authorised;
  return (await send(route, input, options)).data;
}

/** Calls an endpoint as the signed-in user. Throws `ApiError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions,
): Promise<ReplyOf<E>> {
  return callRoute(endpoint, input, options) as Promise<ReplyOf<E>>;
}

function fileNameIn(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const plain = /filename="?([^";]+)/i.exec(disposition)?.[1];
  return encoded ? decodeURIComponent(encoded) : (plain ?? 'file');
}

/** Fetches a file reply as a temporary file, which the caller removes. */
export async function download<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions,
): Promise<LocalFile> {
  const {data, headers} = await authorised(endpoint, input, {
    ...options,
    download: true,
  });
  return localFiles.saveDownload(data as Blob, {
    name: fileNameIn(String(headers['content-disposition'])),
    mime: String(headers['content-type'] ?? unknownMime).replace(/;.*/, ''),
  });
}
