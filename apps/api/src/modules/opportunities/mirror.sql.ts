import type { DiscoverFilter } from '@yvo/contract';
import { CARDS_KEPT_OFFLINE } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import type { Member } from '../../common/access';
import type { Queries } from '../../database/database';
import {
  cards,
  CHOSEN,
  sharingFriends,
  type Card,
  type ViewerParams,
} from './card.sql';
import {
  filterParams,
  inStack,
  liveInArea,
  remoteness,
  seekerParams,
  tagRank,
  throughFilter,
  withWords,
  type AreaParams,
  type FilterParams,
  type SeekerParams,
} from './matching.sql';
import { plannedOnce } from '../../database/planned-once';

/** The most rows that each reason brings into a mirror. */
export const KEPT = {
  interests: 300,
  swipes: 100,
  attended: 60,
  onSoon: 40,
  friends: 60,
  found: 100,
  ended: 30,
  // The device pulls again before it has swiped through the spare ones.
  stack: CARDS_KEPT_OFFLINE + 30,
};

interface Id {
  id: string;
}

export const interests = plannedOnce<{ userId: string; since: string }, Id>(
  (p) => sql`
    select opportunity_id as id from swipes
    where user_id = ${p.userId} and end_at > ${p.since} and removed_at is null and direction = 'interest'
    order by end_at, opportunity_id limit ${KEPT.interests}`,
);

// Undo needs the latest swipes whichever way they went, and the list can reverse a pass.
export const latestSwipes = plannedOnce<ViewerParams, Id>(
  (p) => sql`
    select opportunity_id as id from swipes
    where user_id = ${p.userId} and end_at > ${p.now} and removed_at is null
    order by created_at desc, opportunity_id limit ${KEPT.swipes}`,
);

export const startingBy = plannedOnce<AreaParams & { by: string }, Id>(
  (p) => sql`
    select o.id from opportunities o where o.start_at <= ${p.by} and ${liveInArea(p)}
    order by ${remoteness(p)}, o.id limit ${KEPT.onSoon}`,
);

export const friendsInterests = plannedOnce<ViewerParams, Id>(
  (p) => sql`
    select s.opportunity_id as id from ${sharingFriends(p)} friend
    join swipes s on s.user_id = friend.id and s.end_at > ${p.now} and s.removed_at is null and s.direction = 'interest'
    group by 1 order by max(s.created_at) desc, 1 limit ${KEPT.friends}`,
);

const stack = plannedOnce<SeekerParams & FilterParams, Id>(
  (p) => sql`
    select o.id from opportunities o where ${throughFilter(p)} and ${inStack(p)}
    order by ${tagRank(p)}, o.start_at, o.id limit ${KEPT.stack}`,
);

const found = plannedOnce<SeekerParams & FilterParams, Id>(
  (p) => sql`
    select o.id from opportunities o where ${withWords(p, sql`${throughFilter(p)} and ${liveInArea(p)}`)}
    order by ${tagRank(p)}, o.start_at, o.id limit ${KEPT.found}`,
);

const ended = plannedOnce<SeekerParams & FilterParams & { by: string }, Id>(
  (p) => sql`
    select o.id from opportunities o
    where ${withWords(p, sql`${throughFilter(p)} and ${liveInArea(p)} and o.end_at <= ${p.by}`)}
    order by o.end_at desc, o.id limit ${KEPT.ended}`,
);

export const selectByIds = plannedOnce<ViewerParams & { ids: string[] }, Card>(
  (p) =>
    cards(p, {
      chosen: sql`
      select ${CHOSEN}, place from unnest(${p.ids}) with ordinality as wanted (id, place)
      join opportunities o using (id)`,
      order: sql`chosen.place`,
    }),
);

/** The best cards through a filter. A search also finds what is swiped or under way, as the list shows those. */
export function findMatching(
  queries: Queries,
  member: Member,
  filter: DiscoverFilter,
  now: string,
) {
  const params = {
    ...seekerParams(member, filter, now),
    ...filterParams(filter),
  };
  return queries.all(params.patterns.length > 0 ? found : stack, params);
}

/** What was live at `since` and has ended by `by`, latest first. */
export const findEnded = (
  queries: Queries,
  member: Member,
  filter: DiscoverFilter,
  { since, by }: { since: string; by: string },
) =>
  queries.all(ended, {
    ...seekerParams(member, filter, since),
    ...filterParams(filter),
    by,
  });
