import {ApiError, toApiError} from '../store/api';

/**
 * What to tell the user about anything that was thrown: the server's own words
 * for a refusal ("not authorised", a broken rule), or that there is no network.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    console.error(error);
  }
  return toApiError(error).message;
}
