#!/usr/bin/env node
import {CommandError} from './command-error.ts';
import {demo} from './commands/demo.ts';
import {serve} from './commands/serve.ts';
import {readSettings, type Settings} from './settings.ts';

const commands = new Map<string, (settings: Settings) => Promise<void>>([
  ['demo', demo],
  ['serve', serve],
]);

try {
  const command = commands.get(process.argv[2] ?? '');
  if (!command) {
    throw new CommandError('Usage: hr-task-approval demo | serve');
  }
  await command(readSettings(process.env));
} catch (error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exit(1);
}
