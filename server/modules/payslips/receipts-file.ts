import {dayFirst} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {memberLabels} from '../../../contract/members.ts';
import {notASignature, type payslipApi} from '../../../contract/payslips.ts';
import type {MemberReading} from '../../platform/context.ts';
import {Download} from '../../platform/http/download.ts';
import {brokenRule} from '../../platform/http/refusal.ts';
import {
  sheet,
  xlsxDownload,
  type Cell,
  type Column,
  type Sheet,
} from '../../platform/sheets/sheets.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {monthName} from './month-name.ts';
import {runPdfTask} from './pdf-work.ts';
import {receiptColumns} from './receipt-columns.ts';
import {
  loadMonthsReceipts,
  loadOwnReceipts,
  type NamedReceipt,
} from './receipts.queries.ts';
import {isSealed, ownSeal} from './seals.ts';

const title = {en: 'Payslip receipts', tr: 'Bordro teslim kayıtları'};

const name: Column<NamedReceipt> = {
  title: {en: 'Name', tr: 'Adı soyadı'},
  width: 26,
  value: row => row.display_name,
};

const numbers: Column<NamedReceipt>[] = [
  {title: memberLabels.staff_no, value: row => row.staff_no},
  {title: memberLabels.national_id, value: row => row.national_id},
];

function printed(cell: Cell): string {
  return cell && typeof cell === 'object'
    ? `${dayFirst(cell.date)} ${cell.time}`
    : String(cell ?? '');
}

async function asPdf(
  context: MemberReading,
  period: string,
  receipts: NamedReceipt[],
): Promise<Buffer> {
  const {language, caller} = context;
  const columns = receiptColumns(context);
  const {published_at, opened_at, acknowledged_at, ended_as, ended_at} =
    columns;
  const lines = [
    [...numbers, ended_as, ended_at],
    [published_at, opened_at, acknowledged_at],
    [columns.sha256],
    [columns.wording],
    [columns.objection],
  ];
  const lineOf = (row: NamedReceipt, line: Column<NamedReceipt>[]): string =>
    line
      .flatMap(column => {
        const text = printed(column.value(row));
        return text ? `${column.title[language]}: ${text}` : [];
      })
      .join('  ·  ');
  const organisation = await loadOrganisation(context, caller.org_id);
  const content = await runPdfTask('drawReceipts', {
    title: `${title[language]}: ${monthName(period)[language]}`,
    subtitle: `${organisation.name} · ${caller.time_zone}`,
    footer: notASignature[language],
    entries: receipts.map(row => ({
      heading: `${row.display_name} — ${printed(columns.state.value(row))}`,
      lines: lines.map(line => lineOf(row, line)).filter(Boolean),
    })),
  });
  return Buffer.from(content);
}

export async function receiptsFile(
  context: MemberReading,
  {period, format}: ParsedInputOf<typeof payslipApi.receiptsFile>,
): Promise<Download> {
  const {language} = context;
  const receipts = await loadMonthsReceipts(context, period);
  if (receipts.length === 0) {
    throw brokenRule('no_receipts', {
      en: 'No payslip has been published for this month.',
      tr: 'Bu dönem için yayımlanmış bordro yok.',
    });
  }
  const fileName = `${title[language]} ${period}`;
  if (format === 'pdf') {
    const file = {name: `${fileName}.pdf`, mime: 'application/pdf'};
    return new Download(await asPdf(context, period, receipts), file);
  }
  const columns = [name, ...numbers, ...Object.values(receiptColumns(context))];
  return xlsxDownload(fileName, [sheet(title, receipts, columns)], language);
}

/** An objection may quote pay, so it is sealed along with its payslip. */
export async function ownReceiptsSheet(context: MemberReading): Promise<Sheet> {
  const seal = await ownSeal(context);
  const columns = receiptColumns(context);
  columns.objection.value = row => (isSealed(row, seal) ? null : row.objection);
  return sheet(
    {en: 'Payslips', tr: 'Bordrolar'},
    await loadOwnReceipts(context),
    Object.values(columns),
  );
}
