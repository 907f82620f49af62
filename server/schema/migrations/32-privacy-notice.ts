export default `
alter table organisations add column privacy_notice text not null default '';
`;
