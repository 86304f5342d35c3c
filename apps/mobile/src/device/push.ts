import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { createTurns } from '@/lib/inTurn';
import {
  createHandlers,
  type LocalPushGateway,
  type PushMessage,
  type PushPermission,
  type ScheduledMessage,
} from './pushGateway';

const CHANNEL = 'updates';

const inTurn = createTurns();
const receivers = createHandlers();
let recipient: string | null = null;

function messageOf({
  request: { identifier, content },
}: Notifications.Notification): PushMessage | undefined {
  const target = content.data?.target;
  if (content.data?.recipient !== recipient || typeof target !== 'string') {
    return undefined;
  }
  const { title, body } = content;
  return { id: identifier, title: title ?? '', body: body ?? '', target };
}

// In front, the app shows a toast of its own in place of the system's banner.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const message = messageOf(notification);
    if (message) receivers.tell(message);
    return {
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    };
  },
});

const post = (
  { id, title, body, target, at }: PushMessage & { at?: number },
  trigger: Notifications.NotificationTriggerInput,
) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target, recipient, at } },
    trigger,
  });

async function replaceSchedule(messages: readonly ScheduledMessage[]) {
  const missing = new Map(messages.map((message) => [message.id, message]));
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier, content } of scheduled) {
    const wanted = missing.get(identifier);
    if (
      content.data?.recipient === recipient &&
      content.data.at === wanted?.at &&
      content.title === wanted?.title &&
      content.body === wanted?.body
    ) {
      missing.delete(identifier);
    } else {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const message of missing.values()) {
    // iOS rounds the date down to a second, and throws unless that is still ahead.
    if (message.at < Date.now() + 2000) continue;
    await post(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: message.at,
      channelId: CHANNEL,
    });
  }
}

const toPermission = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'blocked';

/** Local notifications only. It never asks for a push token, so no vendor hears of the device. */
export const push: LocalPushGateway = {
  register(token) {
    recipient = token;
    return inTurn(async () => {
      if (token) {
        // Android 13 shows no permission prompt until a channel exists.
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: 'Reminders and updates',
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility:
            Notifications.AndroidNotificationVisibility.PRIVATE,
        });
        return;
      }
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    });
  },

  onReceive: receivers.add,

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      // Otherwise the next listener would be given it again.
      Notifications.clearLastNotificationResponse();
      const message = messageOf(response.notification);
      if (message) handler(message);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  deliver: (message) =>
    inTurn(async () => {
      if (!recipient) return;
      if (AppState.currentState !== 'background') receivers.tell(message);
      else await post(message, { channelId: CHANNEL });
    }),

  schedule: (messages) =>
    inTurn(() => replaceSchedule(recipient ? messages : [])),

  setBadge: (count) =>
    inTurn(async () => void (await Notifications.setBadgeCountAsync(count))),

  permission: async () =>
    toPermission(await Notifications.getPermissionsAsync()),

  askPermission: async () =>
    toPermission(await Notifications.requestPermissionsAsync()),
};
