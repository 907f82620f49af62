import {yearOf} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {Phrase} from '../../../contract/language.ts';
import type {
  LeaveBalance,
  leaveBalanceApi,
  Ledger,
  LedgerLine,
  MemberBalances,
} from '../../../contract/leave-balances.ts';
import {statutoryDays} from '../../../contract/leave-entitlement.ts';
import {statementOf, type Statement} from '../../../contract/leave-ledger.ts';
import type {MemberReading} from '../../platform/context.ts';
import {found, notFound} from '../../platform/http/refusal.ts';
import {listMembers, loadMemberRow} from '../members/members.queries.ts';
import {loadAccount, loadAccounts, type HeldAccount} from './accounts.ts';
import {todayOf} from '../../platform/today.ts';

export function balanceOf(
  account: HeldAccount,
  today: string,
  year: number = yearOf(today),
): LeaveBalance {
  return {
    leave_type_id: account.type.id,
    type_names: account.type.names,
    ...statementOf(account, year, today).figures,
  };
}

/** This year's by default. It does not check who is asking. */
export async function leaveBalances(
  context: MemberReading,
  memberId: string,
  year?: number,
): Promise<LeaveBalance[]> {
  const today = todayOf(context);
  return (await loadAccounts(context, [memberId]))
    .filter(({type}) => type.active)
    .map(account => balanceOf(account, today, year));
}

/** The caller, or someone whose balances the caller may read. */
export async function readableHolder(
  context: MemberReading,
  memberId: string = context.caller.id,
): Promise<string> {
  const {caller} = context;
  if (memberId !== caller.id) {
    const {manager_id} = await loadMemberRow(context, caller.org_id, memberId);
    if (manager_id !== caller.id && !caller.roles.includes('admin')) {
      throw notFound();
    }
  }
  return memberId;
}

function lawBehind(
  {employment: {hire_date}}: HeldAccount,
  {grant}: Statement,
): Phrase {
  const year = yearOf(grant.date);
  if (
    !hire_date ||
    statutoryDays({hire_date, birth_date: null}, year) < grant.days
  ) {
    return {en: 'Legal minimum by age', tr: 'Yaşa göre yasal alt sınır'};
  }
  const service = year - yearOf(hire_date);
  return {
    en: `Legal minimum for ${service} ${service === 1 ? 'year' : 'years'} of service`,
    tr: `${service} yıllık kıdeme göre yasal alt sınır`,
  };
}

function derivedLines(
  statement: Statement,
  whyGranted: string | null,
): LedgerLine[] {
  const {figures, grant, carried, lapsed} = statement;
  const newYear = `${figures.year}-01-01`;
  const lines: [LedgerLine['kind'], string, number][] = [
    [carried < 0 ? 'advance_repaid' : 'carry_over', newYear, carried],
    ['lapsed', grant.date, -lapsed],
    ['grant', grant.date, grant.days],
    [
      'advance',
      figures.next_grant?.date ?? `${figures.year}-12-31`,
      figures.advance,
    ],
  ];
  return lines
    .filter(([, , days]) => days !== 0)
    .map(([kind, date, days]) => ({
      kind,
      date,
      days,
      reason: kind === 'grant' ? whyGranted : null,
      request_id: null,
      actor_id: null,
    }));
}

export async function readLedger(
  context: MemberReading,
  input: ParsedInputOf<typeof leaveBalanceApi.ledger>,
): Promise<Ledger> {
  const today = todayOf(context);
  const {leave_type_id, year = yearOf(today)} = input;
  const membership_id = await readableHolder(context, input.membership_id);
  const account = found(
    await loadAccount(context, membership_id, leave_type_id),
  );
  const {org_id} = context.caller;
  const recorded = await context.db
    .selectFrom('leave_entries')
    .select(['kind', 'date', 'days', 'reason', 'request_id', 'actor_id'])
    .where(eb => eb.and({org_id, membership_id, leave_type_id, year}))
    .orderBy('id')
    .execute();
  const statement = statementOf(account, year, today);
  const derived = derivedLines(
    statement,
    statement.raisedByLaw
      ? lawBehind(account, statement)[context.language]
      : null,
  );
  return {
    balance: balanceOf(account, today, year),
    lines: [...derived, ...recorded].sort((a, b) =>
      a.date.localeCompare(b.date),
    ),
  };
}

export async function listEveryonesBalances(
  context: MemberReading,
  {year, ...search}: ParsedInputOf<typeof leaveBalanceApi.everyone>,
): Promise<Page<MemberBalances>> {
  const {items, next_cursor} = await listMembers(context, search);
  const people = new Map<string, MemberBalances>(
    items.map(({id, display_name, staff_no, hire_date, active}) => [
      id,
      {
        membership_id: id,
        display_name,
        staff_no,
        hire_date,
        active,
        balances: [],
      },
    ]),
  );
  const today = todayOf(context);
  const accounts =
    items.length > 0 ? await loadAccounts(context, [...people.keys()]) : [];
  for (const account of accounts.filter(({type}) => type.active)) {
    people
      .get(account.membership_id)
      ?.balances.push(balanceOf(account, today, year));
  }
  return {items: [...people.values()], next_cursor};
}
