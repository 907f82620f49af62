import {createSelector} from '@reduxjs/toolkit';
import type {Endpoint, InputOf, ReplyOf} from '../../../contract/endpoint.ts';
import {selectOrgId} from '../session/session.selectors';
import type {RootState} from '../store';
import {defineTable} from '../tables';
import {
  isFor,
  type OutboxEntry,
  type Receipt,
  receiptsTable,
} from './outbox.entry';

export const receipts = defineTable<Receipt>(receiptsTable);

/** Everything that has not reached the server, in every organisation. */
export function selectUnsent(state: RootState): OutboxEntry[] {
  return state.outbox.entries;
}

/** The "not sent" list, for every organisation. */
export const selectRefused = createSelector(selectUnsent, entries =>
  entries.filter(entry => entry.refusal),
);

/** What to lay over the active organisation's records, in order. */
export const selectWaiting = createSelector(
  [selectUnsent, selectOrgId],
  (entries, orgId) =>
    entries.filter(entry => !entry.refusal && entry.orgId === orgId),
);

/** From 0 to 1 while that entry's file is on its way. */
export function selectProgress(
  {outbox}: RootState,
  entryId: string,
): number | undefined {
  return outbox.upload?.id === entryId ? outbox.upload.progress : undefined;
}

/** Picks out the entries for one endpoint, with their input typed. */
export function entriesFor<E extends Endpoint>(
  entries: OutboxEntry[],
  endpoint: E,
): OutboxEntry<InputOf<E>>[] {
  return entries.filter(entry => isFor(entry, endpoint)) as OutboxEntry<
    InputOf<E>
  >[];
}

/**
 * The replies to queued writes that a read asked for at `fetchedAt` may lack,
 * oldest first. Laid over the read, they keep a delivered row on screen.
 */
export function selectDeliveredSince<E extends Endpoint>(
  state: RootState,
  endpoint: E,
  fetchedAt = 0,
): ReplyOf<E>[] {
  return receipts
    .select(state)
    .values()
    .filter(
      each => each.deliveredAt >= fetchedAt && isFor(each.entry, endpoint),
    )
    .sort((a, b) => a.entry.order - b.entry.order)
    .map(each => each.reply as ReplyOf<E>);
}
