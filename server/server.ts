import type {AddressInfo} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {CommandError, stopWith} from './platform/command-error.ts';
import type {Services} from './platform/context.ts';
import {faultCode} from './platform/db/faults.ts';
import {migrate} from './schema/migrate.ts';
import {addRoutes, createApp} from './platform/http/app.ts';
import {gate} from './modules/api-tokens/gate.ts';
import {modules, rebuildDerivedData} from './modules/index.ts';
import {createRealtime} from './platform/realtime/realtime.ts';
import {acceptSockets} from './platform/realtime/sockets.ts';
import {localUrl, type Settings} from './platform/settings.ts';
import {openStore} from './platform/store.ts';

export interface Server {
  app: FastifyInstance;
  services: Services;
  listen(): Promise<void>;
  /** Finishes the requests under way and `otherWork`, then closes the store. */
  close(otherWork?: Promise<void>): Promise<void>;
}

const shutdownGraceMs = 9000;

async function listen(app: FastifyInstance, settings: Settings): Promise<void> {
  const {port, host} = settings;
  await app.listen({port, host}).catch((error: unknown) => {
    if (faultCode(error) === 'EADDRINUSE') {
      throw new CommandError(
        `Port ${port} is taken. Stop what uses it, or set PORT to another.`,
      );
    }
    stopWith(`Cannot listen on HOST ${host}, PORT ${port}`)(error);
  });
  // PORT=0 leaves the choice to the system.
  if (settings.publicUrl === localUrl(0)) {
    settings.publicUrl = localUrl((app.server.address() as AddressInfo).port);
  }
}

async function joinOtherNodes(
  services: Services,
): Promise<(() => Promise<void>) | undefined> {
  const {databaseUrl} = services.settings;
  if (databaseUrl && services.database.engine === 'postgres') {
    const {joinCluster} = await import('./platform/realtime/cluster.ts');
    return joinCluster(services, databaseUrl);
  }
}

export async function createServer(
  settings: Settings,
  {clock = (): Date => new Date()} = {},
): Promise<Server> {
  const app = createApp(settings.logLevel);
  const store = await openStore(settings, err =>
    app.log.error({err}, 'Database fault'),
  );
  await migrate(store.database, rebuildDerivedData).catch(
    async (error: unknown) => {
      await store.database.close();
      stopWith('Cannot open the database')(error);
    },
  );
  const realtime = createRealtime(app.server);
  const services: Services = {
    ...store,
    settings,
    realtime,
    modules,
    ...gate,
    log: app.log,
    clock,
  };
  const leaveOtherNodes = await joinOtherNodes(services);
  await addRoutes(app, services);
  acceptSockets(services);
  return {
    app,
    services,
    listen: () => listen(app, settings),
    async close(otherWork) {
      // Closing the transport, unlike a disconnect, lets clients come back.
      realtime.engine.close();
      const cutOff = setTimeout(
        () => app.server.closeAllConnections(),
        shutdownGraceMs,
      );
      await app.close();
      clearTimeout(cutOff);
      await otherWork;
      await leaveOtherNodes?.();
      await store.database.close();
    },
  };
}
