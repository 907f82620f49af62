import {sql, type Compilable, type Expression} from 'kysely';
import type {Db} from './database.ts';
import {engineOf, type Statement} from './dialect.ts';

/**
 * A parameter of an SQL statement. It is typed as a promise too, because its
 * value comes later, and TypeScript refuses a promise as a condition.
 */
export type Param<Value> = Expression<Value> & PromiseLike<unknown>;

/** Gives the parameter of that name. The values themselves are out of reach. */
export type Params<Values> = <Name extends keyof Values>(
  name: Name,
) => Param<Values[Name]>;

/** Lets a query that is not prepared use a part written for prepared ones. */
export function paramsOf<Values>(values: Values): Params<Values> {
  return <Name extends keyof Values>(name: Name) =>
    sql.val(values[name]) as Expression<unknown> as Param<Values[Name]>;
}

/** One parameter for each column, for `values` and `set`. */
export function paramRow<Row, Column extends keyof Row>(
  param: Params<Row>,
  columns: readonly Column[],
): {[Name in Column]: Expression<Row[Name]>} {
  return Object.fromEntries(columns.map(name => [name, param(name)])) as never;
}

/** One parameter for each item of a list whose length is the query's shape. */
export function paramList<Item>(
  param: Params<Item[]>,
  length: number,
): Expression<Item>[] {
  return Array.from({length}, (_, index) => param(index));
}

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const placeholders = ((name: PropertyKey) =>
  sql.val(new Placeholder(name))) as unknown as Params<never>;

const names = new Map<string, string>();

/** Lets PostgreSQL keep the plan of a statement that recurs. */
export function keepPlan(text: string): void {
  names.set(text, names.get(text) ?? `query_${names.size}`);
}

export function preparedName(text: string): string | undefined {
  return names.get(text);
}

function keep(query: Compilable<unknown>): Statement {
  const {sql: text, parameters} = query.compile();
  keepPlan(text);
  // Kysely's own array is frozen, which makes it several times slower to map.
  return {sql: text, parameters: [...parameters]};
}

/** Builds a frequent query once, since building it costs more than running it. */
export function prepared<Values extends object, Row>(
  build: (db: Db, param: Params<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let built: Statement | undefined;
  return async (db, values) => {
    built ??= keep(build(db, placeholders));
    const parameters = built.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    return (await engineOf(db)({sql: built.sql, parameters})).rows as Row[];
  };
}

/**
 * The same for a query with several forms, each built once. `build` may branch
 * on the shape, which must have few possible values.
 */
export function preparedByShape<Shape, Values extends object, Row>(
  build: (db: Db, shape: Shape, param: Params<Values>) => Compilable<Row>,
): (db: Db, shape: Shape, values: Values) => Promise<Row[]> {
  const forms = new Map<string, (db: Db, values: Values) => Promise<Row[]>>();
  return (db, shape, values) => {
    const key = JSON.stringify(shape);
    let form = forms.get(key);
    if (!form) {
      form = prepared((builder, param) => build(builder, shape, param));
      forms.set(key, form);
    }
    return form(db, values);
  };
}
