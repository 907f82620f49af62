import * as z from 'zod';
import {linkKinds, subjectTypes} from './approvals.ts';
import {asOneValue, editEndpoint} from './edits.ts';
import {endpoint} from './endpoint.ts';
import {id, nothing, pageOf, saying} from './fields.ts';

export const maxChainLength = 6;

const chainLink = z
  .object({
    kind: z.enum(linkKinds),
    member_id: id.nullable().default(null),
    /** For leave: the step is taken only by a request of more days than this. */
    above_days: z.number().min(0).max(366).nullish(),
  })
  .refine(
    link => link.kind !== 'member' || link.member_id !== null,
    saying({en: 'Choose a person.', tr: 'Bir kişi seçin.'}, 'member_id'),
  );

export type ChainLink = z.output<typeof chainLink>;

/** The steps that a request of so many days takes. */
export function linksFor(links: ChainLink[], days: number): ChainLink[] {
  return links.filter(({above_days}) => !above_days || days > above_days);
}

const steps = z
  .array(chainLink)
  .min(1, {abort: true})
  .max(maxChainLength)
  .refine(
    links => linksFor(links, 0).length > 0,
    saying({
      en: 'At least one step must apply to leave of any length.',
      tr: 'En az bir adım, süresi ne olursa olsun her izin için geçerli olmalı.',
    }),
  );

const chain = z.object({subject_type: z.enum(subjectTypes), steps});

export type Chain = z.output<typeof chain>;

const leaveChain = z.object({leave_type_id: id, steps});

/** A leave type's own chain, which replaces the general one for leave. */
export type LeaveChain = z.output<typeof leaveChain>;

const labels = {
  steps: {en: 'Steps', tr: 'Adımlar'},
  leave_type_id: {en: 'Leave type', tr: 'İzin türü'},
};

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
    labels,
  }),
};

export const leaveChainApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/leave-chains',
    summary: 'The leave types that have a chain of their own',
    access: ['admin'],
    input: nothing,
    reply: pageOf(leaveChain),
    topics: ['approvals'],
  }),
  set: editEndpoint({
    method: 'PUT',
    path: '/admin/leave-chains/:leave_type_id',
    summary: 'Give a leave type a chain of its own',
    access: ['admin'],
    input: leaveChain,
    merging: {steps: asOneValue},
    reply: leaveChain,
    topics: ['approvals', 'audit'],
    labels,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/admin/leave-chains/:leave_type_id',
    summary: 'Let a leave type follow the general chain again',
    access: ['admin'],
    input: leaveChain.pick({leave_type_id: true}),
    reply: nothing,
    topics: ['approvals', 'audit'],
  }),
};
