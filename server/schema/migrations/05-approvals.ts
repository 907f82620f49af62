export default `
create index memberships_administering on memberships (org_id)
  where cast(roles as varchar) like '%"admin"%';

create table approval_chains (
  org_id text not null references organisations (id),
  subject_type text not null,
  steps json not null,
  primary key (org_id, subject_type)
);

create table approval_requests (
  id text primary key,
  org_id text not null references organisations (id),
  subject_type text not null,
  subject_id text not null,
  round integer not null,
  requester_id text not null,
  chain json not null,
  summary json not null,
  status text not null,
  requested_at text not null,
  unique (org_id, id),
  unique (subject_id, round),
  foreign key (org_id, requester_id) references memberships (org_id, id)
);
create index approval_requests_pending
  on approval_requests (org_id, requester_id) where status = 'pending';

create table approval_steps (
  id text primary key,
  org_id text not null,
  request_id text not null,
  subject_type text not null,
  subject_id text not null,
  round integer not null,
  "order" integer not null,
  link integer not null,
  kind text not null,
  approver_id text,
  asked_ids json not null,
  state text not null,
  decision text not null,
  reason text,
  decided_at text,
  decided_by text,
  waiting_since text,
  reminded boolean not null,
  unique (org_id, id),
  foreign key (org_id, request_id) references approval_requests (org_id, id),
  foreign key (org_id, approver_id) references memberships (org_id, id),
  foreign key (org_id, decided_by) references memberships (org_id, id)
);
create index approval_steps_by_subject on approval_steps (subject_id, round);
create index approval_steps_by_decider
  on approval_steps (decided_by, decided_at, id) where decided_by is not null;
create index approval_steps_waiting on approval_steps (org_id)
  where state = 'waiting';

create table approvers (
  org_id text not null,
  step_id text not null,
  member_id text not null,
  subject_type text not null,
  subject_id text not null,
  subject_start text,
  waiting boolean not null,
  primary key (step_id, member_id),
  foreign key (org_id, step_id) references approval_steps (org_id, id),
  foreign key (org_id, member_id) references memberships (org_id, id)
);
create index approvers_by_member on approvers (member_id, subject_id);
create index approvers_by_start
  on approvers (member_id, subject_type, subject_start, subject_id)
  where subject_start is not null;
create index approvers_waiting on approvers (member_id, step_id, subject_id)
  where waiting;

create table substitutions (
  id text primary key,
  org_id text not null,
  member_id text not null,
  substitute_id text not null,
  start text not null,
  "end" text not null,
  foreign key (org_id, member_id) references memberships (org_id, id),
  foreign key (org_id, substitute_id) references memberships (org_id, id)
);
create index substitutions_by_end on substitutions (org_id, "end");
create index substitutions_by_substitute
  on substitutions (substitute_id, "end");
`;
