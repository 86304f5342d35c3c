import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  SWIPE_DIRECTIONS,
  type SwipeDirection,
  type SwipeItem,
  type SwipeState,
  type SyncResult,
  type UnswipeItem,
} from '@yvo/contract';
import { choiceField, idField, instantField } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { ActivityAnnouncer } from '../activity/activity-announcer';
import { anyFriendListens, friendIds } from '../activity/friend-ids';
import { LiveUpdates } from '../realtime/live-updates';
import { SyncService, type SyncAnswer } from '../sync/sync.service';

interface Outcome {
  answer: SyncAnswer;
  /** Null when the member may not see the opportunity. */
  total: number | null;
  standing: SwipeDirection | null;
  changed: boolean;
  sourceId: string | null;
  /** With a `sourceId`: the member's `friendIds`. */
  friends: string | null;
}

// Device clocks can differ by five minutes, so only a swipe older than that counts as overtaken.
const applyRun = statement<
  {
    userId: string;
    ids: string[];
    targets: string[];
    directions: (SwipeDirection | null)[];
    times: string[];
    now: string;
  },
  Outcome
>(
  (p) => sql`
    select first_answer as answer, total, standing, changed, event_source as "sourceId",
      case when event_source is not null then ${friendIds(p.userId)} end as friends
    from apply_swipes(${p.userId}, ${p.ids}, ${p.targets}, ${p.directions}, ${p.times}, ${p.now}, interval '5 minutes')`,
);

const lockSwiped = statement<{ userId: string }>(
  (p) => sql`
    select from opportunities
    where id in (select opportunity_id from swipes where user_id = ${p.userId})
    order by id for no key update`,
);

const removeAll = statement<{ userId: string; now: string }>(
  (p) => sql`
    select set_swipe(s.user_id, s.opportunity_id, s.end_at, s, null, ${p.now}, ${p.now})
    from swipes s where s.user_id = ${p.userId} and s.removed_at is null`,
);

@Injectable()
export class SwipesService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sync: SyncService,
    private readonly live: LiveUpdates,
    private readonly announcer: ActivityAnnouncer,
  ) {}

  onModuleInit(): void {
    const unswipe = { opportunityId: idField, createdAt: instantField };
    const swipe = { ...unswipe, direction: choiceField(SWIPE_DIRECTIONS) };
    this.sync.handleRuns<'swipe' | 'unswipe'>(
      { swipe, unswipe },
      (member, items) => this.apply(member.id, items),
    );
  }

  async apply(
    userId: string,
    items: (SwipeItem | UnswipeItem)[],
  ): Promise<SyncResult[]> {
    const outcomes = await this.db.all(applyRun, {
      userId,
      ids: items.map((item) => item.id),
      targets: items.map((item) => item.opportunityId),
      directions: items.map((item) =>
        item.kind === 'swipe' ? item.direction : null,
      ),
      times: items.map((item) => item.createdAt),
      now: this.clock.iso(),
    });

    const states = new Map<string, SwipeState>();
    const results = items.map(({ id, opportunityId }, index): SyncResult => {
      const outcome = outcomes[index];
      if (!outcome) throw signedOut();
      const { answer, total, standing, changed } = outcome;
      if (total === null) return { id, ...answer };
      const swipe = { opportunityId, interestCount: total, mySwipe: standing };
      if (changed) states.set(opportunityId, swipe);
      return { id, ...answer, swipe };
    });

    if (states.size > 0)
      await this.db.announce(() =>
        this.live.send(userId, 'swiped', { states: [...states.values()] }),
      );
    const friends = outcomes.find((outcome) => outcome.friends)?.friends;
    if (anyFriendListens(this.live, friends))
      await this.announcer.announce(
        outcomes.flatMap(({ sourceId }) => sourceId ?? []),
      );
    return results;
  }

  /** For account deletion, with the member locked. */
  async withdrawAll(tx: Tx, userId: string): Promise<void> {
    await tx.all(lockSwiped, { userId });
    await tx.all(removeAll, { userId, now: this.clock.iso() });
  }
}
