import {homeApi} from '../../contract/home.ts';
import {read, write} from '../http/routes.ts';
import type {Module} from '../module.ts';
import {readHome} from './home.service.ts';
import {saveQuickActions} from './quick-actions.ts';

export const homeModule: Module = {
  routes: [
    read(homeApi.get, readHome),
    write(homeApi.saveQuickActions, saveQuickActions),
  ],
};
