export default `
create table organisations (
  id text primary key,
  name text not null,
  locale text not null,
  time_zone text not null,
  country text,
  work_days json not null,
  work_week_confirmed boolean not null,
  created_at text not null
);

create table users (
  id text primary key,
  login text not null unique,
  display_name text not null,
  language text not null,
  password_hash text not null,
  is_operator boolean not null,
  created_at text not null
);

create table memberships (
  id text primary key,
  org_id text not null references organisations (id),
  user_id text references users (id),
  login text not null,
  display_name text not null,
  search_text text not null,
  sort_name text not null,
  email text,
  phone text,
  "position" text,
  roles json not null,
  manager_id text,
  staff_no text,
  hire_date text,
  birth_date text,
  work_days json,
  active boolean not null,
  created_at text not null,
  unique (org_id, id),
  unique (org_id, login),
  unique (org_id, staff_no),
  unique (user_id, org_id),
  foreign key (org_id, manager_id) references memberships (org_id, id)
    deferrable initially deferred
);
create index memberships_by_name on memberships (org_id, sort_name, id);
create index memberships_by_manager on memberships (manager_id, id);

create table account_links (
  token_hash text primary key,
  kind text not null,
  membership_id text references memberships (id),
  user_id text references users (id) on delete cascade,
  expires_at text not null
);
create index account_links_by_membership on account_links (membership_id);

create table sign_in_codes (
  code_hash text primary key,
  user_id text not null references users (id) on delete cascade,
  code_challenge text not null,
  via_provider boolean not null,
  expires_at text not null
);

create table sign_in_failures (
  login_hash text not null,
  source_hash text not null,
  failures integer not null,
  expires_at text not null,
  primary key (login_hash, source_hash)
);

create table sessions (
  id text primary key,
  user_id text not null references users (id) on delete cascade,
  device_name text not null,
  storage_key text not null,
  via_provider boolean not null,
  last_seen text not null
);
create index sessions_by_user on sessions (user_id, id);

create table session_tokens (
  access_hash text primary key,
  refresh_hash text not null unique,
  parent_hash text,
  session_id text not null references sessions (id) on delete cascade,
  expires_at text not null
);
create index session_tokens_by_session on session_tokens (session_id);

create table identity_providers (
  org_id text primary key references organisations (id),
  label text not null,
  issuer text not null,
  client_id text not null,
  client_secret text not null
);

create table provider_sign_ins (
  state_hash text primary key,
  org_id text not null references identity_providers (org_id) on delete cascade,
  verifier text not null,
  request json not null,
  expires_at text not null
);
`;
