import {resourceTable} from './resource-table.ts';

export default `
${resourceTable(
  'quality_documents',
  `code text not null,
  title text not null,
  revision integer not null`,
)}

create table quality_revisions (
  id text primary key,
  org_id text not null,
  document_id text not null,
  revision integer not null,
  note text not null,
  pdf_path text not null,
  created_at text not null,
  unique (document_id, revision),
  foreign key (org_id, document_id) references quality_documents (org_id, id)
);

${resourceTable(
  'corrective_actions',
  `author_id text not null,
  kind text not null,
  finding text not null,
  owner_id text not null,
  due text not null,
  status text not null,
  response text not null`,
  ['author_id', 'owner_id'],
)}

${resourceTable(
  'quality_audits',
  `scope text not null,
  date text not null,
  findings json not null`,
)}
`;
