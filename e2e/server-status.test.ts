import {after, test} from 'node:test';
import {mailServer} from '../__tests__/support/mail-server.ts';
import {assertAccessible, screenshot, startApp} from './support/index.ts';

const smtp = await mailServer();
const app = await startApp({settings: {smtpUrl: smtp.url}});

after(() => smtp.stop());

test('the operator sees the status, and why a test e-mail fails', async () => {
  const {admin} = await app.server.organisation();
  const page = await app.open(admin, '/admin/server-status');
  await page.getByText(/No backup has been made/).waitFor();
  const send = page.getByRole('button', {name: 'Send me a test e-mail'});
  await send.click();
  await page.getByText(/was not sent: connect ECONNREFUSED/).waitFor();
  await smtp.start();
  await send.click();
  await page.getByText(/took the e-mail for operator@test.example/).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'server-status');
});
