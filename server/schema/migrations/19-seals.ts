export default `
alter table users add column sealed_until text not null default '';
alter table users add column login_changed_at text not null default '';
alter table users add column email_changed_at text not null default '';
alter table users add column witness_since text not null default '';
update users set witness_since = created_at;
alter table account_links add column sealed_until text not null default '';
alter table sign_in_codes add column sealed_until text not null default '';
alter table sessions add column sealed_until text not null default '';
alter table identity_providers add column chosen_at text not null default '';

alter table payslips add column account_deleted boolean not null default false;
update payslips set account_deleted = true where membership_id in (
  select membership_id from deletion_requests where status = 'done'
) and membership_id in (select id from memberships where user_id is null);

create index notifications_of_records on notifications (subject_id) where type = 'other';
`;
