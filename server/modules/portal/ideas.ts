import {ideaApi} from '../../../contract/portal.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {answerTitle, idsWithRole, notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {isAdministrator, openFirst} from '../resources/rules.ts';

const tell = notifierFor<Tables['ideas']>('idea', row => row.title);

export const ideas = serveResource(ideaApi, 'ideas', {
  sortKey: row => openFirst(row, ['new', 'in_review'].includes(row.status)),
  viewers: row => [row.author_id, 'admin'],
  initial: tx => ({author_id: tx.caller.id}),
  rights(caller, row) {
    const rewords = row.author_id === caller.id && row.status === 'new';
    const answers = isAdministrator(caller);
    return {
      edit: [
        ...(rewords ? (['title', 'body'] as const) : []),
        ...(answers ? (['status', 'response'] as const) : []),
      ],
      remove: rewords || answers,
    };
  },
  async saved(tx, revision) {
    if (!revision.before) {
      const name = tx.caller.display_name;
      await tell(tx, revision.after, await idsWithRole(tx, 'admin'), {
        en: `${name} sent an idea`,
        tr: `${name} bir öneri gönderdi`,
      });
    }
    const title = answerTitle({en: 'Your idea', tr: 'Öneriniz'}, revision);
    if (title) {
      await tell(tx, revision.after, [revision.after.author_id], title);
    }
  },
});
