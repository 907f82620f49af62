import {goalApi} from '../../../contract/performance.ts';
import {serveResource} from '../resources/resource-service.ts';

export const goals = serveResource(goalApi, 'goals', {
  sortKey: row => `${Number(row.progress === 100)} ${row.target_date}`,
  ascending: true,
  viewers: row => [row.membership_id],
  andTheirManagers: true,
  initial: tx => ({membership_id: tx.caller.id}),
  keeper: {
    of: row => row.membership_id,
    thenOthers: {edit: false, remove: true},
  },
});
