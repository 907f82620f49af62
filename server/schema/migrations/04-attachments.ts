export default `
create table attachments (
  org_id text not null references organisations (id),
  id text not null,
  owner_type text not null,
  owner_id text not null,
  name text not null,
  mime text not null,
  size_bytes integer not null,
  has_thumbnail boolean not null,
  storage_path text not null,
  thumbnail_path text,
  uploaded_by text not null,
  created_at text not null,
  primary key (org_id, id),
  foreign key (org_id, uploaded_by) references memberships (org_id, id)
);
create index attachments_by_owner
  on attachments (org_id, owner_type, owner_id, created_at, id);
`;
