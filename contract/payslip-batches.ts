import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {byId, flag, id, nothing, pageOf, paging, period} from './fields.ts';
import type {Phrase} from './language.ts';
import {administration, obstacle, payslipLimits, receipt} from './payslips.ts';

/** Why some pages were given to nobody. */
export const partProblems = {
  no_number: {
    en: 'No staff number or national id was found on it.',
    tr: 'Üzerinde sicil ya da T.C. kimlik numarası bulunamadı.',
  },
  unknown_number: {
    en: 'Nobody has the staff number or national id on it.',
    tr: 'Üzerindeki sicil ya da T.C. kimlik numarası hiçbir çalışana ait değil.',
  },
  unclear: {
    en: 'Its numbers, names and file name do not point to one person.',
    tr: 'Numaralar, ad ve dosya adı aynı kişiyi göstermiyor.',
  },
  repeated: {
    en: 'This person already has other pages in the upload.',
    tr: 'Bu kişinin yüklemede başka sayfaları da var.',
  },
  several_people: {
    en: 'It holds more than one person. Print one payslip per page.',
    tr: 'Birden fazla kişinin bilgisini içeriyor. Her sayfaya tek bordro yazdırın.',
  },
  scanned: {
    en: 'It is a scan with no text to read. Save the PDF from the payroll program, or name each person’s file by staff number.',
    tr: 'Taranmış bir belge; okunacak metin yok. PDF’i bordro programından kaydedin ya da her kişinin dosyasını sicil numarasıyla adlandırın.',
  },
  locked: {
    en: 'It is locked with a password. Save it again without protection.',
    tr: 'Parolayla kilitlenmiş. Korumasız olarak yeniden kaydedin.',
  },
  damaged: {
    en: 'It is damaged or incomplete. Save or download it again.',
    tr: 'Dosya bozuk ya da eksik. Yeniden kaydedin veya indirin.',
  },
  not_pdf: {en: 'It is not a PDF.', tr: 'PDF dosyası değil.'},
} satisfies Record<string, Phrase>;

export type PartProblem = keyof typeof partProblems;

export function hasPages(problem: PartProblem | null): boolean {
  return problem !== 'locked' && problem !== 'damaged' && problem !== 'not_pdf';
}

/** Not even HR can hand one person a page that shows another's pay. */
export function canBeAssigned(problem: PartProblem | null): boolean {
  return hasPages(problem) && problem !== 'several_people';
}

const part = z.object({
  id,
  file_name: z.string(),
  first_page: z.number(),
  page_count: z.number(),
  /** The staff numbers read from it. */
  numbers: z.array(z.string()),
  problem: z.enum(Object.keys(partProblems) as PartProblem[]).nullable(),
  membership_id: id.nullable(),
  matched_by: z.enum(['page', 'national_id', 'file_name', 'hand']).nullable(),
  /** Whom its name points to. It is nobody's until HR confirms that. */
  suggested_id: id.nullable(),
  /** What keeps its owner from opening it. */
  obstacle: obstacle.nullable(),
});

/** Neighbouring pages of one uploaded file that belong together. */
export type BatchPart = z.output<typeof part>;

const batch = z.object({
  id,
  period: z.string(),
  status: z.enum(['reading', 'ready', 'failed']),
  /** From 0 to 1, while reading. */
  progress: z.number(),
  failure: z.string().nullable(),
  /** Rises with each correction. */
  revision: z.number(),
  /** People who would get a payslip. */
  matched: z.number(),
  /** Of those, the ones who already have one for the month. */
  replacing: z.number(),
  /** Of those matched, the ones who have left or have not joined. */
  unreachable: z.number(),
  /** Matched parts that name another month than `period`, and one such month. */
  misdated: z.number(),
  printed_period: z.string().nullable(),
  /** Parts that would be left out. */
  unmatched: z.number(),
  /** Of those, pages with no number that follow a matched page. */
  continuable: z.number(),
  /** Of the unmatched, those whose name suggests a person. */
  suggested: z.number(),
  /** Active people who would still have no payslip. */
  missing: z.number(),
});

export type PayslipBatch = z.output<typeof batch>;

export const payslipBatchApi = {
  upload: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslip-batches',
    summary: "Upload a month's PDFs or ZIPs, which are then read and matched",
    input: z.object({period}),
    reply: batch,
    upload: {
      maxBytes: payslipLimits.uploadBytes,
      maxFiles: payslipLimits.files,
    },
  }),
  get: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-batches/:id',
    summary: "An upload's progress and totals",
    input: byId,
    reply: batch,
  }),
  parts: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-batches/:id/parts',
    summary: "An upload's pages, and whom they were matched to",
    input: paging.extend({
      id,
      matched: flag.optional(),
      suggested: flag.optional(),
      unreachable: flag.optional(),
    }),
    reply: pageOf(part),
  }),
  missing: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-batches/:id/missing',
    summary: 'Active people who would be left without a payslip',
    input: paging.extend({id}),
    reply: pageOf(
      receipt.pick({membership_id: true, display_name: true, staff_no: true}),
    ),
  }),
  partPdf: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-parts/:id/pdf',
    summary: 'Look at pages that are not yet published',
    input: byId,
    reply: fileReply,
  }),
  printout: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-batches/:id/printout',
    summary: 'One PDF of the unpublished payslips of people who cannot sign in',
    input: byId,
    reply: fileReply,
  }),
  confirmSuggestions: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslip-batches/:id/confirm-suggestions',
    summary:
      'Give each suggested part to its person, as previewed at that revision',
    input: z.object({id, revision: z.number().int()}),
    reply: batch,
  }),
  assign: editEndpoint({
    ...administration,
    method: 'PATCH',
    path: '/admin/payslip-parts/:id',
    summary: 'Give pages to a person, or with null leave them out',
    input: z.object({
      id,
      membership_id: id.nullable(),
      /** Must be true to add pages to someone who already has some in the upload. */
      merge: z.boolean().optional(),
    }),
    reply: batch,
  }),
  continuePages: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslip-batches/:id/continue-pages',
    summary: 'Give each page with no number to the owner of the page before',
    input: byId,
    reply: batch,
  }),
  publish: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslip-batches/:id/publish',
    summary: 'Publish all that is matched, as previewed at that revision',
    input: z.object({id, revision: z.number().int()}),
    reply: z.object({published: z.number()}),
  }),
  discard: endpoint({
    ...administration,
    method: 'DELETE',
    path: '/admin/payslip-batches/:id',
    summary: 'Throw an unpublished upload away',
    input: byId,
    reply: nothing,
  }),
};
