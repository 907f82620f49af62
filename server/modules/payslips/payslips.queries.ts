import type {SelectQueryBuilder} from 'kysely';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {
  Payslip,
  payslipApi,
  PayslipMonth,
  Receipt,
} from '../../../contract/payslips.ts';
import {compareText} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged, wholeList} from '../../platform/db/paging.ts';
import {holdsWords} from '../../platform/db/search.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {notFound} from '../../platform/http/refusal.ts';
import type {PayslipRow} from '../../schema/tables/payslips.ts';
import type {Person} from './reading/roster.ts';
import {ownSeal, type Seal} from './seals.ts';

export function presentPayslip(row: PayslipRow, seal?: Seal): Payslip {
  const {id, membership_id, period, size_bytes, published_at, opened_at} = row;
  const seal_code = seal && published_at <= seal.until ? seal.code : null;
  return {
    id,
    membership_id,
    period,
    size_bytes,
    published_at,
    opened_at,
    seal_code,
  };
}

/** Every read of a published PDF goes through this query, so only its owner can open it. */
function ownPayslips({
  db,
  caller,
}: MemberReading): SelectQueryBuilder<Tables, 'payslips', PayslipRow> {
  return db
    .selectFrom('payslips')
    .selectAll()
    .where(eb => eb.and({membership_id: caller.id, account_deleted: false}));
}

export function loadOwnPayslip(
  context: MemberReading,
  id: string,
): Promise<PayslipRow> {
  return ownPayslips(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function showOwnPayslip(
  context: MemberReading,
  {id}: {id: string},
): Promise<Payslip> {
  return presentPayslip(
    await loadOwnPayslip(context, id),
    await ownSeal(context),
  );
}

export async function listOwnPayslips(
  context: MemberReading,
  paging: Paging,
): Promise<Page<Payslip>> {
  const seal = await ownSeal(context);
  const page = await paged(ownPayslips(context), paging, ['period'], 'desc');
  return {...page, items: page.items.map(row => presentPayslip(row, seal))};
}

/** Includes people who have left, so that their last payslip is matched to them. */
export function loadPeople(
  {db}: Pick<MemberReading, 'db'>,
  orgId: string,
): Promise<Person[]> {
  return db
    .selectFrom('memberships')
    .select(['id', 'display_name', 'staff_no'])
    .where('org_id', '=', orgId)
    .execute();
}

export async function listMonths({
  db,
  caller,
}: MemberReading): Promise<Page<PayslipMonth>> {
  const totals = await db
    .selectFrom('payslips')
    .select(({fn}) => [
      'period',
      fn.countAll<number>().as('published'),
      fn.count<number>('opened_at').as('opened'),
    ])
    .where('org_id', '=', caller.org_id)
    .groupBy('period')
    .execute();
  const uploads = await db
    .selectFrom('payslip_batches')
    .select(['id', 'period'])
    .where('org_id', '=', caller.org_id)
    .execute();
  const periods = new Set([...totals, ...uploads].map(row => row.period));
  return wholeList(
    [...periods]
      .sort((a, b) => compareText(b, a))
      .map(period => ({
        period,
        published: 0,
        opened: 0,
        ...totals.find(row => row.period === period),
        batch_id: uploads.find(row => row.period === period)?.id ?? null,
      })),
  );
}

export function listReceipts(
  {db, caller}: MemberReading,
  {period, state, q = '', ...paging}: ParsedInputOf<typeof payslipApi.receipts>,
): Promise<Page<Receipt>> {
  const query = db
    .selectFrom('memberships as m')
    .leftJoin('payslips as p', join =>
      join.onRef('p.membership_id', '=', 'm.id').on('p.period', '=', period),
    )
    .select(['m.id as membership_id', 'm.display_name', 'm.staff_no'])
    .select(['p.id as payslip_id', 'p.opened_at'])
    .where('m.org_id', '=', caller.org_id)
    .where(eb => eb('m.active', '=', true).or('p.id', 'is not', null))
    .where(eb =>
      eb.or([holdsWords('m.search_text', q), eb('m.staff_no', '=', q)]),
    )
    .$if(state !== undefined, rows =>
      rows
        .where('p.id', state === 'missing' ? 'is' : 'is not', null)
        .where('p.opened_at', state === 'opened' ? 'is not' : 'is', null),
    );
  return paged(query, paging, ['m.sort_name', 'm.id']);
}
