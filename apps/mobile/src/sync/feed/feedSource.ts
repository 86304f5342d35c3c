import {
  cursorAfter,
  LIMITS,
  type FeedQuery,
  type FeedReply,
} from '@yvo/contract';
import { ApiFailure } from '@/api/failure';
import type { Held, HeldEvent } from '@/stores/core/held';
import type { SavedValue } from '@/stores/core/saved';
import { NOTHING_HELD } from '../core/merge';
import type { Source } from '../core/source';
import { applyChanges, applyInterests } from './applyChanges';

const FIRST_EVENTS = 50;
const KEPT_EVENTS = 200;

/**
 * How many events the Feed screen wants, or 0 when it is not paging. Older pages live in the mirror
 * and come through the worker, so that no catch-up can slip between a page and its arrival.
 */
export const FEED_DEPTH: SavedValue<number> = { key: 'feedDepth', initial: 0 };

type HeldFeed = Held<HeldEvent>;
type Read = (query: FeedQuery) => Promise<FeedReply>;

function applyReply(held: HeldFeed, reply: FeedReply): HeldFeed {
  const { fresh, items, nextCursor, position: version } = reply;
  if (fresh) return { rows: items, revs: [], version, nextCursor };
  const doubtful = held.rows.some((row) => row.unconfirmed);
  const confirmed = doubtful
    ? held.rows.filter((row) => !row.unconfirmed)
    : held.rows;
  return {
    ...held,
    version,
    rows: applyChanges(confirmed, reply, held.nextCursor),
  };
}

function trim(held: HeldFeed): HeldFeed {
  const last = held.rows[KEPT_EVENTS - 1];
  return last && held.rows.length > KEPT_EVENTS
    ? {
        ...held,
        rows: held.rows.slice(0, KEPT_EVENTS),
        nextCursor: cursorAfter(last),
      }
    : held;
}

async function bringUpToDate(
  read: Read,
  held: HeldFeed,
  depth: number,
): Promise<HeldFeed> {
  const reply = await read({
    after: held.version || undefined,
    limit: FIRST_EVENTS,
  });
  let feed = applyReply(held, reply);
  // A fresh load goes as deep as the list that it replaces, so that a reader keeps their place.
  const wanted = Math.max(
    FIRST_EVENTS,
    depth,
    reply.fresh ? held.rows.length : 0,
  );
  while (feed.nextCursor && feed.rows.length < wanted) {
    const missing = Math.max(
      wanted - feed.rows.length,
      LIMITS.defaultPageItems,
    );
    const { items, nextCursor } = await read({
      cursor: feed.nextCursor,
      limit: Math.min(missing, LIMITS.pageItems),
    });
    feed = { ...feed, rows: [...feed.rows, ...items], nextCursor };
  }
  return depth === 0 ? trim(feed) : feed;
}

export const feedSource: Source<'feed'> = {
  name: 'feed',

  async catchUp({ api, stores, signal, held = NOTHING_HELD, me }) {
    if (!me.socialEnabled) return NOTHING_HELD;
    const read: Read = async (params) =>
      (await api.get<FeedReply>('/feed', { params, signal })).data;
    try {
      return await bringUpToDate(read, held, stores.saved.read(FEED_DEPTH));
    } catch (error) {
      if (error instanceof ApiFailure && error.code === 'social_off')
        return NOTHING_HELD;
      throw error;
    }
  },

  listen({ stores: { mirror, clock }, onLive, patch, hint }) {
    onLive('feedChanged', () => hint(['feed']));

    onLive('opportunityChanged', ({ opportunityId }) => {
      if (mirror.rows('feed').some(({ refId }) => refId === opportunityId))
        hint(['feed']);
    });

    onLive('activity', (changes) => {
      const nextCursor = mirror.store.getState().feed?.nextCursor ?? null;
      patch('feed', (rows) => {
        const items = changes.items
          .filter(({ id }) => !rows.some((row) => row.id === id))
          .map((event): HeldEvent => ({ ...event, unconfirmed: true }));
        return applyChanges(rows, { ...changes, items }, nextCursor);
      });
      if (
        ![...changes.items, ...changes.removed].some(
          ({ type }) => type === 'interested',
        )
      )
        return;

      patch('opportunities', (rows) => applyInterests(rows, changes));
      const held = new Set(mirror.rows('opportunities').map(({ id }) => id));
      const missing = changes.items.some(
        (event) =>
          event.type === 'interested' &&
          !held.has(event.refId) &&
          Date.parse(event.opportunity.endAt) > clock.now(),
      );
      if (missing) hint(['opportunities']);
    });
  },
};
