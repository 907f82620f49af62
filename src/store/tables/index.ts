import type {AppThunk, RootState} from '../store';
import {type Row, Rows} from './rows';
import {changeRows, tick} from './tables.effects';
import type {RowChange} from './tables.reducer';

export {type Row, Rows};

export interface Loaded<Item> {
  rows: Item[];
  /** Stored rows that pass this test and are not in `rows` are removed. */
  covers?(stored: Item): boolean;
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

export function defineTable<Item extends Row>(table: string): Table<Item> {
  const select = (state: RootState): Rows<Item> =>
    (state.tables.tables[table] ?? Rows.none) as Rows<Item>;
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
      const isActive = getState().tables.orgId === orgId;
      const stored =
        isActive && result.covers ? select(getState()).values() : [];
      const gone = stored
        .filter(row => result.covers?.(row) && !listed.has(row.id))
        .map(row => row.id);
      const changes = [...removals(orgId, gone), ...puts(orgId, result.rows)];
      dispatch(changeRows(changes, asOf));
      return result;
    },
  };
}
