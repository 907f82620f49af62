import {
  reading,
  transact,
  transactIn,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {asRefusal} from '../../platform/http/errors.ts';
import {Refusal} from '../../platform/http/refusal.ts';
import {
  discardFiles,
  keepFiles,
  storeFiles,
} from '../../platform/storage/stored-files.ts';
import {loadPeople} from './payslips.queries.ts';
import type {BatchRow, PartRow} from '../../schema/tables/payslips.ts';
import {fetchSources, runPdfTask, withScratchFolder} from './pdf-work.ts';
import type {ReadPart} from './reading/split-upload.ts';
import {tellAdministrators} from './tell-administrators.ts';

// An upload is read by whichever node claims it. The claim is renewed with
// each report of progress. If that node stops, the claim expires and another
// node takes over.

const claimMs = 30_000;
const reportEveryMs = 500;
const maxAttempts = 3;
/** The share of the progress bar for splitting. The rest is for storing the parts. */
const splittingShare = 0.8;

const keepsStopping = new Refusal(422, 'unreadable', {
  en: 'The server stopped each time it read this upload. Try smaller files.',
  tr: 'Sunucu bu yüklemeyi her okuyuşunda durdu. Daha küçük dosyalarla deneyin.',
});

function claimFrom(now: Date): string {
  return new Date(now.getTime() + claimMs).toISOString();
}

async function claim(
  {db, now}: Writing,
  id: string,
): Promise<BatchRow | undefined> {
  return db
    .updateTable('payslip_batches')
    .set(eb => ({
      reader_id: newId(),
      claimed_until: claimFrom(now),
      attempts: eb('attempts', '+', 1),
    }))
    .where(eb => eb.and({id, status: 'reading'}))
    .where('claimed_until', '<=', now.toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** False when the upload was discarded, or taken over, in the meantime. */
async function update(
  tx: Writing,
  {id, org_id, reader_id}: BatchRow,
  changes: Partial<BatchRow>,
): Promise<boolean> {
  const row = await tx.db
    .updateTable('payslip_batches')
    .set({...changes, claimed_until: claimFrom(tx.now)})
    .where(eb => eb.and({id, reader_id, status: 'reading'}))
    .returning('id')
    .executeTakeFirst();
  await tellAdministrators(tx, org_id);
  return row !== undefined;
}

export async function removeSources(
  tx: Writing,
  batchId: string,
): Promise<void> {
  const sources = await tx.db
    .deleteFrom('payslip_sources')
    .where('batch_id', '=', batchId)
    .returning('storage_path')
    .execute();
  await discardFiles(
    tx,
    sources.map(source => source.storage_path),
  );
}

function partRows(
  {id: batch_id, org_id}: BatchRow,
  parts: ReadPart[],
  stored: Map<string, string>,
): PartRow[] {
  const rows: PartRow[] = [];
  for (const {pdf, mayContinue, period, ...part} of parts) {
    rows.push({
      ...part,
      id: newId(),
      org_id,
      batch_id,
      printed_period: period ?? null,
      follows_id: (mayContinue && rows.at(-1)?.id) || null,
      pdf_path: (pdf && stored.get(pdf.path)) ?? null,
      sha256: pdf?.sha256 ?? null,
      size_bytes: pdf?.size_bytes ?? 0,
    });
  }
  return rows;
}

function split(
  services: Services,
  batch: BatchRow,
  onProgress: (fraction: number) => void,
): Promise<PartRow[]> {
  return withScratchFolder(services, async folder => {
    const context = reading(services);
    const uploaded = await context.db
      .selectFrom('payslip_sources')
      .select(['name', 'storage_path'])
      .where('batch_id', '=', batch.id)
      .orderBy('id')
      .execute();
    const upload = {
      sources: await fetchSources(services, uploaded, folder),
      people: await loadPeople(context, batch.org_id),
      period: batch.period,
      folder,
    };
    const parts = await runPdfTask('splitUpload', upload, done =>
      onProgress(done * splittingShare),
    );
    const stored = await storeFiles(
      services,
      parts.flatMap(part => part.pdf?.path ?? []),
      done => onProgress(splittingShare + done * (1 - splittingShare)),
    );
    return partRows(batch, parts, stored);
  });
}

async function finish(
  tx: Writing,
  batch: BatchRow,
  changes: Partial<BatchRow>,
  rows: PartRow[] = [],
): Promise<void> {
  if (await update(tx, batch, {...changes, progress: 1})) {
    for (const some of batches(rows)) {
      await tx.db.insertInto('payslip_parts').values(some).execute();
    }
    await keepFiles(
      tx,
      rows.flatMap(row => row.pdf_path ?? []),
    );
    await removeSources(tx, batch.id);
  }
}

export async function readBatch(services: Services, id: string): Promise<void> {
  const batch = await transact(services, tx => claim(tx, id));
  if (!batch) {
    return;
  }
  let progress = 0;
  const reporting = setInterval(() => {
    // A failed progress report is ignored. If the fault lasts, the final write reports it.
    transact(services, tx => update(tx, batch, {progress})).catch(
      () => undefined,
    );
  }, reportEveryMs);
  try {
    if (batch.attempts > maxAttempts) {
      throw keepsStopping;
    }
    const rows = await split(
      services,
      batch,
      fraction => (progress = fraction),
    );
    await transactIn(services, batch.org_id, tx =>
      finish(tx, batch, {status: 'ready'}, rows),
    );
  } catch (error) {
    const {phrase, status} = asRefusal(error);
    await transactIn(services, batch.org_id, tx =>
      finish(tx, batch, {status: 'failed', failure: phrase}),
    );
    if (status >= 500) {
      throw error;
    }
  } finally {
    clearInterval(reporting);
  }
}

/** Takes over what a stopped server left half read. */
export async function resumeBatches(services: Services): Promise<void> {
  const {db, now} = reading(services);
  const abandoned = await db
    .selectFrom('payslip_batches')
    .select('id')
    .where('status', '=', 'reading')
    .where('claimed_until', '<=', now.toISOString())
    .execute();
  for (const {id} of abandoned) {
    await readBatch(services, id);
  }
}
