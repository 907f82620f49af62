export default `
create table announcements (
  id text primary key,
  org_id text not null,
  author_id text not null,
  title text not null,
  excerpt text not null,
  published_at text not null,
  pinned boolean not null,
  needs_confirmation boolean not null,
  notified boolean not null,
  edited_at text,
  body text not null,
  search_text text not null,
  unique (org_id, id),
  foreign key (org_id, author_id) references memberships (org_id, id)
);
create index announcements_by_time on announcements (org_id, published_at, id);
create index announcements_prominent on announcements (org_id, published_at, id)
  where pinned or needs_confirmation;
create index announcements_to_notify on announcements (published_at)
  where not notified;

create table announcement_receipts (
  announcement_id text not null,
  membership_id text not null,
  org_id text not null,
  read_at text not null,
  confirmed_at text,
  primary key (announcement_id, membership_id),
  foreign key (org_id, announcement_id) references announcements (org_id, id),
  foreign key (org_id, membership_id) references memberships (org_id, id)
);

create index notifications_of_announcements
  on notifications (subject_id, membership_id) where subject_type = 'announcement';
`;
