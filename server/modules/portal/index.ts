import {surveyActions} from '../../../contract/portal.ts';
import {write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {ideas} from './ideas.ts';
import {portalItems} from './items.ts';
import {answerSurvey, closeSurvey, surveys} from './surveys.ts';
import {rebuildResources} from '../resources/resources.queries.ts';

export const portalModule: Module = {
  routes: [
    ...portalItems.routes,
    ...ideas.routes,
    ...surveys.routes,
    write(surveyActions.answer, answerSurvey),
    write(surveyActions.close, closeSurvey),
  ],
  attachmentOwners: {portal_item: portalItems.attachments},
  rebuildDerived: tx => rebuildResources(tx, [portalItems, ideas, surveys]),
};
