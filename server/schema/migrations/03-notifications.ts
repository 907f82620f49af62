export default `
create table notification_prefs (
  user_id text not null references users (id) on delete cascade,
  type text not null,
  in_app boolean not null,
  push boolean not null,
  email boolean not null,
  primary key (user_id, type)
);

create table notifications (
  id text primary key,
  org_id text not null,
  membership_id text not null,
  type text not null,
  subject_type text not null,
  subject_id text not null,
  title json not null,
  body json not null,
  in_app boolean not null,
  push boolean not null,
  read boolean not null,
  created_at text not null,
  foreign key (org_id, membership_id) references memberships (org_id, id)
);
create index notifications_by_member on notifications (membership_id, id);
create index notifications_unread
  on notifications (membership_id, subject_id, in_app) where not read;
create index notifications_inbox on notifications (membership_id, created_at, id);
create index notifications_by_age on notifications (created_at);

create table outgoing_mail (
  id text primary key,
  recipient text not null,
  subject text not null,
  body text not null,
  attempts integer not null,
  send_at text not null
);
create index outgoing_mail_by_time on outgoing_mail (send_at);
`;
