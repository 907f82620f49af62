export default `
create table uploaded_bytes (
  user_id text not null,
  day text not null,
  route text not null,
  bytes double precision not null,
  primary key (user_id, day, route)
);
`;
