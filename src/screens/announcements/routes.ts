import {announcementApi} from '../../../contract/announcements.ts';
import {screen} from '../../navigation/screen-route';

export const announcementsRoutes = {
  Announcements: screen({
    path: 'announcements',
    load: () => import('./announcements'),
    menu: {group: 'company', icon: 'bullhorn-outline', order: 10},
  }),
  AnnouncementForm: screen({
    path: 'announcements/write',
    load: () => import('./announcement-form'),
    access: announcementApi.create.access,
  }),
  AnnouncementDetail: screen({
    path: 'announcements/:id',
    load: () => import('./announcement-detail'),
  }),
  AnnouncementReaders: screen({
    path: 'announcements/:id/readers',
    load: () => import('./announcement-readers'),
    access: announcementApi.readers.access,
  }),
};
