import type {Readable} from 'node:stream';
import contentDisposition from 'content-disposition';
import type {FastifyReply} from 'fastify';
import {downloadHeaders} from './headers.ts';

/** What a route returns to send a file. */
export class Download {
  constructor(
    readonly content: Readable | Buffer | string,
    readonly file: {name: string; mime: string; size?: number},
  ) {}
}

export function sendDownload(
  reply: FastifyReply,
  {content, file}: Download,
): FastifyReply {
  if (file.size !== undefined) {
    reply.header('content-length', file.size);
  }
  const fallback = file.name.replace(/[^\x20-\x7e]/g, '_');
  return reply
    .headers(downloadHeaders)
    .header('content-disposition', contentDisposition(file.name, {fallback}))
    .type(file.mime)
    .send(content);
}
