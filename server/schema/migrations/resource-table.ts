/** The SQL of a resource's table. Migrations rely on it: never change it. */
export function resourceTable(
  name: string,
  columns: string,
  memberColumns: string[] = [],
): string {
  const references = memberColumns.map(
    column =>
      `, foreign key (org_id, ${column}) references memberships (org_id, id)`,
  );
  return `
create table ${name} (
  id text primary key,
  org_id text not null references organisations (id),
  created_at text not null,
  sort_key text not null,
  ${columns},
  unique (org_id, id)${references.join('')}
);
create index ${name}_in_order on ${name} (org_id, sort_key, id);`;
}
