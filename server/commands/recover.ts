import {recoverOperator, recoverUser} from '../modules/joining/recovery.ts';
import {CommandError} from '../platform/command-error.ts';
import {transact} from '../platform/context.ts';
import type {Settings} from '../platform/settings.ts';
import {createServer} from '../server.ts';

export async function recover(
  settings: Settings,
  login: string,
): Promise<void> {
  const server = await createServer(settings);
  const recovery = await transact(server.services, tx =>
    login ? recoverUser(tx, login) : recoverOperator(tx),
  ).finally(server.close);
  if (!recovery) {
    throw new CommandError(
      login
        ? `Nobody signs in as ${login}. Someone who has not joined needs an invitation instead.`
        : 'This store has no operator. Check DATA_DIR and DATABASE_URL.',
    );
  }
  console.log(
    `Choose a new password for ${recovery.login} (this link works once, and turns two-step sign-in off): ${recovery.url}`,
  );
}
