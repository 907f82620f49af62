import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, date, endsAfterStart, id, nothing, pageOf} from './fields.ts';

const substitution = z.object({
  id,
  member_id: id,
  substitute_id: id,
  start: z.string(),
  end: z.string(),
});

export type Substitution = z.output<typeof substitution>;

export const substitutionApi = {
  list: endpoint({
    method: 'GET',
    path: '/substitutions',
    summary:
      'Present and coming substitutions: mine, or for an administrator all',
    access: 'member',
    input: nothing,
    reply: pageOf(substitution),
    topics: ['approvals'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/substitutions',
    summary: 'Name a substitute for a period',
    access: 'member',
    input: z
      .object({
        /** An administrator can name one for someone else. */
        member_id: id.optional(),
        substitute_id: id,
        start: date,
        end: date,
      })
      .refine(({start, end}) => start <= end, endsAfterStart),
    reply: substitution,
    topics: ['approvals', 'audit'],
    labels: {substitute_id: {en: 'Substitute', tr: 'Vekil'}},
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/substitutions/:id',
    summary: 'End a substitution: my own, or as an administrator any',
    access: 'member',
    input: byId,
    reply: nothing,
    topics: ['approvals', 'audit'],
  }),
};
