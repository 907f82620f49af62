import {serverStatusApi} from '../../../contract/server-status.ts';
import {read, staged} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {diskRoom} from '../../platform/storage/disk-room.ts';
import {warnOfDisk} from './disk-watch.ts';
import {readStatus, sendTestMail} from './server-status.service.ts';

export const serverStatusModule: Module = {
  routes: [
    read(serverStatusApi.get, readStatus),
    staged(serverStatusApi.testMail, sendTestMail),
  ],
  jobs: [
    {
      name: 'watch the disk',
      everyMs: 60_000,
      run: async services =>
        warnOfDisk(services, await diskRoom(services.settings)),
    },
  ],
};
