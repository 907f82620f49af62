export default `
alter table payslips add column sha256 text;
alter table payslips add column corrected boolean not null default false;
alter table payslips add column acknowledged_at text;
alter table payslips add column wording text;
alter table payslips add column objection text;
alter table payslips add column reminded_at text;

alter table payslip_parts add column sha256 text;
alter table payslip_parts add column suggested_id text references memberships (id);

create table earlier_receipts (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  period text not null,
  sha256 text,
  published_at text not null,
  opened_at text,
  acknowledged_at text,
  wording text,
  objection text,
  account_deleted boolean not null,
  ended_as text not null,
  ended_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index earlier_receipts_by_period on earlier_receipts (org_id, period);
create index earlier_receipts_by_member on earlier_receipts (membership_id, period);
`;
