export default `
create table holidays (
  id text primary key,
  org_id text not null references organisations (id),
  date text not null,
  names json not null,
  half_day boolean not null,
  unique (org_id, date)
);

create table holiday_warnings (
  org_id text not null references organisations (id),
  year integer not null,
  primary key (org_id, year)
);

create table leave_types (
  id text primary key,
  org_id text not null references organisations (id),
  names json not null,
  "limit" text not null,
  terms json not null,
  event_days double precision,
  needs_document boolean not null,
  active boolean not null,
  unique (org_id, id)
);

create table leave_requests (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  leave_type_id text not null,
  start text not null,
  "end" text not null,
  half text,
  days double precision not null,
  breakdown json not null,
  note text not null,
  status text not null,
  filed_by text not null,
  changes json not null,
  created_at text not null,
  unique (org_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, filed_by) references memberships (org_id, id),
  foreign key (org_id, leave_type_id) references leave_types (org_id, id)
);
create index leave_requests_by_member
  on leave_requests (membership_id, org_id, start, id);
create index leave_requests_by_start on leave_requests (org_id, start, id);
create index leave_requests_unapproved
  on leave_requests (org_id, status, start, id) where status <> 'approved';
create index leave_requests_by_end on leave_requests (org_id, status, "end");

create table leave_entries (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  leave_type_id text not null,
  year integer not null,
  kind text not null,
  date text not null,
  days double precision not null,
  reason text,
  request_id text,
  actor_id text,
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, actor_id) references memberships (org_id, id),
  foreign key (org_id, leave_type_id) references leave_types (org_id, id),
  foreign key (org_id, request_id) references leave_requests (org_id, id)
);
create index leave_entries_by_account
  on leave_entries (org_id, membership_id, leave_type_id, year, kind, days);
create index leave_entries_by_request on leave_entries (request_id);

create table service_breaks (
  membership_id text primary key,
  org_id text not null,
  breaks json not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);

create table calendar_feeds (
  membership_id text primary key,
  org_id text not null,
  token_hash text not null unique,
  created_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
`;
