import assert from 'node:assert/strict';
import {after, afterEach} from 'node:test';
import type {Client} from '../../__tests__/support/client.ts';
import {startTestServer} from '../../__tests__/support/server.ts';
import {accountApi} from '../../contract/accounts.ts';
import {launchBrowser, openPage, signIn, type PageOptions} from './browser.ts';

/**
 * The real server with the built browser app, and Chromium, for one test file.
 * Pages close after each test, and an error on any of them fails that test.
 */
export async function startApp(
  serverOptions?: Parameters<typeof startTestServer>[0],
) {
  const [server, browser] = await Promise.all([
    startTestServer(serverOptions),
    launchBrowser(),
  ]);
  const problems: string[] = [];

  afterEach(async () => {
    const found = problems.splice(0);
    await Promise.all(browser.contexts().map(context => context.close()));
    problems.length = 0;
    assert.deepEqual(found, []);
  });
  after(async () => {
    await browser.close();
    await server.stop();
  });

  /** A device that nobody has signed in on. */
  async function visit(path = '/', options?: PageOptions) {
    const page = await openPage(
      browser,
      server.url,
      problem => problems.push(problem),
      options,
    );
    await page.goto(path);
    return page;
  }

  /** That person's device, signed in and showing `path` in their organisation. */
  async function open(person: Client, path = '/', options?: PageOptions) {
    const page = await visit(path, options);
    await signIn(page, person.login);
    const {items} = await person.call(accountApi.memberships);
    if (items.length > 1) {
      const name = items.find(item => item.org_id === person.org_id)?.org_name;
      // Test organisations often share a name; the picker keeps the server's order.
      const index = items
        .filter(item => item.org_name.includes(name ?? ''))
        .findIndex(item => item.org_id === person.org_id);
      await page.getByRole('button', {name}).nth(index).click();
    }
    return page;
  }

  return {server, visit, open};
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;
