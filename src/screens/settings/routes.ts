import {deletionApi} from '../../../contract/deletion.ts';
import {screen} from '../../navigation/screen-route';

export const settingsRoutes = {
  Settings: screen({
    path: 'settings',
    load: () => import('./settings'),
    menu: {group: 'app', icon: 'cog-outline'},
  }),
  Sessions: screen({
    path: 'settings/sessions',
    load: () => import('./sessions'),
  }),
  SecondFactor: screen({
    path: 'settings/two-step',
    load: () => import('./second-factor'),
  }),
  ApiTokens: screen({
    path: 'settings/api-tokens',
    load: () => import('./api-tokens'),
  }),
  HelpTopics: screen({
    path: 'settings/help',
    load: () => import('./help-topics'),
  }),
  DeleteAccount: screen({
    path: 'settings/delete-account',
    load: () => import('./delete-account'),
  }),
  DeletionRequests: screen({
    path: 'admin/deletion-requests',
    load: () => import('./deletion-requests'),
    access: deletionApi.list.access,
    menu: {group: 'admin', icon: 'account-remove-outline', order: 80},
  }),
};
