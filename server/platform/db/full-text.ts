import {sql, type RawBuilder} from 'kysely';
import type {Term} from '../../../contract/search-terms.ts';
import type {Database, Db} from './database.ts';

// `search_texts` is an ordinary table, which backups carry between the engines.
// Each engine keeps its own index of the `terms` column.

type Engine = Database['engine'];

/** SQLite's index is this table, and further ones whose names begin with it. */
export const sqliteIndex = 'search_index';

const vector = "array_to_tsvector(string_to_array(btrim(terms), ' '))";

function definitions(engine: Engine, columns: string): string[] {
  if (engine === 'postgres') {
    return [
      `create table search_texts (${columns.replace(/\btext\b/g, 'text collate "C"')})`,
      `create index search_texts_by_terms on search_texts using gin ((${vector}))`,
    ];
  }
  return [
    // A declared rowid outlasts a vacuum, and backups leave it out.
    `create table search_texts (rowid integer primary key, ${columns})`,
    `create virtual table ${sqliteIndex} using fts5 (terms,
      content = search_texts, tokenize = ascii, detail = none, columnsize = 0)`,
    `create trigger search_text_added after insert on search_texts begin
      insert into ${sqliteIndex} (rowid, terms) values (new.rowid, new.terms); end`,
    `create trigger search_text_removed after delete on search_texts begin
      insert into ${sqliteIndex} (${sqliteIndex}, rowid, terms) values ('delete', old.rowid, old.terms); end`,
  ];
}

/** Its rows are inserted and deleted, never updated. A migration relies on this staying as it is. */
export async function createSearchTexts(
  db: Db,
  engine: Engine,
  columns: string,
): Promise<void> {
  for (const statement of definitions(engine, columns)) {
    await sql.raw(statement).execute(db);
  }
}

/** Some of the rows that have all the terms, or every one if there are fewer than `limit`. */
export function textsWith(
  engine: Engine,
  terms: Term[],
  limit: number,
): RawBuilder<unknown> {
  if (engine === 'postgres') {
    const query = terms
      .map(({text, isPrefix}) => `'${text}'${isPrefix ? ':*' : ''}`)
      .join(' & ');
    // Planned without the limit, which would tempt PostgreSQL to read the whole table.
    return sql`with matched as materialized (
        select * from search_texts where ${sql.raw(vector)} @@ cast(${query} as tsquery)
      ) select * from matched limit ${sql.lit(limit)}`;
  }
  const query = terms
    .map(({text, isPrefix}) => `"${text}"${isPrefix ? '*' : ''}`)
    .join(' ');
  const index = sql.raw(sqliteIndex);
  return sql`select * from search_texts where rowid in (
    select rowid from ${index} where ${index} match ${query}
    order by rowid desc limit ${sql.lit(limit)})`;
}
