import {setUpLink} from '../../server/modules/joining/set-up.ts';
import {inMemory} from '../../server/platform/db/open.ts';
import {seedDemo} from '../../server/demo/seed.ts';
import {startTestServer} from './server.ts';

// Run as a child process by Jest, whose sandbox is set up for React Native.
const server = await startTestServer({settings: {databaseUrl: inMemory}});
if (process.argv.includes('--demo')) {
  await seedDemo(server.services);
}
process.send?.({url: server.url, link: await setUpLink(server.services)});
process.on('disconnect', () => server.stop().finally(() => process.exit()));
