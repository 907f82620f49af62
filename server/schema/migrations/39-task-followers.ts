export default `
create table task_followers (
  task_id text not null references tasks (id) on delete cascade,
  member_id text not null,
  org_id text not null,
  follows boolean not null,
  chosen boolean not null,
  primary key (task_id, member_id),
  foreign key (org_id, member_id) references memberships (org_id, id) on delete cascade
);
create index task_followers_by_member on task_followers (member_id);

create table task_mornings (
  org_id text primary key references organisations (id) on delete cascade,
  sent_on text not null
);

alter table task_entries add column mention_ids json;

alter table notifications add column entry_id text;
alter table notifications add column changes integer not null default 0;
create index notifications_by_entry on notifications (entry_id) where entry_id is not null;
`;
