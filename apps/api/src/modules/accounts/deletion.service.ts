import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Me } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { lockActingMember, lockMember } from '../../database/lock-member';
import { oneTimeCodes, users } from '../../database/schema/accounts';
import { checkIns } from '../../database/schema/check-ins';
import { reports } from '../../database/schema/moderation';
import { notifications } from '../../database/schema/notifications';
import { swipes } from '../../database/schema/opportunities';
import { taskCompletions } from '../../database/schema/pathways';
import { syncReceipts } from '../../database/schema/system';
import { SocialChanges } from '../activity/social-changes';
import { SessionsService } from '../auth/sessions.service';
import { DecisionLog } from '../decisions/decision-log';
import { Jobs } from '../jobs/jobs';
import { RedemptionsService } from '../redemptions/redemptions.service';
import { SwipesService } from '../swipes/swipes.service';
import { readMe } from './read-me';

// Two days short of the promised 30, so that an outage does not break the promise.
const ERASE_AFTER_MS = 28 * DAY_MS;

@Injectable()
export class DeletionService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly sessions: SessionsService,
    private readonly swipes: SwipesService,
    private readonly redemptions: RedemptionsService,
    private readonly social: SocialChanges,
    private readonly decisions: DecisionLog,
  ) {}

  onModuleInit(): void {
    this.jobs.every('erase-accounts', HOUR_MS, () => this.eraseDue());
  }

  /** Hides the member at once. Reports about them stay for moderators until erasure. */
  delete(userId: string): Promise<Me> {
    return this.db.transaction(async (tx) => {
      await lockActingMember(tx, userId);
      await this.redemptions.cancelUnused(tx, userId);
      await this.swipes.withdrawAll(tx, userId);
      const me = await readMe(tx, userId, this.clock.now());
      await tx.orm
        .update(users)
        .set({ deletedAt: this.clock.iso(), authId: null })
        .where(eq(users.id, userId));
      this.sessions.closeDeleted(tx, userId);
      await this.social.hide(tx, userId);
      return me;
    });
  }

  private async eraseDue(): Promise<void> {
    const due = await this.db.orm
      .select({ id: users.id })
      .from(users)
      .where(
        and(
          lt(users.deletedAt, this.clock.iso(-ERASE_AFTER_MS)),
          isNull(users.erasedAt),
        ),
      );
    for (const { id } of due)
      await this.db.transaction((tx) => this.erase(tx, id));
  }

  /** What stays is the ledger and the rows that explain it, under an id that no longer leads to anyone. */
  private async erase(tx: Tx, userId: string): Promise<void> {
    await lockMember(tx, userId);
    await this.social.erase(tx, userId);
    await this.decisions.forgetNotesAbout(tx, userId);
    for (const table of [
      swipes,
      syncReceipts,
      notifications,
      taskCompletions,
    ]) {
      await tx.orm.delete(table).where(eq(table.userId, userId));
    }
    await tx.orm.delete(oneTimeCodes).where(eq(oneTimeCodes.forUserId, userId));
    await tx.orm
      .delete(reports)
      .where(
        or(eq(reports.reporterId, userId), eq(reports.reportedUserId, userId)),
      );
    await tx.orm
      .update(checkIns)
      .set({ lat: null, lng: null, accuracyM: null })
      .where(eq(checkIns.userId, userId));
    await tx.orm
      .update(users)
      .set({
        handle: null,
        displayName: null,
        birthYear: null,
        homeLat: null,
        homeLng: null,
        homeName: null,
        interestTags: [],
        pushOptIn: {},
        goalRewardId: null,
        erasedAt: this.clock.iso(),
      })
      .where(eq(users.id, userId));
  }
}
