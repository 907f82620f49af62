import {sql, type Expression, type SqlBool} from 'kysely';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {
  BatchPart,
  PayslipBatch,
  payslipBatchApi,
} from '../../../contract/payslip-batches.ts';
import type {Receipt} from '../../../contract/payslips.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import {notFound} from '../../platform/http/refusal.ts';
import type {BatchRow, PartRow} from '../../schema/tables/payslips.ts';
import {obstacleOfMember} from './obstacle.ts';

export function loadBatch(
  {db, caller}: MemberReading,
  id: string,
): Promise<BatchRow> {
  return db
    .selectFrom('payslip_batches')
    .selectAll()
    .where(eb => eb.and({id, org_id: caller.org_id}))
    .executeTakeFirstOrThrow(notFound);
}

export function loadPart(
  {db, caller}: MemberReading,
  id: string,
): Promise<PartRow> {
  return db
    .selectFrom('payslip_parts')
    .selectAll()
    .where(eb => eb.and({id, org_id: caller.org_id}))
    .executeTakeFirstOrThrow(notFound);
}

/** The first of the other parts that this person has in the upload. */
export function otherPartOf(
  {db}: MemberReading,
  {
    id,
    batch_id,
    membership_id,
  }: Pick<PartRow, 'id' | 'batch_id' | 'membership_id'>,
): Promise<PartRow | undefined> {
  return db
    .selectFrom('payslip_parts')
    .selectAll()
    .where(eb => eb.and({batch_id, membership_id}))
    .where('id', '<>', id)
    .orderBy('id')
    .executeTakeFirst();
}

export function loadParts(
  {db}: MemberReading,
  batch: BatchRow,
): Promise<PartRow[]> {
  return db
    .selectFrom('payslip_parts')
    .selectAll()
    .where('batch_id', '=', batch.id)
    .orderBy('id')
    .execute();
}

export function loadUnreachableParts(
  {db}: MemberReading,
  batch: BatchRow,
): Promise<PartRow[]> {
  return db
    .selectFrom('payslip_parts as part')
    .innerJoin('memberships as m', 'm.id', 'part.membership_id')
    .selectAll('part')
    .where('part.batch_id', '=', batch.id)
    .where(obstacleOfMember, 'is not', null)
    .orderBy('m.sort_name')
    .orderBy('m.id')
    .orderBy('part.id')
    .execute();
}

/** Once HR has decided on a part, neither it nor its new owner is suggested any more. */
export async function dropSuggestions(
  {db}: MemberWriting,
  {
    id,
    batch_id,
    membership_id,
  }: Pick<PartRow, 'id' | 'batch_id' | 'membership_id'>,
): Promise<void> {
  await db
    .updateTable('payslip_parts')
    .set({suggested_id: null})
    .where('batch_id', '=', batch_id)
    .where(eb => eb('id', '=', id).or('suggested_id', '=', membership_id))
    .execute();
}

export async function acceptSuggestions(
  {db}: MemberWriting,
  batch: BatchRow,
): Promise<void> {
  await db
    .updateTable('payslip_parts')
    .set(eb => ({
      membership_id: eb.ref('suggested_id'),
      matched_by: 'hand',
      suggested_id: null,
    }))
    .where('batch_id', '=', batch.id)
    .where('suggested_id', 'is not', null)
    .execute();
}

/** Whether the membership `m` is active and would be left without a payslip. */
function isMissing({id, org_id, period}: BatchRow): Expression<SqlBool> {
  return sql`m.org_id = ${org_id} and m.active
    and not exists (select 1 from payslip_parts where membership_id = m.id and batch_id = ${id})
    and not exists (select 1 from payslips where membership_id = m.id and period = ${period})`;
}

export async function describeBatch(
  context: MemberReading,
  {id}: {id: string},
): Promise<PayslipBatch> {
  const {db, language} = context;
  const batch = await loadBatch(context, id);
  const {period, status, progress, revision, failure} = batch;
  const totals = await db
    .selectFrom('payslip_parts as part')
    .leftJoin('payslip_parts as previous', 'previous.id', 'part.follows_id')
    .leftJoin('memberships as m', 'm.id', 'part.membership_id')
    .leftJoin('payslips as p', join =>
      join
        .onRef('p.membership_id', '=', 'part.membership_id')
        .on('p.period', '=', period),
    )
    .select(({fn}) => [
      fn.count<number>('part.membership_id').distinct().as('matched'),
      fn.count<number>('p.id').distinct().as('replacing'),
      fn
        .count<number>('m.id')
        .distinct()
        .filterWhere(obstacleOfMember, 'is not', null)
        .as('unreachable'),
      fn.count<number>('part.suggested_id').as('suggested'),
      fn
        .countAll<number>()
        .filterWhere('part.membership_id', 'is', null)
        .as('unmatched'),
      fn
        .count<number>('previous.membership_id')
        .filterWhere('part.membership_id', 'is', null)
        .as('continuable'),
      fn
        .count<number>('part.membership_id')
        .filterWhere('part.printed_period', '<>', period)
        .as('misdated'),
      fn
        .max<string | null>('part.printed_period')
        .filterWhere('part.printed_period', '<>', period)
        .filterWhere('part.membership_id', 'is not', null)
        .as('printed_period'),
    ])
    .where('part.batch_id', '=', id)
    .executeTakeFirstOrThrow();
  const {missing} = await db
    .selectFrom('memberships as m')
    .select(({fn}) => fn.countAll<number>().as('missing'))
    .where(isMissing(batch))
    .executeTakeFirstOrThrow();
  return {
    id,
    period,
    status,
    progress,
    failure: failure?.[language] ?? null,
    revision,
    ...totals,
    missing,
  };
}

export async function listParts(
  context: MemberReading,
  {
    id,
    matched,
    suggested,
    unreachable,
    ...paging
  }: ParsedInputOf<typeof payslipBatchApi.parts>,
): Promise<Page<BatchPart>> {
  const batch = await loadBatch(context, id);
  const query = context.db
    .selectFrom('payslip_parts as part')
    .leftJoin('memberships as m', 'm.id', 'part.membership_id')
    .select(['part.id', 'file_name', 'first_page', 'page_count', 'numbers'])
    .select(['problem', 'membership_id', 'matched_by', 'suggested_id'])
    .select(obstacleOfMember.as('obstacle'))
    .where('batch_id', '=', batch.id)
    .$if(matched !== undefined, rows =>
      rows.where('membership_id', matched ? 'is not' : 'is', null),
    )
    .$if(suggested !== undefined, rows =>
      rows.where('suggested_id', suggested ? 'is not' : 'is', null),
    )
    .$if(unreachable !== undefined, rows =>
      rows.where(obstacleOfMember, unreachable ? 'is not' : 'is', null),
    );
  return paged(query, paging, ['part.id']);
}

export async function listMissing(
  context: MemberReading,
  {id, ...paging}: ParsedInputOf<typeof payslipBatchApi.missing>,
): Promise<Page<Pick<Receipt, 'membership_id' | 'display_name' | 'staff_no'>>> {
  const query = context.db
    .selectFrom('memberships as m')
    .select(['m.id as membership_id', 'm.display_name', 'm.staff_no'])
    .where(isMissing(await loadBatch(context, id)));
  return paged(query, paging, ['m.sort_name', 'm.id']);
}
