import {setUpLink} from '../modules/joining/set-up.ts';
import {createServer} from '../server.ts';
import type {Settings} from '../platform/settings.ts';
import {run} from './run.ts';

export async function serve(settings: Settings): Promise<void> {
  const server = await createServer(settings);
  await run(server);
  console.log(`Hr Task Approval is running at ${settings.publicUrl}`);
  const link = await setUpLink(server.services);
  if (link) {
    console.log(
      `Set up the first organisation (this link works once): ${link}`,
    );
  }
}
