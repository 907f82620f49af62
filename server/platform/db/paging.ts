import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import * as z from 'zod';
import {text, type Page, type Paging} from '../../../contract/fields.ts';
import {invalidField} from '../http/refusal.ts';

const cursorKeys = z.array(text(1000));

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** The sort keys of the last row of the previous page. */
export function readCursor(cursor: string, keyCount: number): string[] {
  const json = Buffer.from(cursor, 'base64url').toString();
  const keys = cursorKeys.length(keyCount).safeParse(parseJson(json));
  if (!keys.success) {
    throw invalidField('cursor', {
      en: 'This page is no longer valid. Load the list again.',
      tr: 'Bu sayfa artık geçerli değil. Listeyi yeniden yükleyin.',
    });
  }
  return keys.data;
}

/** Turns up to `limit + 1` rows into a page; the extra row means "more". */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keysOf: (row: Row) => unknown[],
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: last
      ? Buffer.from(JSON.stringify(keysOf(last))).toString('base64url')
      : null,
  };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return {items, next_cursor: null};
}

/** One page of a short list that is already in memory. */
export function pageOfList<Item>(
  items: Item[],
  {limit = items.length, cursor}: Partial<Paging>,
  idOf: (item: Item) => string,
): Page<Item> {
  const [lastId] = cursor ? readCursor(cursor, 1) : [];
  const start = items.findIndex(item => idOf(item) === lastId) + 1;
  return toPage(items.slice(start), limit, item => [idOf(item)]);
}

/**
 * One page of a query. `by` names text columns that are never null and
 * together unique; they need not be selected.
 */
export async function paged<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  {limit, cursor}: Paging,
  by: string[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = by.map(column => sql.ref(column));
  const aliases = by.map((_, index) => `page_key_${index}`);
  let ordered = query;
  for (const column of columns) {
    ordered = ordered.orderBy(column, direction);
  }
  if (cursor) {
    const keys = readCursor(cursor, by.length);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(keys)})`,
    );
  }
  const rows = (await ordered
    .select(columns.map((column, index) => column.as(`page_key_${index}`)))
    .limit(limit + 1)
    .execute()) as Record<string, unknown>[];
  const page = toPage(rows, limit, row => aliases.map(alias => row[alias]));
  page.items.forEach(row => aliases.forEach(alias => delete row[alias]));
  return page as Page<Row>;
}
