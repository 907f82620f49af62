export default `
create table idempotency_keys (
  user_id text not null references users (id) on delete cascade,
  key text not null,
  request_hash text not null,
  reply json not null,
  created_at text not null,
  primary key (user_id, key)
);
create index idempotency_keys_by_age on idempotency_keys (created_at);

create table stored_files (
  storage_path text primary key,
  discard_at text
);
create index stored_files_to_discard on stored_files (discard_at)
  where discard_at is not null;

create table audit_entries (
  id text primary key,
  org_id text not null references organisations (id),
  actor_id text,
  area text not null,
  subject_id text not null,
  summary json not null,
  created_at text not null,
  foreign key (org_id, actor_id) references memberships (org_id, id)
);
create index audit_entries_by_time on audit_entries (org_id, created_at, id);
`;
