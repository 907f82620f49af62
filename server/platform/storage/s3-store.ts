import {openAsBlob} from 'node:fs';
import {rm} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {AwsClient} from 'aws4fetch';
import type {FileStore} from './file-store.ts';

class S3Fault extends Error {
  readonly code = 'S3_UNAVAILABLE';
}

/** An upload gets the usual time, and a second more for each 100 kB. */
const slowestBytesPerMs = 100;

/** `address` is https://KEY:SECRET@host/bucket, with an optional ?region=. */
export async function s3Store(
  address: string,
  deadlineMs = 30_000,
): Promise<FileStore> {
  const {username, password, origin, pathname, searchParams} = new URL(address);
  const bucket = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    retries: 2,
  });

  /** Gives up the request if that step of it takes too long. */
  function inTime<Result>(
    step: Promise<Result>,
    request: AbortController,
    extraMs = 0,
  ): Promise<Result> {
    const timer = setTimeout(() => request.abort(), deadlineMs + extraMs);
    return step
      .catch(({cause}: Error) => {
        throw new S3Fault(`${origin} does not answer`, {cause});
      })
      .finally(() => clearTimeout(timer));
  }

  /** Times each piece alone, since a slow phone may take long over the whole. */
  async function* piecesOf(
    {body}: Response,
    request: AbortController,
  ): AsyncIterable<Uint8Array> {
    const reader = body?.getReader();
    while (reader) {
      const {done, value} = await inTime(reader.read(), request);
      if (done) {
        return;
      }
      yield value;
    }
  }

  async function send(
    storagePath: string,
    init: {method: string; body?: Blob},
    alsoFine?: number,
    request = new AbortController(),
  ): Promise<Response> {
    const {signal} = request;
    const response = await inTime(
      client.fetch(`${bucket}/${storagePath}`, {...init, signal}),
      request,
      (init.body?.size ?? 0) / slowestBytesPerMs,
    );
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
      const request = new AbortController();
      const response = await send(
        storagePath,
        {method: 'GET'},
        undefined,
        request,
      );
      return Readable.from(piecesOf(response, request), {
        objectMode: false,
      }).once('close', () => request.abort());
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
