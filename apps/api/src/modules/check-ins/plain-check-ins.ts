import { Injectable } from '@nestjs/common';
import type { CheckInItem } from '@yvo/contract';
import { isImpossibleTravel } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { batched } from '../../database/batched';
import { Database } from '../../database/database';
import { isDuplicateKey, isRetryable } from '../../database/errors';
import { lockUnchangedMember } from '../../database/lock-member';
import { statement } from '../../database/statement';
import {
  ACCEPTED,
  insertReceipt,
  type Receipt,
  type SyncAnswer,
} from '../sync/sync.service';
import { readFactsOfEach, type Attempt } from './check-in-facts';
import {
  CheckInPayout,
  isPlainPayment,
  paymentWrites,
  type Payment,
} from './check-in-payout';
import {
  insertCheckIn,
  judgedRow,
  type Attendee,
  type NewRow,
} from './check-in-row';

const storeAndPay = statement<NewRow & Payment & Receipt & { version: string }>(
  (p) => sql`
    with member as (${lockUnchangedMember(p.userId, p.version)}),
    stored as (${insertCheckIn(p)} from member),
    ${paymentWrites(p, sql`from member`)},
    receipt as (${insertReceipt(p)} from member)
    select from member`,
);

/** Most check-ins are accepted and only pay. These take one read and one write, where a transaction takes eight round trips. */
@Injectable()
export class PlainCheckIns {
  private readonly readFacts = batched((attempts: Attempt[]) =>
    readFactsOfEach(this.db, attempts),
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
    const stored = await this.db
      .first(storeAndPay, {
        ...row,
        ...this.payout.payment(row, facts),
        answer: JSON.stringify(answer),
        version: facts.memberVersion,
      })
      .catch((error: unknown) => {
        if (!isDuplicateKey(error) && !isRetryable(error)) throw error;
      });
    if (!stored) return null;
    await this.db.announce(() => this.payout.announce(row, facts));
    return answer;
  }
}
