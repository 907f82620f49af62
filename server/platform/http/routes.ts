import type {EditEndpoint} from '../../../contract/edits.ts';
import type {
  Endpoint,
  fileReply,
  ParsedInputOf,
  ReplyOf,
} from '../../../contract/endpoint.ts';
import type {Access} from '../../../contract/roles.ts';
import type {
  AccountCaller,
  CalledBy,
  Caller,
  Reading,
  Writing,
} from '../context.ts';
import type {LockMode} from '../db/database.ts';
import type {Owner} from '../fair-queue.ts';
import {heavyWork} from '../heavy-work.ts';
import type {Download} from './download.ts';
import {mergedChanges, type ChangesOf, type CurrentOf} from './edits.ts';
import type {UploadedFile} from './uploads.ts';
import type {WrittenJson} from './written-json.ts';

type CallerWith<Who extends Access> = Who extends 'public'
  ? undefined
  : Who extends 'account' | 'operator'
    ? AccountCaller
    : Caller;

type Result<E extends Endpoint> = E['reply'] extends typeof fileReply
  ? Download
  : ReplyOf<E> | WrittenJson<ReplyOf<E>>;

type Handler<E extends Endpoint, Context> = (
  context: Context & CalledBy<CallerWith<E['access']>>,
  input: ParsedInputOf<E>,
) => Promise<Result<E>>;

export interface Staging<Who> extends Reading, CalledBy<Who> {
  /** Removed from disk when the request ends. */
  uploads: UploadedFile[];
  /** For work that waits in a queue. */
  requester: Owner;
  /**
   * The request's one transaction. Its result must be the reply, which is kept
   * for a repeat of the request. With `keepReply: false` a repeat runs again.
   */
  commit<Reply>(
    work: (tx: Writing & CalledBy<Who>) => Promise<Reply>,
    options?: {keepReply?: boolean},
  ): Promise<Reply>;
}

export interface Route {
  endpoint: Endpoint;
  organisationLock(input: unknown): LockMode;
  handle(context: Staging<unknown>, input: unknown): Promise<unknown>;
}

interface WriteOptions<E extends Endpoint> {
  /**
   * Lets PostgreSQL run this write beside others like it. It must then take
   * `lock` on whatever it checks, in the same order as they do.
   */
  concurrent?: boolean | ((input: ParsedInputOf<E>) => boolean);
}

function route<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Staging<CallerWith<E['access']>>>,
  {concurrent = false}: WriteOptions<E> = {},
): Route {
  const shares =
    typeof concurrent === 'function' ? concurrent : () => concurrent;
  return {
    endpoint,
    organisationLock: (input: ParsedInputOf<E>) =>
      shares(input) ? 'shared' : 'exclusive',
    handle: handle as Route['handle'],
  };
}

/** For a write with slow preparation: files, hashing, another server. */
export function staged<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Staging<CallerWith<E['access']>>>,
  options?: WriteOptions<E>,
): Route {
  if ('merging' in endpoint) {
    throw new Error(`Bind ${endpoint.path} with edit(), or it ignores base`);
  }
  return route(endpoint, handle, options);
}

export function read<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Reading>,
): Route {
  return staged(endpoint, handle);
}

/** A `read` that takes much memory, such as an export, and so waits for its turn. */
export function heavyRead<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Reading>,
): Route {
  return staged(endpoint, (context, input) =>
    heavyWork(context.requester, () => handle(context, input)),
  );
}

/** Runs in one transaction, and once per Idempotency-Key. */
export function write<E extends Endpoint>(
  endpoint: E,
  handle: Handler<E, Writing>,
  options?: WriteOptions<E>,
): Route {
  return staged(
    endpoint,
    (context, input) => context.commit(tx => handle(tx, input)),
    options,
  );
}

type EditStep<E extends EditEndpoint, Outcome> = (
  tx: Writing & CalledBy<CallerWith<E['access']>>,
  changes: ChangesOf<E>,
) => Promise<Outcome>;

interface EditSteps<E extends EditEndpoint> extends WriteOptions<E> {
  /**
   * The record as it is now. A clash shows its values, so this must refuse a
   * caller who may not see it. A `concurrent` route must also lock it here.
   */
  current: EditStep<E, CurrentOf<E>>;
  /** Gets the changes once they are merged with anyone else's. */
  save: EditStep<E, Result<E>>;
}

/** A `write` that follows the input's `base`, so that it erases nobody's change. */
export function edit<E extends EditEndpoint>(
  endpoint: E,
  {current, save, ...options}: EditSteps<E>,
): Route {
  return route(
    endpoint,
    (context, input) =>
      context.commit(async tx => {
        const load = (): Promise<object> => current(tx, input);
        return save(tx, await mergedChanges(endpoint, input, load));
      }),
    options,
  );
}
