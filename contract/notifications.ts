import * as z from 'zod';
import {id} from './fields.ts';

/** The rows of the notification matrix. */
export const notificationTypes = [
  'task',
  'leave',
  'overtime',
  'vehicle',
  'payslip',
  'announcement',
  'message',
  'other',
] as const;

export type NotificationType = (typeof notificationTypes)[number];

/** What tapping a notification opens; `subject_id` is that record's id. */
export const notificationSubjects = [
  'task',
  'approval',
  'substitution',
  'leave',
  'overtime',
  'vehicle',
  'payslip',
  'announcement',
  'thread',
  'service_request',
  'corrective_action',
  'evaluation',
  'idea',
  'deletion_request',
  'holidays',
] as const;

export type NotificationSubject = (typeof notificationSubjects)[number];

export interface Channels {
  in_app: boolean;
  push: boolean;
  email: boolean;
}

export const defaultChannels: Channels = {
  in_app: true,
  push: true,
  email: false,
};

export const notification = z.object({
  id,
  org_id: id,
  type: z.enum(notificationTypes),
  subject_type: z.enum(notificationSubjects),
  subject_id: id,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  created_at: z.string(),
});

/** An inbox row, and the payload of the socket event "push". */
export type Notification = z.output<typeof notification>;
