import type {
  NotificationSubject,
  Subject,
} from '../../contract/notifications.ts';
import type {Destination} from './go';

/** The screen that shows each kind of record that a notification or an approval is about. */
const subjectScreens: Record<
  NotificationSubject,
  (id: string, entry?: string) => Destination
> = {
  task: (id, entry) => ['TaskDetail', entry ? {id, entry} : {id}],
  tasks_due: () => ['Tasks'],
  approval: id => ['ApprovalDetail', {id}],
  substitution: () => ['Substitutes'],
  leave: id => ['LeaveDetail', {id}],
  overtime: id => ['OvertimeDetail', {id}],
  vehicle: id => ['VehicleRequestDetail', {id}],
  payslip: id => ['PayslipViewer', {id}],
  payslip_objections: () => ['AdminPayslips'],
  announcement: id => ['AnnouncementDetail', {id}],
  thread: id => ['Thread', {id}],
  idea: id => ['PortalEntry', {tab: 'ideas', id}],
  service_request: id => ['ServiceEntry', {tab: 'requests', id}],
  training: id => ['ServiceEntry', {tab: 'trainings', id}],
  meeting: id => ['ServiceEntry', {tab: 'meetings', id}],
  trainings: () => ['Services', {tab: 'trainings'}],
  meetings: () => ['Services', {tab: 'meetings'}],
  survey: id => ['PortalEntry', {tab: 'surveys', id}],
  inventory_item: id => ['ServiceEntry', {tab: 'inventory', id}],
  corrective_action: id => ['QualityEntry', {tab: 'actions', id}],
  evaluation: id => ['PerformanceEntry', {tab: 'evaluations', id}],
  hand_over: () => ['Tasks'],
  leavers: () => ['AdminLeavers'],
  account: () => ['Sessions'],
  server: () => ['AdminServerStatus'],
  mail: () => ['AdminMailProblems'],
  holidays: () => ['AdminHolidays'],
  deletion_request: () => ['DeletionRequests'],
};

/** The server may be newer than the app, and name a kind that has no screen here. */
export function destinationOf({
  subject_type,
  subject_id,
  entry_id,
}: Subject & {entry_id?: string}): Destination {
  return subject_type in subjectScreens
    ? subjectScreens[subject_type](subject_id, entry_id)
    : ['Notifications'];
}
