import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  canBeAssigned,
  partProblems,
  type PayslipBatch,
  type payslipBatchApi,
} from '../../../contract/payslip-batches.ts';
import {
  reading,
  transactIn,
  type Caller,
  type MemberReading,
  type MemberWriting,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {Download} from '../../platform/http/download.ts';
import {brokenRule, clash, found} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {hourly} from '../../platform/jobs.ts';
import {namedMember} from '../members/members.queries.ts';
import {
  discardFiles,
  keepFiles,
  storeFiles,
} from '../../platform/storage/stored-files.ts';
import {readBatch, removeSources} from './batch-reader.ts';
import {
  acceptSuggestions,
  describeBatch,
  dropSuggestions,
  loadBatch,
  loadPart,
  otherPartOf,
} from './batches.queries.ts';
import {monthName} from './month-name.ts';
import type {BatchRow} from '../../schema/tables/payslips.ts';
import {tellAdministrators} from './tell-administrators.ts';

const unpublishedKeptMs = 14 * 24 * hourly;

export async function removeBatch(
  tx: Writing,
  {id, org_id}: Pick<BatchRow, 'id' | 'org_id'>,
): Promise<void> {
  const parts = await tx.db
    .deleteFrom('payslip_parts')
    .where('batch_id', '=', id)
    .returning('pdf_path')
    .execute();
  await discardFiles(
    tx,
    parts.flatMap(part => part.pdf_path ?? []),
  );
  await removeSources(tx, id);
  await tx.db.deleteFrom('payslip_batches').where('id', '=', id).execute();
  await tellAdministrators(tx, org_id);
}

/** Removes the month's failed upload. Any other may hold HR's corrections, so the new one is refused. */
async function makeRoom(tx: MemberWriting, period: string): Promise<void> {
  const earlier = await tx.db
    .selectFrom('payslip_batches')
    .selectAll()
    .where(eb => eb.and({org_id: tx.caller.org_id, period}))
    .executeTakeFirst();
  if (earlier?.status === 'failed') {
    await removeBatch(tx, earlier);
  } else if (earlier) {
    const month = monthName(period);
    const phrase = {
      en: `${month.en} already has an unpublished upload. Publish or discard it first.`,
      tr: `${month.tr} için yayımlanmamış bir yükleme var. Önce onu yayımlayın ya da silin.`,
    };
    throw clash('upload_waiting', phrase, 'period');
  }
}

export async function startBatch(
  context: Staging<Caller>,
  {period}: {period: string},
): Promise<PayslipBatch> {
  const {services, uploads, caller} = context;
  const stored = await storeFiles(
    services,
    uploads.map(file => file.path),
  );
  return context.commit(async tx => {
    await makeRoom(tx, period);
    const [id, org_id, created_at] = [
      newId(),
      caller.org_id,
      tx.now.toISOString(),
    ];
    await tx.db
      .insertInto('payslip_batches')
      .values({
        id,
        org_id,
        period,
        status: 'reading',
        progress: 0,
        revision: 0,
        attempts: 0,
        claimed_until: created_at,
        created_at,
      })
      .execute();
    for (const files of batches(uploads)) {
      const rows = files.map(({name, path}) => ({
        id: newId(),
        org_id,
        batch_id: id,
        name,
        storage_path: found(stored.get(path)),
      }));
      await tx.db.insertInto('payslip_sources').values(rows).execute();
    }
    await keepFiles(tx, [...stored.values()]);
    tx.afterCommit(() => {
      readBatch(services, id).catch(err =>
        services.log.error({err}, 'Reading payslips failed'),
      );
    });
    return describeBatch(tx, {id});
  });
}

export async function viewPart(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {pdf_path, size_bytes, first_page} = await loadPart(context, id);
  const content = await context.services.files.open(
    found(pdf_path ?? undefined),
  );
  return new Download(content, {
    name: `${first_page}.pdf`,
    mime: 'application/pdf',
    size: size_bytes,
  });
}

export function checkRevision(batch: BatchRow, previewed: number): void {
  if (batch.revision !== previewed) {
    throw clash('preview_changed', {
      en: 'Someone has changed the matches. Check them, then try again.',
      tr: 'Eşleşmeler bu arada değiştirildi. Kontrol edip yeniden deneyin.',
    });
  }
}

async function corrected(tx: MemberWriting, id: string): Promise<PayslipBatch> {
  await tx.db
    .updateTable('payslip_batches')
    .set(eb => ({revision: eb('revision', '+', 1)}))
    .where('id', '=', id)
    .execute();
  await tellAdministrators(tx, tx.caller.org_id);
  return describeBatch(tx, {id});
}

export async function assignPart(
  tx: MemberWriting,
  {id, membership_id, merge}: ParsedInputOf<typeof payslipBatchApi.assign>,
): Promise<PayslipBatch> {
  const {problem, batch_id} = await loadPart(tx, id);
  if (problem && !canBeAssigned(problem)) {
    throw brokenRule(problem, partProblems[problem]);
  }
  if (membership_id) {
    const owner = await namedMember(tx, membership_id, 'membership_id');
    const other = await otherPartOf(tx, {id, batch_id, membership_id});
    if (other && !merge) {
      throw clash('already_has_pages', {
        en: `${owner.display_name} already has a payslip in this upload (${other.file_name}, page ${other.first_page}). These pages would be added to it, so make sure that they show nobody else’s pay.`,
        tr: `${owner.display_name} için bu yüklemede zaten bir bordro var (${other.file_name}, sayfa ${other.first_page}). Bu sayfalar o bordroya eklenecek; başkasının ücretini göstermediklerinden emin olun.`,
      });
    }
  }
  await tx.db
    .updateTable('payslip_parts')
    // Once HR has decided on a page, "continue pages" leaves it alone.
    .set({
      membership_id,
      matched_by: membership_id ? 'hand' : null,
      follows_id: null,
    })
    .where('id', '=', id)
    .execute();
  await dropSuggestions(tx, {id, batch_id, membership_id});
  return corrected(tx, batch_id);
}

export async function confirmSuggestions(
  tx: MemberWriting,
  {id, revision}: ParsedInputOf<typeof payslipBatchApi.confirmSuggestions>,
): Promise<PayslipBatch> {
  const batch = await loadBatch(tx, id);
  checkRevision(batch, revision);
  await acceptSuggestions(tx, batch);
  return corrected(tx, id);
}

export async function continuePages(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<PayslipBatch> {
  const batch = await loadBatch(tx, id);
  await tx.db
    .updateTable('payslip_parts')
    .from(eb =>
      eb
        .selectFrom('payslip_parts')
        .select(['id', 'membership_id'])
        .where('batch_id', '=', batch.id)
        .where('membership_id', 'is not', null)
        .as('previous'),
    )
    .set(eb => ({
      membership_id: eb.ref('previous.membership_id'),
      matched_by: 'hand',
    }))
    .where('payslip_parts.batch_id', '=', batch.id)
    .where('payslip_parts.membership_id', 'is', null)
    .whereRef('payslip_parts.follows_id', '=', 'previous.id')
    .execute();
  return corrected(tx, id);
}

export async function discardBatch(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  await removeBatch(tx, await loadBatch(tx, id));
  return {};
}

/** Administrators can read an unpublished upload, so it must not linger. */
export async function discardOldBatches(services: Services): Promise<void> {
  const {db, now} = reading(services);
  const old = await db
    .selectFrom('payslip_batches')
    .select(['id', 'org_id'])
    .where(
      'created_at',
      '<',
      new Date(now.getTime() - unpublishedKeptMs).toISOString(),
    )
    .execute();
  for (const batch of old) {
    await transactIn(services, batch.org_id, tx => removeBatch(tx, batch));
  }
}
