import type {Kysely} from 'kysely';
import type {Db, Row} from './database.ts';
import type {Tables} from './tables.ts';

const rowsAtOnce = 500;

type TableWithIds = {
  [Name in keyof Tables]: Tables[Name] extends {id: string} ? Name : never;
}[keyof Tables];

/** Kysely cannot type a query whose table is a parameter. */
function untyped(db: Db): Kysely<Record<string, Row>> {
  return db as unknown as Kysely<Record<string, Row>>;
}

/** Reads a whole table in batches, so that its size does not decide the memory used. */
export async function* everyRow<Found extends {id: string}>(
  db: Db,
  table: keyof Tables,
): AsyncGenerator<Found[]> {
  for (let last = ''; ;) {
    const rows = (await untyped(db)
      .selectFrom<string>(table)
      .selectAll()
      .where('id', '>', last)
      .orderBy('id')
      .limit(rowsAtOnce)
      .execute()) as Found[];
    if (rows.length === 0) {
      return;
    }
    yield rows;
    last = rows.at(-1)?.id ?? last;
  }
}

/** Works some columns of every row out again, and writes those that differ. */
export async function recomputeColumns<Table extends TableWithIds>(
  db: Db,
  table: Table,
  compute: (row: Tables[Table]) => Partial<Tables[Table]>,
): Promise<void> {
  for await (const rows of everyRow<Tables[Table]>(db, table)) {
    for (const row of rows) {
      const columns: Row = compute(row);
      if (
        Object.keys(columns).some(
          name => columns[name] !== Reflect.get(row, name),
        )
      ) {
        await untyped(db)
          .updateTable<string>(table)
          .set(columns)
          .where('id', '=', row.id)
          .execute();
      }
    }
  }
}
