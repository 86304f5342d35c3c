import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  cursorAfter,
  LIMITS,
  type FeedEvent,
  type FeedReply,
  type Page,
} from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { lt } from 'drizzle-orm';
import { invalid, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readTimeCursor, toPage, type PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { activityEvents } from '../../database/schema/social';
import { toChanges, toEvent, type EventRow } from '../activity/event-rows';
import { Jobs } from '../jobs/jobs';
import type { FeedDto } from './dto/feed.dto';
import {
  feedChangesSince,
  feedPage,
  friendPage,
  positionOfEvent,
} from './feed-queries';
import { readPosition, writePosition, type Position } from './position';

const CATCH_UP_MS = 30 * DAY_MS;
// A day longer, so that no clock or slow transaction lets a catch-up outlive a removal that it needs.
const REMOVALS_KEPT_MS = CATCH_UP_MS + DAY_MS;

/** A reply with no events is one row whose event columns are null. */
const eventsIn = (rows: EventRow[]) => rows.filter(({ id }) => id !== null);

const eventPage = (rows: EventRow[], limit: number) =>
  toPage(eventsIn(rows).map(toEvent), limit, (last) => [cursorAfter(last)]);

@Injectable()
export class FeedService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.every('forget-removed-activity', DAY_MS, () =>
      this.db.orm
        .delete(activityEvents)
        .where(lt(activityEvents.removedAt, this.clock.iso(-REMOVALS_KEPT_MS))),
    );
  }

  async read(viewerId: string, query: FeedDto): Promise<FeedReply> {
    const { after, cursor } = query;
    if (after && cursor)
      throw invalid({ after: 'Use either after or cursor, not both.' });
    return (
      (after && (await this.catchUp(viewerId, after))) ||
      this.page(viewerId, query)
    );
  }

  async ofFriend(
    viewerId: string,
    friendId: string,
    query: PageDto,
  ): Promise<Page<FeedEvent>> {
    const rows = await this.db.all(friendPage, {
      ...this.paging(viewerId, query),
      friendId,
    });
    if (rows.length === 0) throw notFound('friend');
    return eventPage(rows, query.limit);
  }

  private paging(viewerId: string, { cursor, limit }: PageDto) {
    return {
      viewerId,
      now: this.clock.iso(),
      limit: limit + 1,
      ...readTimeCursor(cursor, 'newest'),
    };
  }

  private async page(viewerId: string, query: PageDto): Promise<FeedReply> {
    const paging = this.paging(viewerId, query);
    const rows = await this.db.all(feedPage, paging);
    const [head] = rows;
    if (!head) throw new Error('The page has no position');
    return {
      ...eventPage(rows, query.limit),
      removed: [],
      fresh: query.cursor === undefined,
      position: writePosition(paging.now, head.position),
    };
  }

  /** Undefined when only a fresh load will do. */
  private async catchUp(
    viewerId: string,
    after: string | Position,
  ): Promise<FeedReply | undefined> {
    const lastEventId = typeof after === 'string' ? after : undefined;
    const from =
      typeof after === 'string' ? await this.positionOf(after) : after;
    const now = this.clock.iso();
    if (!from || Date.parse(now) - from.takenAt > CATCH_UP_MS) return undefined;
    const rows = await this.db.all(feedChangesSince, {
      ...from,
      viewerId,
      now,
      lastEventId,
      limit: LIMITS.pageItems + 1,
    });
    const [head] = rows;
    if (!head || head.stale) return undefined;
    return {
      ...toChanges(eventsIn(rows)),
      nextCursor: null,
      fresh: false,
      position: writePosition(now, head.position),
    };
  }

  private async positionOf(eventId: string): Promise<Position | undefined> {
    const event = await this.db.first(positionOfEvent, { eventId });
    return (
      event && readPosition(writePosition(event.createdAt, event.position))
    );
  }
}
