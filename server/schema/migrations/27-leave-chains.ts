export default `
create table leave_chains (
  leave_type_id text primary key,
  org_id text not null,
  steps json not null,
  foreign key (org_id, leave_type_id) references leave_types (org_id, id)
);
`;
