import {
  actionKinds,
  actionStatuses,
  correctiveActionApi,
  qualityAuditApi,
  qualityDocumentApi,
} from '../../../contract/quality.ts';
import type {Area} from '../resources/area';
import * as kinds from '../resources/field-kinds';
import {statusMark} from '../resources/status';
import {resourceView} from '../resources/view';
import {findings} from './findings';
import {Revisions} from './revisions';

const documents = resourceView({
  api: qualityDocumentApi,
  texts: 'quality.documents',
  icon: 'file-certificate-outline',
  fields: {code: kinds.heading, title: kinds.heading},
  summary: ({title, code, revision}, words) => ({
    title,
    mark: revision === 0 && statusMark('draft', words),
    caption: [
      code,
      revision > 0 && words.t('quality.revision', {number: revision}),
    ],
  }),
  Extra: Revisions,
});

const actions = resourceView({
  api: correctiveActionApi,
  texts: 'quality.actions',
  icon: 'clipboard-check-outline',
  fields: {
    kind: kinds.choice(actionKinds, kind => `quality.kinds.${kind}`),
    finding: kinds.inputOnly(kinds.paragraph),
    owner_id: kinds.member,
    due: kinds.day,
    response: kinds.paragraph,
  },
  statuses: actionStatuses,
  summary: (action, words) => ({
    title: action.finding,
    mark:
      action.status !== 'closed' && action.due < words.format.today()
        ? {label: words.t('quality.overdue'), tone: 'danger'}
        : statusMark(action.status, words),
    caption: [words.t(`quality.kinds.${action.kind}`)],
    preview: words.t('quality.ownerAndDue', {
      name: words.nameOf(action.owner_id),
      date: words.format.date(action.due),
    }),
  }),
});

const audits = resourceView({
  api: qualityAuditApi,
  texts: 'quality.audits',
  icon: 'clipboard-search-outline',
  fields: {scope: kinds.heading, date: kinds.inputOnly(kinds.day), findings},
  preset: ({format}) => ({date: format.today()}),
  summary: (audit, {t, format}) => ({
    title: audit.scope,
    caption: [
      format.date(audit.date),
      t('quality.findings', {count: audit.findings.length}),
    ],
  }),
});

export const qualityArea: Area = {
  screens: 'Quality',
  views: {documents, actions, audits},
};
