import {once} from 'node:events';
import net from 'node:net';

/** Accepts connections on loopback and, unless `serve` does something, never answers. */
export async function silentServer(serve?: (socket: net.Socket) => void) {
  const sockets = new Set<net.Socket>();
  const server = net.createServer(socket => {
    sockets.add(socket.on('error', () => undefined));
    serve?.(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as net.AddressInfo).port,
    sockets,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}
