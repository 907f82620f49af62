import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Attachment} from '../../../contract/attachments.ts';
import {sessionClosed} from '../session/session.reducer';

interface AttachmentsState {
  /**
   * The list from which the viewer was last opened. A list that came inside its
   * owner's reply has no cache of its own, so offline the viewer uses this one.
   */
  opened: Attachment[];
}

const initialState: AttachmentsState = {opened: []};

export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState,
  reducers: {
    viewerOpened(state, {payload}: PayloadAction<Attachment[]>) {
      state.opened = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionClosed, () => initialState),
});

export const {viewerOpened} = attachmentsSlice.actions;
