import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {requestParts} from '../../contract/endpoint.ts';
import {localError} from './api-error';
import {newSecret, toBase64Url} from './ids';
import {currentLanguage} from './language';
import {serverAddress} from './server-address';
import type {Grant} from './sign-in.types';

export interface Attempt {
  url: string;
  state: string;
  verifier: string;
}

export function beginAttempt(redirectUri: string, path = '/sign-in'): Attempt {
  const state = newSecret(24);
  const verifier = newSecret(64);
  const {url} = requestParts(
    {method: 'GET', path},
    {
      redirect_uri: redirectUri,
      state,
      lang: currentLanguage(),
      code_challenge: toBase64Url(sha256(utf8ToBytes(verifier))),
    },
  );
  return {url: `${serverAddress.get()}${url}`, state, verifier};
}

// React Native's URL mishandles a scheme of our own.
function parameter(url: string, name: string): string | undefined {
  const value = new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1];
  return value && decodeURIComponent(value);
}

/** Accepts only the answer to this very attempt. */
export function finishAttempt(
  attempt: Attempt | undefined,
  answerUrl: string,
  deviceName: string,
): Grant {
  const code = parameter(answerUrl, 'code');
  if (!attempt || !code || parameter(answerUrl, 'state') !== attempt.state) {
    throw localError('sign_in_failed');
  }
  return {code, code_verifier: attempt.verifier, device_name: deviceName};
}
