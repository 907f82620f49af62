import * as z from 'zod';
import {linkKinds, subjectTypes} from './approvals.ts';
import {asOneValue, editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {id, nothing, pageOf, saying} from './fields.ts';

export const maxChainLength = 6;

const chainLink = z
  .object({kind: z.enum(linkKinds), member_id: id.nullable().default(null)})
  .refine(
    link => link.kind !== 'member' || link.member_id !== null,
    saying({en: 'Choose a person.', tr: 'Bir kişi seçin.'}, 'member_id'),
  );

export type ChainLink = z.output<typeof chainLink>;

const chain = z.object({
  subject_type: z.enum(subjectTypes),
  steps: z.array(chainLink).min(1).max(maxChainLength),
});

export type Chain = z.output<typeof chain>;

export const chainApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/approval-chains',
    summary: 'The chain of each type of request',
    access: ['admin'],
    input: nothing,
    reply: pageOf(chain),
    topics: ['approvals'],
  }),
  set: editEndpoint({
    method: 'PUT',
    path: '/admin/approval-chains/:subject_type',
    summary: 'Set the chain that new requests of a type follow',
    access: ['admin'],
    input: chain,
    merging: {steps: asOneValue},
    reply: chain,
    topics: ['approvals', 'audit'],
    labels: {steps: {en: 'Steps', tr: 'Adımlar'}},
  }),
};
