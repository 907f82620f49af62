export default `
alter table tasks add column checklist json not null default '[]';
alter table tasks add column repeat_every integer not null default 1;
alter table tasks add column repeat_weekdays json not null default '[]';
alter table tasks add column repeat_until text;
alter table tasks add column planned_at text;
alter table tasks add column successor_id text;
update tasks set planned_at = due_at where repeat is not null;

alter table task_entries add column kind text not null default 'activity';
alter table task_entries add column details json;
alter table task_entries add column worked_on text;
update task_entries set kind = 'edit' where edit is not null;
-- The date in UTC. The next migration corrects it for each organisation's zone.
update task_entries set worked_on = substr(created_at, 1, 10) where edit is null;
drop index task_entries_timed;
create index task_entries_timed
  on task_entries (author_id, worked_on, task_id, minutes) where minutes > 0;

create table task_templates (
  id text primary key,
  org_id text not null,
  author_id text not null,
  name text not null,
  sort_name text not null,
  shared boolean not null,
  fields json not null,
  subtask_count integer not null,
  branch json not null,
  foreign key (org_id, author_id) references memberships (org_id, id)
);
create index task_templates_by_author on task_templates (org_id, author_id);
`;
