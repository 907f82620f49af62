import {overtimeApi} from '../../../contract/overtime.ts';
import {setPlainStatus} from '../approvals/plain-requests.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {minutesInYear} from './overtime.queries.ts';
import {
  cancelOvertime,
  listOvertime,
  recordForSeveral,
  recordOvertime,
  showOvertime,
} from './overtime.service.ts';
import {leaversOvertime} from './leavers.ts';

export const overtimeModule: Module = {
  routes: [
    read(overtimeApi.list, listOvertime),
    read(overtimeApi.total, async (context, {year}) => ({
      minutes: await minutesInYear(context, context.caller.id, year),
    })),
    read(overtimeApi.get, showOvertime),
    write(overtimeApi.create, recordOvertime),
    write(overtimeApi.createForSeveral, recordForSeveral),
    write(overtimeApi.cancel, cancelOvertime),
  ],
  approvalSubjects: {
    overtime: {
      lock: (tx, {subject_id}) => tx.lock(`overtime:${subject_id}`),
      settled: (tx, {subject_id, decision}) =>
        setPlainStatus(tx, 'overtime_entries', subject_id, decision),
    },
  },
  leaving: {overtime: leaversOvertime},
};
