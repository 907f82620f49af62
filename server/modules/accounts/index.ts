import {transact, type Services} from '../../platform/context.ts';
import {hourly} from '../../platform/jobs.ts';
import type {Module} from '../../platform/module.ts';
import {hostForm} from '../../platform/pages/hosted-form.ts';
import {accountRoutes} from './accounts.routes.ts';
import {signOutLeavers} from './former-members.ts';
import {forgotPasswordPage} from './pages/forgot-password.page.ts';
import {resetPage} from './pages/reset.page.ts';
import {closeRevokedSockets} from './revoked-sockets.ts';
import {endIdleSharedSessions} from './sessions.ts';
import {signInPage} from './pages/sign-in.page.ts';
import {minutesFromNow, minutesPerDay} from '../../platform/secrets.ts';
import {recordSealDates} from './payslip-seals.ts';

const idleSessionDays = 90;

function forgetExpired(services: Services): Promise<void> {
  return transact(services, async ({db}) => {
    const now = new Date().toISOString();
    for (const table of [
      'account_links',
      'sign_in_codes',
      'pending_sign_ins',
      'sign_in_failures',
      'provider_sign_ins',
    ] as const) {
      await db.deleteFrom(table).where('expires_at', '<', now).execute();
    }
    const idleSince = minutesFromNow(-idleSessionDays * minutesPerDay);
    await db
      .deleteFrom('sessions')
      .where('last_seen', '<', idleSince)
      .execute();
  });
}

export const accountsModule: Module = {
  routes: accountRoutes,
  pages(app, services) {
    for (const page of [signInPage, forgotPasswordPage, resetPage]) {
      hostForm(app, services, page);
    }
  },
  async membersChanged(tx, orgId, revisions) {
    await recordSealDates(tx, orgId, revisions);
    await signOutLeavers(tx, revisions);
  },
  jobs: [
    {name: 'forget expired secrets', everyMs: hourly, run: forgetExpired},
    endIdleSharedSessions,
    closeRevokedSockets,
  ],
};
