import {openAsBlob} from 'node:fs';
import {rm} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {AwsClient} from 'aws4fetch';
import type {FileStore} from './file-store.ts';

class S3Fault extends Error {
  readonly code = 'S3_UNAVAILABLE';
}

/** `address` is https://KEY:SECRET@host/bucket, with an optional ?region=. */
export async function s3Store(address: string): Promise<FileStore> {
  const {username, password, origin, pathname, searchParams} = new URL(address);
  const bucket = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    retries: 2,
  });

  async function send(
    storagePath: string,
    init: RequestInit,
    alsoFine?: number,
  ): Promise<Response> {
    const response = await client
      .fetch(`${bucket}/${storagePath}`, init)
      .catch(() => {
        throw new S3Fault(`${origin} does not answer`);
      });
    if (!response.ok && response.status !== alsoFine) {
      await response.body?.cancel();
      throw new S3Fault(`${bucket} answered ${response.status}`);
    }
    return response;
  }

  await send('', {method: 'HEAD'});
  return {
    async put(storagePath, scratchFile) {
      await send(storagePath, {
        method: 'PUT',
        body: await openAsBlob(scratchFile),
      });
      await rm(scratchFile);
    },
    async open(storagePath) {
      const {body} = await send(storagePath, {method: 'GET'});
      return Readable.from(body ?? [], {objectMode: false});
    },
    async sizeOf(storagePath) {
      const {ok, headers} = await send(storagePath, {method: 'HEAD'}, 404);
      return ok ? Number(headers.get('content-length')) : undefined;
    },
    async remove(storagePath) {
      await send(storagePath, {method: 'DELETE'}, 404);
    },
  };
}
