import {screen} from '../../navigation/screen-route';

export const settingsRoutes = {
  Settings: screen({
    path: 'settings',
    load: () => import('./settings'),
    menu: {group: 'app', icon: 'cog-outline'},
  }),
};
