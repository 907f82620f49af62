import {createReadStream} from 'node:fs';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Phrase} from '../../../contract/language.ts';
import type {payslipApi, PublishedPayslip} from '../../../contract/payslips.ts';
import {audit} from '../audit/audit.ts';
import {
  transact,
  type Caller,
  type MemberReading,
  type MemberWriting,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {indexBy} from '../../platform/index-by.ts';
import {Download} from '../../platform/http/download.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {onlyUpload} from '../../platform/http/uploads.ts';
import {loadMemberRow, namedMember} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {
  discardFiles,
  keepFiles,
  storeFile,
} from '../../platform/storage/stored-files.ts';
import {sha256Of} from './file-hash.ts';
import {monthName} from './month-name.ts';
import {
  loadPeople,
  loadUnsealedPayslip,
  presentPayslip,
} from './payslips.queries.ts';
import type {PayslipRow} from '../../schema/tables/payslips.ts';
import {runPdfTask} from './pdf-work.ts';
import {earlierFiles, keepReceipts} from './receipts.queries.ts';
import {tellAdministrators} from './tell-administrators.ts';

export type PayslipFile = Pick<
  PayslipRow,
  'membership_id' | 'pdf_path' | 'size_bytes' | 'sha256'
>;

/** Removes the payslips that match, with their files and notifications. */
async function removePayslips(
  tx: MemberWriting,
  filter: {id?: string; period?: string},
  ownerIds?: string[],
): Promise<PayslipRow[]> {
  const {org_id} = tx.caller;
  const removed = await tx.db
    .deleteFrom('payslips')
    .where(eb => eb.and({org_id, ...filter}))
    .$if(ownerIds !== undefined, rows =>
      rows.where('membership_id', 'in', ownerIds ?? []),
    )
    .returningAll()
    .execute();
  for (const batch of batches(removed)) {
    await tx.db
      .deleteFrom('notifications')
      .where(
        'membership_id',
        'in',
        batch.map(row => row.membership_id),
      )
      .where(
        'subject_id',
        'in',
        batch.map(row => row.id),
      )
      .execute();
  }
  await discardFiles(
    tx,
    removed.map(row => row.pdf_path),
  );
  tellMembers(
    tx,
    removed.map(row => row.membership_id),
    {topics: ['payslips', 'notifications']},
  );
  return removed;
}

/** A payslip that nobody opened leaves no receipt when it is withdrawn. */
async function withdraw(
  tx: MemberWriting,
  filter: {id?: string; period?: string},
): Promise<PayslipRow[]> {
  const removed = await removePayslips(tx, filter);
  await keepReceipts(
    tx,
    removed.filter(row => row.opened_at),
    'withdrawn',
  );
  return removed;
}

/** Tells each owner, with a notice that opens their own payslip. */
export async function announce(
  tx: MemberWriting,
  payslips: Pick<PayslipRow, 'id' | 'membership_id'>[],
  title: Phrase,
): Promise<void> {
  const ids = new Map(payslips.map(row => [row.membership_id, row.id]));
  await notify(tx, [...ids.keys()], {
    org_id: tx.caller.org_id,
    type: 'payslip',
    subject_type: 'payslip',
    subject_id: ownerId => found(ids.get(ownerId)),
    title,
  });
  tellMembers(tx, [...ids.keys()], {topics: ['payslips']});
}

/** Gives each person their file, in place of any they have for the month. */
export async function publishPayslips(
  tx: MemberWriting,
  period: string,
  files: PayslipFile[],
): Promise<{published: PayslipRow[]; replaced: number}> {
  const {org_id} = tx.caller;
  let replaced = 0;
  for (const batch of batches(files)) {
    const owners = batch.map(file => file.membership_id);
    const removed = await removePayslips(tx, {period}, owners);
    await keepReceipts(tx, removed, 'replaced');
    replaced += removed.length;
  }
  const earlier = indexBy(
    await earlierFiles(tx, period),
    row => row.membership_id,
  );
  const published = files.map(file => ({
    ...file,
    id: newId(),
    org_id,
    period,
    published_at: tx.now.toISOString(),
    // The same file again, as after a seal, corrects nothing.
    corrected: (earlier.get(file.membership_id) ?? []).some(
      ({sha256}) => sha256 !== file.sha256,
    ),
    opened_at: null,
    acknowledged_at: null,
    wording: null,
    objection: null,
    reminded_at: null,
    account_deleted: false,
  }));
  await insertRows(tx.db, 'payslips', published);
  await keepFiles(
    tx,
    files.map(file => file.pdf_path),
  );
  const month = monthName(period);
  await announce(
    tx,
    published.filter(row => !row.corrected),
    {
      en: `Your payslip for ${month.en} is ready`,
      tr: `${month.tr} bordronuz hazır`,
    },
  );
  await announce(
    tx,
    published.filter(row => row.corrected),
    {
      en: `Your payslip for ${month.en} has been corrected`,
      tr: `${month.tr} bordronuz düzeltildi`,
    },
  );
  await tellAdministrators(tx, org_id);
  return {published, replaced};
}

function otherMonth(printed: string, period: string): Phrase {
  const [says, chosen] = [monthName(printed), monthName(period)];
  return {
    en: `This payslip says ${says.en}, but the chosen month is ${chosen.en}.`,
    tr: `Bu bordroda ${says.tr} yazıyor; oysa seçilen ay ${chosen.tr}.`,
  };
}

export async function publishOne(
  context: Staging<Caller>,
  {membership_id, period, strict}: ParsedInputOf<typeof payslipApi.publish>,
): Promise<PublishedPayslip> {
  const {services, caller} = context;
  const source = onlyUpload(context.uploads);
  const {display_name, staff_no, national_id} = await namedMember(
    context,
    membership_id,
    'membership_id',
  );
  const people = await loadPeople(context, caller.org_id);
  const {printed = period} = await runPdfTask('checkPayslip', {
    source,
    people,
    owner: {id: membership_id, display_name, staff_no, national_id},
  });
  const warning = printed === period ? undefined : otherMonth(printed, period);
  if (warning && strict) {
    throw clash('other_month', warning);
  }
  const sha256 = await sha256Of(createReadStream(source.path));
  const pdf_path = await storeFile(services, source.path);
  return context.commit(async tx => {
    const file = {membership_id, pdf_path, size_bytes: source.size, sha256};
    const {published, replaced} = await publishPayslips(tx, period, [file]);
    const month = monthName(period);
    await audit(tx, {
      area: 'payslips',
      subject_id: membership_id,
      summary: {
        en: `${replaced ? 'Replaced' : 'Published'} the ${month.en} payslip of ${display_name}`,
        tr: `${display_name} için ${month.tr} bordrosu ${replaced ? 'değiştirildi' : 'yayımlandı'}`,
      },
    });
    return {
      ...presentPayslip(found(published[0])),
      warnings: warning
        ? [{code: 'other_month', message: warning[context.language]}]
        : [],
    };
  });
}

export async function withdrawPayslip(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {org_id, membership_id, period, opened_at} = found(
    (await withdraw(tx, {id}))[0],
  );
  const {display_name} = await loadMemberRow(tx, org_id, membership_id);
  const month = monthName(period);
  await audit(tx, {
    area: 'payslips',
    subject_id: membership_id,
    summary: {
      en: `Withdrew the ${month.en} payslip of ${display_name}, ${opened_at ? 'already opened' : 'unopened'}`,
      tr: `${display_name} için ${month.tr} bordrosu geri çekildi (${opened_at ? 'açılmıştı' : 'açılmamıştı'})`,
    },
  });
  await tellAdministrators(tx, org_id);
  return {};
}

export async function withdrawMonth(
  tx: MemberWriting,
  {period}: {period: string},
): Promise<Record<string, never>> {
  const removed = await withdraw(tx, {period});
  const {org_id} = found(removed[0]);
  const opened = removed.filter(row => row.opened_at).length;
  const month = monthName(period);
  await audit(tx, {
    area: 'payslips',
    subject_id: org_id,
    summary: {
      en: `Withdrew the ${month.en} payslips: ${removed.length}, of which ${opened} opened`,
      tr: `${month.tr} bordroları geri çekildi: ${removed.length} bordro, ${opened} tanesi açılmıştı`,
    },
  });
  await tellAdministrators(tx, org_id);
  return {};
}

export async function openPayslip(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {services, caller, language} = context;
  const {pdf_path, period, size_bytes, opened_at} = await loadUnsealedPayslip(
    context,
    id,
  );
  const content = await services.files.open(pdf_path);
  if (!opened_at) {
    await transact(services, async tx => {
      await tx.db
        .updateTable('payslips')
        .set({opened_at: tx.now.toISOString()})
        .where('id', '=', id)
        .where('opened_at', 'is', null)
        .execute();
      tellMembers(tx, [caller.id], {topics: ['payslips']});
      await tellAdministrators(tx, caller.org_id);
    }).catch((error: unknown) => {
      content.destroy();
      throw error;
    });
  }
  return new Download(content, {
    name: `${language === 'tr' ? 'bordro' : 'payslip'}-${period}.pdf`,
    mime: 'application/pdf',
    size: size_bytes,
  });
}
