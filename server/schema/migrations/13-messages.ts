export default `
create table messages (
  id text primary key,
  org_id text not null,
  pair text not null,
  "position" integer not null,
  sender_id text not null,
  recipient_id text not null,
  body text not null,
  has_attachments boolean not null,
  created_at text not null,
  unique (pair, "position"),
  foreign key (org_id, sender_id) references memberships (org_id, id),
  foreign key (org_id, recipient_id) references memberships (org_id, id)
);

create table conversations (
  org_id text not null,
  membership_id text not null,
  peer_id text not null,
  last_position integer not null,
  last_sender_id text not null,
  last_at text not null,
  preview text not null,
  read_position integer not null,
  unread integer not null,
  primary key (membership_id, peer_id),
  foreign key (org_id, membership_id) references memberships (org_id, id),
  foreign key (org_id, peer_id) references memberships (org_id, id)
);
create index conversations_by_time
  on conversations (membership_id, last_at, peer_id);

create table deletion_requests (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  status text not null,
  created_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index deletion_requests_by_status on deletion_requests (org_id, status, id);
`;
