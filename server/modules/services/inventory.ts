import {sql} from 'kysely';
import {inventoryApi} from '../../../contract/services.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';
import {todayOf} from '../../platform/today.ts';

const tell = notifierFor<Tables['inventory_items']>(
  'inventory_item',
  row => row.title,
);

export const inventory = serveResource(inventoryApi, 'inventory_items', {
  sortKey: row => openFirst(row, row.status !== 'returned'),
  viewers: row => [row.assignee_id, 'admin'],
  where: (_, {assignee_id}) =>
    assignee_id ? sql`assignee_id = ${assignee_id}` : sql`true`,
  members: ['assignee_id'],
  // An item that goes to someone else is in use again from today, unless the change says otherwise.
  follows: (tx, {before, after}) =>
    before.assignee_id === after.assignee_id
      ? {}
      : {
          status: after.status === before.status ? 'in_use' : after.status,
          assigned_on:
            after.assigned_on === before.assigned_on
              ? todayOf(tx)
              : after.assigned_on,
        },
  async saved(tx, {before, after}) {
    if (before?.assignee_id !== after.assignee_id) {
      await tell(tx, after, [after.assignee_id], {
        en: 'An item was assigned to you',
        tr: 'Size bir demirbaş zimmetlendi',
      });
    }
  },
});
