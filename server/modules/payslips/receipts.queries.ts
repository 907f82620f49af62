import {
  sql,
  type Expression,
  type SqlBool,
  type SelectQueryBuilder,
} from 'kysely';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {
  KeptReceipt,
  payslipApi,
  Receipt,
  ReceiptState,
} from '../../../contract/payslips.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {paged} from '../../platform/db/paging.ts';
import {holdsWords} from '../../platform/db/search.ts';
import type {Tables} from '../../platform/db/tables.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {PayslipRow, ReceiptRow} from '../../schema/tables/payslips.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {hasStaffNumber} from '../members/staff-numbers.queries.ts';
import {obstacleOfMember} from './obstacle.ts';

type Kept = KeptReceipt & {membership_id: string};

export type NamedReceipt = Kept &
  Pick<MemberRow, 'display_name' | 'staff_no' | 'national_id'>;

const evidence = [
  'id',
  'period',
  'sha256',
  'published_at',
  'opened_at',
  'acknowledged_at',
  'wording',
  'objection',
] as const;

/** The receipts of standing payslips together with the earlier ones, as `r`. */
function keptReceipts(
  {db, caller}: MemberReading,
  filter: Partial<
    Pick<ReceiptRow, 'period' | 'membership_id' | 'account_deleted'>
  >,
): SelectQueryBuilder<Tables & {r: Kept}, 'r', KeptReceipt> {
  const wanted = {...filter, org_id: caller.org_id};
  const standing = db
    .selectFrom('payslips')
    .select([
      ...evidence,
      'membership_id',
      sql<null>`null`.as('ended_as'),
      sql<null>`null`.as('ended_at'),
    ])
    .where(eb => eb.and(wanted));
  const all = db
    .selectFrom('earlier_receipts')
    .select([...evidence, 'membership_id', 'ended_as', 'ended_at'])
    .where(eb => eb.and(wanted))
    .unionAll(standing);
  return db
    .selectFrom(all.as('r'))
    .select(evidence.map(column => `r.${column}` as const))
    .select(['r.ended_as', 'r.ended_at']);
}

export async function listMemberReceipts(
  context: MemberReading,
  {membership_id, ...paging}: ParsedInputOf<typeof payslipApi.memberReceipts>,
): Promise<Page<KeptReceipt>> {
  await loadMemberRow(context, context.caller.org_id, membership_id);
  return paged(
    keptReceipts(context, {membership_id}),
    paging,
    ['r.period', 'r.id'],
    'desc',
  );
}

export function loadOwnReceipts(
  context: MemberReading,
): Promise<KeptReceipt[]> {
  return keptReceipts(context, {
    membership_id: context.caller.id,
    account_deleted: false,
  })
    .orderBy('r.period')
    .orderBy('r.id')
    .execute();
}

export function loadMonthsReceipts(
  context: MemberReading,
  period: string,
): Promise<NamedReceipt[]> {
  return keptReceipts(context, {period})
    .innerJoin('memberships as m', 'm.id', 'r.membership_id')
    .select([
      'r.membership_id',
      'm.display_name',
      'm.staff_no',
      'm.national_id',
    ])
    .orderBy('m.sort_name')
    .orderBy('m.id')
    .orderBy('r.id')
    .execute();
}

const isInState: Record<ReceiptState, Expression<SqlBool>> = {
  missing: sql`p.id is null`,
  unopened: sql`p.id is not null and p.opened_at is null`,
  opened: sql`p.opened_at is not null`,
  unacknowledged: sql`p.id is not null and p.acknowledged_at is null`,
  acknowledged: sql`p.acknowledged_at is not null`,
  objected: sql`p.objection is not null`,
};

export async function listReceipts(
  {db, caller}: MemberReading,
  {period, state, q = '', ...paging}: ParsedInputOf<typeof payslipApi.receipts>,
): Promise<Page<Receipt>> {
  const query = db
    .selectFrom('memberships as m')
    .leftJoin('payslips as p', join =>
      join.onRef('p.membership_id', '=', 'm.id').on('p.period', '=', period),
    )
    .select(['m.id as membership_id', 'm.display_name', 'm.staff_no'])
    .select(['p.id as payslip_id', 'p.opened_at', 'p.acknowledged_at'])
    .select(['p.objection', 'p.corrected', obstacleOfMember.as('obstacle')])
    .where('m.org_id', '=', caller.org_id)
    .where(eb => eb('m.active', '=', true).or('p.id', 'is not', null))
    .where(eb =>
      eb.or([holdsWords('m.search_text', q), hasStaffNumber('m.staff_no', q)]),
    )
    .where(eb => eb.and(state ? [isInState[state]] : []));
  const page = await paged(query, paging, ['m.sort_name', 'm.id']);
  const items = page.items.map(row => ({
    ...row,
    corrected: Boolean(row.corrected),
    objection: caller.api_token ? null : row.objection,
  }));
  return {...page, items};
}

export function keepReceipts(
  {db, now}: MemberWriting,
  payslips: PayslipRow[],
  ended_as: 'replaced' | 'withdrawn',
): Promise<void> {
  const rows = payslips.map(row => ({
    id: row.id,
    org_id: row.org_id,
    membership_id: row.membership_id,
    period: row.period,
    sha256: row.sha256,
    published_at: row.published_at,
    opened_at: row.opened_at,
    acknowledged_at: row.acknowledged_at,
    wording: row.wording,
    objection: row.objection,
    account_deleted: row.account_deleted,
    ended_as,
    ended_at: now.toISOString(),
  }));
  return insertRows(db, 'earlier_receipts', rows);
}

export function earlierFiles(
  {db, caller}: MemberReading,
  period: string,
): Promise<Pick<ReceiptRow, 'membership_id' | 'sha256'>[]> {
  return db
    .selectFrom('earlier_receipts')
    .select(['membership_id', 'sha256'])
    .where(eb => eb.and({org_id: caller.org_id, period}))
    .execute();
}

export async function saveAcknowledgement(
  {db}: MemberWriting,
  id: string,
  receipt: Pick<
    PayslipRow,
    'acknowledged_at' | 'wording' | 'objection' | 'sha256'
  >,
): Promise<void> {
  await db.updateTable('payslips').set(receipt).where('id', '=', id).execute();
}

/** Marks the unacknowledged payslips whose owners can sign in and were not reminded after `since`. */
export function markReminded(
  {db, caller, now}: MemberWriting,
  period: string,
  since: string,
): Promise<Pick<PayslipRow, 'id' | 'membership_id'>[]> {
  const reachable = db
    .selectFrom('memberships as m')
    .select('m.id')
    .where('m.org_id', '=', caller.org_id)
    .where(obstacleOfMember, 'is', null);
  return db
    .updateTable('payslips')
    .set({reminded_at: now.toISOString()})
    .where(eb =>
      eb.and({org_id: caller.org_id, period, account_deleted: false}),
    )
    .where('acknowledged_at', 'is', null)
    .where(eb => eb('reminded_at', 'is', null).or('reminded_at', '<=', since))
    .where('membership_id', 'in', reachable)
    .returning(['id', 'membership_id'])
    .execute();
}
