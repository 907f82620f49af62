export default `
create table projects (
  id text primary key,
  org_id text not null references organisations (id),
  name text not null,
  description text not null,
  search_text text not null,
  sort_name text not null,
  owner_id text not null,
  status text not null,
  start text not null,
  "end" text,
  unique (org_id, id),
  foreign key (org_id, owner_id) references memberships (org_id, id)
);
create index projects_by_name on projects (org_id, sort_name, id);

create table tasks (
  id text primary key,
  reply_json text not null,
  org_id text not null,
  project_id text,
  parent_id text,
  title text not null,
  assignee_ids json not null,
  creator_id text not null,
  status text not null,
  priority integer not null,
  due_at text,
  needs_approval boolean not null,
  approval_required_by text,
  approver_ids json not null,
  repeat text,
  repeat_from text,
  has_successor boolean not null,
  total_minutes integer not null,
  subtask_count integer not null,
  subtasks_done integer not null,
  created_at text not null,
  updated_at text not null,
  description text not null,
  search_text text not null,
  unique (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, parent_id) references tasks (org_id, id),
  foreign key (org_id, creator_id) references memberships (org_id, id)
);
create index tasks_by_parent on tasks (parent_id) where parent_id is not null;

-- One row for each person who sees a task. The indexes hold each person's
-- tasks in due order, so a page costs the same however many tasks there are.
create table task_viewers (
  task_id text not null,
  member_id text not null,
  org_id text not null,
  tie integer not null,
  status text not null,
  due_key text not null,
  project_id text,
  primary key (task_id, member_id),
  foreign key (org_id, task_id) references tasks (org_id, id),
  foreign key (org_id, member_id) references memberships (org_id, id)
);
create index task_viewers_by_due
  on task_viewers (member_id, tie, status, due_key, task_id);
create index task_viewers_by_project
  on task_viewers (member_id, project_id, status, due_key, task_id, tie)
  where project_id is not null;

create table task_entries (
  id text primary key,
  org_id text not null,
  task_id text not null,
  author_id text not null,
  body text not null,
  minutes integer,
  edit json,
  created_at text not null,
  edited_at text,
  foreign key (org_id, task_id) references tasks (org_id, id),
  foreign key (org_id, author_id) references memberships (org_id, id)
);
create index task_entries_by_task on task_entries (task_id, created_at, id);
create index task_entries_timed
  on task_entries (author_id, created_at, task_id, minutes) where minutes > 0;

create table quick_task_defaults (
  membership_id text primary key,
  org_id text not null,
  project_id text,
  assignee_id text,
  priority integer not null,
  due_offset_days integer,
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, assignee_id) references memberships (org_id, id)
);
`;
