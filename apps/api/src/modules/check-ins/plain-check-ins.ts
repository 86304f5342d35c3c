import { Injectable } from '@nestjs/common';
import type { CheckInItem } from '@yvo/contract';
import { isImpossibleTravel } from '@yvo/rules';
import { Clock } from '../../common/clock';
import { batched } from '../../database/batched';
import { Database } from '../../database/database';
import { ACCEPTED, type SyncAnswer } from '../sync/sync.service';
import { readFactsOfEach, type Attempt } from './check-in-facts';
import { CheckInPayout, isPlainPayment } from './check-in-payout';
import { judgedRow, type Attendee } from './check-in-row';
import { storeAndPay, type Decided } from './store-and-pay';

/** Most check-ins are accepted and only pay. Those that arrive together share one read and one write, where each transaction takes eight round trips. */
@Injectable()
export class PlainCheckIns {
  private readonly readFacts = batched((attempts: Attempt[]) =>
    readFactsOfEach(this.db, attempts),
  );
  private readonly store = batched((crowd: Decided[]) =>
    storeAndPay(this.db, crowd),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly payout: CheckInPayout,
  ) {}

  /** Null, with nothing changed, for any other check-in, a used id, or a member who did something else meanwhile. */
  async accept(
    member: Attendee,
    item: CheckInItem,
  ): Promise<SyncAnswer | null> {
    const facts = await this.readFacts({
      userId: member.id,
      opportunityId: item.opportunityId,
      capturedAt: item.capturedAt,
    });
    if (!facts || facts.claimWaiting) return null;
    const row = judgedRow(member, item, facts, this.clock.now());
    if (
      row.status !== 'accepted' ||
      !isPlainPayment(row, facts) ||
      facts.sightings.some((other) => isImpossibleTravel(item, other))
    )
      return null;

    const answer = { ...ACCEPTED, award: this.payout.plainAward(row, facts) };
    const stored = await this.store({
      ...row,
      ...this.payout.payment(row, facts),
      answer: JSON.stringify(answer),
      version: facts.memberVersion,
    });
    if (!stored) return null;
    await this.db.announce(() => this.payout.announce(row, facts));
    return answer;
  }
}
