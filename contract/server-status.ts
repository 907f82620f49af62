import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {nothing} from './fields.ts';

const diskRoom = z.object({
  free_bytes: z.number(),
  total_bytes: z.number(),
  /** Uploads leave this much for the database, which signing in needs. */
  reserve_bytes: z.number(),
  /** `full` means that uploads are refused. */
  state: z.enum(['ok', 'low', 'full']),
});

export type DiskRoom = z.output<typeof diskRoom>;

const serverStatus = z.object({
  version: z.string(),
  database: z.enum(['sqlite', 'postgres']),
  disk: diskRoom,
  last_backup_at: z.string().nullable(),
  /** Over all organisations. Null when the server has no SMTP_URL. */
  mail: z
    .object({
      waiting: z.number(),
      failed: z.number(),
      last_error: z.string().nullable(),
    })
    .nullable(),
});

export type ServerStatus = z.output<typeof serverStatus>;

const shared = {access: 'operator', topics: [], confidential: true} as const;

export const serverStatusApi = {
  get: endpoint({
    ...shared,
    method: 'GET',
    path: '/admin/server-status',
    summary: "The server's version, free disk, last backup and e-mail queue",
    input: nothing,
    reply: serverStatus,
  }),
  testMail: endpoint({
    ...shared,
    method: 'POST',
    path: '/admin/server-status/test-mail',
    summary: 'Send the operator an e-mail now, and say what went wrong',
    input: nothing,
    reply: z.object({recipient: z.string(), error: z.string().nullable()}),
  }),
};
