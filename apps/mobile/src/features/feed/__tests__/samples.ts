import type {
  FeedEvent,
  FeedOpportunity,
  Friendship,
  Me,
  Person,
} from '@yvo/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import type { MirrorName, MirrorRows } from '@/stores/core/held';
import { stores } from '@/stores/instance';
import { NOTHING_HELD } from '@/sync/core/merge';

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

export const person = (displayName: string): Person => ({
  id: displayName,
  handle: displayName.toLowerCase(),
  displayName,
});

export const me = (values?: Partial<Me>) =>
  ({
    id: 'me',
    handle: 'alex',
    role: 'youth',
    birthYear: 2010,
    socialEnabled: true,
    ...values,
  }) as Me;

export const friendship = (
  name: string,
  values?: Partial<Friendship>,
): Friendship => ({
  id: `with-${name}`,
  status: 'accepted',
  direction: 'sent',
  user: person(name),
  createdAt: fromNow(-DAY_MS),
  ...values,
});

export const interest = (
  name: string,
  title: string,
  minutesAgo: number,
  {
    startsInMs = DAY_MS,
    ...values
  }: Partial<FeedOpportunity> & { startsInMs?: number } = {},
): FeedEvent => ({
  id: `${name}-${title}`,
  type: 'interested',
  user: person(name),
  refId: title,
  createdAt: fromNow(-minutesAgo * MINUTE_MS),
  opportunity: {
    title,
    partnerName: 'Greenway Friends',
    tags: ['outdoors'],
    startAt: fromNow(startsInMs),
    endAt: fromNow(startsInMs + 2 * HOUR_MS),
    timeZone: 'America/Chicago',
    chipValue: 10,
    status: 'published',
    ...values,
  },
});

export const hold = <Name extends MirrorName>(
  name: Name,
  rows: MirrorRows[Name][],
) => stores.mirror.put({ [name]: { ...NOTHING_HELD, rows } });
