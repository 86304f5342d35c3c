import type { Unsubscribe } from './ports';

export interface PushMessage {
  /** A second message with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The screen that opening it shows. */
  target: string;
}

export interface ScheduledMessage extends PushMessage {
  /** By the device's own clock. */
  at: number;
}

export type PushPermission = 'granted' | 'askable' | 'blocked';

export interface PushGateway {
  /**
   * Says whom this device receives for. A message made under another token is
   * never handed on. Null withdraws everything, shown or scheduled.
   */
  register(token: string | null): Promise<void>;
  /** A message arrived while the app is in front. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** The member opened a system notification, perhaps the one that launched the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}

/** The gateway with no vendor behind it: the app itself gives it the messages. */
export interface LocalPushGateway extends PushGateway {
  deliver(message: PushMessage): Promise<void>;
  /** Makes these the only scheduled messages. */
  schedule(messages: readonly ScheduledMessage[]): Promise<void>;
  setBadge(count: number): Promise<void>;
  permission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
}

export function createHandlers() {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    add(handler: (message: PushMessage) => void): Unsubscribe {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: (message: PushMessage) =>
      handlers.forEach((handler) => handler(message)),
  };
}
