export default `
create table overtime_entries (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  date text not null,
  start text not null,
  "end" text not null,
  ends_next_day boolean not null,
  minutes integer not null,
  reason text not null,
  status text not null,
  cancellation json,
  created_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index overtime_by_member
  on overtime_entries (org_id, membership_id, date, id);
create index overtime_by_date on overtime_entries (org_id, date, id);
create index overtime_unapproved
  on overtime_entries (org_id, status, date, id) where status <> 'approved';
`;
