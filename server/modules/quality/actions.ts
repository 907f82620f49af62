import {correctiveActionApi} from '../../../contract/quality.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {answerTitle, notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';
import {invalidField} from '../../platform/http/refusal.ts';

const tell = notifierFor<Tables['corrective_actions']>(
  'corrective_action',
  row => row.finding,
);

const isClosed = {
  en: 'A closed action cannot be changed. Quality staff can reopen it.',
  tr: 'Kapatılmış bir DÖF değiştirilemez. Kalite ekibi yeniden açabilir.',
};

export const correctiveActions = serveResource(
  correctiveActionApi,
  'corrective_actions',
  {
    sortKey: row => openFirst(row, row.status !== 'closed'),
    viewers: row => [row.owner_id, 'quality'],
    initial: tx => ({author_id: tx.caller.id}),
    members: ['owner_id'],
    rights(caller, row) {
      const isStaff = caller.roles.includes('quality');
      return {
        edit: isStaff || (row.status !== 'closed' && ['status', 'response']),
        remove: isStaff,
      };
    },
    fixed: (_, row) =>
      row.status === 'closed'
        ? {
            fields: ['kind', 'finding', 'owner_id', 'due', 'response'],
            reason: isClosed,
          }
        : undefined,
    check(_, {after}) {
      if (after.status === 'closed' && !after.response) {
        throw invalidField('response', {
          en: 'Write what was done before you close the action.',
          tr: 'Kapatmadan önce yapılan işlemi yazın.',
        });
      }
    },
    async saved(tx, revision) {
      const {before, after} = revision;
      if (before?.owner_id !== after.owner_id) {
        return tell(tx, after, [after.owner_id], {
          en: 'A quality action was assigned to you',
          tr: 'Size bir DÖF atandı',
        });
      }
      const title = answerTitle({en: 'Quality action', tr: 'DÖF'}, revision);
      if (title) {
        // Its author may have lost the role, and with it the right to read it.
        const staff = await activeMembersWithRole(tx, after.org_id, 'quality');
        const author = staff.find(member => member.id === after.author_id);
        await tell(tx, after, [after.owner_id, author?.id ?? null], title);
      }
    },
  },
);
