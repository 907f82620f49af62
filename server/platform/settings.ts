import path from 'node:path';
import * as z from 'zod';
import {CommandError} from './command-error.ts';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** An origin, with no path and no closing slash. */
  publicUrl: string;
  s3Url?: string;
  smtpUrl?: string;
  mailFrom?: string;
  assistantUrl?: string;
  assistantModel?: string;
  assistantKey?: string;
  logLevel: string;
}

const port = 'a port number up to 65535';
const origin = 'an address with no path, such as https://hr.example.com';

const environment = z.object({
  PORT: z.coerce
    .number(port)
    .int(port)
    .min(0, port)
    .max(65535, port)
    .default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address that starts with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: origin, abort: true})
    .refine(url => new URL(url).pathname === '/', origin)
    .optional(),
  S3_URL: z
    .string()
    .regex(
      /^https?:\/\/[^:/]+:[^@/]+@[^/]+/,
      'like https://KEY:SECRET@host/bucket',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error'], 'info, warn or error')
    .default('warn'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: 'an smtp:// or smtps:// address'})
    .optional(),
  MAIL_FROM: z.string().includes('@', 'an e-mail address').optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_URL: z
    .url({protocol: /^https?$/, error: 'an http:// or https:// address'})
    .optional(),
});

export function localUrl(portNumber: number): string {
  return `http://localhost:${portNumber}`;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const {data, error} = environment.safeParse(Object.fromEntries(given));
  if (!data) {
    const problems = error.issues.map(
      issue => `${issue.path.join()} must be ${issue.message}.`,
    );
    throw new CommandError(problems.join(' '));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL ?? localUrl(data.PORT)).origin,
    s3Url: data.S3_URL,
    logLevel: data.LOG_LEVEL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    assistantUrl: data.ASSISTANT_URL,
    assistantModel: data.ASSISTANT_MODEL,
    assistantKey: data.ASSISTANT_KEY,
  };
}
