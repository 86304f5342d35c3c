import type { IsoTime, Page } from './common';

export const MUTABLE_NOTIFICATION_TYPES = [
  'new_opportunity',
  'streak',
  'milestone',
  'event_reminder',
  'friend_request',
  'redemption',
] as const;
export type MutableNotificationType =
  (typeof MUTABLE_NOTIFICATION_TYPES)[number];

export const NOTIFICATION_TYPES = [
  ...MUTABLE_NOTIFICATION_TYPES,
  'notice',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export interface AppNotification {
  id: string;
  type: NotificationType;
  title: string;
  body: string;
  /** A path from `links`. */
  target: string;
  readAt: IsoTime | null;
  createdAt: IsoTime;
}

export interface Inbox {
  unreadCount: number;
}

export interface NotificationPage extends Page<AppNotification>, Inbox {}
