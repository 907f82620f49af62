import * as z from 'zod';
import type {Topic} from './events.ts';
import type {Phrase} from './language.ts';
import type {Access} from './roles.ts';
import type {FieldProblems} from './validation.ts';

/**
 * One route of the API. The server takes its validation, access check and
 * OpenAPI entry from here, and the app its types, cache keys and refreshing.
 */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below /api. A ":name" is filled from the input's field of that name. */
  path: string;
  summary: string;
  access: Who;
  /** Path, query and body fields as one object. */
  input: Input;
  reply: Reply;
  /** What a read depends on, or what a write changes. */
  topics: readonly Topic[];
  /** Names for fields that `fieldLabels` does not know. */
  labels?: Record<string, Phrase>;
  /** The reply is never written to the device, nor kept readable for a repeat. */
  confidential?: true;
  /** The request is a multipart form whose files are in the field "file". */
  upload?: {maxBytes: number; maxFiles: number};
}

/** A PATCH is declared with `editEndpoint`. */
export function endpoint<
  Input extends z.ZodType,
  Reply extends z.ZodType,
  const Who extends Access,
>(
  declaration: Endpoint<Input, Reply, Who> & {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  },
): Endpoint<Input, Reply, Who> {
  return declaration;
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** The reply of an endpoint that sends a file in place of JSON. */
export const fileReply = z.string().brand<'file'>();

export interface ErrorReply {
  code: string;
  message: string;
  fields?: FieldProblems;
  /**
   * With `changed_meanwhile`, the present value of each field that clashes.
   * From an import, how the file is understood at present.
   */
  current?: Record<string, unknown>;
}

export interface RequestParts {
  /** The filled path with its query, below /api. */
  url: string;
  body: Record<string, unknown> | undefined;
}

/** Splits an input into the address and the body of its request. */
export function requestParts(
  {method, path}: Pick<Endpoint, 'method' | 'path'>,
  input: unknown,
): RequestParts {
  const rest: Record<string, unknown> = {...(input as object | undefined)};
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest[name]));
    delete rest[name];
    return value;
  });
  if (method !== 'GET' && method !== 'DELETE') {
    return {url, body: rest};
  }
  const query = Object.entries(rest)
    .filter(([, value]) => String(value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort()
    .join('&');
  return {url: query ? `${url}?${query}` : url, body: undefined};
}
