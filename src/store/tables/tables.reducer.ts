import {createAction, createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {outboxChanged} from '../outbox/outbox.reducer';
import {
  organisationEntered,
  sessionClosed,
  sessionOpened,
} from '../session/session.reducer';

export interface Row {
  id: string;
}

export type Rows<Item extends Row = Row> = Readonly<Record<string, Item>>;

export type Tables = Readonly<Record<string, Rows>>;

export interface RowChange {
  orgId: string;
  table: string;
  id: string;
  /** None removes it. */
  row: Row | undefined;
}

export const rowsChanged = createAction<{changes: RowChange[]}>(
  'tables/rowsChanged',
);

/** Holds the active organisation's rows only. The others' are on the device. */
interface TablesState {
  orgId?: string;
  tables: Tables;
}

/** Keeps the identity of every row and table that stays the same. */
function applyChanges(state: TablesState, changes: RowChange[]): TablesState {
  const copies: Record<string, Record<string, Row>> = {};
  for (const {orgId, table, id, row} of changes) {
    const before = (copies[table] ?? state.tables[table])?.[id];
    const after: Row | undefined = copyWithStructuralSharing(before, row);
    if (orgId === state.orgId && after !== before) {
      const rows = (copies[table] ??= {...state.tables[table]});
      if (after) {
        rows[id] = after;
      } else {
        delete rows[id];
      }
    }
  }
  return Object.keys(copies).length
    ? {...state, tables: {...state.tables, ...copies}}
    : state;
}

export const tablesSlice = createSlice({
  name: 'tables',
  initialState: (): TablesState => ({tables: {}}),
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionClosed, () => ({tables: {}}))
      .addMatcher(
        isAnyOf(sessionOpened, organisationEntered),
        (_, {payload: {orgId, tables}}) => ({orgId, tables}),
      )
      .addMatcher(isAnyOf(rowsChanged, outboxChanged), (state, {payload}) =>
        applyChanges(original(state) ?? state, payload.changes),
      ),
});
