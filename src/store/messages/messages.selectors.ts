import {createSelector} from '@reduxjs/toolkit';
import type {Message} from '../../../contract/messages.ts';
import type {RootState} from '../store';
import {defineTable} from '../tables';

export const messages = defineTable<Message>('messages');

/** What the device holds of a thread, latest first. */
export const selectStored = createSelector(
  [messages.select, (_: RootState, threadId: string) => threadId],
  (rows, threadId) =>
    rows
      .values()
      .filter(message => message.threadId === threadId)
      .sort((a, b) => b.position - a.position),
);

/** The same, as far back as none is missing, so that no gap is hidden. */
export const selectUnbroken = createSelector(selectStored, stored =>
  stored.filter(
    (message, index) => message.position + index === stored[0]?.position,
  ),
);
