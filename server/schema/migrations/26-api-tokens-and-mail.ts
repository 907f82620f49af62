export default `
create table api_tokens (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  name text not null,
  token_hash text not null unique,
  read_only boolean not null,
  created_at text not null,
  expires_at text not null,
  last_used_at text,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index api_tokens_by_organisation on api_tokens (org_id, id);

alter table outgoing_mail add column org_id text;
alter table outgoing_mail add column purpose text not null default 'notice';
alter table outgoing_mail add column queued_at text not null default '';
alter table outgoing_mail add column last_error text;
alter table outgoing_mail add column failed_at text;
alter table outgoing_mail add column reported boolean not null default false;
update outgoing_mail set queued_at = send_at;
create index outgoing_mail_with_errors on outgoing_mail (org_id, id) where last_error is not null;
`;
