import {accountApi} from '../../contract/accounts.ts';
import {localError, toApiError} from './api-error';
import {exchange} from './http';

// People paste links, so the path of a page is dropped.
const addressPattern = /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?)(?:[/?#].*)?$/i;

/** Turns what was typed into the address of a server of ours that answers. */
export async function checkServer(typed: string): Promise<string> {
  const [, scheme = 'https', host] = addressPattern.exec(typed.trim()) ?? [];
  if (!host) {
    throw localError('bad_address');
  }
  const address = `${scheme}://${host}`.toLowerCase();
  if (!__DEV__ && !address.startsWith('https:')) {
    throw localError('needs_https');
  }
  const health = await exchange(accountApi.health, {}, {address}).catch(
    (error: unknown) => {
      if (toApiError(error).code === 'untrusted_certificate') {
        throw error;
      }
    },
  );
  if (!accountApi.health.reply.safeParse(health?.data).success) {
    throw localError('no_server');
  }
  return address;
}
