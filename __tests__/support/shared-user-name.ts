import assert from 'node:assert/strict';
import {memberApi} from '../../contract/members.ts';
import type {Client} from './client.ts';
import type {TestServer} from './server.ts';
import {postForm, testPassword} from './sign-in.ts';

/** Joins a user name to a second organisation, as stores from earlier releases may have it. */
export async function shareUserName(server: TestServer, {login}: Client) {
  const {admin} = await server.organisation();
  const {id, invite_url} = await admin.call(memberApi.create, {
    login: `other.${login}`,
    display_name: 'Test Person',
  });
  await server.services.database.transact(({db}) =>
    db.updateTable('memberships').set({login}).where('id', '=', id).execute(),
  );
  assert.equal(
    (await postForm(invite_url, {password: testPassword})).status,
    200,
  );
}
