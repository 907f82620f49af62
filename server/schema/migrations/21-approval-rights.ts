export default `
alter table approval_requests add column assignee_ids json not null default '[]';
alter table approval_requests add column finished_by text;
update approval_requests
  set assignee_ids = (select assignee_ids from tasks where id = subject_id)
  where status = 'pending' and subject_type = 'task';

alter table approval_steps add column decided_summary json;
update approval_steps
  set decided_summary = (select summary from approval_requests r
    where r.id = approval_steps.request_id)
  where decided_by is not null;

-- An approver is a stored viewer of a task only while it waits. Viewers with
-- tie 5 are not counted in task_counts.
update tasks set approver_ids = '[]'
  where status <> 'awaiting_approval' and cast(approver_ids as varchar) <> '[]';
delete from task_viewers where tie = 5 and exists (
  select 1 from tasks t
    join memberships creator on creator.id = t.creator_id
    left join projects p on p.id = t.project_id
  where t.id = task_viewers.task_id and t.status <> 'awaiting_approval'
    and task_viewers.member_id not in (
      creator.id, coalesce(creator.manager_id, ''), coalesce(p.owner_id, '')));
`;
