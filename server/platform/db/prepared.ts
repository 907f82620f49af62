import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './database.ts';
import {engineOf, type Statement} from './dialect.ts';

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, {get: (_, name) => new Slot(name)});

const names = new Map<string, string>();

/** Lets PostgreSQL keep the plan of a statement that recurs. */
export function keepPlan(sql: string): void {
  names.set(sql, names.get(sql) ?? `query_${names.size}`);
}

export function preparedName(sql: string): string | undefined {
  return names.get(sql);
}

const writes = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'];

function keep({sql, parameters, query}: CompiledQuery): Statement {
  keepPlan(sql);
  return {
    sql,
    // The builder's own array is frozen, and several times slower to map.
    parameters: [...parameters],
    resultUnused: writes.includes(query.kind) && !('returning' in query),
  };
}

/**
 * Builds a hot query once, since building costs more than running it.
 * `build` gets stand-ins for the values: pass them on, never branch on them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let built: Statement | undefined;
  return async (db, values) => {
    built ??= keep(build(db, slots as Values).compile());
    const {sql, resultUnused} = built;
    const parameters = built.parameters.map(parameter =>
      parameter instanceof Slot
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    return (await engineOf(db)({sql, parameters, resultUnused})).rows as Row[];
  };
}

/**
 * The same for a query with several forms, each built once. `build` may branch
 * on the shape, which must have few possible values.
 */
export function preparedByShape<Shape, Values extends object, Row>(
  build: (db: Db, shape: Shape, values: Values) => Compilable<Row>,
): (db: Db, shape: Shape, values: Values) => Promise<Row[]> {
  const forms = new Map<string, (db: Db, values: Values) => Promise<Row[]>>();
  return (db, shape, values) => {
    const key = JSON.stringify(shape);
    let form = forms.get(key);
    if (!form) {
      form = prepared((builder, standIns) => build(builder, shape, standIns));
      forms.set(key, form);
    }
    return form(db, values);
  };
}

/** The stand-ins for a list of values whose length is part of the shape. */
export function slotsFor<Item>(list: Item[], length: number): Item[] {
  return Array.from({length}, (_, index) => list[index] as Item);
}
