import assert from 'node:assert/strict';
import {io} from 'socket.io-client';
import type {Tokens} from '../../contract/accounts.ts';
import {
  fileReply,
  requestParts,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '../../contract/endpoint.ts';
import {socketPath} from '../../contract/events.ts';

export interface CallOptions {
  headers?: Record<string, string>;
  files?: {name: string; content: Uint8Array | string; type?: string}[];
}

function encode(body: object | undefined, files: CallOptions['files']) {
  if (!files) {
    return body && new Blob([JSON.stringify(body)], {type: 'application/json'});
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) {
      form.append(
        name,
        typeof value === 'object' && value
          ? JSON.stringify(value)
          : String(value),
      );
    }
  }
  for (const {name, content, type} of files) {
    form.append('file', new Blob([content], {type}), name);
  }
  return form;
}

/** Someone using the API over real HTTP. `id` is their membership. */
export class Client {
  constructor(
    readonly url: string,
    readonly tokens?: Tokens,
    readonly org_id = '',
    readonly id = '',
    readonly login = '',
  ) {}

  /** The same session, inside another organisation. */
  in(org_id: string, id = '') {
    return new Client(this.url, this.tokens, org_id, id, this.login);
  }

  /** Sends any input and gives whatever comes back. A file's body is a Buffer. */
  async attempt(
    endpoint: Endpoint,
    input: object = {},
    options: CallOptions = {},
  ) {
    const {url, body} = requestParts(endpoint, input);
    const response = await fetch(`${this.url}/api${url}`, {
      method: endpoint.method,
      body: encode(body, options.files),
      headers: {
        ...(this.tokens && {
          authorization: `Bearer ${this.tokens.access_token}`,
        }),
        'x-org-id': this.org_id,
        ...options.headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isFile = response.ok && endpoint.reply === fileReply;
    return {
      status: response.status,
      headers: response.headers,
      body: isFile ? bytes : JSON.parse(bytes.toString()),
    };
  }

  /** Expects success, and a reply with exactly the fields the contract names. */
  async call<E extends Endpoint>(
    endpoint: E,
    input?: InputOf<E>,
    options?: CallOptions,
  ): Promise<ReplyOf<E>> {
    const {status, body} = await this.attempt(
      endpoint,
      input as object,
      options,
    );
    assert.equal(status, 200, `${endpoint.path}: ${status} ${body.message}`);
    if (endpoint.reply !== fileReply) {
      assert.deepEqual(body, endpoint.reply.parse(body));
    }
    return body;
  }

  /** Expects that status, and gives the error. */
  async refused(
    expected: number,
    endpoint: Endpoint,
    input?: object,
    options?: CallOptions,
  ) {
    const {status, body} = await this.attempt(endpoint, input, options);
    assert.equal(
      status,
      expected,
      `${endpoint.path}: ${status} ${body.message}`,
    );
    return body;
  }

  async connect() {
    const socket = io(this.url, {
      path: socketPath,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: {token: this.tokens?.access_token, org_id: this.org_id},
    });
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
    });
    return socket;
  }
}
