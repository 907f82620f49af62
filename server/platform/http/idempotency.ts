import type {FastifyRequest} from 'fastify';
import type {Endpoint} from '../../../contract/endpoint.ts';
import {digest} from '../secrets.ts';
import {transact, type Writing} from '../context.ts';
import {prepared, type Params} from '../db/prepared.ts';
import type {Tables} from '../db/tables.ts';
import {hourly, type Job} from '../jobs.ts';
import {brokenRule} from './refusal.ts';
import {encryptJson, decryptJson} from './encrypted-json.ts';
import type {UploadedFile} from './uploads.ts';

const keptForMs = 90 * 24 * hourly;
const maxKeyLength = 200;

type Stored = Tables['idempotency_keys'];

export interface RequestKey extends Pick<
  Stored,
  'user_id' | 'key' | 'request_hash'
> {
  /** What a confidential reply is encrypted with. It is never stored. */
  secret?: string;
  /** Keys stored before uploads were hashed have this hash, which leaves out the files' bytes. */
  hashWithoutBytes: string;
}

interface Asked {
  endpoint: Endpoint;
  input: unknown;
  uploads: UploadedFile[];
}

const findReply = prepared((db, param: Params<RequestKey>) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'reply'])
    .where('user_id', '=', param('user_id'))
    .where('key', '=', param('key')),
);

const storeReply = prepared((db, param: Params<Stored>) =>
  db.insertInto('idempotency_keys').values({
    user_id: param('user_id'),
    key: param('key'),
    request_hash: param('request_hash'),
    reply: param('reply'),
    created_at: param('created_at'),
  }),
);

/**
 * A confidential request may hold a password, and its reply a live link. The
 * store then gets nothing that can be read or guessed without the sender's key.
 */
export function requestKey(
  {headers}: FastifyRequest,
  userId: string,
  {endpoint: {method, path, confidential}, input, uploads}: Asked,
): RequestKey | undefined {
  const key = headers['idempotency-key']?.toString();
  if (!key) {
    return undefined;
  }
  if (key.length > maxKeyLength) {
    throw brokenRule('invalid_idempotency_key', {
      en: `Idempotency-Key may have at most ${maxKeyLength} characters.`,
      tr: `Idempotency-Key en fazla ${maxKeyLength} karakter olabilir.`,
    });
  }
  const files = uploads.map(({name, size}) => [name, size]);
  const request = [key, method, path, headers['x-org-id'], input, files];
  return {
    user_id: userId,
    key: confidential ? digest(key) : key,
    request_hash: digest(
      JSON.stringify([...request, ...uploads.map(file => file.sha256)]),
    ),
    hashWithoutBytes: digest(JSON.stringify(request)),
    secret: confidential && key,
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
  const hashes = [request.request_hash, request.hashWithoutBytes];
  if (earlier && !hashes.includes(earlier.request_hash)) {
    throw brokenRule('idempotency_key_reused', {
      en: 'This Idempotency-Key was already used for another request.',
      tr: 'Bu Idempotency-Key başka bir istek için kullanılmış.',
    });
  }
  const {secret} = request;
  if (earlier) {
    return (
      secret ? decryptJson(earlier.reply, secret) : earlier.reply
    ) as Reply;
  }
  const reply = await apply();
  await storeReply(tx.db, {
    ...request,
    reply: secret ? encryptJson(reply, secret) : reply,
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
