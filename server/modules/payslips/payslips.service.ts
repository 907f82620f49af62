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
import {Download} from '../../platform/http/download.ts';
import {clash, found, Refusal} from '../../platform/http/refusal.ts';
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
import {monthName} from './month-name.ts';
import {
  loadOwnPayslip,
  loadPeople,
  presentPayslip,
} from './payslips.queries.ts';
import type {PayslipRow} from '../../schema/tables/payslips.ts';
import {runPdfTask} from './pdf-work.ts';
import {ownSeal} from './seals.ts';
import {tellAdministrators} from './tell-administrators.ts';

export type PayslipFile = Pick<
  PayslipRow,
  'membership_id' | 'pdf_path' | 'size_bytes'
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

/** Gives each person their file, in place of any they have for the month. */
export async function publishPayslips(
  tx: MemberWriting,
  period: string,
  files: PayslipFile[],
): Promise<{published: PayslipRow[]; replaced: number}> {
  const {org_id} = tx.caller;
  const published_at = tx.now.toISOString();
  const published = files.map(file => ({
    ...file,
    id: newId(),
    org_id,
    period,
    published_at,
    opened_at: null,
    account_deleted: false,
  }));
  let replaced = 0;
  for (const batch of batches(published)) {
    const owners = batch.map(row => row.membership_id);
    replaced += (await removePayslips(tx, {period}, owners)).length;
    await tx.db.insertInto('payslips').values(batch).execute();
  }
  await keepFiles(
    tx,
    files.map(file => file.pdf_path),
  );
  const ids = new Map(published.map(row => [row.membership_id, row.id]));
  const month = monthName(period);
  await notify(tx, [...ids.keys()], {
    org_id,
    type: 'payslip',
    subject_type: 'payslip',
    subject_id: ownerId => found(ids.get(ownerId)),
    title: {
      en: `Your payslip for ${month.en} is ready`,
      tr: `${month.tr} bordronuz hazır`,
    },
  });
  tellMembers(tx, [...ids.keys()], {topics: ['payslips']});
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
  const {display_name, staff_no} = await namedMember(
    context,
    membership_id,
    'membership_id',
  );
  const people = await loadPeople(context, caller.org_id);
  const {printed = period} = await runPdfTask('checkPayslip', {
    source,
    people,
    owner: {id: membership_id, display_name, staff_no},
  });
  const warning = printed === period ? undefined : otherMonth(printed, period);
  if (warning && strict) {
    throw clash('other_month', warning);
  }
  const pdf_path = await storeFile(services, source.path);
  return context.commit(async tx => {
    const file = {membership_id, pdf_path, size_bytes: source.size};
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
    (await removePayslips(tx, {id}))[0],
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
  const removed = await removePayslips(tx, {period});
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
  const payslip = await loadOwnPayslip(context, id);
  const {pdf_path, period, size_bytes, opened_at} = payslip;
  if (presentPayslip(payslip, await ownSeal(context)).seal_code) {
    throw new Refusal(403, 'payslip_sealed', {
      en: 'This payslip is sealed, because HR reset or changed how you sign in. It opens once a colleague confirms that the account is yours.',
      tr: 'İK giriş bilgilerinizi sıfırladığı ya da değiştirdiği için bu bordro kilitli. Bir çalışma arkadaşınız hesabın sizde olduğunu doğrulayınca açılır.',
    });
  }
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
