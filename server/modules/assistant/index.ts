import {assistantApi} from '../../../contract/assistant.ts';
import {read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {suggestTask} from './suggest.ts';

export const assistantModule: Module = {
  routes: [read(assistantApi.suggest, suggestTask)],
};
