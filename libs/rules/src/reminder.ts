import { links, type Opportunity } from '@yvo/contract';
import { HOUR_MS, wallClock } from './time';

export const REMINDER_LEAD_MS = 2 * HOUR_MS;

/** The reminder before an opportunity, the same from the server and from the device's own schedule. */
export function reminderFor({
  id,
  title,
  address,
  startAt,
  timeZone,
}: Pick<Opportunity, 'id' | 'title' | 'address' | 'startAt' | 'timeZone'>) {
  const start = Date.parse(startAt);
  const time = wallClock(start, timeZone).toISOString().slice(11, 16);
  return {
    /** Holds the start, so that a moved opportunity is reminded of again. */
    key: `reminder:${id}:${start}`,
    dueAt: start - REMINDER_LEAD_MS,
    title: `${title} starts at ${time}`,
    body: `Check in when you get to ${address}.`,
    target: links.opportunity(id),
  };
}
