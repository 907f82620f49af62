import {hash} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {transact, type Writing} from '../context.ts';
import {prepared} from '../db/prepared.ts';
import type {Tables} from '../db/tables.ts';
import {hourly, type Job} from '../jobs.ts';
import {brokenRule} from './refusal.ts';

const keptForMs = 90 * 24 * hourly;
const maxKeyLength = 200;

type Stored = Tables['idempotency_keys'];

export type RequestKey = Pick<Stored, 'user_id' | 'key' | 'request_hash'>;

const findReply = prepared((db, request: RequestKey) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'reply'])
    .where('user_id', '=', request.user_id)
    .where('key', '=', request.key),
);

const storeReply = prepared((db, row: Stored) =>
  db.insertInto('idempotency_keys').values({
    user_id: row.user_id,
    key: row.key,
    request_hash: row.request_hash,
    reply: row.reply,
    created_at: row.created_at,
  }),
);

export function requestKey(
  {headers, method, routeOptions}: FastifyRequest,
  userId: string,
  input: unknown,
): RequestKey | undefined {
  const key = headers['idempotency-key'];
  if (!key) {
    return undefined;
  }
  if (key.length > maxKeyLength) {
    throw brokenRule('invalid_idempotency_key', {
      en: `Idempotency-Key may have at most ${maxKeyLength} characters.`,
      tr: `Idempotency-Key en fazla ${maxKeyLength} karakter olabilir.`,
    });
  }
  const request = [method, routeOptions.url, headers['x-org-id'], input];
  return {
    user_id: userId,
    key: String(key),
    request_hash: hash('sha256', JSON.stringify(request), 'base64url'),
  };
}

/** A repeated request gets its first reply again, and changes nothing. */
export async function applyOnce<Reply>(
  tx: Writing,
  request: RequestKey | undefined,
  apply: () => Promise<Reply>,
): Promise<Reply> {
  if (!request) {
    return apply();
  }
  await tx.lock(`request:${request.user_id}:${request.key}`);
  const [earlier] = await findReply(tx.db, request);
  if (earlier && earlier.request_hash !== request.request_hash) {
    throw brokenRule('idempotency_key_reused', {
      en: 'This Idempotency-Key was already used for another request.',
      tr: 'Bu Idempotency-Key başka bir istek için kullanılmış.',
    });
  }
  if (earlier) {
    return earlier.reply as Reply;
  }
  const reply = await apply();
  await storeReply(tx.db, {
    ...request,
    reply,
    created_at: tx.now.toISOString(),
  });
  return reply;
}

export const forgetOldKeys: Job = {
  name: 'forget old idempotency keys',
  everyMs: hourly,
  run: services =>
    transact(services, async ({db, now}) => {
      const cutOff = new Date(now.getTime() - keptForMs).toISOString();
      await db
        .deleteFrom('idempotency_keys')
        .where('created_at', '<', cutOff)
        .execute();
    }),
};
