import {screen} from '../../navigation/screen-route';

export const importRoutes = {
  TaskImport: screen({
    path: 'tasks/import',
    load: () => import('./task-import'),
  }),
};
