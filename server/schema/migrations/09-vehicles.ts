export default `
create table vehicles (
  id text primary key,
  org_id text not null references organisations (id),
  name text not null,
  plate text not null,
  active boolean not null,
  unique (org_id, id)
);

create table vehicle_requests (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  vehicle_id text not null,
  from_at text not null,
  to_at text not null,
  destination text not null,
  purpose text not null,
  status text not null,
  cancellation json,
  created_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, vehicle_id) references vehicles (org_id, id)
);
create index vehicle_requests_by_member
  on vehicle_requests (org_id, membership_id, from_at, id);
create index vehicle_requests_by_time on vehicle_requests (org_id, from_at, id);
create index vehicle_requests_unapproved
  on vehicle_requests (org_id, status, from_at, id) where status <> 'approved';
create index vehicle_requests_by_vehicle
  on vehicle_requests (vehicle_id, status, to_at);
`;
