export default `
alter table leave_types add column unit text not null default 'days';
alter table leave_types add column counts_as_service boolean not null default true;
alter table leave_types add column road_leave boolean not null default false;
alter table leave_requests add column address text not null default '';

create table service_gaps (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  start text not null,
  "end" text not null,
  cause text not null,
  reason text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index service_gaps_by_member on service_gaps (org_id, membership_id);

create table kept_grants (
  org_id text not null,
  membership_id text not null,
  leave_type_id text not null,
  year integer not null,
  date text not null,
  days double precision not null,
  carry_cap double precision,
  primary key (org_id, membership_id, leave_type_id, year),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, leave_type_id) references leave_types (org_id, id)
);

create table leave_terms_offers (
  org_id text primary key references organisations (id)
);
insert into leave_terms_offers select id from organisations;
`;
