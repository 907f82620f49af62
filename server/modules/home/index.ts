import {homeApi} from '../../../contract/home.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {readHome} from './home.service.ts';
import {saveQuickActions} from './quick-actions.ts';

export const homeModule: Module = {
  routes: [
    read(homeApi.get, readHome),
    write(homeApi.saveQuickActions, saveQuickActions),
  ],
};
