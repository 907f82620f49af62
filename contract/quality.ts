import * as z from 'zod';
import {maxAttachmentBytes} from './attachments.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {byId, date, id, nothing, requiredText, text} from './fields.ts';
import {resource, type ItemOf} from './resources.ts';

const revision = z.object({
  id,
  revision: z.number(),
  note: z.string(),
  created_at: z.string(),
});

export type DocumentRevision = z.output<typeof revision>;

export const qualityDocumentApi = resource({
  path: '/quality/documents',
  name: 'quality documents',
  topics: ['quality'],
  writers: ['quality'],
  fields: {code: requiredText(40), title: requiredText(200)},
  shown: {
    /** The current one. Until it is 1, only quality staff see the document. */
    revision: z.number(),
    /** Latest first. Only quality staff get more than the current one. */
    revisions: z.array(revision),
  },
  labels: {code: {en: 'Document code', tr: 'Doküman kodu'}},
});

export type QualityDocument = ItemOf<typeof qualityDocumentApi>;

export const revisionApi = {
  add: endpoint({
    method: 'POST',
    path: '/quality/documents/:id/revisions',
    summary: "Publish a PDF as a document's next revision",
    access: ['quality'],
    input: z.object({id, note: text(500).default('')}),
    upload: {maxBytes: maxAttachmentBytes, maxFiles: 1},
    reply: nothing,
    topics: ['quality'],
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/quality/revisions/:id',
    summary:
      'Withdraw the current revision, so that the one before it holds again',
    access: ['quality'],
    input: byId,
    reply: nothing,
    topics: ['quality'],
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/quality/revisions/:id/pdf',
    summary: 'A current revision or, for quality staff, an earlier one',
    access: 'member',
    input: byId,
    reply: fileReply,
    topics: [],
  }),
};

export const actionKinds = ['corrective', 'preventive'] as const;

export const actionStatuses = ['open', 'in_progress', 'closed'] as const;

export const correctiveActionApi = resource({
  path: '/quality/actions',
  name: 'corrective and preventive actions',
  topics: ['quality'],
  writers: ['quality'],
  editors: 'member',
  fields: {
    kind: z.enum(actionKinds).default('corrective'),
    finding: requiredText(500),
    owner_id: id,
    due: date,
  },
  later: {
    status: z.enum(actionStatuses).default('open'),
    response: text(2000).default(''),
  },
  shown: {author_id: id},
  labels: {
    kind: {en: 'Kind', tr: 'Tür'},
    finding: {en: 'Finding', tr: 'Uygunsuzluk'},
    owner_id: {en: 'Owner', tr: 'Sorumlu'},
    due: {en: 'Due', tr: 'Son tarih'},
    response: {en: 'What was done', tr: 'Yapılan işlem'},
  },
});

export const severities = ['observation', 'minor', 'major'] as const;

export const maxFindings = 100;

const finding = z.object({
  text: requiredText(500),
  severity: z.enum(severities),
});

export type Finding = z.output<typeof finding>;

export const qualityAuditApi = resource({
  path: '/quality/audits',
  name: 'audits',
  topics: ['quality'],
  writers: ['quality'],
  fields: {
    scope: requiredText(200),
    date,
    findings: z.array(finding).max(maxFindings).default([]),
  },
  labels: {
    scope: {en: 'Scope', tr: 'Kapsam'},
    findings: {en: 'Findings', tr: 'Bulgular'},
  },
});
