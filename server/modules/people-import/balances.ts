import {yearOf} from '../../../contract/dates.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import type {SheetRow} from '../../platform/sheets/reading/read-sheet.ts';
import {
  openingYear,
  readOpeningBalances,
  readRemainingLeave,
  setOpeningBalances,
  setRemainingLeave,
} from '../leave/opening-balances.ts';
import type {Findings, Question} from '../sheet-import/findings.ts';
import type {PersonFields} from './people-sheet.ts';
import type {PlannedRow} from './plan.ts';

const balanceColumns = ['opening_balance', 'remaining_leave'] as const;

export type BalanceColumn = (typeof balanceColumns)[number];

/** The figure at which each person's annual leave began, by membership id. Nobody has both. */
export type Balances = Record<BalanceColumn, Map<string, number>>;

export async function loadBalances(context: MemberReading): Promise<Balances> {
  return {
    opening_balance: await readOpeningBalances(context),
    remaining_leave: await readRemainingLeave(context),
  };
}

const whichFigure: Question = {
  key: 'balance',
  text: {
    en: 'The file has both the leave carried over and the leave remaining. Where do the balances start?',
    tr: 'Dosyada hem devreden hem kalan izin var. Bakiyeler hangisinden başlasın?',
  },
  options: [
    {
      value: 'remaining_leave',
      label: {en: 'Today, at the remaining leave', tr: 'Bugün, kalan izinden'},
    },
    {
      value: 'opening_balance',
      label: {
        en: 'On 1 January, with what was carried over',
        tr: '1 Ocak’ta, devreden izinle',
      },
    },
  ],
};

/** The row's fields with one of the two figures at most. */
export function withOneBalance(
  row: SheetRow<PersonFields>,
  findings: Findings,
): PersonFields {
  const {opening_balance, remaining_leave, ...others} = row.fields;
  if (opening_balance === undefined || remaining_leave === undefined) {
    return row.fields;
  }
  return findings.ask(row, 'remaining_leave', whichFigure) === 'opening_balance'
    ? {...others, opening_balance}
    : {...others, remaining_leave};
}

export function changedBalances(
  {after, fields}: PlannedRow,
  saved: Balances,
): BalanceColumn[] {
  // Carrying nothing over is no change, while 0 remaining is a figure like any other.
  const unset = {opening_balance: 0, remaining_leave: undefined};
  return balanceColumns.filter(
    column =>
      fields[column] !== undefined &&
      fields[column] !== (saved[column].get(after.id) ?? unset[column]),
  );
}

/** A carried-over figure would count twice once the ledger has days of its own to go on. */
export function refuseLateOpenings(
  rows: PlannedRow[],
  saved: {balances: Balances; time_zone: string},
  today: string,
  findings: Findings,
): void {
  for (const row of rows.filter(({changes}) =>
    changes.includes('opening_balance'),
  )) {
    const year = openingYear(row.after, saved.time_zone);
    if (saved.balances.remaining_leave.has(row.after.id)) {
      findings.complain(row, 'opening_balance', {
        en: 'This person’s balance began at their remaining leave, which includes what was carried over. Empty this cell.',
        tr: 'Bu kişinin bakiyesi kalan izniyle başladı; devreden izin de onun içinde. Hücreyi boş bırakın.',
      });
    } else if (year < yearOf(today)) {
      findings.complain(row, 'opening_balance', {
        en: `This person's ledger began in ${year} and carries days over by itself. Empty this cell, and correct a balance with an adjustment.`,
        tr: `Bu kişinin izin kaydı ${year} yılında başladı ve devir kendiliğinden hesaplanıyor. Hücreyi boş bırakın; bakiyeyi düzeltme kaydıyla değiştirin.`,
      });
    }
  }
}

export async function saveBalances(
  tx: MemberWriting,
  rows: PlannedRow[],
): Promise<void> {
  const setters = {
    opening_balance: setOpeningBalances,
    remaining_leave: setRemainingLeave,
  };
  for (const column of balanceColumns) {
    await setters[column](
      tx,
      rows
        .filter(({changes}) => changes.includes(column))
        .map(({after, fields}) => ({member: after, days: fields[column] ?? 0})),
    );
  }
}
