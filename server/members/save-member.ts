import {revokeLinks} from '../accounts/links.ts';
import type {Writing} from '../context.ts';
import {batches} from '../db/batches.ts';
import type {Revision} from '../module.ts';
import {
  disconnect,
  rooms,
  tellOrganisation,
  tellUser,
} from '../realtime/realtime.ts';
import type {MemberRow} from './members.tables.ts';

/** Writes checked rows, and lets every module follow the change. */
export async function saveMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const added = revisions.filter(({before}) => !before).map(({after}) => after);
  for (const batch of batches(added)) {
    await tx.db.insertInto('memberships').values(batch).execute();
  }
  for (const {before, after} of revisions) {
    if (before) {
      const {id, org_id, ...columns} = after;
      await tx.db
        .updateTable('memberships')
        .set(columns)
        .where('org_id', '=', org_id)
        .where('id', '=', id)
        .execute();
    }
    if (after.user_id) {
      tellUser(tx, after.user_id, {topics: ['memberships']});
    }
    if (before?.active && !after.active) {
      disconnect(tx, rooms.member(after.id));
    }
  }
  // A link that went to the old address must not open the new login.
  const outdated = revisions.filter(
    ({before, after}) =>
      before &&
      (!after.active ||
        before.login !== after.login ||
        before.email !== after.email),
  );
  await revokeLinks(
    tx,
    outdated.map(({after}) => after.id),
  );
  for (const module of tx.services.modules) {
    await module.membersChanged?.(tx, orgId, revisions);
  }
  tellOrganisation(tx, orgId, {topics: ['members']});
}

export function saveMember(
  tx: Writing,
  revision: Revision<MemberRow>,
): Promise<void> {
  return saveMembers(tx, revision.after.org_id, [revision]);
}
