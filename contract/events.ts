/** The kinds of data whose change makes open screens fetch again. */
export type Topic =
  | 'absences'
  | 'account'
  | 'announcements'
  | 'api_tokens'
  | 'approvals'
  | 'attachments'
  | 'audit'
  | 'departments'
  | 'holidays'
  | 'leave'
  | 'mail'
  | 'members'
  | 'memberships'
  | 'messages'
  | 'month_end'
  | 'notifications'
  | 'organisation'
  | 'overtime'
  | 'payslips'
  | 'performance'
  | 'portal'
  | 'preferences'
  | 'projects'
  | 'quality'
  | 'quick_actions'
  | 'services'
  | 'sessions'
  | 'task_templates'
  | 'tasks'
  | 'vehicles';

/** The socket event "changed". It carries no data, so it can leak none. */
export interface Change {
  topics: Topic[];
  /** The record concerned, when there is just one. */
  id?: string;
}

/** What a socket sends when it connects. */
export interface SocketAuth {
  token: string;
  org_id: string;
  language?: string;
}

export const socketPath = '/api/socket';
