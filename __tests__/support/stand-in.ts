import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {buffer} from 'node:stream/consumers';

export type Fault =
  /** The request never reaches the server. */
  | 'unreachable'
  /** The server does its work, and the reply is lost. */
  | 'lost-reply'
  /** The token is turned away as expired. */
  | 'unauthorised'
  /** Someone else's page answers, as a gateway's or a guest network's does. */
  | {page: number}
  /** The server's own error. */
  | {error: number}
  /** The server's reply waits for this. */
  | {delay: () => Promise<unknown>};

export interface Seen {
  /** As in "POST /api/tasks". */
  line: string;
  headers: http.IncomingHttpHeaders;
}

interface Switch {
  match: RegExp;
  fault: Fault;
  times: number;
}

function forward(target: URL, request: http.IncomingMessage, body: Buffer) {
  const {method, url: path, headers} = request;
  const onward = http.request(target, {method, path, headers, agent: false});
  return once(onward.end(body), 'response').then(
    async ([reply]: http.IncomingMessage[]) => ({
      status: reply!.statusCode!,
      headers: reply!.headers,
      body: await buffer(reply!),
    }),
  );
}

function answerInstead(response: http.ServerResponse, fault?: Fault): boolean {
  const imitated = fault === 'unauthorised' ? {error: 401} : fault;
  if (imitated === 'unreachable') {
    response.destroy();
  } else if (typeof imitated === 'object' && 'page' in imitated) {
    response.writeHead(imitated.page, {'content-type': 'text/html'});
    response.end('<h1>Not the server</h1>');
  } else if (typeof imitated === 'object' && 'error' in imitated) {
    response.writeHead(imitated.error, {'content-type': 'application/json'});
    response.end(JSON.stringify({code: 'stand_in', message: 'Switched on'}));
  } else {
    return false;
  }
  return true;
}

/** Puts switches for delay, failure, lost replies and 401 before a real server. */
export async function startStandIn(serverUrl: string) {
  const target = new URL(serverUrl);
  const seen: Seen[] = [];
  const sockets = new Set<{destroy(): void}>();
  let switches: Switch[] = [];

  function faultFor({method, url, headers}: http.IncomingMessage) {
    const line = `${method} ${url}`;
    seen.push({line, headers});
    const found = switches.find(
      each => each.times > 0 && each.match.test(line),
    );
    if (found) {
      found.times -= 1;
    }
    return found?.fault;
  }

  async function relay(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ) {
    const body = await buffer(request);
    const fault = faultFor(request);
    if (answerInstead(response, fault)) {
      return;
    }
    const reply = await forward(target, request, body);
    if (typeof fault === 'object' && 'delay' in fault) {
      await fault.delay();
    }
    if (fault === 'lost-reply') {
      response.destroy();
    } else {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    }
  }

  const proxy = http.createServer((request, response) => {
    relay(request, response).catch(() => response.destroy());
  });

  proxy.on('upgrade', (request, client) => {
    if (faultFor(request) === 'unreachable') {
      client.destroy();
      return;
    }
    const server = net.connect(Number(target.port), target.hostname);
    const headers = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    server.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    client.pipe(server).pipe(client);
    for (const end of [client, server]) {
      sockets.add(end);
      end.on('error', () => undefined);
      end.on('close', () => {
        sockets.delete(end);
        client.destroy();
        server.destroy();
      });
    }
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const dropSockets = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${(proxy.address() as net.AddressInfo).port}`,
    /** The requests so far whose line matches. */
    seen: (match: RegExp) => seen.filter(each => match.test(each.line)),
    /** Applies a fault to the next requests whose line matches. */
    set(match: RegExp, fault: Fault, times = 1) {
      switches.push({match, fault, times});
    },
    goOffline() {
      switches.unshift({match: /./, fault: 'unreachable', times: Infinity});
      dropSockets();
    },
    /** Turns every switch off and forgets the requests. */
    reset() {
      switches = [];
      seen.length = 0;
    },
    async close() {
      dropSockets();
      proxy.closeAllConnections();
      await once(proxy.close(), 'close');
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
