import {identityProviderApi} from '../../../contract/identity-providers.ts';
import {screen} from '../../navigation/screen-route';

export const settingsAdminRoutes = {
  AdminIdentityProvider: screen({
    path: 'admin/identity-provider',
    load: () => import('./identity-provider'),
    access: identityProviderApi.get.access,
    menu: {group: 'admin', icon: 'shield-key-outline', order: 85},
  }),
};
