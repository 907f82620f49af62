import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RowChange} from '../tables/tables.reducer';
import type {OutboxEntry} from './outbox.entry';

interface OutboxState {
  /** The signed-in user's entries, for every organisation, in order. */
  entries: OutboxEntry[];
  /** The one upload under way. */
  upload?: {id: string; progress: number};
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxState => ({entries: []}),
  reducers: {
    /** Also carries a delivered entry's rows, so that its record never leaves the screen. */
    outboxChanged(
      state,
      {payload}: PayloadAction<{entries: OutboxEntry[]; changes: RowChange[]}>,
    ) {
      state.entries = payload.entries;
    },
    uploadProgressed(state, {payload}: PayloadAction<OutboxState['upload']>) {
      state.upload = payload;
    },
  },
});

export const {outboxChanged, uploadProgressed} = outboxSlice.actions;
