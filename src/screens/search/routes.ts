import {screen} from '../../navigation/screen-route';

export const searchRoutes = {
  Search: screen({
    path: 'search',
    load: () => import('./search'),
    everyday: true,
  }),
};
