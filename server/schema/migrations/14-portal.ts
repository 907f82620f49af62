import {resourceTable} from './resource-table.ts';

export default `
create table resource_viewers (
  record_id text not null,
  viewer text not null,
  org_id text not null references organisations (id),
  resource text not null,
  sort_key text not null,
  primary key (record_id, viewer)
);
create index resource_viewers_by_viewer
  on resource_viewers (org_id, resource, viewer, sort_key, record_id);

${resourceTable(
  'portal_items',
  `kind text not null,
  title text not null,
  body text not null,
  starts_at text,
  published_at text not null`,
)}
create index portal_items_by_kind on portal_items (org_id, kind, sort_key, id);

${resourceTable(
  'ideas',
  `author_id text not null,
  title text not null,
  body text not null,
  status text not null,
  response text not null`,
  ['author_id'],
)}

${resourceTable(
  'surveys',
  `title text not null,
  closes_at text not null,
  questions json not null,
  response_count integer not null,
  tally json not null`,
)}

create table survey_responses (
  survey_id text not null,
  membership_id text not null,
  org_id text not null,
  answers json not null,
  primary key (survey_id, membership_id),
  foreign key (org_id, survey_id) references surveys (org_id, id) on delete cascade,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
`;
