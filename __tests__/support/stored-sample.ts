import {hash} from 'node:crypto';
import {attachmentApi} from '../../contract/attachments.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {leaveApi} from '../../contract/leave.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {signIn} from './sign-in.ts';
import {assertCountsMatchLists} from './tasks.ts';

/** What the demo's manager sees, in terms that no date changes. */
export async function storedWork(url: string) {
  const manager = await signIn(url, 'manager@demo.example', {
    password: 'demo-password',
  });
  await assertCountsMatchLists(manager);
  const list = async (endpoint, input = {}) =>
    (await manager.call(endpoint, {...input, limit: 500})).items;
  const digest = async (endpoint, id) =>
    hash('md5', await manager.call(endpoint, {id}));
  const lines: string[] = [];
  async function addFiles(owner_type, owner_id) {
    for (const {id, name} of await list(attachmentApi.list, {
      owner_type,
      owner_id,
    })) {
      lines.push(`file ${name} ${await digest(attachmentApi.file, id)}`);
    }
  }
  for (const {id, title, status, due_at} of await list(taskApi.list)) {
    lines.push(`task ${title} ${status} ${due_at}`);
    await addFiles('task', id);
    for (const activity of await list(taskLogApi.activities, {task_id: id})) {
      lines.push(`activity ${activity.body} ${activity.minutes}`);
      await addFiles('activity', activity.id);
    }
  }
  for (const {start, end, days, status} of await list(leaveApi.list)) {
    lines.push(`leave ${start} ${end} ${days} ${status}`);
  }
  for (const {id, period} of await list(payslipApi.list)) {
    lines.push(`payslip ${period} ${await digest(payslipApi.pdf, id)}`);
  }
  return lines;
}

/** Everyone's days entitled, used, pending and remaining, in the sample's two years. */
export async function storedBalances(url: string) {
  const admin = await signIn(url, 'admin@demo.example', {
    password: 'demo-password',
  });
  const lines: string[] = [];
  for (const year of [2026, 2027]) {
    const {items} = await admin.call(leaveBalanceApi.everyone, {year});
    for (const {display_name, balances} of items) {
      for (const {type_names, entitled, used, pending, remaining} of balances) {
        lines.push(
          `${year} ${display_name}, ${type_names.en}: ${entitled} ${used} ${pending} ${remaining}`,
        );
      }
    }
  }
  return lines;
}
