import {randomBytes} from 'node:crypto';
import type {SecondFactorKey} from '../../../contract/second-factor.ts';
import {digest} from '../../platform/secrets.ts';

const recoveryCodeCount = 10;

/** People type codes with spaces and dashes, in either case. */
const bare = (code: string): string => code.replace(/[\s-]/g, '').toLowerCase();

export async function newAuthenticatorSecret(): Promise<string> {
  const {Secret} = await import('otpauth');
  return new Secret({size: 20}).base32;
}

export async function describeKey(
  publicUrl: string,
  login: string,
  secret: string,
): Promise<SecondFactorKey> {
  const [{TOTP}, {toDataURL}] = await Promise.all([
    import('otpauth'),
    import('qrcode'),
  ]);
  const issuer = new URL(publicUrl).hostname;
  const uri = new TOTP({issuer, label: login, secret}).toString();
  return {secret, uri, qr_code: await toDataURL(uri, {scale: 5})};
}

/** The 30-second period that a code belongs to. A phone's clock may be one period off. */
export async function periodOf(
  secret: string,
  code: string,
): Promise<number | undefined> {
  const {TOTP} = await import('otpauth');
  const [totp, token, timestamp] = [new TOTP({secret}), bare(code), Date.now()];
  const drift = /^\d{6}$/.test(token)
    ? totp.validate({token, timestamp, window: 1})
    : null;
  return drift === null ? undefined : totp.counter({timestamp}) + drift;
}

export function recoveryHash(code: string): string {
  return digest(bare(code));
}

export function newRecoveryCodes(): string[] {
  return Array.from({length: recoveryCodeCount}, () =>
    randomBytes(6)
      .toString('hex')
      .replace(/(.{4})(?=.)/g, '$1-'),
  );
}
