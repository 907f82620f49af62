import {readFile} from 'node:fs/promises';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {type payslipBatchApi} from '../../../contract/payslip-batches.ts';
import {audit} from '../audit/audit.ts';
import {
  type Caller,
  type MemberReading,
  type Services,
} from '../../platform/context.ts';
import {Download} from '../../platform/http/download.ts';
import {brokenRule, found} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {indexBy} from '../../platform/index-by.ts';
import {storeFiles} from '../../platform/storage/stored-files.ts';
import {loadBatch, loadParts, loadUnreachableParts} from './batches.queries.ts';
import {monthName} from './month-name.ts';
import {publishPayslips, type PayslipFile} from './payslips.service.ts';
import type {BatchRow, PartRow} from '../../schema/tables/payslips.ts';
import {fetchSources, runPdfTask, withScratchFolder} from './pdf-work.ts';
import type {Source} from './reading/uploaded-files.ts';
import {checkRevision, removeBatch} from './batches.service.ts';

function fileOf(part: PartRow): PayslipFile {
  return {
    membership_id: found(part.membership_id ?? undefined),
    pdf_path: found(part.pdf_path ?? undefined),
    size_bytes: part.size_bytes,
    sha256: part.sha256,
  };
}

function fetchParts(
  services: Services,
  parts: PartRow[],
  folder: string,
): Promise<Source[]> {
  const stored = parts.map(part => ({
    name: part.file_name,
    storage_path: fileOf(part).pdf_path,
  }));
  return fetchSources(services, stored, folder);
}

function joinedFiles(
  services: Services,
  groups: PartRow[][],
): Promise<PayslipFile[]> {
  return withScratchFolder(services, async folder => {
    const sources: Source[][] = [];
    for (const parts of groups) {
      sources.push(await fetchParts(services, parts, folder));
    }
    const joined = await runPdfTask('joinParts', {groups: sources, folder});
    const paths = await storeFiles(
      services,
      joined.map(pdf => pdf.path),
    );
    return joined.map(({path, size_bytes, sha256}, index) => ({
      ...fileOf(found(groups[index]?.[0])),
      sha256,
      pdf_path: found(paths.get(path)),
      size_bytes,
    }));
  });
}

/** One file for each person, however many parts they were given. */
async function filesToPublish(
  context: MemberReading,
  batch: BatchRow,
): Promise<PayslipFile[]> {
  const groups = [
    ...indexBy(
      await loadParts(context, batch),
      part => part.membership_id,
    ).values(),
  ];
  const single = groups.filter(parts => parts.length === 1).flat();
  const several = groups.filter(parts => parts.length > 1);
  const joined =
    several.length > 0 ? await joinedFiles(context.services, several) : [];
  return [...single.map(fileOf), ...joined];
}

export async function publishBatch(
  context: Staging<Caller>,
  {id, revision}: ParsedInputOf<typeof payslipBatchApi.publish>,
): Promise<{published: number}> {
  // A repeat of a request that went through finds no upload, and is answered by `commit`.
  const seen = await loadBatch(context, id).catch(() => undefined);
  const files =
    seen?.revision === revision ? await filesToPublish(context, seen) : [];
  return context.commit(async tx => {
    const batch = await loadBatch(tx, id);
    checkRevision(batch, revision);
    if (files.length === 0) {
      throw brokenRule('nothing_matched', {
        en: 'No page is matched to a person yet.',
        tr: 'Henüz hiçbir sayfa bir kişiyle eşleşmedi.',
      });
    }
    await removeBatch(tx, batch);
    const {replaced} = await publishPayslips(tx, batch.period, files);
    const month = monthName(batch.period);
    await audit(tx, {
      area: 'payslips',
      subject_id: id,
      summary: {
        en: `Published the ${month.en} payslips: ${files.length}, of which ${replaced} replaced earlier ones`,
        tr: `${month.tr} bordroları yayımlandı: ${files.length} bordro, ${replaced} tanesi öncekinin yerine`,
      },
    });
    return {published: files.length};
  });
}

/** After publishing only the owner can open a payslip, so this is HR's last chance to print it. */
export async function printUnreachable(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {services, language} = context;
  const batch = await loadBatch(context, id);
  const parts = await loadUnreachableParts(context, batch);
  if (parts.length === 0) {
    throw brokenRule('nothing_to_print', {
      en: 'Everyone who is matched can open their payslip in the app.',
      tr: 'Eşleşen herkes bordrosunu uygulamadan açabilir.',
    });
  }
  const content = await withScratchFolder(services, async folder => {
    const groups = [await fetchParts(services, parts, folder)];
    const [joined] = await runPdfTask('joinParts', {groups, folder});
    return readFile(found(joined).path);
  });
  const name = {en: 'Payslips to hand over', tr: 'Elden verilecek bordrolar'};
  return new Download(content, {
    name: `${name[language]} ${batch.period}.pdf`,
    mime: 'application/pdf',
  });
}
