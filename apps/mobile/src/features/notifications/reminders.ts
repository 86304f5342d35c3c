import type { Me, Opportunity } from '@yvo/contract';
import { reminderFor } from '@yvo/rules';
import type { ScheduledMessage } from '@/device/pushGateway';

// iOS keeps 64 scheduled notifications for an app, and drops the rest.
const MOST_SCHEDULED = 50;

/** The reminders that the device should hold, soonest first. `clockOffsetMs` is how far the server is ahead of it. */
export function remindersToSchedule(
  opportunities: readonly Opportunity[],
  me: Pick<Me, 'pushOptIn'>,
  now: number,
  clockOffsetMs: number,
): ScheduledMessage[] {
  if (!me.pushOptIn.event_reminder) return [];
  return opportunities
    .filter(
      ({ mySwipe, status }) => mySwipe === 'interest' && status === 'published',
    )
    .map(reminderFor)
    .filter(({ dueAt }) => dueAt > now)
    .sort((one, other) => one.dueAt - other.dueAt)
    .slice(0, MOST_SCHEDULED)
    .map(({ key, dueAt, ...words }) => ({
      ...words,
      id: key,
      at: dueAt - clockOffsetMs,
    }));
}
