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

-- An approver is a stored viewer of a task only while it waits. The viewers
-- are rebuilt from this column.
update tasks set approver_ids = '[]'
  where status <> 'awaiting_approval' and cast(approver_ids as varchar) <> '[]';
`;
