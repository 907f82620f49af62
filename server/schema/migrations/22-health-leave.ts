export default `
alter table leave_types add column health boolean not null default false;

-- Sick and Maternity were made second and seventh, whatever their names are now.
update leave_types set health = true
  where (select count(*) from leave_types earlier
      where earlier.org_id = leave_types.org_id and earlier.id < leave_types.id) in (1, 6)
    or lower(cast(names as varchar)) like '%sick%'
    or lower(cast(names as varchar)) like '%maternity%'
    or lower(cast(names as varchar)) like '%hastal%';

-- The reply that an approver got on cancelling or shortening has the note in it.
delete from idempotency_keys
  where cast(reply as varchar) like '%"leave_type_id"%"note"%' and exists (
    select 1 from memberships m join leave_types t on t.org_id = m.org_id
    where m.user_id = idempotency_keys.user_id and t.health
      and cast(reply as varchar) like '%' || t.id || '%'
      and cast(reply as varchar) not like '%"membership_id":"' || m.id || '"%');
`;
