import {deletionApi} from '../../../contract/deletion.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {
  askForDeletion,
  completeRequest,
  listRequests,
  myRequest,
  withdrawRequest,
} from './deletion.service.ts';

export const deletionModule: Module = {
  routes: [
    read(deletionApi.mine, myRequest),
    write(deletionApi.ask, askForDeletion),
    write(deletionApi.withdraw, withdrawRequest),
    read(deletionApi.list, listRequests),
    write(deletionApi.complete, completeRequest),
  ],
};
