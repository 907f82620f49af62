import {taskFollowerApi} from '../../../contract/tasks-followers.ts';
import {taskLogApi} from '../../../contract/tasks-log.ts';
import {taskTemplateApi} from '../../../contract/tasks-templates.ts';
import {taskApi} from '../../../contract/tasks.ts';
import {edit, heavyRead, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {
  addActivity,
  addSignature,
  correctActivity,
  deleteEntry,
  lockOwnActivity,
} from './activities.service.ts';
import {chooseFollowing, showPeople} from './followers.ts';
import {morningNotices} from './morning-notice.ts';
import {loadQuickDefaults, saveQuickDefaults} from './quick-defaults.ts';
import {taskApproval} from './task-approval.ts';
import {activityFiles, taskFiles} from './task-attachments.ts';
import {exportTasks} from './task-export.ts';
import {taskPage} from './task-lists.ts';
import {
  listActivities,
  listLog,
  listMyTime,
  listRecords,
} from './task-log.queries.ts';
import {followManagers, followProjectOwner} from './follow-changes.ts';
import {lockSeenTask} from './task-rows.ts';
import {changeTask, createTask, showTask} from './tasks.service.ts';
import {listTemplates} from './templates.queries.ts';
import {removeTemplate, saveTemplate} from './templates.service.ts';
import {workReport} from './report/work-report.ts';
import {rebuildTasks} from './rebuild.ts';
import {leaversTasks} from './leavers.ts';

// Each of these writes locks a task and then its parent, so none can deadlock.
const concurrent = {concurrent: true};

export const tasksModule: Module = {
  routes: [
    read(taskApi.list, taskPage),
    read(taskApi.get, showTask),
    heavyRead(taskApi.report, workReport),
    write(taskApi.create, createTask, concurrent),
    edit(taskApi.update, {
      current: (tx, {id}) => lockSeenTask(tx, id),
      save: changeTask,
      // Moves run one at a time, or two could make tasks each other's parent.
      concurrent: changes => changes.parent_id === undefined,
    }),
    heavyRead(taskApi.export, exportTasks),
    read(taskApi.quickDefaults, loadQuickDefaults),
    edit(taskApi.saveQuickDefaults, {
      current: loadQuickDefaults,
      save: saveQuickDefaults,
    }),
    read(taskLogApi.log, listLog),
    read(taskLogApi.records, listRecords),
    read(taskLogApi.activities, listActivities),
    write(taskLogApi.addActivity, addActivity, concurrent),
    edit(taskLogApi.correctActivity, {
      current: lockOwnActivity,
      save: correctActivity,
      ...concurrent,
    }),
    write(taskLogApi.sign, addSignature, concurrent),
    write(taskLogApi.deleteEntry, deleteEntry, concurrent),
    read(taskLogApi.myTime, listMyTime),
    read(taskFollowerApi.people, showPeople),
    write(taskFollowerApi.follow, chooseFollowing, concurrent),
    read(taskTemplateApi.list, listTemplates),
    write(taskTemplateApi.save, saveTemplate),
    write(taskTemplateApi.remove, removeTemplate),
  ],
  jobs: [morningNotices],
  attachmentOwners: {task: taskFiles, activity: activityFiles},
  approvalSubjects: {task: taskApproval},
  membersChanged: followManagers,
  projectHandedOver: followProjectOwner,
  rebuildDerived: rebuildTasks,
  leaving: {tasks: leaversTasks},
};
