import {found} from '../../platform/http/refusal.ts';
import {todayOf} from '../../platform/today.ts';
import {
  titled,
  type LeaverWork,
  type LeftBehind,
} from '../members/leaving-hook.ts';
import {findRow} from '../resources/resources.queries.ts';
import {jobPostings} from './job-postings.ts';
import {serviceRequests} from './requests.ts';

export const leaversInventory: LeftBehind = {
  find: async ({db, caller}, leavers) =>
    titled(
      await db
        .selectFrom('inventory_items as i')
        .innerJoin(leavers, 'leaver.id', 'i.assignee_id')
        .select(['i.id', 'leaver.id as leaver_id', 'i.title'])
        .where('i.org_id', '=', caller.org_id)
        .where('i.status', '<>', 'returned')
        .orderBy('i.id')
        .execute(),
    ),
};

export const leaversServiceRequests: LeaverWork = {
  find: async ({db, caller}, leavers) =>
    titled(
      await db
        .selectFrom('service_requests as r')
        .innerJoin(leavers, 'leaver.id', 'r.assignee_id')
        .select(['r.id', 'leaver.id as leaver_id', 'r.title'])
        .where('r.org_id', '=', caller.org_id)
        .where('r.status', 'in', ['open', 'in_progress'])
        .orderBy('r.id')
        .execute(),
    ),
  async handOver(tx, ids, {taker}) {
    for (const id of ids) {
      const {rules} = serviceRequests;
      const before = found(await findRow(tx, taker.org_id, rules, id));
      const after = {...before, assignee_id: taker.id};
      await serviceRequests.store(tx, {before, after});
    }
  },
};

/** The postings that still send applicants to the leaver. */
export const leaversPostings: LeaverWork = {
  find: async (context, leavers) =>
    titled(
      await context.db
        .selectFrom('job_postings as p')
        .innerJoin(leavers, 'leaver.id', 'p.assignee_id')
        .select(['p.id', 'leaver.id as leaver_id', 'p.title'])
        .where('p.org_id', '=', context.caller.org_id)
        .where('p.status', '=', 'open')
        .where(eb =>
          eb('p.closes_on', 'is', null).or(
            'p.closes_on',
            '>=',
            todayOf(context),
          ),
        )
        .orderBy('p.id')
        .execute(),
    ),
  async handOver(tx, ids, {taker}) {
    for (const id of ids) {
      const {rules} = jobPostings;
      const before = found(await findRow(tx, taker.org_id, rules, id));
      const after = {...before, assignee_id: taker.id};
      await jobPostings.store(tx, {before, after});
    }
  },
};
