import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, id, nothing, pageOf, paging} from './fields.ts';

const deletionRequest = z.object({
  id,
  membership_id: id,
  status: z.enum(['pending', 'done']),
  created_at: z.string(),
});

export type DeletionRequest = z.output<typeof deletionRequest>;

const mine = {
  path: '/me/deletion-request',
  access: 'member',
  input: nothing,
  topics: ['members'],
} as const;

export const deletionApi = {
  mine: endpoint({
    ...mine,
    method: 'GET',
    summary: 'My waiting request to have my account deleted',
    reply: z.object({request: deletionRequest.nullable()}),
  }),
  ask: endpoint({
    ...mine,
    method: 'POST',
    summary: "Ask the organisation's administrators to delete my account",
    reply: deletionRequest,
  }),
  withdraw: endpoint({
    ...mine,
    method: 'DELETE',
    summary: 'Withdraw my waiting deletion request',
    reply: nothing,
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/deletion-requests',
    summary: 'Deletion requests: the waiting ones, then the completed',
    access: ['admin'],
    input: paging,
    reply: pageOf(deletionRequest),
    topics: ['members'],
  }),
  complete: endpoint({
    method: 'POST',
    path: '/admin/deletion-requests/:id/complete',
    summary: "End the member's access and erase their contact details",
    access: ['admin'],
    input: byId,
    reply: deletionRequest,
    topics: ['members'],
  }),
};
