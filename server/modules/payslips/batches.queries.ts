import {sql, type Expression, type SqlBool} from 'kysely';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {
  BatchPart,
  PayslipBatch,
  payslipBatchApi,
} from '../../../contract/payslip-batches.ts';
import type {Receipt} from '../../../contract/payslips.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged} from '../../platform/db/paging.ts';
import {notFound} from '../../platform/http/refusal.ts';
import type {BatchRow, PartRow} from '../../schema/tables/payslips.ts';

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
    .leftJoin('payslips as p', join =>
      join
        .onRef('p.membership_id', '=', 'part.membership_id')
        .on('p.period', '=', period),
    )
    .select(({fn}) => [
      fn.count<number>('part.membership_id').distinct().as('matched'),
      fn.count<number>('p.id').distinct().as('replacing'),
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
  {id, matched, ...paging}: ParsedInputOf<typeof payslipBatchApi.parts>,
): Promise<Page<BatchPart>> {
  const batch = await loadBatch(context, id);
  const query = context.db
    .selectFrom('payslip_parts')
    .select(['id', 'file_name', 'first_page', 'page_count', 'numbers'])
    .select(['problem', 'membership_id', 'matched_by'])
    .where('batch_id', '=', batch.id)
    .$if(matched !== undefined, rows =>
      rows.where('membership_id', matched ? 'is not' : 'is', null),
    );
  return paged(query, paging, ['id']);
}

export async function listMissing(
  context: MemberReading,
  {id, ...paging}: ParsedInputOf<typeof payslipBatchApi.missing>,
): Promise<Page<Omit<Receipt, 'payslip_id' | 'opened_at'>>> {
  const query = context.db
    .selectFrom('memberships as m')
    .select(['m.id as membership_id', 'm.display_name', 'm.staff_no'])
    .where(isMissing(await loadBatch(context, id)));
  return paged(query, paging, ['m.sort_name', 'm.id']);
}
