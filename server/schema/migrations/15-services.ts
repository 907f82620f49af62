import {resourceTable} from './resource-table.ts';

const described = `title text not null,
  description text not null,
  status text not null`;

const gathering = `${described},
  organiser_id text not null,
  starts_at text not null,
  ends_at text,
  location text not null,
  assignee_ids json not null`;

export default [
  resourceTable('trainings', gathering, ['organiser_id']),
  resourceTable('meetings', gathering, ['organiser_id']),
  resourceTable(
    'service_requests',
    `${described},
    requester_id text not null,
    assignee_id text,
    response text not null`,
    ['requester_id', 'assignee_id'],
  ),
  resourceTable(
    'job_postings',
    `${described},
    closes_on text,
    assignee_id text`,
    ['assignee_id'],
  ),
  resourceTable(
    'inventory_items',
    `${described},
    serial_no text not null,
    assignee_id text not null,
    assigned_on text`,
    ['assignee_id'],
  ),
].join('\n');
