import type {Reading} from './context.ts';
import {version} from './package-info.ts';

export async function checkHealth({
  db,
}: Reading): Promise<{status: 'ok'; version: string}> {
  await db.selectFrom('migrations').select('name').limit(1).execute();
  return {status: 'ok', version};
}
