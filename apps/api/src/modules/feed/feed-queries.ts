import { sql, type SQL } from 'drizzle-orm';
import { currentEra, currentPosition } from '../../database/schema/social';
import { statement, type Placeholders } from '../../database/statement';
import {
  eventColumns,
  joinSubject,
  type EventRow,
} from '../activity/event-rows';
import { befriendedBy, friendsOf, isShared } from '../activity/visibility';

// Past this many edited opportunities and rewards, a fresh page is less work than looking through their events.
const MOST_SUBJECTS = 500;

interface Reading {
  viewerId: string;
  now: string;
  limit: number;
}

interface Paging extends Reading {
  cursorAt: string;
  cursorId: string;
}

const newestFirst = (event: string) =>
  sql.raw(`order by ${event}.created_at desc, ${event}.id desc`);

/** The newest events that lie past the cursor, of one row of `friendsOf`. It reads the index alone. */
const newestOf = (
  friend: string,
  p: Placeholders<Paging>,
  limit: SQL,
  floor = sql`'-infinity'`,
) => sql`(
  select e.id, e.type, e.ref_id, e.created_at, null as removed_at from activity_events e
  where e.user_id = ${sql.raw(friend)}.id and e.removed_at is null and ${isShared('e', friend)}
    and (e.created_at, e.id) < (${p.cursorAt}::timestamptz, ${p.cursorId}::uuid) and e.created_at >= ${floor}
  ${newestFirst('e')} limit ${limit})`;

// The cost follows the number of friends and never their history. A sample of each friend's newest events,
// a pageful in all, shows who can be on the page and how far back it can reach. Only that much is then read.
export const feedPage = statement<Paging, EventRow & { position: string }>(
  (p) => sql`
    with friend as materialized ${friendsOf(p.viewerId, p.now)},
    sample as materialized (
      select friend.id as friend_id, e.created_at
      from friend cross join lateral ${newestOf('friend', p, sql`(select 1 + ${p.limit} / count(*) from friend)`)} e
      ${newestFirst('e')} limit ${p.limit}),
    reach as materialized (
      select array_agg(friend_id) as friend_ids,
        case when count(*) = ${p.limit} then min(created_at) else '-infinity' end as floor
      from sample)
    select (select ${currentPosition}) as position, ${eventColumns('page', 'author')}
    from reach left join lateral (
      select e.*, friend.id as author_id, friend.handle, friend.display_name
      from friend cross join lateral ${newestOf('friend', p, p.limit, sql`reach.floor`)} e
      where friend.id = any(reach.friend_ids)
      ${newestFirst('e')} limit ${p.limit}) page on true
      cross join lateral (select page.author_id as id, page.handle, page.display_name) author
      ${joinSubject('page')}
    ${newestFirst('page')}`,
);

/** No rows unless the two are friends. */
export const friendPage = statement<Paging & { friendId: string }, EventRow>(
  (p) => sql`
    select ${eventColumns('page', 'friend')}
    from ${friendsOf(p.viewerId, p.now)} friend left join lateral ${newestOf('friend', p, p.limit)} page on true
      ${joinSubject('page')}
    where friend.id = ${p.friendId} ${newestFirst('page')}`,
);

export const positionOfEvent = statement<
  { eventId: string },
  { createdAt: string; position: string }
>(
  ({ eventId }) =>
    sql`select created_at as "createdAt", position from activity_events where id = ${eventId}`,
);

interface CatchingUp extends Reading {
  era: string;
  snapshot: string;
  lastEventId?: string;
}

interface CatchUpHead {
  position: string;
  /** Listing events cannot bring the caller up to date. */
  stale: boolean;
}

export const feedChangesSince = statement<CatchingUp, EventRow & CatchUpHead>(
  (p) => {
    const then = sql`${p.snapshot}::pg_snapshot`;
    // A restore keeps the old cluster's stamps. The upper bound leaves out those that lie in this cluster's future.
    const inRange = (row: string) =>
      sql`${sql.raw(row)}.stamp >= pg_snapshot_xmin(${then}) and ${sql.raw(row)}.stamp < pg_snapshot_xmax(pg_current_snapshot())`;
    const unseen = (row: string) =>
      sql`not pg_visible_in_snapshot(${sql.raw(row)}.stamp, ${then})`;
    const changes = sql`select about_id from feed_changes c where ${inRange('c')} and ${unseen('c')}`;
    return sql`
    with friend as materialized ${friendsOf(p.viewerId, p.now)},
    last as materialized (select stamp, created_at, id from activity_events where id = ${p.lastEventId} and removed_at is null),
    edited as materialized (${changes} and c.kind = 'subject' limit ${MOST_SUBJECTS}),
    news as materialized (
      select e.id from friend cross join lateral (
        select e.id from activity_events e left join last on last.stamp = e.stamp
        where e.user_id = friend.id and ${inRange('e')} and ${isShared('e', 'friend')}
          -- What was written together with the last event is split at that event.
          and case when last.id is null then ${unseen('e')}
            else e.removed_at is not null or (e.created_at, e.id) > (last.created_at, last.id) end
        limit ${p.limit}) e
      union all
      select e.id from edited
        cross join lateral (
          select * from activity_events
          where ref_id = edited.about_id and removed_at is null and (user_id in (select id from friend)) is true offset 0) e
        cross join lateral (select from friend where friend.id = e.user_id and ${isShared('e', 'friend')} limit 1) shared
      limit ${p.limit}),
    head as materialized (
      select ${currentPosition} as position,
        ${currentEra} <> ${p.era}
          or (select count(*) from news) = ${p.limit}
          or (select count(*) from edited) = ${MOST_SUBJECTS}
          or exists (${changes} and c.about_id = ${p.viewerId})
          or exists (select from ${befriendedBy(p.viewerId)} befriended where befriended.id in (${changes} and c.kind = 'member'))
          as stale)
    select head.*, ${eventColumns('e', 'author')}
    from head left join activity_events e on not head.stale and e.id = any(array(select id from news))
      left join lateral (select * from users where id = e.user_id offset 0) author on true
      ${joinSubject('e')}
    ${newestFirst('e')}`;
  },
);
