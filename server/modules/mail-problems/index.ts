import {mailProblemApi} from '../../../contract/mail.ts';
import {
  reading,
  transactIn,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {read, write} from '../../platform/http/routes.ts';
import {hourly} from '../../platform/jobs.ts';
import type {Module} from '../../platform/module.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {
  discardProblem,
  listProblems,
  markReported,
  organisationsToTell,
  retryProblems,
  wasToldSince,
} from './mail-problems.queries.ts';

/** At most once a day, because the notice may itself be an e-mail that fails. */
async function tellAdministrators(tx: Writing, org_id: string): Promise<void> {
  await markReported(tx, org_id);
  const dayAgo = new Date(tx.now.getTime() - 24 * hourly).toISOString();
  if (await wasToldSince(tx, org_id, dayAgo)) {
    return;
  }
  const administrators = await activeMembersWithRole(tx, org_id, 'admin');
  await notify(
    tx,
    administrators.map(({id}) => id),
    {
      org_id,
      type: 'other',
      subject_type: 'mail',
      subject_id: org_id,
      title: {
        en: 'Some e-mail could not be sent',
        tr: 'Bazı e-postalar gönderilemedi',
      },
    },
  );
}

async function reportProblems(services: Services): Promise<void> {
  for (const orgId of await organisationsToTell(reading(services))) {
    await transactIn(services, orgId, tx => tellAdministrators(tx, orgId));
  }
}

/** Shows administrators the e-mail that is not getting through. */
export const mailProblemsModule: Module = {
  routes: [
    read(mailProblemApi.list, listProblems),
    write(mailProblemApi.retry, retryProblems),
    write(mailProblemApi.discard, discardProblem),
  ],
  jobs: [{name: 'report mail problems', everyMs: 30_000, run: reportProblems}],
};
