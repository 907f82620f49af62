import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {
  byId,
  id,
  nothing,
  optionalPaging,
  pageOf,
  paging,
  requiredText,
  saying,
} from './fields.ts';
import {languages} from './language.ts';
import {roles} from './roles.ts';
import {fold} from './text.ts';

/** Where the hosted sign-in page may send the phone app and the browser app. */
export const appRedirectUri = 'hrtaskapproval://signed-in';
export const webRedirectPath = '/signed-in';

/** Added to that path, it has the browser app sign in whoever has just joined. */
export const joinedQuery = '?joined';
/** The hosted page that the app then opens in place of the sign-in page. */
export const joinedPath = '/sign-in/joined';

/** A session on a shared computer ends after this long without use. */
export const sharedIdleMinutes = 15;

export const isEmail = (value: string): boolean => z.regexes.email.test(value);

/** Folded, because a Turkish keyboard capitalises "i" as "İ". */
export const login = requiredText(254)
  .overwrite(fold)
  .refine(
    value => isEmail(value) || /^[a-z0-9][a-z0-9._-]*$/.test(value),
    saying({
      en: 'Enter an e-mail address, or a user name of letters, digits, dots and dashes.',
      tr: 'Bir e-posta adresi ya da harf, rakam, nokta ve tireden oluşan bir kullanıcı adı girin.',
    }),
  );

export const newPassword = z.string().min(8).max(200);

export const givenPassword = z.string().min(1).max(200);

const secret = requiredText(200);

const tokens = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  /** 32 characters, fixed for the session, to encrypt the device's store. */
  storage_key: z.string(),
  user_id: id,
  /** The person asked that nothing be kept on this device. */
  shared_computer: z.boolean(),
});

export type Tokens = z.output<typeof tokens>;

const account = z.object({
  id,
  login: z.string(),
  display_name: z.string(),
  language: z.enum(languages),
  is_operator: z.boolean(),
  /** Whether this server can send e-mail. */
  mail_available: z.boolean(),
});

export type Account = z.output<typeof account>;

const membership = z.object({
  id,
  org_id: id,
  org_name: z.string(),
  time_zone: z.string(),
  display_name: z.string(),
  manager_id: id.nullable(),
  roles: z.array(z.enum(roles)),
  unread: z.number(),
});

export type Membership = z.output<typeof membership>;

const session = z.object({
  id,
  device_name: z.string(),
  last_seen: z.string(),
  current: z.boolean(),
});

export type Session = z.output<typeof session>;

export const accountApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    input: nothing,
    reply: z.object({status: z.literal('ok'), version: z.string()}),
    topics: [],
  }),
  startSession: endpoint({
    method: 'POST',
    path: '/auth/session',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    input: z.object({
      code: secret,
      code_verifier: secret,
      device_name: requiredText(200).default('?'),
    }),
    reply: tokens,
    topics: [],
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Renew the tokens; repeatable until the new ones are renewed',
    access: 'public',
    input: z.object({refresh_token: secret}),
    reply: tokens,
    topics: [],
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End the calling session',
    access: 'account',
    input: nothing,
    reply: nothing,
    topics: [],
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'My account',
    access: 'account',
    input: nothing,
    reply: account,
    topics: ['account'],
  }),
  setLanguage: editEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Set the language of my notifications and e-mail',
    access: 'account',
    input: z.object({language: z.enum(languages)}),
    reply: nothing,
    topics: ['account'],
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change my password and end my other sessions',
    access: 'account',
    input: z.object({
      current_password: givenPassword,
      password: newPassword,
    }),
    reply: nothing,
    topics: ['sessions'],
    labels: {current_password: {en: 'Current password', tr: 'Mevcut parola'}},
    confidential: true,
  }),
  memberships: endpoint({
    method: 'GET',
    path: '/me/memberships',
    summary: 'The organisations I belong to, with unread counts',
    access: 'account',
    input: optionalPaging,
    reply: pageOf(membership),
    topics: ['memberships', 'notifications', 'organisation'],
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'The devices I am signed in on',
    access: 'account',
    input: paging,
    reply: pageOf(session),
    topics: ['sessions'],
  }),
  session: endpoint({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One of my sessions',
    access: 'account',
    input: byId,
    reply: session,
    topics: ['sessions'],
  }),
  revokeSession: endpoint({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Sign one of my devices out',
    access: 'account',
    input: byId,
    reply: nothing,
    topics: ['sessions'],
  }),
};
