import type { FeedEvent } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { currentEra, currentPosition } from '../../database/schema/social';
import { statement, type Placeholders } from '../../database/statement';
import { eventJson, type EventRow } from '../activity/event-rows';
import { befriendedBy, friendsOf, isShared } from '../activity/visibility';

interface Reading {
  viewerId: string;
  now: string;
  limit: number;
}

interface Paging extends Reading {
  cursorAt: string;
  cursorId: string;
}

/** The newest events of one row of `friendsOf` that lie past the cursor. */
const newestOf = (
  friend: string,
  p: Placeholders<Paging>,
  limit: SQL,
  floor = sql`'-infinity'`,
) => sql`(
  select e.id, e.type, e.ref_id, e.created_at from activity_events e
  where e.user_id = ${sql.raw(friend)}.id and e.removed_at is null and ${isShared('e', friend)}
    and (e.created_at, e.id) < (${p.cursorAt}::timestamptz, ${p.cursorId}::uuid) and e.created_at >= ${floor}
  order by e.created_at desc, e.id desc limit ${limit})`;

const pageJson = (author: string) =>
  sql`coalesce(json_agg(${eventJson('page', author)} order by page.created_at desc, page.id desc), '[]')`;

// A page of n holds events of n friends at most: those whose newest event is newest. Only they are read further,
// and no further back than the last of those events, so the cost follows the friends and not their history.
export const feedPage = statement<
  Paging,
  { position: string; events: FeedEvent[] }
>(
  (p) => sql`
    with leader as materialized (
      select friend.*, newest.created_at as newest_at
      from ${friendsOf(p.viewerId, p.now)} friend cross join lateral ${newestOf('friend', p, sql`1`)} newest
      order by newest.created_at desc, newest.id desc limit ${p.limit}),
    floor as (select case when count(*) = ${p.limit} then min(newest_at) else '-infinity' end as at from leader),
    page as (
      select e.*, leader.id as author_id
      from leader cross join lateral ${newestOf('leader', p, p.limit, sql`(select at from floor)`)} e
      order by e.created_at desc, e.id desc limit ${p.limit})
    select ${currentPosition} as position, ${pageJson('leader')} as events
    from page join leader on leader.id = page.author_id`,
);

/** No row unless the two are friends. */
export const friendPage = statement<
  Paging & { friendId: string },
  { events: FeedEvent[] }
>(
  (p) => sql`
    select (select ${pageJson('friend')} from ${newestOf('friend', p, p.limit)} page) as events
    from ${friendsOf(p.viewerId, p.now)} friend where friend.id = ${p.friendId}`,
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

export interface Changes {
  position: string;
  /** Listing events cannot bring the caller up to date. */
  stale: boolean;
  rows: EventRow[];
}

export const feedChangesSince = statement<CatchingUp, Changes>((p) => {
  const then = sql`${p.snapshot}::pg_snapshot`;
  // A restore keeps the old cluster's stamps. The upper bound leaves out those that lie in this cluster's future.
  const inRange = (row: string) =>
    sql`${sql.raw(row)}.stamp >= pg_snapshot_xmin(${then}) and ${sql.raw(row)}.stamp < pg_snapshot_xmax(pg_current_snapshot())`;
  const unseen = (row: string) =>
    sql`not pg_visible_in_snapshot(${sql.raw(row)}.stamp, ${then})`;
  const changed = (kind: string) =>
    sql`(select about_id from feed_changes c where c.kind = ${kind} and ${inRange('c')} and ${unseen('c')})`;
  return sql`
    with friend as materialized ${friendsOf(p.viewerId, p.now)},
    last as materialized (select stamp, created_at, id from activity_events where id = ${p.lastEventId} and removed_at is null),
    news as (
      select e.id from friend cross join lateral (
        select e.id from activity_events e left join last on last.stamp = e.stamp
        where e.user_id = friend.id and ${inRange('e')} and ${isShared('e', 'friend')}
          -- What was written together with the last event is split at that event.
          and case when last.id is null then ${unseen('e')}
            else e.removed_at is not null or (e.created_at, e.id) > (last.created_at, last.id) end
        limit ${p.limit}) e
      union all
      select e.id from activity_events e join friend on friend.id = e.user_id
      where e.ref_id = any(array${changed('subject')}) and e.removed_at is null and ${isShared('e', 'friend')}
      limit ${p.limit})
    select ${currentPosition} as position,
      ${currentEra} <> ${p.era}
        or (select count(*) from news) = ${p.limit}
        or exists (select from feed_changes c where c.about_id = ${p.viewerId} and ${inRange('c')} and ${unseen('c')})
        or exists (select from ${befriendedBy(p.viewerId)} befriended where befriended.id = any(array${changed('member')}))
        as stale,
      coalesce((
        select json_agg(json_build_object('event', ${eventJson('e', 'friend')}, 'removed', e.removed_at is not null)
          order by e.created_at desc, e.id desc)
        from activity_events e join friend on friend.id = e.user_id
        where e.id = any(array(select id from news))), '[]') as rows`;
});
