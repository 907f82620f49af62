import {hash, randomBytes} from 'node:crypto';

/** 192 random bits in 32 characters that are safe in an address. */
export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** Secrets are stored only in this form. It is also PKCE's S256. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function minutesFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export const minutesPerDay = 24 * 60;
