import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true},
  reducers: {
    onlineChanged(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const {onlineChanged} = connectionSlice.actions;
