import type {ExpressionBuilder, Expression, SqlBool} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {MailProblem} from '../../../contract/mail.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
  Writing,
} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {notFound} from '../../platform/http/refusal.ts';

/** One or two failed attempts may be a mail server that is restarting. */
const attemptsBeforeReport = 3;

export function listProblems(
  {db, caller}: MemberReading,
  paging: Paging,
): Promise<Page<MailProblem>> {
  const query = db
    .selectFrom('outgoing_mail')
    .select([
      'id',
      'recipient',
      'purpose',
      'queued_at',
      'last_error',
      'failed_at',
    ])
    .where('org_id', '=', caller.org_id)
    .where('last_error', 'is not', null)
    .$narrowType<{last_error: string}>();
  return paged(query, paging, ['id'], 'desc');
}

export async function retryProblems({
  db,
  caller,
  now,
}: MemberWriting): Promise<Record<string, never>> {
  await db
    .updateTable('outgoing_mail')
    .set({send_at: now.toISOString(), failed_at: null})
    .where('org_id', '=', caller.org_id)
    .where('last_error', 'is not', null)
    .execute();
  return {};
}

export async function discardProblem(
  {db, caller}: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  await db
    .deleteFrom('outgoing_mail')
    .where(eb => eb.and({id, org_id: caller.org_id}))
    .where('last_error', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  return {};
}

function isWorthReporting(
  eb: ExpressionBuilder<Tables, 'outgoing_mail'>,
): Expression<SqlBool> {
  return eb.and([
    eb('last_error', 'is not', null),
    eb('reported', '=', false),
    eb.or([
      eb('failed_at', 'is not', null),
      eb('attempts', '>=', attemptsBeforeReport),
    ]),
  ]);
}

export async function organisationsToTell({db}: Reading): Promise<string[]> {
  const rows = await db
    .selectFrom('outgoing_mail')
    .select('org_id')
    .distinct()
    .where(isWorthReporting)
    .execute();
  return rows.flatMap(({org_id}) => org_id ?? []);
}

export async function markReported(
  {db}: Writing,
  orgId: string,
): Promise<void> {
  await db
    .updateTable('outgoing_mail')
    .set({reported: true})
    .where('org_id', '=', orgId)
    .where(isWorthReporting)
    .execute();
}

export async function wasToldSince(
  {db}: Reading,
  orgId: string,
  instant: string,
): Promise<boolean> {
  const notice = await db
    .selectFrom('notifications')
    .select('id')
    .where(eb =>
      eb.and({subject_id: orgId, type: 'other', subject_type: 'mail'}),
    )
    .where('created_at', '>', instant)
    .executeTakeFirst();
  return Boolean(notice);
}
