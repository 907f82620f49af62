export default `
create table counters (name text primary key, last integer not null);

alter table tasks add column labels json not null default '[]';
alter table tasks add column label_keys text not null default '';
alter table tasks add column number integer;
update tasks set number = ranked.place
  from (select id, row_number() over (partition by org_id order by created_at, id) as place from tasks) ranked
  where ranked.id = tasks.id;
create unique index tasks_by_number on tasks (org_id, number);
insert into counters select 'tasks ' || org_id, max(number) from tasks group by org_id;
`;
