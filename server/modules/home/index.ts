import {homeApi} from '../../../contract/home.ts';
import {edit, read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {readHome} from './home.service.ts';
import {loadQuickActions, saveQuickActions} from './quick-actions.ts';

export const homeModule: Module = {
  routes: [
    read(homeApi.get, readHome),
    edit(homeApi.saveQuickActions, {
      current: async tx => ({
        action_keys: (await loadQuickActions(tx)).map(each => each.action_key),
      }),
      save: saveQuickActions,
    }),
  ],
};
