import {operatorResetLink} from '../modules/joining/set-up.ts';
import {CommandError} from '../platform/command-error.ts';
import {transact} from '../platform/context.ts';
import {createServer} from '../server.ts';
import type {Settings} from '../platform/settings.ts';

export async function recover(settings: Settings): Promise<void> {
  const server = await createServer(settings);
  const reset = await transact(server.services, operatorResetLink).finally(
    server.close,
  );
  if (!reset) {
    throw new CommandError(
      'This store has no operator. Check DATA_DIR and DATABASE_URL.',
    );
  }
  console.log(
    `Choose a new password for ${reset.login} (this link works once): ${reset.url}`,
  );
}
