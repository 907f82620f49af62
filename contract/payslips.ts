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
  requiredText,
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
  objectionLength: 2000,
};

/** What the owner agrees to. A receipt keeps it as it was shown. */
export const receiptWording: Phrase = {
  en: 'I have received this payslip. This does not mean that I agree with its figures.',
  tr: 'Bu bordroyu teslim aldım. Bu, içindeki tutarları kabul ettiğim anlamına gelmez.',
};

/** Stands wherever receipts are shown (Law 5070, article 5). */
export const notASignature: Phrase = {
  en: 'An acknowledgement is evidence of delivery, not a signature.',
  tr: 'Teslim onayı, bordronun ulaştığını gösteren bir kayıttır; imza yerine geçmez.',
};

/** Why someone cannot sign in to open a payslip. */
export const obstacle = z.enum(['left', 'not_joined']);

export type Obstacle = z.output<typeof obstacle>;

const payslip = z.object({
  id,
  membership_id: id,
  period: z.string(),
  size_bytes: z.number(),
  published_at: z.string(),
  /** The first opening. Null marks a new payslip. */
  opened_at: z.string().nullable(),
  acknowledged_at: z.string().nullable(),
  /** Withheld from a sealed session and from API tokens, since it may quote pay. */
  objection: z.string().nullable(),
  /** It takes the place of a different file for the same month. */
  corrected: z.boolean(),
  /** Set while it is sealed to this session: the code that a colleague enters. */
  seal_code: z.string().nullable(),
});

export type Payslip = z.output<typeof payslip>;

const publishedPayslip = payslip.extend({
  warnings: z.array(
    z.object({code: z.literal('other_month'), message: z.string()}),
  ),
});

export type PublishedPayslip = z.output<typeof publishedPayslip>;

export const receipt = z.object({
  membership_id: id,
  display_name: z.string(),
  staff_no: z.string().nullable(),
  payslip_id: id.nullable(),
  ...payslip.pick({opened_at: true, acknowledged_at: true, objection: true})
    .shape,
  corrected: z.boolean(),
  obstacle: obstacle.nullable(),
});

/** What HR may know of one person's payslip for a month. */
export type Receipt = z.output<typeof receipt>;

export const receiptStates = [
  'unopened',
  'opened',
  'missing',
  'unacknowledged',
  'acknowledged',
  'objected',
] as const;

export type ReceiptState = (typeof receiptStates)[number];

const keptReceipt = payslip
  .pick({
    id: true,
    period: true,
    published_at: true,
    opened_at: true,
    acknowledged_at: true,
    objection: true,
  })
  .extend({
    /** Null for a payslip from before receipts were kept, until it is acknowledged. */
    sha256: z.string().nullable(),
    wording: z.string().nullable(),
    /** Null while its payslip stands. */
    ended_as: z.enum(['replaced', 'withdrawn']).nullable(),
    ended_at: z.string().nullable(),
  });

/** The evidence of one file's delivery. It outlives the file. */
export type KeptReceipt = z.output<typeof keptReceipt>;

export function stateOfReceipt({
  opened_at,
  acknowledged_at,
  objection,
}: Pick<Payslip, 'opened_at' | 'acknowledged_at' | 'objection'>):
  'unopened' | 'opened' | 'acknowledged' | 'objected' {
  if (acknowledged_at) {
    return objection ? 'objected' : 'acknowledged';
  }
  return opened_at ? 'opened' : 'unopened';
}

const month = z.object({
  period: z.string(),
  published: z.number(),
  opened: z.number(),
  acknowledged: z.number(),
  objected: z.number(),
  /** The upload that waits to be checked and published. */
  batch_id: id.nullable(),
});

export type PayslipMonth = z.output<typeof month>;

export const administration = {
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
  acknowledge: endpoint({
    method: 'POST',
    path: '/payslips/:id/acknowledge',
    summary:
      'Acknowledge a payslip that I have opened, with an objection if I have one',
    access: 'member',
    input: z.object({
      id,
      objection: text(payslipLimits.objectionLength).nullish(),
    }),
    reply: payslip,
    topics: ['payslips'],
    confidential: true,
    labels: {objection: {en: 'Objection', tr: 'İtiraz'}},
  }),
  unseal: endpoint({
    method: 'POST',
    path: '/payslip-confirmations',
    summary:
      'Confirm that a colleague holds their own account, which unseals their earlier payslips',
    access: 'member',
    input: z.object({membership_id: id, code: requiredText(20)}),
    reply: nothing,
    topics: [],
    labels: {code: {en: 'Code', tr: 'Kod'}},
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
    summary: 'Who has a payslip for a month, and who has acknowledged theirs',
    input: paging.extend({
      period,
      state: z.enum(receiptStates).optional(),
      q: text(200).optional(),
    }),
    reply: pageOf(receipt),
    topics: ['payslips', 'members'],
  }),
  memberReceipts: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-receipts',
    summary: "One person's receipts, also of replaced payslips, latest first",
    input: paging.extend({membership_id: id}),
    reply: pageOf(keptReceipt),
  }),
  receiptsFile: endpoint({
    ...administration,
    method: 'GET',
    path: '/admin/payslip-receipts/:period',
    summary: "A month's receipts as a file",
    input: z.object({period, format: z.enum(['pdf', 'xlsx']).default('xlsx')}),
    reply: fileReply,
  }),
  remind: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslip-months/:period/reminders',
    summary:
      'Remind those who can sign in and have not acknowledged, at most once a day',
    input: z.object({period}),
    reply: z.object({reminded: z.number()}),
  }),
  publish: endpoint({
    ...administration,
    method: 'POST',
    path: '/admin/payslips',
    summary: "Publish one payslip, in place of that month's if there is one",
    input: z.object({
      membership_id: id,
      period,
      /** Refuses, with 409, what would otherwise be published with a warning. */
      strict: flag.optional(),
    }),
    reply: publishedPayslip,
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
