export default `
create table payslips (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  period text not null,
  pdf_path text not null,
  size_bytes integer not null,
  published_at text not null,
  opened_at text,
  unique (membership_id, period),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index payslips_by_period on payslips (org_id, period, opened_at);

create table payslip_batches (
  id text primary key,
  org_id text not null references organisations (id),
  period text not null,
  status text not null,
  progress double precision not null,
  failure json,
  revision integer not null,
  reader_id text,
  claimed_until text not null,
  attempts integer not null,
  created_at text not null,
  unique (org_id, id),
  unique (org_id, period)
);

create table payslip_sources (
  id text primary key,
  org_id text not null,
  batch_id text not null,
  name text not null,
  storage_path text not null,
  foreign key (org_id, batch_id) references payslip_batches (org_id, id)
);
create index payslip_sources_by_batch on payslip_sources (batch_id, id);

create table payslip_parts (
  id text primary key,
  org_id text not null,
  batch_id text not null,
  file_name text not null,
  first_page integer not null,
  page_count integer not null,
  numbers json not null,
  problem text,
  membership_id text,
  matched_by text,
  follows_id text,
  printed_period text,
  pdf_path text,
  size_bytes integer not null,
  foreign key (org_id, batch_id) references payslip_batches (org_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index payslip_parts_by_batch on payslip_parts (batch_id, id);
create index payslip_parts_by_member on payslip_parts (membership_id, batch_id);
`;
