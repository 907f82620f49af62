import {mkdir} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {FastifyInstance} from 'fastify';
import {CommandError} from './command-error.ts';
import type {Services} from './context.ts';
import type {Database} from './db/database.ts';
import {faultCode} from './db/faults.ts';
import {migrate} from './db/migrate.ts';
import {openDatabase} from './db/open.ts';
import {addRoutes, createApp} from './http/app.ts';
import {modules} from './modules.ts';
import {createRealtime} from './realtime/realtime.ts';
import {acceptSockets} from './realtime/sockets.ts';
import {localUrl, type Settings} from './settings.ts';
import {diskStore} from './storage/disk-store.ts';
import {scratchFolder} from './storage/scratch.ts';

export interface Server {
  app: FastifyInstance;
  services: Services;
  listen(): Promise<void>;
  /** Finishes the requests under way, then closes the store. */
  close(): Promise<void>;
}

export interface ServerOptions {
  clock?: () => Date;
  logLevel?: string;
}

function reasonOf(error: unknown): string {
  return (error instanceof Error && error.message) || faultCode(error);
}

async function openStore(
  settings: Settings,
  onFault: (error: unknown) => void,
): Promise<Database> {
  await mkdir(scratchFolder(settings), {recursive: true, mode: 0o700}).catch(
    (error: unknown) => {
      throw new CommandError(`Cannot use DATA_DIR: ${reasonOf(error)}`);
    },
  );
  let database: Database | undefined;
  try {
    database = await openDatabase(settings, onFault);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.close();
    throw new CommandError(`Cannot open the database: ${reasonOf(error)}`);
  }
}

async function listen(app: FastifyInstance, settings: Settings): Promise<void> {
  const {port, host} = settings;
  await app.listen({port, host}).catch((error: unknown) => {
    throw new CommandError(
      faultCode(error) === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what uses it, or set PORT to another.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${reasonOf(error)}`,
    );
  });
  // PORT=0 leaves the choice to the system.
  if (settings.publicUrl === localUrl(0)) {
    settings.publicUrl = localUrl((app.server.address() as AddressInfo).port);
  }
}

export async function createServer(
  settings: Settings,
  {clock = (): Date => new Date(), logLevel = 'warn'}: ServerOptions = {},
): Promise<Server> {
  const app = createApp(logLevel);
  const database = await openStore(settings, err =>
    app.log.error({err}, 'Database fault'),
  );
  const services: Services = {
    settings,
    database,
    files: diskStore(path.join(settings.dataDir, 'files')),
    realtime: createRealtime(app.server),
    modules,
    log: app.log,
    clock,
  };
  await addRoutes(app, services);
  acceptSockets(services);
  return {
    app,
    services,
    listen: () => listen(app, settings),
    async close() {
      // Closing the transport, unlike a disconnect, lets clients come back.
      services.realtime.engine.close();
      await app.close();
      await database.close();
    },
  };
}
