import type { Person } from './account';
import type { IsoTime } from './common';

export const FRIENDSHIP_STATUSES = ['pending', 'accepted', 'declined'] as const;
export type FriendshipStatus = (typeof FRIENDSHIP_STATUSES)[number];

/** A friendship or a request, as one of its two members sees it. */
export interface Friendship {
  id: string;
  /** A decline is silent: its sender goes on seeing `pending`. */
  status: FriendshipStatus;
  direction: 'sent' | 'received';
  user: Person;
  createdAt: IsoTime;
}

/** `POST /friendships`, and the query of `GET /members`. */
export interface HandleInput {
  handle: string;
}

/** `POST /blocks`. */
export interface BlockInput {
  userId: string;
}
