import type {Alerts, OpenHandler} from './push.types';

const shown = new Map<string, Notification>();
let onOpen: OpenHandler | undefined;

// Browsers offer notifications only over HTTPS and on localhost.
const isOffered = 'Notification' in window;

const isPermitted = async (): Promise<boolean> =>
  isOffered && Notification.permission === 'granted';

async function dismiss(subjectId: string): Promise<void> {
  shown.get(subjectId)?.close();
  shown.delete(subjectId);
}

export const alerts: Alerts = {
  listen: ({open}) => void (onOpen = open),
  async show(notification) {
    if (!(await isPermitted())) {
      return;
    }
    const {id, subject_id, title, body} = notification;
    await dismiss(subject_id);
    // With one tag, several open tabs show one notification between them.
    const alert = new Notification(title, {
      body,
      tag: id,
      icon: '/icon-192.png',
    });
    alert.onclick = () => {
      window.focus();
      void dismiss(subject_id);
      onOpen?.(notification);
    };
    shown.set(subject_id, alert);
  },
  dismiss,
  // A closed page cannot show a notification.
  schedule: async () => undefined,
  // A browser asks for permission only after a press.
  start: async () => undefined,
  stop: async () => [...shown.keys()].forEach(dismiss),
  isPermitted,
  askPermission: async () =>
    isOffered && (await Notification.requestPermission()) === 'granted',
};
