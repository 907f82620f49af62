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
    summary: 'Who has a payslip for a month, and who has opened theirs',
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
    summary: 'The months in which one person has a payslip, latest first',
    input: paging.extend({membership_id: id}),
    reply: pageOf(receipt.pick({opened_at: true}).extend({period: z.string()})),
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
