export default `
create table hand_overs (
  membership_id text primary key,
  org_id text not null,
  planned_by text not null,
  takers json not null,
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, planned_by) references memberships (org_id, id)
);

create table leaving_cancellations (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  kind text not null,
  title json not null,
  saved json not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index leaving_cancellations_by_member
  on leaving_cancellations (membership_id);

alter table memberships add column phone_hidden boolean not null default false;

-- An account with no active membership is signed out.
delete from sessions where user_id in (
  select u.id from users u where not u.is_operator and not exists (
    select 1 from memberships m where m.user_id = u.id and m.active));
`;
