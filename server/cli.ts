#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {CommandError, stopWith} from './platform/command-error.ts';
import {version} from './platform/package-info.ts';
import {readSettings, type Settings} from './platform/settings.ts';

const help = `Usage: hr-task-approval COMMAND

  demo           Serve a fictional company, on this machine only
  serve          Serve your own data; the first start prints a set-up link
  backup FILE    Save the database and files, also while the server runs
  restore FILE   Load a backup into an empty store
  recover        Print a link that sets a new password for the operator
  recover LOGIN  The same for anyone else; their earlier payslips are sealed

  --replace      Let backup overwrite FILE, or restore delete existing data
  --version      Print the version
  --help         Print this

Settings are environment variables: PORT, HOST, PUBLIC_URL, DATA_DIR,
DATABASE_URL, S3_URL, SMTP_URL, MAIL_FROM, ASSISTANT_URL,
ASSISTANT_MODEL, ASSISTANT_KEY and LOG_LEVEL.`;

type Command = (
  settings: Settings,
  argument: string,
  replace: boolean,
) => Promise<void>;

// Keyed by usage. Each loads only what it needs.
const commands = new Map<string, () => Promise<Command>>([
  ['demo', async () => (await import('./commands/demo.ts')).demo],
  ['serve', async () => (await import('./commands/serve.ts')).serve],
  ['backup FILE', async () => (await import('./commands/backup.ts')).backup],
  ['restore FILE', async () => (await import('./commands/restore.ts')).restore],
  ['recover', async () => (await import('./commands/recover.ts')).recover],
  [
    'recover LOGIN',
    async () => (await import('./commands/recover.ts')).recover,
  ],
]);

const options = {
  help: {type: 'boolean', short: 'h'},
  version: {type: 'boolean', short: 'v'},
  replace: {type: 'boolean', default: false},
} as const;

async function main(): Promise<void> {
  const {values, positionals} = await Promise.resolve()
    .then(() => parseArgs({options, allowPositionals: true}))
    .catch(stopWith('Cannot read the command'));
  const [name, ...given] = positionals;
  if (values.version || values.help || !name) {
    console.log(values.version ? version : help);
    return;
  }
  const [, load] =
    [...commands].find(([usage]) => {
      const [word, ...wanted] = usage.split(' ');
      return word === name && wanted.length === given.length;
    }) ?? [];
  if (!load) {
    throw new CommandError(
      `Usage: hr-task-approval ${[...commands.keys()].join(' | ')}`,
    );
  }
  const settings = readSettings(process.env);
  const command = await load();
  await command(settings, given.join(), values.replace);
}

await main().catch((error: unknown) => {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
});
