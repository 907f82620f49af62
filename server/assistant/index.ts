import {assistantApi} from '../../contract/assistant.ts';
import {read} from '../http/routes.ts';
import type {Module} from '../module.ts';
import {suggestTask} from './suggest.ts';

export const assistantModule: Module = {
  routes: [read(assistantApi.suggest, suggestTask)],
};
