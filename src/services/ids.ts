import 'react-native-get-random-values';
import {randomBytes} from '@noble/hashes/utils.js';
import {fromByteArray} from 'base64-js';
import {v4} from 'uuid';

/** An id for a record made on the device. The server keeps it as its key. */
export function newId(): string {
  return v4();
}

export function toBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes)
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Random text of six bits a character. */
export function newSecret(length: number): string {
  return toBase64Url(randomBytes(length)).slice(0, length);
}
