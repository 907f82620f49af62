import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {freePort} from '../../scripts/free-port.ts';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function mailServer(options = {}) {
  const port = await freePort();
  const inbox: {to: string; subject: string; text: string}[] = [];
  let server;
  return {
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    async start() {
      server = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, {envelope}, done) {
          simpleParser(stream).then(({subject, text}) => {
            inbox.push({
              to: envelope.rcptTo.map(to => to.address).join(),
              subject,
              text,
            });
            done();
          }, done);
        },
        ...options,
      });
      // A node that a test kills drops its connection.
      server.on('error', () => {});
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
