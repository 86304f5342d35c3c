import type { Friendship, Person } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { statement } from '../../database/statement';
import {
  friendsOf,
  isSocial,
  mayMeet,
  personJson,
} from '../activity/visibility';

interface Viewing {
  viewerId: string;
  now: string;
}

/** Friendships and requests as the viewer sees them. A declined one is gone for who declined, and unchanged for who asked. */
const seenBy = (viewerId: SQL, now: SQL, narrowed = sql`true`) => sql`
  select f.id, case f.status when 'accepted' then 'accepted' else 'pending' end as status,
    case me.id when f.requester_id then 'sent' else 'received' end as direction,
    ${personJson('other')} as "user", f.created_at as "createdAt"
  from users me
    join friendships f on f.requester_id = ${viewerId} or f.addressee_id = ${viewerId}
    join users other on other.id = case when f.requester_id = ${viewerId} then f.addressee_id else f.requester_id end
  where me.id = ${viewerId} and ${narrowed} and case f.status
    when 'accepted' then ${isSocial('me', now)} and ${isSocial('other', now)}
    else (f.status = 'pending' or (f.requester_id = me.id and not f.withdrawn)) and ${mayMeet('me', 'other', now)} end
  order by lower(other.display_name), other.handle`;

export const friendshipsOf = statement<Viewing, Friendship>((p) =>
  seenBy(p.viewerId, p.now),
);

export const friendshipById = statement<Viewing & { id: string }, Friendship>(
  (p) => seenBy(p.viewerId, p.now, sql`f.id = ${p.id}`),
);

export const friendshipWith = statement<
  Viewing & { otherId: string },
  Friendship
>((p) => seenBy(p.viewerId, p.now, sql`other.id = ${p.otherId}`));

const findable = (viewerId: SQL, now: SQL, which: SQL) => sql`
  select other.id, other.handle, other.display_name as "displayName" from users me, users other
  where me.id = ${viewerId} and ${which} and ${mayMeet('me', 'other', now)}`;

export const memberByHandle = statement<Viewing & { handle: string }, Person>(
  (p) => findable(p.viewerId, p.now, sql`other.handle = ${p.handle}`),
);

export const memberById = statement<Viewing & { otherId: string }, Person>(
  (p) => findable(p.viewerId, p.now, sql`other.id = ${p.otherId}`),
);

export const countFriends = statement<Viewing, { count: number }>(
  (p) => sql`select count(*) from ${friendsOf(p.viewerId, p.now)} friend`,
);

export const blockedBy = statement<Viewing, Person>(
  (p) => sql`
    select b.blocked_id as id, b.handle, b.display_name as "displayName"
    from blocks b join users me on me.id = b.blocker_id join users other on other.id = b.blocked_id
    where b.blocker_id = ${p.viewerId} and ${isSocial('me', p.now)} and ${isSocial('other', p.now)}
    order by b.created_at desc, b.blocked_id`,
);
