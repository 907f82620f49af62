import {dayFirst} from '../../../contract/dates.ts';
import {planKinds} from '../../../contract/leaving.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {LeavingMember} from '../members/leaving-hook.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {
  addCancellations,
  cancellationsOf,
  forgetCancellation,
  leaversIn,
} from './leaving.queries.ts';
import {leftBehind, partFor} from './parts.ts';

/** Cancels what lies after each one's leaving date, and notes how to put it back. */
export async function cancelPlans(
  tx: MemberWriting,
  members: MemberRow[],
): Promise<void> {
  const {org_id} = tx.caller;
  const leavers = members.filter(
    (member): member is LeavingMember => member.leaving_date !== null,
  );
  if (leavers.length === 0) {
    return;
  }
  const {locale} = await loadOrganisation(tx, org_id);
  const ids = leavers.map(({id}) => id);
  for (const kind of planKinds) {
    const plans = indexBy(
      await leftBehind(tx, [kind], leaversIn(tx, org_id, {ids})),
      plan => plan.leaver_id,
    );
    for (const leaver of leavers) {
      const date = dayFirst(leaver.leaving_date);
      const reason = {
        en: `After the leaving date, ${date}`,
        tr: `İşten ayrılış tarihinden (${date}) sonraya kalıyor`,
      }[locale];
      for (const {id, title} of plans.get(leaver.id) ?? []) {
        const saved = await partFor(tx, kind).cancel(tx, leaver, id, reason);
        await addCancellations(tx, [
          {id: newId(), org_id, membership_id: leaver.id, kind, title, saved},
        ]);
      }
    }
  }
}

/**
 * Restores what an earlier leaving date cancelled. What no longer fits stays
 * noted for HR to see, until a new leaving or a new spell makes it history.
 */
export async function restorePlans(
  tx: MemberWriting,
  revisions: Required<Revision<MemberRow>>[],
): Promise<void> {
  const cancelled = indexBy(
    await cancellationsOf(
      tx,
      revisions.map(({after}) => after.id),
    ),
    row => row.membership_id,
  );
  for (const {before, after} of revisions) {
    const isHistory =
      before.leaving_date === null ||
      before.earlier_spells.length !== after.earlier_spells.length;
    for (const {id, kind, saved} of cancelled.get(after.id) ?? []) {
      if (isHistory || (await partFor(tx, kind).restore(tx, after, saved))) {
        await forgetCancellation(tx, id);
      }
    }
  }
}
