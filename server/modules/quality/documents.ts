import {readFile} from 'node:fs/promises';
import type {SelectQueryBuilder} from 'kysely';
import {qualityDocumentApi} from '../../../contract/quality.ts';
import {fold} from '../../../contract/text.ts';
import {typeOf} from '../attachments/content.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {Download} from '../../platform/http/download.ts';
import {clash, found, invalidField} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {onlyUpload} from '../../platform/http/uploads.ts';
import {indexBy} from '../../platform/index-by.ts';
import {serveResource} from '../resources/resource-service.ts';
import {
  discardFiles,
  keepFiles,
  storeFile,
} from '../../platform/storage/stored-files.ts';
import {hasPdfEnding} from '../../platform/pdf-ending.ts';

type Joined = Tables & {
  r: Tables['quality_revisions'];
  d: Tables['quality_documents'];
};

interface NewRevision {
  id: string;
  note: string;
}

/** A replaced revision exists for quality staff alone. */
function seenRevisions({
  db,
  caller,
}: MemberReading): SelectQueryBuilder<Joined, 'r' | 'd', object> {
  const all = db
    .selectFrom('quality_revisions as r')
    .innerJoin('quality_documents as d', 'd.id', 'r.document_id')
    .where('r.org_id', '=', caller.org_id);
  return caller.roles.includes('quality')
    ? all
    : all.whereRef('r.revision', '=', 'd.revision');
}

export const documents = serveResource(
  qualityDocumentApi,
  'quality_documents',
  {
    sortKey: row => fold(row.code),
    ascending: true,
    viewers: row => [row.revision > 0 ? 'everyone' : 'quality'],
    initial: () => ({revision: 0}),
    async check({db}, {after}) {
      const other = await db
        .selectFrom('quality_documents')
        .select('id')
        .where('org_id', '=', after.org_id)
        .where('sort_key', '=', fold(after.code))
        .where('id', '!=', after.id)
        .executeTakeFirst();
      if (other) {
        const phrase = {
          en: 'Another document has this code.',
          tr: 'Bu kod başka bir dokümanda kullanılıyor.',
        };
        throw clash('code_taken', phrase, 'code');
      }
    },
    async removing(tx, {id}) {
      const removed = await tx.db
        .deleteFrom('quality_revisions')
        .where('document_id', '=', id)
        .returning('pdf_path')
        .execute();
      const paths = removed.map(revision => revision.pdf_path);
      await discardFiles(tx, paths);
    },
    async derive(context, rows) {
      const ids = rows.map(row => row.id);
      const revisions = await seenRevisions(context)
        .select([
          'r.id',
          'r.document_id',
          'r.revision',
          'r.note',
          'r.created_at',
        ])
        .where('r.document_id', 'in', ids)
        .orderBy('r.revision', 'desc')
        .execute();
      const byDocument = indexBy(revisions, each => each.document_id);
      return row => ({
        revisions: (byDocument.get(row.id) ?? []).map(
          ({id, revision, note, created_at}) => ({
            id,
            revision,
            note,
            created_at,
          }),
        ),
      });
    },
  },
);

export async function publishRevision(
  tx: MemberWriting,
  {id, note}: NewRevision,
  pdf_path: string,
): Promise<Record<string, never>> {
  const before = await documents.load(tx, id);
  const revision = before.revision + 1;
  await tx.db
    .insertInto('quality_revisions')
    .values({
      id: newId(),
      org_id: before.org_id,
      document_id: id,
      created_at: tx.now.toISOString(),
      revision,
      note,
      pdf_path,
    })
    .execute();
  await keepFiles(tx, [pdf_path]);
  await documents.store(tx, {before, after: {...before, revision}});
  return {};
}

export async function uploadRevision(
  context: Staging<Caller>,
  input: NewRevision,
): Promise<Record<string, never>> {
  await documents.load(context, input.id);
  const {path, name} = onlyUpload(context.uploads);
  if ((await typeOf(path, name)) !== 'application/pdf') {
    throw invalidField('file', {
      en: 'A revision must be a PDF file.',
      tr: 'Revizyon, PDF dosyası olmalı.',
    });
  }
  if (!hasPdfEnding(await readFile(path))) {
    throw invalidField('file', {
      en: 'This PDF is cut short and cannot be read. Save or download it again.',
      tr: 'Bu PDF eksik kaydedilmiş ve okunamıyor. Yeniden kaydedin ya da indirin.',
    });
  }
  const pdfPath = await storeFile(context.services, path);
  return context.commit(tx => publishRevision(tx, input, pdfPath));
}

export async function withdrawRevision(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {document_id, revision, pdf_path} = found(
    await seenRevisions(tx)
      .select(['r.document_id', 'r.revision', 'r.pdf_path'])
      .where('r.id', '=', id)
      .executeTakeFirst(),
  );
  const before = await documents.load(tx, document_id);
  if (revision !== before.revision) {
    throw clash('not_current', {
      en: 'Only the current revision can be withdrawn.',
      tr: 'Yalnızca güncel revizyon geri çekilebilir.',
    });
  }
  await tx.db.deleteFrom('quality_revisions').where('id', '=', id).execute();
  await discardFiles(tx, [pdf_path]);
  await documents.store(tx, {
    before,
    after: {...before, revision: revision - 1},
  });
  return {};
}

export async function openRevision(
  context: MemberReading,
  {id}: {id: string},
): Promise<Download> {
  const {code, revision, pdf_path} = found(
    await seenRevisions(context)
      .select(['d.code', 'r.revision', 'r.pdf_path'])
      .where('r.id', '=', id)
      .executeTakeFirst(),
  );
  return new Download(await context.services.files.open(pdf_path), {
    name: `${code.replace(/[\\/]/g, '-')} Rev ${revision}.pdf`,
    mime: 'application/pdf',
  });
}
