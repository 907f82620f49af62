import {screen} from '../../navigation/screen-route';

export const filesRoutes = {
  AttachmentViewer: screen({
    path: 'files/:id',
    load: () => import('./attachment-viewer'),
  }),
};
