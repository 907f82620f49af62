import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './database.ts';

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, {get: (_, name) => new Slot(name)});

const names = new Map<string, string>();

/** Lets PostgreSQL keep the plan of a query that `prepared` built. */
export function preparedName(sql: string): string | undefined {
  return names.get(sql);
}

/**
 * Builds a hot query once, since building costs more than running it.
 * `build` gets stand-ins for the values: pass them on, never branch on them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    if (!query) {
      query = build(db, slots as Values).compile();
      names.set(query.sql, names.get(query.sql) ?? `query_${names.size}`);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Slot
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
