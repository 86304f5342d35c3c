import { links, type NotificationType } from '@yvo/contract';
import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { push } from '@/device/push';
import type { PushMessage } from '@/device/pushGateway';
import { now, useClockOffset } from '@/stores/clock';
import { readCollection, useLoaded, useMe } from '@/stores/mirror';
import { useUnreadCount } from '@/stores/notifications';
import { readOpportunities, watchOpportunities } from '@/stores/opportunities';
import { watchedResults } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { onLive } from '@/sync/live';
import { onRejected } from '@/sync/outbox';
import { markRead } from './markRead';
import { openTarget } from './openTarget';
import { refusalText } from './refusalText';
import { remindersToSchedule } from './reminders';
import { usePushPermission } from './usePushPermission';

// Scheduling waits for a run of swipes to end.
const SCHEDULE_DELAY_MS = 800;

/** A check-in's result lists these itself. */
const TOLD_BY_RESULT = new Set<NotificationType>(['streak', 'milestone']);

// The system may refuse any of these, and the notification centre still has everything.
const attempt = (task: Promise<void>) => void task.catch(() => undefined);

function open({ id, target }: PushMessage) {
  if (readCollection('notifications').some((row) => row.id === id)) {
    void markRead(id);
  }
  openTarget(target);
}

const isOnScreen = ({ target }: PushMessage) =>
  [...watchedResults].some((id) => target === links.checkIn(id));

/** Tells the member of what arrives: notifications, reminders and refusals. Mount it once, at the root. */
export function Arrivals() {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.userId);
  const hasProfile = useMe()?.hasProfile;

  useEffect(() => {
    if (status !== 'starting') attempt(push.register(userId));
  }, [status, userId]);

  return hasProfile ? <ForMember key={userId} /> : null;
}

function ForMember() {
  useEffect(() => {
    const stops = [
      onLive('notification', ({ notification }) => {
        // The device's own schedule has already given this one.
        if (notification.type === 'event_reminder') return;
        if (TOLD_BY_RESULT.has(notification.type) && watchedResults.size > 0)
          return;
        attempt(push.deliver(notification));
      }),
      push.onReceive((message) => {
        if (isOnScreen(message)) return;
        toast.info(message.title, {
          description: message.body,
          onPress: () => open(message),
        });
      }),
      onRejected(({ item, result }) => {
        if (watchedResults.has(item.id)) return;
        const about = readCollection('opportunities').find(
          (row) => 'opportunityId' in item && row.id === item.opportunityId,
        );
        const text = refusalText(item.kind, result.rejectCode, about?.title);
        toast.error(text.title, { description: text.body });
      }),
    ];
    // After this render's other effects: the gateway is then registered, and the screens can be navigated.
    const timer = setTimeout(() => stops.push(push.onOpen(open)));
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, []);

  const unread = useUnreadCount();
  useEffect(() => attempt(push.setBadge(unread)), [unread]);

  const me = useMe();
  const loaded = useLoaded('opportunities');
  const offsetMs = useClockOffset();
  // iOS refuses to schedule without permission, so granting it must schedule again.
  const permission = usePushPermission();
  useEffect(() => {
    if (!me || !loaded) return;
    let rows = readOpportunities();
    const scheduleSoon = () =>
      setTimeout(() => {
        attempt(push.schedule(remindersToSchedule(rows, me, now(), offsetMs)));
      }, SCHEDULE_DELAY_MS);
    let timer = scheduleSoon();
    // Watched outside React, so that a swipe costs no render here.
    const stopWatching = watchOpportunities(() => {
      if (rows === readOpportunities()) return;
      rows = readOpportunities();
      clearTimeout(timer);
      timer = scheduleSoon();
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [me, loaded, offsetMs, permission]);

  return null;
}
