export default `
-- The totals of task_viewers, so that Home costs the same after years of use.
create table task_counts (
  member_id text not null,
  tie integer not null,
  org_id text not null,
  todo integer not null,
  in_progress integer not null,
  awaiting_approval integer not null,
  done integer not null,
  cancelled integer not null,
  primary key (member_id, tie),
  foreign key (org_id, member_id) references memberships (org_id, id)
);
insert into task_counts
  select member_id, tie, org_id,
    count(*) filter (where status = 'todo'),
    count(*) filter (where status = 'in_progress'),
    count(*) filter (where status = 'awaiting_approval'),
    count(*) filter (where status = 'done'),
    count(*) filter (where status = 'cancelled')
  from task_viewers where tie <= 4
  group by member_id, tie, org_id;

create index leave_requests_unfinished
  on leave_requests (membership_id, org_id, "end", start);
`;
