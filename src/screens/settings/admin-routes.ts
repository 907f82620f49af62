import {identityProviderApi} from '../../../contract/identity-providers.ts';
import {mailProblemApi} from '../../../contract/mail.ts';
import {serverStatusApi} from '../../../contract/server-status.ts';
import {screen} from '../../navigation/screen-route';

export const settingsAdminRoutes = {
  AdminIdentityProvider: screen({
    path: 'admin/identity-provider',
    load: () => import('./identity-provider'),
    access: identityProviderApi.get.access,
    menu: {group: 'admin', icon: 'shield-key-outline', order: 85},
  }),
  AdminMailProblems: screen({
    path: 'admin/mail',
    load: () => import('./mail-problems'),
    access: mailProblemApi.list.access,
    menu: {group: 'admin', icon: 'email-alert-outline', order: 87},
  }),
  AdminServerStatus: screen({
    path: 'admin/server-status',
    load: () => import('./server-status'),
    access: serverStatusApi.get.access,
    menu: {group: 'admin', icon: 'server-outline', order: 98},
  }),
};
