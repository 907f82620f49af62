export default `
create table departments (
  id text primary key,
  org_id text not null references organisations (id),
  name text not null,
  parent_id text,
  head_id text,
  unique (org_id, id),
  foreign key (org_id, parent_id) references departments (org_id, id)
    deferrable initially deferred,
  foreign key (org_id, head_id) references memberships (org_id, id)
    deferrable initially deferred
);
create index departments_by_head on departments (head_id);

-- Each department with itself and with every department above it.
create table department_tree (
  above_id text not null,
  department_id text not null,
  org_id text not null references organisations (id),
  primary key (above_id, department_id)
);
create index department_tree_upwards on department_tree (department_id, above_id);

alter table memberships add column department_id text
  references departments (id) deferrable initially deferred;
alter table memberships add column site text;
alter table memberships add column national_id text;
alter table memberships add column leaving_date text;
alter table memberships add column earlier_spells json not null default '[]';
create index memberships_by_department on memberships (department_id, id);
create index memberships_by_site on memberships (org_id, site)
  where site is not null;
create index memberships_by_national_id on memberships (org_id, national_id)
  where national_id is not null;
`;
