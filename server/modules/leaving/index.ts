import {leavingApi} from '../../../contract/leaving.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {departures} from './departures.ts';
import {followMembers} from './follow-members.ts';
import {
  listUnsettled,
  previewLeaving,
  recordLeaving,
} from './leaving.service.ts';

export const leavingModule: Module = {
  routes: [
    read(leavingApi.preview, previewLeaving),
    write(leavingApi.record, recordLeaving),
    read(leavingApi.unsettled, listUnsettled),
  ],
  jobs: [departures],
  membersChanged: followMembers,
};
