import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {freePort} from './free-port.ts';

const run = promisify(execFile);

const debianVersions = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(debianVersions)
    ? readdirSync(debianVersions).map(version =>
        path.join(debianVersions, version, 'bin'),
      )
    : [];
  return [
    ...debian.reverse(),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ].find(folder =>
    ['initdb', 'pg_ctl'].every(name => existsSync(path.join(folder, name))),
  );
}

export interface PostgresCluster {
  url: string;
  /** Runs pg_ctl on the cluster, for tests that stop and start it. */
  control(action: 'start' | 'stop'): Promise<void>;
  /** Stops the cluster and deletes its data. */
  stop(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<
  {uid: number; gid: number} | undefined
> {
  if (process.getuid?.() !== 0) {
    return undefined;
  }
  const idOf = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'nobody'])).stdout);
  return {uid: await idOf('-u'), gid: await idOf('-g')};
}

/** Starts a throwaway cluster on loopback. Only timings and crashes need it `synced`. */
export async function startPostgres({
  synced = false,
} = {}): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) {
    throw new Error(
      'PostgreSQL is missing: install it, or put initdb on PATH.',
    );
  }
  const folder = await mkdtemp(path.join(tmpdir(), 'hr-postgres-'));
  const user = await unprivilegedUser();
  if (user) {
    await chown(folder, user.uid, user.gid);
  }
  const call = async (program: string, args: string[]): Promise<void> => {
    await run(path.join(programs, program), ['-D', folder, ...args], {
      ...user,
      cwd: folder,
    });
  };
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -N 300 -c fsync=${synced}`;
  const control = (action: 'start' | 'stop'): Promise<void> =>
    call('pg_ctl', [
      action,
      '-w',
      '-m',
      'immediate',
      '-o',
      options,
      '-l',
      path.join(folder, 'log'),
    ]);
  await call('initdb', [
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    control,
    async stop() {
      await control('stop');
      await rm(folder, {recursive: true, force: true});
    },
  };
}
