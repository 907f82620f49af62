import {serviceRequestApi} from '../../../contract/services.ts';
import type {MemberWriting} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {answerTitle, idsWithRole, notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {isAdministrator, openFirst} from '../resources/rules.ts';

type RequestRow = Tables['service_requests'];

const tell = notifierFor<RequestRow>('service_request', row => row.title);

async function handOver(tx: MemberWriting, row: RequestRow): Promise<void> {
  if (row.assignee_id) {
    return tell(tx, row, [row.assignee_id], {
      en: 'A service request was assigned to you',
      tr: 'Size bir hizmet talebi atandı',
    });
  }
  return tell(tx, row, await idsWithRole(tx, 'admin'), {
    en: 'A service request needs an assignee',
    tr: 'Bir hizmet talebi sorumlu atanmasını bekliyor',
  });
}

export const serviceRequests = serveResource(
  serviceRequestApi,
  'service_requests',
  {
    sortKey: row =>
      openFirst(row, ['open', 'in_progress'].includes(row.status)),
    viewers: row => [row.requester_id, row.assignee_id, 'admin'],
    initial: tx => ({requester_id: tx.caller.id}),
    members: ['assignee_id'],
    rights(caller, row) {
      const rewords = row.requester_id === caller.id && row.status === 'open';
      const assigns = rewords || isAdministrator(caller);
      const answers = row.assignee_id === caller.id || isAdministrator(caller);
      return {
        edit: [
          ...(rewords ? (['title', 'description'] as const) : []),
          ...(assigns ? (['assignee_id'] as const) : []),
          ...(answers ? (['status', 'response'] as const) : []),
        ],
        remove: assigns,
      };
    },
    async saved(tx, revision) {
      const {before, after} = revision;
      if (before?.assignee_id !== after.assignee_id) {
        await handOver(tx, after);
      }
      const noun = {en: 'Your service request', tr: 'Hizmet talebiniz'};
      const title = answerTitle(noun, revision);
      if (title) {
        await tell(tx, after, [after.requester_id], title);
      }
    },
  },
);
