import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {id, nothing, pageOf, paging} from './fields.ts';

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
  'tasks_due',
  'approval',
  'substitution',
  'leave',
  'overtime',
  'vehicle',
  'payslip',
  'payslip_objections',
  'announcement',
  'thread',
  'service_request',
  'training',
  'meeting',
  'trainings',
  'meetings',
  'survey',
  'inventory_item',
  'corrective_action',
  'evaluation',
  'idea',
  'deletion_request',
  'hand_over',
  'leavers',
  'holidays',
  'account',
  'mail',
  'server',
] as const;

export type NotificationSubject = (typeof notificationSubjects)[number];

const channels = z.object({
  in_app: z.boolean(),
  push: z.boolean(),
  email: z.boolean(),
});

export type Channels = z.output<typeof channels>;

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
  /** The entry of a task's log that it is about. */
  entry_id: id.optional(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  created_at: z.string(),
});

/** An inbox row, and the payload of the socket event "push". */
export type Notification = z.output<typeof notification>;

const subject = notification.pick({subject_type: true, subject_id: true});

export type Subject = z.output<typeof subject>;

/** The app's address that opens a notification's record, in whichever organisation. */
export const recordPath = 'open/:org_id/:subject_type/:subject_id';

const preference = channels.extend({type: z.enum(notificationTypes)});

export type Preference = z.output<typeof preference>;

const preferenceChange = preference.partial().required({type: true});

export type PreferenceChange = z.output<typeof preferenceChange>;

export const notificationApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'My inbox in this organisation, latest first',
    access: 'member',
    input: paging,
    reply: pageOf(notification),
    topics: ['notifications', 'account'],
  }),
  unreadSubjects: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'The latest records that I have unread notifications of',
    access: 'member',
    input: nothing,
    reply: pageOf(subject),
    topics: ['notifications'],
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: "Mark one record's notifications as read, or all of mine",
    access: 'member',
    input: z.object({subject_id: id.optional()}),
    reply: nothing,
    topics: ['notifications'],
  }),
  missed: endpoint({
    method: 'GET',
    path: '/me/pushes',
    summary: 'The latest unread pushes after a cursor, in all my organisations',
    access: 'account',
    // The cursor is the id of the last push heard, or an earlier reply's.
    input: z.object({after: id.optional()}),
    reply: z.object({items: z.array(notification), cursor: id}),
    topics: [],
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notification-prefs',
    summary: 'How each type of notification reaches me',
    access: 'account',
    input: nothing,
    reply: pageOf(preference),
    topics: ['preferences'],
  }),
  setPreferences: endpoint({
    method: 'PUT',
    path: '/notification-prefs',
    summary:
      'Set the given channels of the given types; the rest stay as they are',
    access: 'account',
    input: z.object({items: z.array(preferenceChange).max(100)}),
    reply: pageOf(preference),
    topics: ['preferences'],
    labels: {items: {en: 'Preferences', tr: 'Tercihler'}},
  }),
};
