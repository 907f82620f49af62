import {createHash} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import type {Endpoint} from '../../../contract/endpoint.ts';
import type {Services} from '../context.ts';
import {faultCode, storeFault} from '../db/faults.ts';
import {diskRoom} from '../storage/disk-room.ts';
import {scratchPath} from '../storage/scratch.ts';
import {unreadable} from './errors.ts';
import {invalidField, Refusal, tooLarge} from './refusal.ts';

export interface UploadedFile {
  /** A scratch file, under a generated name. */
  path: string;
  name: string;
  size: number;
  /** Of the bytes as they were sent. */
  sha256: string;
}

/** `maxBytes` covers all of a request's files together. */
type Limits = NonNullable<Endpoint['upload']>;

const formOverheadPerFile = 16 * 1024;

function pastByteLimit({maxBytes}: Limits): Refusal {
  const megabytes = Math.floor(maxBytes / 1024 / 1024);
  return tooLarge({
    en: `The upload is larger than ${megabytes} MB.`,
    tr: `Yüklenen dosya ${megabytes} MB sınırını aşıyor.`,
  });
}

/** Uploads that run side by side each look at the disk again after this much. */
const bytesBetweenLooks = 1024 * 1024;

async function keepRoom({settings}: Services, bytes: number): Promise<void> {
  const {free_bytes, reserve_bytes} = await diskRoom(settings);
  if (free_bytes - bytes < reserve_bytes) {
    throw new Refusal(507, 'storage_full', {
      en: 'The server has no room for more files just now. Tell your administrator.',
      tr: 'Sunucuda şu anda yeni dosyalar için yer yok. Kurum yöneticinize bildirin.',
    });
  }
}

function missingFile(): Refusal {
  return invalidField('file', {en: 'Choose a file.', tr: 'Bir dosya seçin.'});
}

function explain(error: unknown, {maxFiles}: Limits): unknown {
  if (faultCode(error) === 'FST_FILES_LIMIT') {
    return tooLarge({
      en: `Too many files: the limit is ${maxFiles} at a time.`,
      tr: `Bir seferde en fazla ${maxFiles} dosya gönderilebilir.`,
    });
  }
  const isOurs = error instanceof Refusal || storeFault(error) === 'full';
  return isOurs ? error : unreadable;
}

async function receive(
  services: Services,
  request: FastifyRequest,
  limits: Limits,
  files: UploadedFile[],
): Promise<object> {
  const fields = new Map<string, unknown>();
  let totalBytes = 0;
  let nextLookAt = bytesBetweenLooks;
  await keepRoom(services, Number(request.headers['content-length'] ?? 0));

  async function save(part: MultipartFile): Promise<void> {
    const name = (part.filename ?? '').replaceAll('\0', '').slice(-255);
    const file = {
      path: scratchPath(services.settings),
      name,
      size: 0,
      sha256: '',
    };
    const hash = createHash('sha256');
    files.push(file);
    async function* counted(
      source: AsyncIterable<Buffer>,
    ): AsyncIterable<Buffer> {
      for await (const chunk of source) {
        file.size += chunk.length;
        totalBytes += chunk.length;
        if (totalBytes > limits.maxBytes) {
          throw pastByteLimit(limits);
        }
        hash.update(chunk);
        if (totalBytes > nextLookAt) {
          nextLookAt += bytesBetweenLooks;
          await keepRoom(services, bytesBetweenLooks);
        }
        yield chunk;
      }
    }
    await pipeline(part.file, counted, createWriteStream(file.path));
    file.sha256 = hash.digest('hex');
  }

  const parts = request.parts({
    limits: {
      files: limits.maxFiles,
      fileSize: Infinity,
      fields: 30,
      fieldSize: 10_000,
      parts: limits.maxFiles + 31,
    },
  });
  for await (const part of parts) {
    if (part.type === 'file') {
      await save(part);
    } else {
      fields.set(part.fieldname, part.value);
    }
  }
  return Object.fromEntries(fields);
}

/** Streams a multipart request's files to disk for as long as `work` runs. */
export async function withUploads<Result>(
  services: Services,
  request: FastifyRequest,
  limits: Limits,
  work: (fields: object, files: UploadedFile[]) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw missingFile();
  }
  const allowed = limits.maxBytes + limits.maxFiles * formOverheadPerFile;
  if (Number(request.headers['content-length']) > allowed) {
    throw pastByteLimit(limits);
  }
  const files: UploadedFile[] = [];
  try {
    const fields = await receive(services, request, limits, files).catch(
      (error: unknown) => {
        // The sender only reads the refusal once it has finished sending.
        request.raw.unpipe().resume();
        throw explain(error, limits);
      },
    );
    if (files.length === 0) {
      throw missingFile();
    }
    return await work(fields, files);
  } finally {
    await Promise.all(files.map(file => rm(file.path, {force: true})));
  }
}

export function sizeOfAll(files: UploadedFile[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}

/** The file of an endpoint that takes exactly one. */
export function onlyUpload([file]: UploadedFile[]): UploadedFile {
  if (!file) {
    throw missingFile();
  }
  return file;
}
