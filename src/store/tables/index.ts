import type {AppThunk, RootState} from '../store';
import {changeRows, tick} from './tables.effects';
import type {Row, RowChange, Rows} from './tables.reducer';

export type {Row, Rows};

export interface Loaded<Item> {
  rows: Item[];
  /** Says which held rows the answer would have listed. The rest of those go. */
  covers?(held: Item): boolean;
}

/** Records by id, as the server last gave them, kept for each organisation. */
export interface Table<Item extends Row> {
  name: string;
  /** The active organisation's rows. */
  select(state: RootState): Rows<Item>;
  /** For what has just arrived, such as a socket event or a write's reply. */
  put(orgId: string, rows: Item[]): AppThunk;
  remove(orgId: string, ids: string[]): AppThunk;
  /** Fetches rows, leaving alone any that change while the fetch is under way. */
  load<Result extends Loaded<Item>>(
    orgId: string,
    fetch: () => Promise<Result>,
  ): AppThunk<Promise<Result>>;
}

const noRows = {};

export function defineTable<Item extends Row>(table: string): Table<Item> {
  const select = (state: RootState): Rows<Item> =>
    (state.tables.tables[table] ?? noRows) as Rows<Item>;
  const puts = (orgId: string, rows: Item[]): RowChange[] =>
    rows.map(row => ({orgId, table, id: row.id, row}));
  const removals = (orgId: string, ids: string[]): RowChange[] =>
    ids.map(id => ({orgId, table, id, row: undefined}));

  return {
    name: table,
    select,
    put: (orgId, rows) => changeRows(puts(orgId, rows)),
    remove: (orgId, ids) => changeRows(removals(orgId, ids)),
    load: (orgId, fetch) => async (dispatch, getState) => {
      const asOf = tick();
      const result = await fetch();
      const listed = new Set(result.rows.map(row => row.id));
      const held = getState().tables.orgId === orgId ? select(getState()) : {};
      const gone = Object.values<Item>(held)
        .filter(row => !listed.has(row.id) && result.covers?.(row))
        .map(row => row.id);
      const changes = [...removals(orgId, gone), ...puts(orgId, result.rows)];
      dispatch(changeRows(changes, asOf));
      return result;
    },
  };
}
