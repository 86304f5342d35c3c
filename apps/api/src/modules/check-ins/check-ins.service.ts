import { Injectable } from '@nestjs/common';
import {
  links,
  type CheckInItem,
  type ClaimItem,
  type RejectCode,
} from '@yvo/contract';
import {
  DAY_MS,
  isImpossibleTravel,
  MINUTE_MS,
  refusalReason,
} from '@yvo/rules';
import { and, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { users } from '../../database/schema/accounts';
import { checkIns } from '../../database/schema/check-ins';
import { statement } from '../../database/statement';
import { Notifier } from '../notifications/notifier';
import { LiveUpdates } from '../realtime/live-updates';
import { ACCEPTED, rejected, type SyncAnswer } from '../sync/sync.service';
import { selectFacts, type CheckInFacts } from './check-in-facts';
import { CheckInPayout, type Attendance } from './check-in-payout';
import {
  insertCheckIn,
  judgedRow,
  madeAt,
  type Attendee,
  type NewRow,
} from './check-in-row';

// An hour short of 30 days, since the job runs hourly.
const KEEP_POSITION_MS = 30 * DAY_MS - 60 * MINUTE_MS;

const insertRow = statement<NewRow>(
  (p) => sql`${insertCheckIn(p)} on conflict (id) do nothing returning id`,
);

const ID_TAKEN: SyncAnswer = {
  ...rejected('invalid'),
  fields: { id: 'This id is taken. Make a new one.' },
};

@Injectable()
export class CheckInsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly payout: CheckInPayout,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
  ) {}

  /** Decides a check-in or an "I was there", with the member locked. */
  async answer(
    tx: Tx,
    member: Attendee,
    item: CheckInItem | ClaimItem,
  ): Promise<SyncAnswer> {
    const { opportunityId } = item;
    const userId = member.id;
    const facts = await tx.first(selectFacts, {
      userId,
      opportunityId,
      capturedAt: madeAt(item),
    });
    // Unknown and unvetted look the same, and leave no row that could name them.
    if (!facts) return rejected('cancelled');

    const now = this.clock.now();
    const row = judgedRow(member, item, facts, now);
    const { rejectCode } = row;
    if (!(await tx.first(insertRow, row))) return ID_TAKEN;

    if (item.kind === 'checkin' && !rejectCode) {
      await this.flagTravel(tx, item, facts);
      if (facts.claimWaiting) await this.dropClaim(tx, row);
      return { ...ACCEPTED, award: await this.payout.pay(tx, row, facts) };
    }
    tx.afterCommit(() => this.live.changed(userId, 'checkIns'));
    if (!rejectCode) {
      await this.askStaff(tx, opportunityId, facts);
      return ACCEPTED;
    }
    // The member may have left the result screen. A duplicate costs them nothing.
    if (rejectCode !== 'duplicate')
      await this.tellRefusal(tx, row, rejectCode, facts.title);
    return rejected(rejectCode);
  }

  tellRefusal(
    tx: Tx,
    { id, userId, method }: Pick<NewRow, 'id' | 'userId' | 'method'>,
    rejectCode: RejectCode,
    title: string,
  ): Promise<void> {
    return this.notifier.send(tx, userId, {
      type: 'notice',
      title: "A check-in didn't count",
      body: `${title}: ${refusalReason(rejectCode, method)}`,
      target: links.checkIn(id),
    });
  }

  async eraseOldPositions(): Promise<void> {
    await this.db.orm
      .update(checkIns)
      .set({ lat: null, lng: null, accuracyM: null })
      .where(
        and(
          isNotNull(checkIns.lat),
          lte(checkIns.capturedAt, this.clock.iso(-KEEP_POSITION_MS)),
        ),
      );
  }

  private async flagTravel(
    tx: Tx,
    item: CheckInItem,
    { sightings }: CheckInFacts,
  ): Promise<void> {
    const others = sightings.filter((other) => isImpossibleTravel(item, other));
    if (others.length === 0) return;
    await tx.orm
      .update(checkIns)
      .set({ flaggedAt: this.clock.iso(), flagClosedAt: null })
      .where(
        inArray(
          checkIns.id,
          [item, ...others].map(({ id }) => id),
        ),
      );
  }

  /** The position got through after all, so staff have nothing left to confirm. */
  private async dropClaim(
    tx: Tx,
    { userId, opportunityId }: Attendance,
  ): Promise<void> {
    await tx.orm
      .update(checkIns)
      .set({ status: 'rejected', rejectCode: 'duplicate' })
      .where(
        and(
          eq(checkIns.userId, userId),
          eq(checkIns.opportunityId, opportunityId),
          eq(checkIns.status, 'pending'),
        ),
      );
  }

  /** One notice a day for an opportunity, however many members ask. */
  private async askStaff(
    tx: Tx,
    opportunityId: string,
    { partnerId, title }: CheckInFacts,
  ): Promise<void> {
    const staff = await tx.orm
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.partnerId, partnerId), isNull(users.suspendedAt)));
    await this.notifier.send(
      tx,
      staff.map(({ id }) => id),
      {
        type: 'notice',
        title: 'Attendance to confirm',
        body: `A member says they were at ${title}. Confirm or decline it in the check-in list.`,
        target: links.attendance(opportunityId),
        onceKey: `claims:${opportunityId}:${this.clock.iso().slice(0, 10)}`,
      },
    );
  }
}
