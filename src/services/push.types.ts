import type {Notification} from '../../contract/notifications.ts';
import type {Unsubscribe} from './emitter';

export type OpenHandler = (notification: Notification) => void;

/** The system may stop a closed app as soon as the promise settles. */
export type ReplyHandler = (
  notification: Notification,
  text: string,
) => Promise<void>;

export interface PushChannel {
  /**
   * Starts receiving. Call it once, after the handlers are in place. `reconnect`
   * runs when the system wakes a closed app to keep its connection.
   */
  register(reconnect: () => Promise<void>): void;
  onMessage(handler: (notification: Notification) => void): Unsubscribe;
  onOpen(handler: OpenHandler): Unsubscribe;
  onReply(handler: ReplyHandler): Unsubscribe;
}

/** The notifications of the phone's system or of the browser. */
export interface Alerts {
  /** Passes on what the user does with them. */
  listen(handlers: {
    open: OpenHandler;
    reply: ReplyHandler;
    /** Android's service calls it about once a minute. Timers run until it resolves. */
    reconnect: () => Promise<void>;
  }): void;
  /** Replaces an earlier one about the same record. */
  show(notification: Notification): Promise<void>;
  /** Replaces the organisation's reminders. Each shows at its `created_at`. */
  schedule(orgId: string, reminders: Notification[]): Promise<void>;
  dismiss(subjectId: string): Promise<void>;
  /** For a session's start: asks once where no press is needed for that. */
  start(): Promise<void>;
  /** For a session's end: nothing of it stays on the screen. */
  stop(): Promise<void>;
  isPermitted(): Promise<boolean>;
  /** Resolves to whether they are permitted now. */
  askPermission(): Promise<boolean>;
  /** Only where the connection can be kept while the app is closed. */
  whileClosed?: {
    isOn(): boolean;
    /** Whether the user has answered the offer or used the switch. */
    isDecided(): boolean;
    turn(on: boolean): Promise<void>;
  };
}
