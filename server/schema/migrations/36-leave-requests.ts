export default `
create table collective_leaves (
  id text primary key,
  org_id text not null,
  leave_type_id text not null,
  start text not null,
  "end" text not null,
  note text not null,
  people integer not null,
  created_by text not null,
  created_at text not null,
  undone_at text,
  foreign key (org_id, leave_type_id) references leave_types (org_id, id),
  foreign key (org_id, created_by) references memberships (org_id, id)
);
create index collective_leaves_by_organisation on collective_leaves (org_id, id);

alter table leave_requests add column from_noon boolean not null default false;
alter table leave_requests add column from_time text;
alter table leave_requests add column to_time text;
alter table leave_requests add column minutes integer not null default 0;
alter table leave_requests add column worked_dates json;
alter table leave_requests add column covered_by json not null default '[]';
alter table leave_requests add column collective_id text;
create index leave_requests_by_collective on leave_requests (collective_id)
  where collective_id is not null;

alter table memberships add column days_vary boolean not null default false;
`;
