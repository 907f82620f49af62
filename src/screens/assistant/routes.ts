import {screen} from '../../navigation/screen-route';

export const assistantRoutes = {
  Assistant: screen({
    path: 'tasks/assistant',
    load: () => import('./assistant'),
  }),
};
