import {
  createHandlers,
  type LocalPushGateway,
  type PushMessage,
  type PushPermission,
} from './pushGateway';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
};

const receivers = createHandlers();
const openers = createHandlers();
const shown = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];
let registered = false;

// Safari on an iPhone has no `Notification` in an ordinary tab.
const permission = async () =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'blocked';

async function deliver(message: PushMessage) {
  if (!registered) return;
  if (!document.hidden) return receivers.tell(message);
  if ((await permission()) !== 'granted') return;
  const notification = new Notification(message.title, {
    body: message.body,
    tag: message.id,
  });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    openers.tell(message);
  };
}

/** A browser can notify only while the page is open, so the schedule is a set of timers. */
export const push: LocalPushGateway = {
  async register(token) {
    registered = token !== null;
    if (registered) return;
    await push.schedule([]);
    for (const notification of shown) notification.close();
  },

  onReceive: receivers.add,
  onOpen: openers.add,
  deliver,

  async schedule(messages) {
    timers.forEach(clearTimeout);
    timers = messages.flatMap((message) => {
      const wait = message.at - Date.now();
      return wait > 0 && wait < LONGEST_TIMER_MS
        ? setTimeout(() => deliver(message).catch(() => undefined), wait)
        : [];
    });
  },

  // A page has no icon of its own to put a count on.
  setBadge: async () => undefined,

  permission,
  askPermission: async () =>
    PERMISSIONS[await Notification.requestPermission()],
};
