import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {accountApi} from '../../contract/accounts.ts';
import type {InputOf} from '../../contract/endpoint.ts';
import {memberApi} from '../../contract/members.ts';
import {organisationApi} from '../../contract/organisations.ts';
import type {Client} from './client.ts';
import {postForm, signIn, testPassword} from './sign-in.ts';

// Every person and organisation in the tests is fictional.

/** Uses a set-up link, and gives the server's operator. */
export async function setUpOperator(url: string, link: string) {
  const login = 'operator@test.example';
  const fields = {
    name: 'First Test Org',
    display_name: 'Test Operator',
    login,
    password: testPassword,
  };
  assert.equal((await postForm(link, fields)).status, 200);
  return signIn(url, login);
}

/** A new organisation whose only member is the operator, as `admin`. */
export async function foundOrganisation(
  operator: Client,
  fields: Partial<InputOf<typeof organisationApi.create>> = {},
) {
  const {id} = await operator.call(organisationApi.create, {
    name: 'Test Org',
    ...fields,
  });
  const {items} = await operator.call(accountApi.memberships);
  const admin = operator.in(id, items.find(item => item.org_id === id)?.id);

  /** Invites a person, redeems the invitation and signs them in. */
  async function join(person: Partial<InputOf<typeof memberApi.create>> = {}) {
    const {login, invite_url} = await admin.call(memberApi.create, {
      login: `${randomUUID().slice(0, 8)}@test.example`,
      display_name: 'Test Person',
      ...person,
    });
    assert.equal(
      (await postForm(invite_url, {password: testPassword})).status,
      200,
    );
    return signIn(operator.url, login, {org_id: id});
  }

  /** A manager, the employee who reports to them, and an unrelated colleague. */
  async function team() {
    const manager = await join({
      display_name: 'Test Manager',
      roles: ['manager'],
    });
    const employee = await join({
      display_name: 'Test Employee',
      manager_id: manager.id,
    });
    const colleague = await join({display_name: 'Test Colleague'});
    return {manager, employee, colleague};
  }

  return {id, admin, join, team};
}
