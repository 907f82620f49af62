import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';
import {
  runCommand,
  startServerProcess,
  type Environment,
} from '../../scripts/server-process.ts';
import {Client} from './client.ts';
import {foundOrganisation, setUpOperator} from './organisation.ts';

const cleanUps: (() => Promise<unknown>)[] = [];

after(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
});

/** Has something stopped when the test file ends, the newest first. */
export function stopAtEnd<Thing extends {stop(): Promise<unknown>}>(
  thing: Thing,
) {
  cleanUps.push(() => thing.stop());
  return thing;
}

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'hr-operations-'));
  cleanUps.push(() => rm(folder, {recursive: true, force: true}));
  return folder;
}

export async function serve(...args: Parameters<typeof startServerProcess>) {
  return stopAtEnd(await startServerProcess(...args));
}

export async function finish(
  args: string[],
  settings: Environment = {},
  cli?: Parameters<typeof runCommand>[2],
) {
  const command = runCommand(args, settings, cli);
  return {code: await command.exited, output: command.output()};
}

/** Follows the printed link of a server's first start. */
export async function setUp(server: Awaited<ReturnType<typeof serve>>) {
  const link = await server.printed(/http\S+\/setup\/\S+(?=\n)/);
  return foundOrganisation(await setUpOperator(server.url, link));
}

/** The same signed-in person, at another node or after a restart. */
export function at({url}: {url: string}, {tokens, org_id, id, login}: Client) {
  return new Client(url, tokens, org_id, id, login);
}
