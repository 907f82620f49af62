import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {readsApi} from './api/reads.api';
import {attachmentsSlice} from './attachments/attachments.reducer';
import {connectionSlice} from './connection/connection.reducer';
import {outboxSlice} from './outbox/outbox.reducer';
import {preferencesReducer} from './preferences/preferences.reducer';
import {sessionSlice} from './session/session.reducer';
import {tablesReducer} from './tables/tables.reducer';

const reducer = combineSlices(
  sessionSlice,
  connectionSlice,
  outboxSlice,
  attachmentsSlice,
  readsApi,
  {
    preferences: preferencesReducer,
    tables: tablesReducer,
  },
);

export const store = configureStore({
  reducer,
  // Both checks walk thousands of records at every action.
  middleware: defaults =>
    defaults({immutableCheck: false, serializableCheck: false}).concat(
      readsApi.middleware,
    ),
  devTools: __DEV__,
});

persistStore(store);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = typeof store.dispatch;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
