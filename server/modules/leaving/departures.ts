import {addDays, dateIn} from '../../../contract/dates.ts';
import {reading, transactIn, type Writing} from '../../platform/context.ts';
import type {Job} from '../../platform/jobs.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {activePastLeaving} from '../members/members.queries.ts';
import {saveMembers} from '../members/save-member.ts';
import {carryOutHandOver} from './hand-over.ts';
import {handOversOf} from './leaving.queries.ts';

async function deactivateLeavers(tx: Writing, orgId: string): Promise<void> {
  const {time_zone} = await loadOrganisation(tx, orgId);
  const today = dateIn(tx.now, time_zone);
  // Handing over first spares their approvals a detour to the administrators.
  for (const {id} of await activePastLeaving(tx, today, orgId)) {
    for (const plan of await handOversOf(tx, [id])) {
      await carryOutHandOver(tx, plan);
    }
  }
  const leavers = await activePastLeaving(tx, today, orgId);
  if (leavers.length > 0) {
    await saveMembers(
      tx,
      orgId,
      leavers.map(before => ({before, after: {...before, active: false}})),
    );
  }
}

/** Deactivates those whose leaving date has passed in their organisation's time zone. */
export const departures: Job = {
  name: 'departures',
  everyMs: 60_000,
  async run(services) {
    const context = reading(services);
    const latestToday = addDays(dateIn(context.now, 'UTC'), 1);
    const due = await activePastLeaving(context, latestToday);
    for (const orgId of new Set(due.map(({org_id}) => org_id))) {
      await transactIn(services, orgId, tx => deactivateLeavers(tx, orgId));
    }
  },
};
