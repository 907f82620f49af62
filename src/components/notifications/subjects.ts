import type {NotificationSubject} from '../../../contract/notifications.ts';
import type {Destination} from '../../navigation/go';

/** The screen that shows each kind of record that a notification is about. */
export const subjectScreens: Partial<
  Record<NotificationSubject, (id: string) => Destination>
> = {
  task: id => ['TaskDetail', {id}],
  approval: id => ['ApprovalDetail', {id}],
  substitution: () => ['Substitutes'],
  leave: id => ['LeaveDetail', {id}],
  overtime: id => ['OvertimeDetail', {id}],
  vehicle: id => ['VehicleRequestDetail', {id}],
  payslip: id => ['PayslipViewer', {id}],
  announcement: id => ['AnnouncementDetail', {id}],
  thread: id => ['Thread', {id}],
  holidays: () => ['AdminHolidays'],
  deletion_request: () => ['DeletionRequests'],
};
