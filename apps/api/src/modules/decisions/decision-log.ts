import { Injectable } from '@nestjs/common';
import type { DecisionAction } from '@yvo/contract';
import { eq } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { decisions } from '../../database/schema/moderation';

export interface DecisionEntry {
  action: DecisionAction;
  /** Null for the operator's command and for a lapse. */
  actorId: string | null;
  /** The person whom it is about. */
  memberId?: string | null;
  /** The opportunity, reward, pathway, partner, redemption, check-in or report. */
  subjectId?: string;
  /** The title of the opportunity, reward or pathway, or the partner's name. Never a person's name or a code. */
  title?: string | null;
  /** The reason that was given. */
  note?: string | null;
}

@Injectable()
export class DecisionLog {
  constructor(private readonly clock: Clock) {}

  /** In the decision's own transaction, so that there is never one without the other. */
  async record(tx: Tx, entry: DecisionEntry): Promise<void> {
    await tx.orm
      .insert(decisions)
      .values({ ...entry, createdAt: this.clock.iso() });
  }

  /** For erasure: a typed reason may name the member. */
  async forgetNotesAbout(tx: Tx, memberId: string): Promise<void> {
    await tx.orm
      .update(decisions)
      .set({ note: null })
      .where(eq(decisions.memberId, memberId));
  }
}
