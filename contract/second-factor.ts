import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {nothing, requiredText} from './fields.ts';

/** Six digits from the authenticator app, or a recovery code. */
export const secondFactorCode = requiredText(40);

const status = z.object({
  on: z.boolean(),
  /** An organisation that this person administers requires it. */
  required: z.boolean(),
  recovery_codes_left: z.number(),
  /** False for someone who has only ever signed in through an identity provider. */
  has_password: z.boolean(),
});

export type SecondFactorStatus = z.output<typeof status>;

const key = z.object({
  secret: z.string(),
  /** The otpauth:// address that an authenticator app opens. */
  uri: z.string(),
  /** That address as a QR code, in a data: address. */
  qr_code: z.string(),
});

export type SecondFactorKey = z.output<typeof key>;

const recoveryCodes = z.object({recovery_codes: z.array(z.string())});

const withCode = z.object({code: secondFactorCode});

const rule = z.object({
  required: z.boolean(),
  /** The administrators who have no second factor, by name. */
  without: z.array(z.string()),
});

const own = {
  access: 'account',
  topics: ['sessions'],
  labels: {code: {en: 'Code', tr: 'Kod'}, secret: {en: 'Key', tr: 'Anahtar'}},
  confidential: true,
} as const;

const organisations = {
  path: '/admin/second-factor',
  access: ['admin'],
  reply: rule,
  topics: ['sessions', 'members', 'organisation'],
  confidential: true,
} as const;

export const secondFactorApi = {
  status: endpoint({
    ...own,
    method: 'GET',
    path: '/me/second-factor',
    summary: 'Whether I sign in with an authenticator app too',
    input: nothing,
    reply: status,
  }),
  newKey: endpoint({
    ...own,
    method: 'POST',
    path: '/me/second-factor/key',
    summary: 'A new key to enter in an authenticator app; nothing changes yet',
    input: nothing,
    reply: key,
    topics: [],
  }),
  turnOn: endpoint({
    ...own,
    method: 'POST',
    path: '/me/second-factor',
    summary: 'Turn the second factor on, and end my other sessions',
    input: withCode.extend({
      secret: z
        .string()
        .max(32)
        .regex(/^[A-Z2-7]{32}$/),
      password: z.string().max(200).default(''),
    }),
    reply: recoveryCodes,
  }),
  renewRecoveryCodes: endpoint({
    ...own,
    method: 'POST',
    path: '/me/second-factor/recovery-codes',
    summary: 'Replace my recovery codes',
    input: withCode,
    reply: recoveryCodes,
  }),
  turnOff: endpoint({
    ...own,
    method: 'POST',
    path: '/me/second-factor/turn-off',
    summary: 'Turn the second factor off',
    input: withCode,
    reply: nothing,
  }),
  rule: endpoint({
    ...organisations,
    method: 'GET',
    summary: 'Whether administrators must have a second factor',
    input: nothing,
  }),
  setRule: endpoint({
    ...organisations,
    method: 'PUT',
    summary:
      'Require a second factor of administrators, signing out those with none',
    input: rule.pick({required: true}),
    labels: {required: {en: 'Required', tr: 'Zorunlu'}},
  }),
};
