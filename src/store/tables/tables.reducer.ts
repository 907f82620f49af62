import {createAction, isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {outboxChanged} from '../outbox/outbox.reducer';
import {
  organisationEntered,
  sessionClosed,
  sessionOpened,
} from '../session/session.reducer';
import {withNewerFields} from './older-rows';
import {type Row, Rows} from './rows';

export interface RowAddress {
  orgId: string;
  table: string;
  id: string;
}

export interface RowChange extends RowAddress {
  /** Undefined removes the row. */
  row: Row | undefined;
}

export const rowsChanged = createAction<{changes: RowChange[]}>(
  'tables/rowsChanged',
);

/** Only the active organisation's rows. Those of the others stay in storage. */
interface TablesState {
  orgId?: string;
  tables: Readonly<Record<string, Rows>>;
}

/** Keeps the identity of every row and table that stays the same. */
function applyChanges(state: TablesState, changes: RowChange[]): TablesState {
  const byTable: Record<string, Map<string, Row | undefined>> = {};
  for (const {orgId, table, id, row} of changes) {
    if (orgId === state.orgId) {
      const before = state.tables[table]?.get(id);
      byTable[table] ??= new Map();
      byTable[table].set(
        id,
        copyWithStructuralSharing(before, row && withNewerFields(table, row)),
      );
    }
  }
  let {tables} = state;
  for (const [table, rows] of Object.entries(byTable)) {
    const before: Rows = tables[table] ?? Rows.none;
    const after = before.with(rows);
    tables = after === before ? tables : {...tables, [table]: after};
  }
  return tables === state.tables ? state : {...state, tables};
}

const initialState: TablesState = {tables: {}};

/** Not a slice: Immer would visit every row that it is handed. */
export function tablesReducer(
  state = initialState,
  action: UnknownAction,
): TablesState {
  if (isAnyOf(sessionOpened, organisationEntered)(action)) {
    const {orgId, rows = []} = action.payload;
    return applyChanges({orgId, tables: {}}, rows);
  }
  if (isAnyOf(rowsChanged, outboxChanged)(action)) {
    return applyChanges(state, action.payload.changes);
  }
  return sessionClosed.match(action) ? initialState : state;
}
