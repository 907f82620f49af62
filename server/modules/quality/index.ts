import {revisionApi} from '../../../contract/quality.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {correctiveActions} from './actions.ts';
import {qualityAudits} from './audits.ts';
import {
  documents,
  openRevision,
  uploadRevision,
  withdrawRevision,
} from './documents.ts';
import {rebuildResources} from '../resources/resources.queries.ts';
import {leaversActions} from './leavers.ts';

export const qualityModule: Module = {
  routes: [
    ...documents.routes,
    staged(revisionApi.add, uploadRevision),
    write(revisionApi.withdraw, withdrawRevision),
    read(revisionApi.pdf, openRevision),
    ...correctiveActions.routes,
    ...qualityAudits.routes,
  ],
  rebuildDerived: tx =>
    rebuildResources(tx, [documents, correctiveActions, qualityAudits]),
  leaving: {corrective_actions: leaversActions},
};
