import {screen} from '../../navigation/screen-route';

export const qualityRoutes = {
  Quality: screen({
    path: 'quality',
    load: () => import('./quality'),
    menu: {group: 'company', icon: 'certificate-outline', order: 45},
  }),
  QualityForm: screen({
    path: 'quality/:tab/write',
    load: () => import('./quality-form'),
  }),
  QualityEntry: screen({
    path: 'quality/:tab/:id',
    load: () => import('./quality-entry'),
  }),
  QualityRevision: screen({
    path: 'quality/revisions/:id/pdf',
    load: () => import('./quality-revision'),
  }),
};
