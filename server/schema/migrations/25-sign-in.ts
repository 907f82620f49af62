export default `
create table second_factors (
  user_id text primary key references users (id) on delete cascade,
  secret text not null,
  last_period integer not null,
  recovery_hashes json not null,
  failures integer not null,
  locked_until text not null
);

create table second_factor_rules (
  org_id text primary key references organisations (id)
);

create table pending_sign_ins (
  token_hash text primary key,
  user_id text not null references users (id) on delete cascade,
  via_provider boolean not null,
  sealed_until text not null,
  step text not null,
  request json not null,
  new_secret text not null,
  expires_at text not null
);

alter table sign_in_codes add column shared_computer boolean not null default false;
alter table sessions add column shared_computer boolean not null default false;
alter table account_links add column ends_second_factor boolean not null default false;
`;
