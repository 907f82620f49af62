import {goalApi} from '../../contract/performance.ts';
import {serveResource} from '../resources/resource-service.ts';

export const goals = serveResource(goalApi, 'goals', {
  sortKey: row => `${Number(row.progress === 100)} ${row.target_date}`,
  ascending: true,
  viewers: row => [row.membership_id],
  andTheirManagers: true,
  initial: tx => ({membership_id: tx.caller.id}),
  rights(caller, row) {
    const isOwn = row.membership_id === caller.id;
    return {edit: isOwn, remove: isOwn};
  },
});
