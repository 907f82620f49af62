import type {DeletionRequest} from '../../../contract/deletion.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {paged} from '../../platform/db/paging.ts';
import {clash, forbidden, found} from '../../platform/http/refusal.ts';
import {
  activeMembersWithRole,
  loadMemberRow,
} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {withdrawNotices} from '../resources/notices.ts';
import {checkMayBeErased, eraseMember} from './erase.ts';

const shown = ['id', 'membership_id', 'status', 'created_at'] as const;

function findRequest(
  {db, caller}: MemberReading,
  fields: Partial<DeletionRequest>,
): Promise<DeletionRequest | undefined> {
  return db
    .selectFrom('deletion_requests')
    .select(shown)
    .where(eb => eb.and({...fields, org_id: caller.org_id}))
    .executeTakeFirst();
}

export async function myRequest(
  context: MemberReading,
): Promise<{request: DeletionRequest | null}> {
  const mine = {membership_id: context.caller.id, status: 'pending'} as const;
  return {request: (await findRequest(context, mine)) ?? null};
}

/** Refreshes the screens that show the caller's request. Gives who can complete it. */
async function tellAdministrators(tx: MemberWriting): Promise<string[]> {
  const {id, org_id} = tx.caller;
  const administrators = await activeMembersWithRole(tx, org_id, 'admin');
  const others = administrators
    .map(each => each.id)
    .filter(each => each !== id);
  tellMembers(tx, [id, ...others], {topics: ['members']});
  return others;
}

export async function askForDeletion(
  tx: MemberWriting,
): Promise<DeletionRequest> {
  const {id: membership_id, org_id, display_name} = tx.caller;
  const {request: waiting} = await myRequest(tx);
  if (waiting) {
    return waiting;
  }
  await checkMayBeErased(tx, await loadMemberRow(tx, org_id, membership_id));
  const request: DeletionRequest = {
    id: newId(),
    membership_id,
    status: 'pending',
    created_at: tx.now.toISOString(),
  };
  await tx.db
    .insertInto('deletion_requests')
    .values({...request, org_id})
    .execute();
  await notify(tx, await tellAdministrators(tx), {
    org_id,
    type: 'other',
    subject_type: 'deletion_request',
    subject_id: request.id,
    title: {
      en: `${display_name} asks for their account to be deleted`,
      tr: `${display_name} hesabının silinmesini talep ediyor`,
    },
  });
  return request;
}

export async function withdrawRequest(
  tx: MemberWriting,
): Promise<Record<string, never>> {
  const {request} = await myRequest(tx);
  const {id} = found(request ?? undefined);
  await tx.db.deleteFrom('deletion_requests').where('id', '=', id).execute();
  await withdrawNotices(tx, id);
  await tellAdministrators(tx);
  return {};
}

export function listRequests(
  {db, caller}: MemberReading,
  paging: Paging,
): Promise<Page<DeletionRequest>> {
  const query = db
    .selectFrom('deletion_requests')
    .select(shown)
    .where('org_id', '=', caller.org_id);
  return paged(query, paging, ['status', 'id'], 'desc');
}

export async function completeRequest(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<DeletionRequest> {
  const request = found(await findRequest(tx, {id}));
  if (request.status === 'done') {
    throw clash('already_done', {
      en: 'This request has already been completed.',
      tr: 'Bu talep daha önce tamamlanmış.',
    });
  }
  const member = await loadMemberRow(
    tx,
    tx.caller.org_id,
    request.membership_id,
  );
  await checkMayBeErased(tx, member);
  if (member.id === tx.caller.id) {
    throw forbidden({
      en: 'Another administrator must complete your own request.',
      tr: 'Kendi talebinizi başka bir kurum yöneticisi tamamlamalı.',
    });
  }
  await eraseMember(tx, member);
  await tx.db
    .updateTable('deletion_requests')
    .set({status: 'done'})
    .where('id', '=', id)
    .execute();
  await audit(tx, {
    area: 'people',
    subject_id: member.id,
    summary: {
      en: `Deleted the account of ${member.display_name} at their request`,
      tr: `${member.display_name} hesabı kendi talebiyle silindi`,
    },
  });
  return {...request, status: 'done'};
}
