import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, id, nothing, pageOf, paging, requiredText} from './fields.ts';

export const tokenLimits = {days: 365, perMember: 20};

const apiToken = z.object({
  id,
  name: z.string(),
  /** The member whose rights it has. */
  membership_id: id,
  owner_name: z.string(),
  read_only: z.boolean(),
  created_at: z.string(),
  expires_at: z.string(),
  last_used_at: z.string().nullable(),
});

export type ApiToken = z.output<typeof apiToken>;

const shared = {
  access: 'member',
  topics: ['api_tokens'],
  confidential: true,
} as const;

export const apiTokenApi = {
  list: endpoint({
    ...shared,
    method: 'GET',
    path: '/api-tokens',
    summary: "My tokens for programs; for an administrator, everyone's",
    input: paging,
    reply: pageOf(apiToken),
  }),
  create: endpoint({
    ...shared,
    method: 'POST',
    path: '/api-tokens',
    summary: 'Make a bearer token for a program. It is shown only now',
    input: z.object({
      name: requiredText(60),
      read_only: z.boolean().default(true),
      expires_in_days: z
        .number()
        .int()
        .min(1)
        .max(tokenLimits.days)
        .default(90),
    }),
    reply: apiToken.extend({token: z.string()}),
    labels: {
      read_only: {en: 'Read only', tr: 'Yalnızca okuma'},
      expires_in_days: {en: 'Valid for', tr: 'Geçerlilik süresi'},
    },
  }),
  revoke: endpoint({
    ...shared,
    method: 'DELETE',
    path: '/api-tokens/:id',
    summary: 'End a token at once',
    input: byId,
    reply: nothing,
  }),
};
