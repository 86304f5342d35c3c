import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  ACTIVITY_TYPES,
  type HandleSuggestion,
  type Me,
  type ProfileInput,
  type SettingsInput,
} from '@yvo/contract';
import { birthYearField, coarsen, foldText } from '@yvo/rules';
import { and, eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { conflict, invalid } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readOrRefuse } from '../../common/dto';
import { Database, type Tx } from '../../database/database';
import { violates } from '../../database/errors';
import { lockActingMember } from '../../database/lock-member';
import { users } from '../../database/schema/accounts';
import { rewards } from '../../database/schema/shop';
import { SocialChanges } from '../activity/social-changes';
import { PullService } from '../pull/pull.service';
import { LiveUpdates } from '../realtime/live-updates';
import { readMe } from './read-me';

type UserChanges = Partial<typeof users.$inferInsert>;

const fieldConflict = (code: string, field: string, message: string) =>
  conflict(code, message, { fields: { [field]: message } });

const seenByFriends = ({ handle, displayName, sharing }: Me) =>
  JSON.stringify([handle, displayName, sharing]);

@Injectable()
export class ProfileService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pull: PullService,
    private readonly live: LiveUpdates,
    private readonly social: SocialChanges,
  ) {}

  onModuleInit(): void {
    this.pull.provideFromSignIn('me', async (queries, { id }) => [
      await readMe(queries, id, this.clock.now()),
    ]);
  }

  read(userId: string): Promise<Me> {
    return readMe(this.db, userId, this.clock.now());
  }

  saveProfile(userId: string, profile: ProfileInput): Promise<Me> {
    return this.change(userId, async (_tx, me) => {
      if (me.birthYear === null)
        readOrRefuse(
          'birthYear',
          birthYearField(this.clock.now().getUTCFullYear()),
          profile.birthYear,
        );
      else if (me.birthYear !== profile.birthYear)
        throw fieldConflict(
          'birth_year_locked',
          'birthYear',
          'Only a moderator can change your birth year.',
        );
      // A home area needs no more than this, and a child's front door is never stored.
      const { lat: homeLat, lng: homeLng } = coarsen({
        lat: profile.homeLat,
        lng: profile.homeLng,
      });
      const samePlace = homeLat === me.homeLat && homeLng === me.homeLng;
      return {
        ...profile,
        homeLat,
        homeLng,
        homeName: profile.homeName ?? (samePlace ? me.homeName : null),
      };
    }).catch((error: unknown) => {
      throw violates(error, 'users_handle_unique')
        ? fieldConflict(
            'handle_taken',
            'handle',
            'That handle is taken. Try another.',
          )
        : error;
    });
  }

  saveSettings(
    userId: string,
    { radiusKm, pushOptIn, sharing, goalRewardId }: SettingsInput,
  ): Promise<Me> {
    return this.change(userId, async (tx, me) => {
      if (
        goalRewardId &&
        !(await tx.orm.$count(
          rewards,
          and(eq(rewards.id, goalRewardId), eq(rewards.status, 'live')),
        ))
      ) {
        throw invalid({ goalRewardId: 'That reward is not in the shop.' });
      }
      return {
        radiusKm,
        goalRewardId,
        pushOptIn: { ...me.pushOptIn, ...pushOptIn },
        sharedTypes: ACTIVITY_TYPES.filter(
          (type) => sharing?.[type] ?? me.sharing[type],
        ),
      };
    });
  }

  /** Uses the first name only and always adds random digits, so that a stranger cannot guess the handle from a child's name. */
  async suggestHandle(name: string): Promise<HandleSuggestion> {
    const stem = /[a-z0-9]{1,12}/.exec(foldText(name))?.[0] ?? 'spark';
    // A common name can use up its short numbers. Seven digits still fit beside the longest stem.
    for (let least = 10_000; ; least = Math.min(least * 10, 1_000_000)) {
      const handle = `${stem}_${randomInt(least, least * 10)}`;
      if (!(await this.db.orm.$count(users, eq(users.handle, handle))))
        return { handle };
    }
  }

  private change(
    userId: string,
    decide: (tx: Tx, me: Me) => Promise<UserChanges>,
  ): Promise<Me> {
    return this.db.transaction(async (tx) => {
      await lockActingMember(tx, userId);
      const before = await readMe(tx, userId, this.clock.now());
      await tx.orm
        .update(users)
        .set(await decide(tx, before))
        .where(eq(users.id, userId));
      tx.afterCommit(() => this.live.changed(userId, 'me', 'opportunities'));
      const after = await readMe(tx, userId, this.clock.now());
      if (seenByFriends(after) !== seenByFriends(before))
        await this.social.refresh(tx, userId);
      return after;
    });
  }
}
