import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Person } from '@yvo/contract';
import { and, eq } from 'drizzle-orm';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { blocks } from '../../database/schema/social';
import { SocialChanges } from '../activity/social-changes';
import { PullService } from '../pull/pull.service';
import { LiveUpdates } from '../realtime/live-updates';
import { blockedBy, friendshipWith, memberById } from './friendship-queries';
import { endPair, lockPair } from './pair';

@Injectable()
export class BlocksService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pull: PullService,
    private readonly live: LiveUpdates,
    private readonly social: SocialChanges,
  ) {}

  onModuleInit(): void {
    this.pull.provide('blocked', (queries, { id }) =>
      queries.all(blockedBy, { viewerId: id, now: this.clock.iso() }),
    );
  }

  /** Only someone whom the member can already see, because the blocked list names them. Safe to repeat. */
  block(userId: string, otherId: string): Promise<Person> {
    return this.db.transaction(async (tx) => {
      await lockPair(tx, userId, otherId);
      const pair = { viewerId: userId, otherId, now: this.clock.iso() };
      const already = (await tx.all(blockedBy, pair)).find(
        ({ id }) => id === otherId,
      );
      if (already) return already;
      const friendship = await tx.first(friendshipWith, pair);
      const other = friendship?.user ?? (await tx.first(memberById, pair));
      if (!other) throw notFound('member');

      await endPair(tx, userId, otherId);
      await tx.orm.insert(blocks).values({
        blockerId: userId,
        blockedId: otherId,
        handle: other.handle,
        displayName: other.displayName,
        createdAt: pair.now,
      });
      if (friendship) await this.social.separate(tx, userId, otherId);
      else tx.afterCommit(() => this.live.changed(userId, 'blocked'));
      return other;
    });
  }

  /** The friendship does not come back. */
  unblock(userId: string, otherId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await tx.orm
        .delete(blocks)
        .where(
          and(eq(blocks.blockerId, userId), eq(blocks.blockedId, otherId)),
        );
      tx.afterCommit(() => this.live.changed(userId, 'blocked'));
    });
  }
}
