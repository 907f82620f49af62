export default `
alter table overtime_entries add column filed_by text;
alter table overtime_entries add column work_days json;
update overtime_entries set filed_by = membership_id, work_days = coalesce(
  (select work_days from memberships where id = overtime_entries.membership_id),
  (select work_days from organisations where id = overtime_entries.org_id)
);

create table sent_months (
  org_id text not null,
  period text not null,
  sent_at text not null,
  sent_by text not null,
  corrections json not null,
  lines json not null,
  primary key (org_id, period),
  foreign key (org_id, sent_by) references memberships (org_id, id)
);
`;
