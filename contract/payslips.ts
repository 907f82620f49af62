import * as z from 'zod';
import {endpoint, fileReply} from './endpoint.ts';
import {
  byId,
  flag,
  id,
  nothing,
  pageOf,
  paging,
  period,
  text,
} from './fields.ts';
import type {Phrase} from './language.ts';

const megabyte = 1024 * 1024;

export const payslipLimits = {
  /** One person's payslip. */
  payslipBytes: 25 * megabyte,
  /** One PDF of a month's upload, also inside a ZIP. */
  pdfBytes: 250 * megabyte,
  uploadBytes: 1024 * megabyte,
  unpackedBytes: 2048 * megabyte,
  files: 20_000,
  pages: 30_000,
};

const payslip = z.object({
  id,
  membership_id: id,
  period: z.string(),
  size_bytes: z.number(),
  published_at: z.string(),
  /** The first opening. Null marks a new payslip. */
  opened_at: z.string().nullable(),
});

export type Payslip = z.output<typeof payslip>;

const receipt = z.object({
  membership_id: id,
  display_name: z.string(),
  staff_no: z.string().nullable(),
  payslip_id: id.nullable(),
  opened_at: z.string().nullable(),
});

/** What HR may know of one person's payslip for a month. */
export type Receipt = z.output<typeof receipt>;

export const receiptStates = ['unopened', 'opened', 'missing'] as const;

const month = z.object({
  period: z.string(),
  published: z.number(),
  opened: z.number(),
  /** The upload that waits to be checked and published. */
  batch_id: id.nullable(),
});

export type PayslipMonth = z.output<typeof month>;

/** Why some pages were given to nobody. */
export const partProblems = {
  no_number: {
    en: 'No staff number was found on it.',
    tr: 'Üzerinde sicil numarası bulunamadı.',
  },
  unknown_number: {
    en: 'Nobody has this staff number.',
    tr: 'Bu sicil numarası hiçbir çalışana ait değil.',
  },
  unclear: {
    en: 'Its staff numbers, names and file name do not point to one person.',
    tr: 'Sicil numarası, ad ve dosya adı aynı kişiyi göstermiyor.',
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
  matched_by: z.enum(['page', 'file_name', 'hand']).nullable(),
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
  /** Matched parts that name another month than `period`, and one such month. */
  misdated: z.number(),
  printed_period: z.string().nullable(),
  /** Parts that would be left out. */
  unmatched: z.number(),
  /** Of those, pages with no number that follow a matched page. */
  continuable: z.number(),
  /** Active people who would still have no payslip. */
  missing: z.number(),
});

export type PayslipBatch = z.output<typeof batch>;

const administration = {
  access: ['admin'],
  topics: ['payslips'],
  confidential: true,
} as const;

export const payslipApi = {
  list: endpoint({
    method: 'GET',
    path: '/payslips',
    summary: 'My payslips, newest first',
    access: 'member',
    input: paging,
    reply: pageOf(payslip),
    topics: ['payslips'],
    confidential: true,
  }),
  get: endpoint({
    method: 'GET',
    path: '/payslips/:id',
    summary: 'One of my payslips',
    access: 'member',
    input: byId,
    reply: payslip,
    topics: ['payslips'],
    confidential: true,
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/payslips/:id/pdf',
    summary: 'The PDF of one of my payslips; the first opening is recorded',
    access: 'member',
    input: byId,
    reply: fileReply,
    topics: [],
    confidential: true,
  }),
  months: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-months',
    summary: 'Each month with payslips or an unpublished upload',
    input: nothing,
    reply: pageOf(month),
  }),
  receipts: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslips',
    summary: 'Who has a payslip for a month, and who has opened theirs',
    input: paging.extend({
      period,
      state: z.enum(receiptStates).optional(),
      q: text(200).optional(),
    }),
    reply: pageOf(receipt),
    topics: ['payslips', 'members'],
  }),
  publish: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslips',
    summary: "Publish one payslip, in place of that month's if there is one",
    input: z.object({membership_id: id, period}),
    reply: payslip,
    upload: {maxBytes: payslipLimits.payslipBytes, maxFiles: 1},
  }),
  withdraw: endpoint({
    ...administration,
    method: 'DELETE',
    path: '/admin/payslips/:id',
    summary: 'Withdraw a payslip',
    input: byId,
    reply: nothing,
  }),
  withdrawMonth: endpoint({
    ...administration,
    method: 'DELETE',
    path: '/admin/payslip-months/:period',
    summary: 'Withdraw every payslip of a month',
    input: z.object({period}),
    reply: nothing,
  }),
};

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
    input: paging.extend({id, matched: flag.optional()}),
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
  assign: endpoint({
    ...administration,
    method: 'PATCH',
    path: '/admin/payslip-parts/:id',
    summary: 'Give pages to a person, or with null leave them out',
    input: z.object({id, membership_id: id.nullable()}),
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
