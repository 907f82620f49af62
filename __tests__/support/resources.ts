import {notificationApi} from '../../contract/notifications.ts';
import type {Client} from './client.ts';
import type {TestServer} from './server.ts';

/** One person for each way of being involved in a record. */
export async function staffedOrganisation(server: TestServer) {
  const org = await server.organisation();
  const quality = await org.join({
    display_name: 'Test Quality',
    roles: ['quality'],
  });
  return {...org, ...(await org.team()), quality};
}

/** The English titles of what that person was told about a record, oldest first. */
export async function toldAbout(person: Client, id: string) {
  const {items} = await person.call(
    notificationApi.list,
    {},
    {headers: {'accept-language': 'en'}},
  );
  return items
    .filter(item => item.subject_id === id)
    .map(item => item.title)
    .reverse();
}

export const pdf = (words: string) => ({
  files: [{name: 'revision.pdf', content: `%PDF-1.4\n% ${words}\n%%EOF\n`}],
});
