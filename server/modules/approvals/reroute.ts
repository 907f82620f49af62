import {isDeepStrictEqual} from 'node:util';
import {sql} from 'kysely';
import {
  reading,
  transactIn,
  type Reading,
  type Writing,
} from '../../platform/context.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Job} from '../../platform/jobs.ts';
import {allOrganisations} from '../organisations/organisations.queries.ts';
import {advance} from './advance.ts';
import {planSteps} from './plan.ts';
import {isOpen, loadRoutingFacts, type Round} from './rounds.ts';
import {wholeStaff} from './staff.ts';

/** Every pending round of an organisation, in a fixed number of queries. */
export async function pendingRounds(
  context: Reading,
  orgId: string,
): Promise<Round[]> {
  const pending = context.db
    .selectFrom('approval_requests as r')
    .where('r.org_id', '=', orgId)
    .where('r.status', '=', sql.lit('pending'));
  const requests = await pending.selectAll().orderBy('r.id').execute();
  if (requests.length === 0) {
    return [];
  }
  const allSteps = await pending
    .innerJoin('approval_steps as s', 's.subject_id', 'r.subject_id')
    .selectAll('s')
    .orderBy('s.order')
    .execute();
  const stepsByRequest = indexBy(allSteps, step => step.request_id);
  const staff = wholeStaff(context, orgId);
  const routingFacts = await loadRoutingFacts(context, orgId, staff);
  return requests.map(request => ({
    ...routingFacts,
    request,
    steps: stepsByRequest.get(request.id) ?? [],
  }));
}

/** Gives each undecided step to whoever should have it now. */
export async function reroute(tx: Writing, orgId: string): Promise<void> {
  for (const round of await pendingRounds(tx, orgId)) {
    await advance(tx, round);
  }
}

/** The same for the requests whose chain names a department's head. */
export async function followDepartments(
  tx: Writing,
  orgId: string,
): Promise<void> {
  for (const round of await pendingRounds(tx, orgId)) {
    if (round.request.chain.some(({kind}) => kind === 'department_head')) {
      await advance(tx, round);
    }
  }
}

function needsRerouting(round: Round): boolean {
  const decided = round.steps.filter(step => !isOpen(step));
  return !isDeepStrictEqual(
    planSteps(round.request, decided, round).map(step => step.asked_ids),
    round.steps.filter(isOpen).map(step => step.asked_ids),
  );
}

/** A substitution begins and ends by the calendar, with no write to set this off. */
export const rerouting: Job = {
  name: 'approval rerouting',
  everyMs: 15 * 60_000,
  async run(services) {
    const context = reading(services);
    for (const {id} of await allOrganisations(context)) {
      if ((await pendingRounds(context, id)).some(needsRerouting)) {
        await transactIn(services, id, tx => reroute(tx, id));
      }
    }
  },
};
