export default `
create table project_members (
  project_id text not null,
  member_id text not null,
  org_id text not null,
  primary key (project_id, member_id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, member_id) references memberships (org_id, id)
);
create index project_members_by_member on project_members (member_id, project_id);

-- A viewer can now be a department or a project, so these lose their key to
-- memberships. They hold derived data, which is rebuilt after the migrations.
drop table task_viewers;
create table task_viewers (
  task_id text not null,
  member_id text not null,
  org_id text not null,
  tie integer not null,
  status text not null,
  due_key text not null,
  project_id text,
  primary key (task_id, member_id),
  foreign key (org_id, task_id) references tasks (org_id, id)
);
create index task_viewers_by_due
  on task_viewers (member_id, tie, status, due_key, task_id);
create index task_viewers_by_project
  on task_viewers (member_id, project_id, status, due_key, task_id, tie)
  where project_id is not null;

drop table task_counts;
create table task_counts (
  member_id text not null,
  tie integer not null,
  org_id text not null references organisations (id),
  todo integer not null,
  in_progress integer not null,
  awaiting_approval integer not null,
  done integer not null,
  cancelled integer not null,
  primary key (member_id, tie)
);
`;
