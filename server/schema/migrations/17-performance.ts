import {resourceTable} from './resource-table.ts';

export default [
  resourceTable(
    'evaluations',
    `subject_id text not null,
    evaluator_id text not null,
    kind text not null,
    period text not null,
    scores json not null,
    comment text not null,
    status text not null`,
    ['subject_id', 'evaluator_id'],
  ),
  resourceTable(
    'goals',
    `membership_id text not null,
    title text not null,
    target_date text not null,
    progress integer not null`,
    ['membership_id'],
  ),
  resourceTable(
    'job_analyses',
    `position text not null,
    body text not null`,
  ),
].join('\n');
