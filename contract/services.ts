import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {
  byId,
  commaList,
  date,
  id,
  instant,
  nothing,
  requiredText,
  text,
} from './fields.ts';
import {
  resource,
  storedInstant,
  whenFilter,
  type ValuesOf,
} from './resources.ts';

const described = {
  title: requiredText(200),
  description: text(5000).default(''),
};

export const gatheringStatuses = ['planned', 'completed', 'cancelled'] as const;

export const maxParticipants = 500;

/** Trainings and meetings differ only in who arranges and who sees them. */
const gathering = {
  topics: ['services' as const],
  fields: {
    ...described,
    starts_at: storedInstant,
    ends_at: storedInstant.nullable().default(null),
    location: text(200).default(''),
    assignee_ids: z.array(id).max(maxParticipants).default([]),
  },
  later: {status: z.enum(gatheringStatuses).default('planned')},
  shown: {organiser_id: id},
  filters: whenFilter,
  labels: {
    starts_at: {en: 'Start', tr: 'Başlangıç'},
    ends_at: {en: 'End', tr: 'Bitiş'},
    location: {en: 'Place', tr: 'Yer'},
    assignee_ids: {en: 'Participants', tr: 'Katılımcılar'},
  },
};

export const trainingApi = resource({
  ...gathering,
  path: '/services/trainings',
  name: 'trainings',
  writers: ['admin'],
});

export const meetingApi = resource({
  ...gathering,
  path: '/services/meetings',
  name: 'meetings',
  writers: 'member',
});

export function isAhead(
  {status, starts_at, ends_at}: ValuesOf<typeof meetingApi>,
  now: Date,
): boolean {
  return status === 'planned' && (ends_at ?? starts_at) > now.toISOString();
}

const attendance = {
  method: 'POST',
  access: 'member',
  input: byId,
  reply: nothing,
  topics: ['services'],
} as const;

export const gatheringActions = {
  join: endpoint({
    ...attendance,
    path: '/services/trainings/:id/join',
    summary: 'Join a training that is still ahead',
  }),
  leave: endpoint({
    ...attendance,
    path: '/services/trainings/:id/leave',
    summary: 'Leave a training that is still ahead',
  }),
  decline: endpoint({
    ...attendance,
    path: '/services/meetings/:id/decline',
    summary: 'Decline a meeting, and leave its participants',
  }),
  clashes: endpoint({
    method: 'GET',
    path: '/services/clashes',
    summary:
      'Whether a place or people are already booked for a meeting or training then',
    access: 'member',
    input: z.object({
      starts_at: instant,
      ends_at: instant.optional(),
      location: text(200).default(''),
      assignee_ids: commaList(id).default([]),
      /** The meeting or training that is being changed. */
      except: id.optional(),
    }),
    reply: z.object({place_taken: z.boolean(), busy_ids: z.array(id)}),
    topics: ['services'],
  }),
};

export const requestStatuses = [
  'open',
  'in_progress',
  'resolved',
  'declined',
] as const;

export const serviceRequestApi = resource({
  path: '/services/requests',
  name: 'service requests',
  topics: ['services'],
  writers: 'member',
  fields: {...described, assignee_id: id.nullable().default(null)},
  later: {
    status: z.enum(requestStatuses).default('open'),
    response: text(2000).default(''),
  },
  shown: {requester_id: id},
  labels: {
    assignee_id: {en: 'Assignee', tr: 'Sorumlu'},
    response: {en: 'Reply', tr: 'Yanıt'},
  },
  files: {owner_type: 'service_request', others: 'attach'},
});

export const postingStatuses = ['open', 'closed'] as const;

export const jobPostingApi = resource({
  path: '/services/job-postings',
  name: 'job postings',
  topics: ['services'],
  writers: ['admin'],
  fields: {
    ...described,
    closes_on: date.nullable().default(null),
    assignee_id: id.nullable().default(null),
  },
  later: {status: z.enum(postingStatuses).default('open')},
  labels: {
    closes_on: {en: 'Apply by', tr: 'Son başvuru'},
    assignee_id: {en: 'Contact', tr: 'Başvurulacak kişi'},
  },
});

export const inventoryStatuses = ['in_use', 'in_repair', 'returned'] as const;

export const inventoryApi = resource({
  path: '/services/inventory',
  name: 'inventory items',
  topics: ['services'],
  writers: ['admin'],
  fields: {
    ...described,
    serial_no: text(100).default(''),
    assignee_id: id,
    assigned_on: date.nullable().default(null),
  },
  later: {status: z.enum(inventoryStatuses).default('in_use')},
  filters: {assignee_id: id.optional()},
  labels: {
    title: {en: 'Item', tr: 'Demirbaş'},
    serial_no: {en: 'Serial no', tr: 'Seri no'},
    assignee_id: {en: 'Assigned to', tr: 'Zimmetli kişi'},
    assigned_on: {en: 'Handed over', tr: 'Teslim tarihi'},
  },
});
