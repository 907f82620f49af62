import {addDays, dateIn} from '../../../contract/dates.ts';
import {reading, transactIn, type Writing} from '../../platform/context.ts';
import type {Job} from '../../platform/jobs.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {activePastLeaving} from './members.queries.ts';
import {saveMembers} from './save-member.ts';

async function deactivateLeavers(tx: Writing, orgId: string): Promise<void> {
  const {time_zone} = await loadOrganisation(tx, orgId);
  const leavers = await activePastLeaving(tx, dateIn(tx.now, time_zone), orgId);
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
