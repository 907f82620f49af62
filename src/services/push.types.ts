import type {Notification} from '../../contract/notifications.ts';
import type {Unsubscribe} from './emitter';

export type OpenHandler = (notification: Notification) => void;

/** The system may stop a closed app as soon as the promise settles. */
export type ReplyHandler = (
  notification: Notification,
  text: string,
) => Promise<void>;

export interface PushChannel {
  /** Starts receiving. Call it once, after the handlers are in place. */
  register(): void;
  onMessage(handler: (notification: Notification) => void): Unsubscribe;
  onOpen(handler: OpenHandler): Unsubscribe;
  onReply(handler: ReplyHandler): Unsubscribe;
}

/** The notifications of the phone's system or of the browser. */
export interface Alerts {
  /** Passes on what the user does with them. */
  listen(handlers: {open: OpenHandler; reply: ReplyHandler}): void;
  /** Replaces an earlier one about the same record. */
  show(notification: Notification): Promise<void>;
  dismiss(subjectId: string): Promise<void>;
  /** For a session's start: asks once where no press is needed for that. */
  start(): Promise<void>;
  /** For a session's end: nothing of it stays on the screen. */
  stop(): Promise<void>;
  isPermitted(): Promise<boolean>;
  /** Resolves to whether they are permitted now. */
  askPermission(): Promise<boolean>;
  /** Only where the connection can be kept while the app is closed. */
  whileClosed?: {isOn(): boolean; turn(on: boolean): Promise<void>};
}
