export default `
alter table attachments add column sha256 text;
`;
