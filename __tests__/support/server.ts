import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setUpLink} from '../../server/modules/joining/set-up.ts';
import {allJobs} from '../../server/platform/jobs.ts';
import {createServer} from '../../server/server.ts';
import {readSettings, type Settings} from '../../server/platform/settings.ts';
import type {Client} from './client.ts';
import {emptyPostgres, onPostgres} from './database.ts';
import {foundOrganisation, setUpOperator} from './organisation.ts';

interface Options {
  /** The instant at which the server's clock starts; it then runs on. */
  now?: string;
  settings?: Partial<Settings>;
}

/** The real server on an empty store. Its jobs run only when a test asks. */
export async function startTestServer({now, settings}: Options = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'hr-test-'));
  const postgres =
    onPostgres && !settings?.databaseUrl ? await emptyPostgres() : undefined;
  let clockOffset = now ? Date.parse(now) - Date.now() : 0;
  const server = await createServer(
    {
      ...readSettings({
        PORT: '0',
        LOG_LEVEL: 'error',
        DATA_DIR: dataDir,
        DATABASE_URL: postgres?.url,
      }),
      ...settings,
    },
    {clock: () => new Date(Date.now() + clockOffset)},
  );
  await server.listen();
  const {services} = server;
  const url = services.settings.publicUrl;
  let operator: Promise<Client> | undefined;

  return {
    url,
    services,
    /** Sets the server up on first use. */
    async organisation(fields?: Parameters<typeof foundOrganisation>[1]) {
      operator ??= setUpLink(services).then(link =>
        setUpOperator(url, link ?? ''),
      );
      return foundOrganisation(await operator, fields);
    },
    setClock(instant: string) {
      clockOffset = Date.parse(instant) - Date.now();
    },
    async runJobs() {
      for (const job of allJobs(services)) {
        await job.run(services);
      }
    },
    async stop() {
      server.app.server.closeAllConnections();
      await server.close();
      await postgres?.stop();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
