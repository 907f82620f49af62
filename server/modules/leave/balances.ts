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
import {sumDays} from '../../../contract/leave-count.ts';
import type {Grant} from '../../../contract/leave-entitlement.ts';
import {statementOf, type Statement} from '../../../contract/leave-ledger.ts';
import type {MemberReading, Writing} from '../../platform/context.ts';
import {found, notFound} from '../../platform/http/refusal.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {leadersOf} from '../members/managers.queries.ts';
import {listMembers, loadMemberRow} from '../members/members.queries.ts';
import {
  loadBalanceRecord,
  loadBalanceRecords,
  type MemberBalanceRecord,
} from './balance-records.ts';
import {todayOf} from '../../platform/today.ts';

export function balanceOf(
  record: MemberBalanceRecord,
  today: string,
  year: number = yearOf(today),
): LeaveBalance {
  return {
    leave_type_id: record.type.id,
    type_names: record.type.names,
    unit: record.type.unit,
    ...statementOf(record, year, today).figures,
  };
}

/** This year's by default. It does not check who is asking. */
export async function leaveBalances(
  context: MemberReading,
  memberId: string,
  year?: number,
): Promise<LeaveBalance[]> {
  const today = todayOf(context);
  return (await loadBalanceRecords(context, [memberId]))
    .filter(({type}) => type.active)
    .map(record => balanceOf(record, today, year));
}

/** The caller, or someone whose balances the caller may read. */
export async function readableMemberId(
  context: MemberReading,
  memberId: string = context.caller.id,
): Promise<string> {
  const {caller} = context;
  if (memberId !== caller.id) {
    await loadMemberRow(context, caller.org_id, memberId);
    const leaders = await leadersOf(context, [memberId]);
    if (!leaders.includes(caller.id) && !caller.roles.includes('admin')) {
      throw notFound();
    }
  }
  return memberId;
}

/** Makes the screens of everyone who may read these balances fetch again. */
export async function tellBalances(tx: Writing, ids: string[]): Promise<void> {
  tellMembers(tx, [...ids, ...(await leadersOf(tx, ids))], {topics: ['leave']});
}

function lawBehind(cause: NonNullable<Grant['raised_by']>): Phrase {
  if (cause === 'age') {
    return {en: 'Legal minimum by age', tr: 'Yaşa göre yasal alt sınır'};
  }
  const {service} = cause;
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
      figures.advance - sumDays(statement.allowed),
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
  const membership_id = await readableMemberId(context, input.membership_id);
  const record = found(
    await loadBalanceRecord(context, membership_id, leave_type_id),
  );
  const statement = statementOf(record, year, today);
  const recorded = record.lines
    .filter(line =>
      line.kind === 'advance'
        ? statement.allowed.includes(line)
        : line.year === year,
    )
    .map(({kind, date, days, reason, request_id, actor_id}) => ({
      kind,
      date,
      days,
      reason,
      request_id,
      actor_id,
    }));
  const {raised_by} = statement.grant;
  const derived = derivedLines(
    statement,
    raised_by && lawBehind(raised_by)[context.language],
  );
  return {
    balance: balanceOf(record, today, year),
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
    items.map(
      ({id, display_name, staff_no, hire_date, leaving_date, active}) => [
        id,
        {
          membership_id: id,
          display_name,
          staff_no,
          hire_date,
          leaving_date,
          active,
          balances: [],
        },
      ],
    ),
  );
  const today = todayOf(context);
  const records = await loadBalanceRecords(context, [...people.keys()]);
  for (const record of records.filter(({type}) => type.active)) {
    people
      .get(record.membership_id)
      ?.balances.push(balanceOf(record, today, year));
  }
  return {items: [...people.values()], next_cursor};
}
