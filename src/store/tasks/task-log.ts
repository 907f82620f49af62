import {useMemo, useState} from 'react';
import type {Attachment} from '../../../contract/attachments.ts';
import {dateIn} from '../../../contract/dates.ts';
import {type LogEntry, taskLogApi} from '../../../contract/tasks-log.ts';
import type {Task} from '../../../contract/tasks.ts';
import {compareText} from '../../../contract/text.ts';
import {skip, useReadPages} from '../api';
import {useAppSelector} from '../hooks';
import {entriesFor, selectWaiting, useDeliveredSince} from '../outbox';
import type {OutboxEntry} from '../outbox';
import {useMembership} from '../session';
import {records, tasks} from './tasks.tables';

export type ShownEntry = LogEntry & {sync?: 'pending'};

export interface TaskLog {
  /** Newest first, with what is unsent. */
  entries: ShownEntry[];
  /** When the entries were asked for. */
  fetchedAt: number;
  files: {attachments?: Attachment[]; fetchedAt?: number};
  totalMinutes: number;
  /** False while the device has nothing of the server's log. */
  known: boolean;
  /** Absent when the log is shown to its beginning. */
  loadEarlier?: () => void;
  loadingEarlier: boolean;
}

const noEntries: LogEntry[] = [];

function minutesOf(entries: LogEntry[]): number {
  return entries.reduce(
    (sum, entry) =>
      sum + (entry.kind === 'activity' ? (entry.minutes ?? 0) : 0),
    0,
  );
}

/** Keyed by id, so an activity shows once however far its delivery has got. */
function merge(
  stored: LogEntry[],
  delivered: LogEntry[],
  waiting: OutboxEntry[],
  me: {id: string; time_zone: string},
): ShownEntry[] {
  const dateOf = (instant: string): string => dateIn(instant, me.time_zone);
  const byId = new Map<string, ShownEntry>();
  for (const entry of [...stored, ...delivered]) {
    // What an earlier release stored has no date of its work.
    const isOlder = entry.kind === 'activity' && !entry.worked_on;
    byId.set(
      entry.id,
      isOlder ? {...entry, worked_on: dateOf(entry.created_at)} : entry,
    );
  }
  const unsent = ({
    record,
    createdAt,
    input,
  }: OutboxEntry<{task_id: string}>): Pick<
    ShownEntry,
    'id' | 'task_id' | 'author_id' | 'created_at' | 'sync'
  > => ({
    id: record,
    task_id: input.task_id,
    author_id: me.id,
    created_at: createdAt,
    sync: 'pending',
  });
  for (const entry of entriesFor(waiting, taskLogApi.addActivity)) {
    const {body = '', minutes = null, worked_on, mention_ids} = entry.input;
    byId.set(entry.record, {
      ...unsent(entry),
      kind: 'activity',
      body,
      minutes,
      worked_on: worked_on ?? dateOf(entry.createdAt),
      edited_at: null,
      mention_ids,
      attachments: [],
    });
  }
  for (const entry of entriesFor(waiting, taskLogApi.sign)) {
    const {signer_name, drawing} = entry.input;
    byId.set(entry.record, {
      ...unsent(entry),
      kind: 'signature',
      signer_name,
      drawing,
    });
  }
  for (const entry of entriesFor(waiting, taskLogApi.correctActivity)) {
    const before = byId.get(entry.record);
    if (before?.kind === 'activity') {
      const mark = {edited_at: entry.createdAt, sync: 'pending'} as const;
      byId.set(before.id, {...before, ...entry.input, ...mark});
    }
  }
  for (const entry of entriesFor(waiting, taskLogApi.deleteEntry)) {
    const before = byId.get(entry.record);
    if (before?.kind === 'activity' || before?.kind === 'signature') {
      byId.set(before.id, {
        ...unsent(entry),
        kind: 'deletion',
        was: before.kind,
        minutes: before.kind === 'activity' ? before.minutes : null,
        created_at: before.created_at,
        deleted_at: entry.createdAt,
      });
    }
  }
  return [...byId.values()].sort((a, b) =>
    compareText(b.created_at, a.created_at),
  );
}

export function useTaskLog({id, total_minutes}: Task): TaskLog {
  const me = useMembership();
  const record = useAppSelector(state => records.select(state).get(id));
  const isUnsent = useAppSelector(state => !tasks.select(state).get(id));
  const [whole, setWhole] = useState(false);
  const pages = useReadPages(
    taskLogApi.log,
    whole ? {task_id: id, limit: 150} : skip,
  );
  const page = pages.data ?? record?.log;
  const stored = page?.items ?? noEntries;
  const fetchedAt = pages.fetchedAt ?? record?.fetchedAt ?? 0;
  const added = useDeliveredSince(taskLogApi.addActivity, fetchedAt);
  const corrected = useDeliveredSince(taskLogApi.correctActivity, fetchedAt);
  const signed = useDeliveredSince(taskLogApi.sign, fetchedAt);
  const deleted = useDeliveredSince(taskLogApi.deleteEntry, fetchedAt);
  const waiting = useAppSelector(selectWaiting);
  const entries = useMemo(
    () =>
      merge(
        stored,
        [...added, ...corrected, ...signed, ...deleted],
        waiting,
        me,
      ).filter(entry => entry.task_id === id),
    [stored, added, corrected, signed, deleted, waiting, me, id],
  );
  const hasEarlier = Boolean(page?.next_cursor);
  const unseenMinutes =
    page && !hasEarlier ? 0 : total_minutes - minutesOf(stored);
  const loadEarlier = whole ? pages.loadMore : () => setWhole(true);
  return {
    entries,
    fetchedAt,
    files: {
      attachments: record?.attachments,
      fetchedAt: record?.fetchedAt,
    },
    totalMinutes: unseenMinutes + minutesOf(entries),
    known: page !== undefined || isUnsent,
    loadEarlier: hasEarlier ? loadEarlier : undefined,
    loadingEarlier: pages.loading || pages.loadingMore,
  };
}
