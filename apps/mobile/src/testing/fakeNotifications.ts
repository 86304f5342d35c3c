import type { NotificationRequestInput } from 'expo-notifications';

interface Request extends NotificationRequestInput {
  identifier: string;
}
type Listener = (response: { notification: { request: Request } }) => void;

/** What the phone's own notification service holds. */
export const system = {
  scheduled: new Map<string, Request>(),
  shown: new Map<string, Request>(),
  badge: 0,
  lastOpened: null as Request | null,
  listeners: new Set<Listener>(),
  handle: (_: { request: Request }): unknown => undefined,

  tap(request: Request) {
    system.lastOpened = request;
    for (const listener of system.listeners)
      listener({ notification: { request } });
  },
};

const GRANTED = { granted: true, canAskAgain: true };

/** Stands in for expo-notifications. */
export const fakeNotifications = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  getPermissionsAsync: async () => GRANTED,
  setNotificationChannelAsync: async () => null,
  setNotificationHandler(handler: {
    handleNotification: typeof system.handle;
  }) {
    system.handle = handler.handleNotification;
  },
  async scheduleNotificationAsync(request: Request) {
    const later = request.trigger && 'date' in request.trigger;
    (later ? system.scheduled : system.shown).set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  cancelScheduledNotificationAsync: async (id: string) =>
    system.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  dismissAllNotificationsAsync: async () => system.shown.clear(),
  setBadgeCountAsync: async (count: number) => (system.badge = count),
  getLastNotificationResponse: () =>
    system.lastOpened && { notification: { request: system.lastOpened } },
  clearLastNotificationResponse: () => (system.lastOpened = null),
  addNotificationResponseReceivedListener(listener: Listener) {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
};
