import type {Endpoint, ErrorReply} from '../../../contract/endpoint.ts';
import type {Topic} from '../../../contract/events.ts';
import type {LocalFile} from '../../services/local-file.types';

export type Refusal = Omit<ErrorReply, 'fields'>;

/**
 * A write that waits to be sent. Entries outlive updates of the app: only add
 * optional fields, or raise `version` and go on reading the older ones.
 */
export interface OutboxEntry<Input = unknown> {
  version: 1;
  /** Also the request's idempotency key. */
  id: string;
  /** Its place in the queue. */
  order: number;
  createdAt: string;
  userId: string;
  orgId: string;
  method: Endpoint['method'];
  path: string;
  input: Input;
  file?: LocalFile;
  topics: Topic[];
  /** The id of the record that it creates or changes. */
  record: string;
  /** The ids of other records that must exist first. */
  needs: string[];
  /** What it is, in the user's language, for the "not sent" list. */
  label: string;
  /** What the user wrote, so that a refusal loses none of it. */
  text: string;
  /** The table that takes the reply as a row. */
  table?: string;
  /** Set while it is in the "not sent" list. */
  refusal?: Refusal;
  /** How many attempts failed although there was a connection, and why the last did. */
  failures?: {count: number; message: string};
}

/** A delivered entry, remembered until reads have caught up with it. */
export interface Receipt {
  id: string;
  entry: OutboxEntry;
  reply: unknown;
  deliveredAt: number;
}

export const receiptsTable = 'receipts';

export type Lane = 'writes' | 'uploads';

function laneOf(entry: OutboxEntry): Lane {
  return entry.file ? 'uploads' : 'writes';
}

function recordsOf(entry: OutboxEntry): string[] {
  return [entry.record, ...entry.needs];
}

export function isFor(
  entry: OutboxEntry,
  {method, path}: Pick<Endpoint, 'method' | 'path'>,
): boolean {
  return entry.method === method && entry.path === path;
}

/** A POST makes its record, unless it is addressed to that record. */
function createsRecord({method, path, input, record}: OutboxEntry): boolean {
  const fields = input as Record<string, unknown>;
  const addressed = path.match(/:\w+/g)?.map(name => fields[name.slice(1)]);
  return method === 'POST' && !addressed?.includes(record);
}

/** Whether an entry can only succeed after the other has. */
export function dependsOn(entry: OutboxEntry, other: OutboxEntry): boolean {
  return (
    other.order < entry.order &&
    recordsOf(entry).includes(other.record) &&
    createsRecord(other)
  );
}

const failuresToStepAside: Record<Lane, number> = {writes: 4, uploads: 1};

const failureCount = (entry: OutboxEntry): number => entry.failures?.count ?? 0;

/** Whether it is still tried by itself, but no longer expected to arrive soon. */
export function keepsFailing(entry: OutboxEntry): boolean {
  return failureCount(entry) >= failuresToStepAside[laneOf(entry)];
}

/** Why an entry has not arrived, unless it is simply waiting for its turn. */
export function problemOf(entry: OutboxEntry): string | undefined {
  const failure = keepsFailing(entry) ? entry.failures : undefined;
  return (entry.refusal ?? failure)?.message;
}

/**
 * The entry that a lane sends next. Each lane goes in order, and an entry also
 * waits for everything earlier, in either lane, that touches its records. One
 * that keeps failing goes last, and a failing upload holds up only what needs it.
 */
export function nextInLane(
  entries: OutboxEntry[],
  lane: Lane,
): OutboxEntry | undefined {
  const busy = new Set<string>();
  const failing: OutboxEntry[] = [];
  for (const entry of entries.filter(each => !each.refusal)) {
    const records = recordsOf(entry);
    if (laneOf(entry) === lane && !records.some(id => busy.has(id))) {
      if (!keepsFailing(entry)) {
        return entry;
      }
      failing.push(entry);
    }
    const stepsAside = entry.file && keepsFailing(entry);
    (stepsAside ? [entry.record] : records).forEach(id => busy.add(id));
  }
  return failing.sort((a, b) => failureCount(a) - failureCount(b))[0];
}
