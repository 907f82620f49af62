import {announcementApi} from '../../../contract/announcements.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {listAnnouncements} from './announcements.queries.ts';
import {
  announcementFiles,
  changeAnnouncement,
  createAnnouncement,
  showAnnouncement,
  withdrawAnnouncement,
  derivedFrom,
} from './announcements.service.ts';
import {spreadDue} from './notices.ts';
import {listReaders, markRead, remindReaders} from './receipts.ts';
import {recomputeColumns} from '../../platform/db/every-row.ts';

export const announcementsModule: Module = {
  routes: [
    read(announcementApi.list, listAnnouncements),
    read(announcementApi.get, showAnnouncement),
    write(announcementApi.create, createAnnouncement),
    edit(announcementApi.update, {
      current: showAnnouncement,
      save: changeAnnouncement,
    }),
    write(announcementApi.withdraw, withdrawAnnouncement),
    write(announcementApi.markRead, markRead, {concurrent: true}),
    read(announcementApi.readers, listReaders),
    write(announcementApi.remind, remindReaders),
  ],
  jobs: [
    {
      name: 'notify of scheduled announcements',
      everyMs: 15_000,
      run: spreadDue,
    },
  ],
  attachmentOwners: {announcement: announcementFiles},
  rebuildDerived: ({db}) => recomputeColumns(db, 'announcements', derivedFrom),
};
