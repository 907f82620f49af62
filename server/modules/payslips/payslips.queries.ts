import type {SelectQueryBuilder} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import type {Payslip, PayslipMonth} from '../../../contract/payslips.ts';
import {compareText} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {paged, wholeList} from '../../platform/db/paging.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {notFound, Refusal} from '../../platform/http/refusal.ts';
import type {PayslipRow} from '../../schema/tables/payslips.ts';
import type {Person} from './reading/roster.ts';
import {isSealed, ownSeal, type Seal} from './seals.ts';

export function presentPayslip(row: PayslipRow, seal?: Seal): Payslip {
  const {id, membership_id, period, size_bytes, published_at, opened_at} = row;
  const seal_code = seal && isSealed(row, seal) ? seal.code : null;
  return {
    id,
    membership_id,
    period,
    size_bytes,
    published_at,
    opened_at,
    acknowledged_at: row.acknowledged_at,
    objection: seal_code ? null : row.objection,
    corrected: row.corrected,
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

function loadOwnPayslip(
  context: MemberReading,
  id: string,
): Promise<PayslipRow> {
  return ownPayslips(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function loadUnsealedPayslip(
  context: MemberReading,
  id: string,
): Promise<PayslipRow> {
  const payslip = await loadOwnPayslip(context, id);
  if (isSealed(payslip, await ownSeal(context))) {
    throw new Refusal(403, 'payslip_sealed', {
      en: 'This payslip is sealed, because HR reset or changed how you sign in. It opens once a colleague confirms that the account is yours.',
      tr: 'İK giriş bilgilerinizi sıfırladığı ya da değiştirdiği için bu bordro kilitli. Bir çalışma arkadaşınız hesabın sizde olduğunu doğrulayınca açılır.',
    });
  }
  return payslip;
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
    .select(['id', 'display_name', 'staff_no', 'national_id'])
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
      fn.count<number>('acknowledged_at').as('acknowledged'),
      fn.count<number>('objection').as('objected'),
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
        acknowledged: 0,
        objected: 0,
        ...totals.find(row => row.period === period),
        batch_id: uploads.find(row => row.period === period)?.id ?? null,
      })),
  );
}
