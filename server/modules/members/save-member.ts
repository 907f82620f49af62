import {setImmediate} from 'node:timers/promises';
import {sql} from 'kysely';
import {revokeLinks} from '../accounts/links.ts';
import {changesAddress} from '../accounts/payslip-seals.ts';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {Revision} from '../../platform/module.ts';
import {
  disconnect,
  rooms,
  tellOrganisation,
  tellUser,
} from '../../platform/realtime/realtime.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {setAccountLogin} from './logins.queries.ts';

const rowsPerStatement = 200;

async function writeRows({db}: Writing, rows: MemberRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter(
    name => name !== 'id' && name !== 'org_id',
  );
  const incoming = Object.fromEntries(
    columns.map(name => [name, sql.ref(`excluded.${name}`)]),
  );
  await db
    .insertInto('memberships')
    .values(rows)
    .onConflict(conflict => conflict.column('id').doUpdateSet(incoming))
    .execute();
}

/** Writes checked rows, and lets every module follow the change. */
export async function saveMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  for (const batch of batches(revisions, rowsPerStatement)) {
    await writeRows(
      tx,
      batch.map(({after}) => after),
    );
    if (revisions.length > rowsPerStatement) {
      // SQLite works on this thread: let reads be answered during an import.
      await setImmediate();
    }
  }
  for (const {before, after} of revisions) {
    if (after.user_id) {
      tellUser(tx, after.user_id, {topics: ['memberships']});
    }
    if (before?.user_id && before.login !== after.login && after.user_id) {
      await setAccountLogin(tx, after.user_id, after.login);
    }
    if (before?.active && !after.active) {
      disconnect(tx, rooms.member(after.id));
    }
  }
  // A link that went to the old address must not open the new login.
  const outdated = revisions.filter(
    revision =>
      (revision.before && !revision.after.active) || changesAddress(revision),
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
