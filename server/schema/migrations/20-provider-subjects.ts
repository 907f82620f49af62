export default `
create table provider_subjects (
  user_id text primary key references users (id) on delete cascade,
  org_id text not null references organisations (id),
  issuer text not null,
  subject text not null,
  released boolean not null,
  sealed_until text not null,
  unique (org_id, issuer, subject)
);

alter table identity_providers add column login_claim text not null default 'email';
alter table identity_providers add column accept_unverified boolean not null default false;
`;
