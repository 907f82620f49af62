import type {TestContext} from 'node:test';
import type {TestServer} from './server.ts';

export const linkIn = text => /http\S+/.exec(text)[0];

/** Mail is only queued here: no job runs, so none is sent. */
export function withMail({services}: TestServer, context: TestContext) {
  services.settings.smtpUrl = 'smtp://127.0.0.1:1';
  context.after(() => delete services.settings.smtpUrl);
  return recipient =>
    services.database.db
      .selectFrom('outgoing_mail')
      .select('body')
      .where('recipient', '=', recipient)
      .orderBy('id')
      .execute();
}
