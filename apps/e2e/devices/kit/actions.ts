import type { Coordinates, SwipeDirection } from '@yvo/contract';
import { countUnread } from '@/stores/core/overlayReads';
import type { Phone } from './phone';

export const swipe = (
  phone: Phone,
  { id }: { id: string },
  direction: SwipeDirection = 'interest',
) => phone.enqueue({ kind: 'swipe', opportunityId: id, direction });

export const unswipe = (phone: Phone, { id }: { id: string }) =>
  phone.enqueue({ kind: 'unswipe', opportunityId: id });

/** Checks in now, at the opportunity's pin unless `at` says otherwise. */
export const checkIn = (
  phone: Phone,
  opportunity: Coordinates & { id: string },
  { lat, lng }: Coordinates = opportunity,
) =>
  phone.enqueue({
    kind: 'checkin',
    opportunityId: opportunity.id,
    lat,
    lng,
    accuracyM: 10,
    capturedAt: new Date(phone.device.stores.clock.now()).toISOString(),
  });

export const markRead = (phone: Phone, ...notificationIds: string[]) =>
  phone.enqueue({ kind: 'read', notificationIds });

/** The number on the bell. */
export const badge = (phone: Phone) =>
  countUnread(
    phone.rows('inbox')[0]?.unreadCount ?? 0,
    phone.rows('notifications'),
    phone.outbox,
  );

/** Every value that `read` takes from now on, without repeats: what a screen would have shown. */
export function history<Value>(phone: Phone, read: () => Value): Value[] {
  const values = [read()];
  const note = () => {
    if (read() !== values.at(-1)) values.push(read());
  };
  phone.device.stores.mirror.store.subscribe(note);
  phone.device.stores.outbox.store.subscribe(note);
  return values;
}
