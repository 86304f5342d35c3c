import type { FeedLiveEvents } from './feed';
import type { AppNotification, Inbox } from './notification';
import type { SwipeState } from './opportunity';
import type { CollectionName } from './pull';

export const SOCKET_PATH = '/api/v1/live';

/** Everything that the server sends on the socket, which the app opens with `auth: { token }`. */
export interface LiveEvents extends FeedLiveEvents {
  /** These collections of yours changed: pull them. */
  changed: { collections: CollectionName[] };
  /** You swiped, perhaps on another device. */
  swiped: { states: SwipeState[] };
  /** A published opportunity was edited or cancelled: pull if you hold it. */
  opportunityChanged: { opportunityId: string };
  stock: { rewardId: string; stock: number };
  notification: Inbox & { notification: AppNotification };
  unread: Inbox;
}
