export default `
alter table evaluations add column period_start text;
alter table evaluations add column period_end text;
alter table evaluations add column statistics json;

create index notifications_of_threads on notifications (membership_id, subject_id)
  where type = 'message';
delete from notifications where type = 'message' and exists (
  select 1 from notifications later
  where later.type = 'message' and later.membership_id = notifications.membership_id
    and later.subject_id = notifications.subject_id and later.id > notifications.id
);
`;
