import { Injectable, type OnModuleInit } from '@nestjs/common';
import { links, type LedgerReason, type ListingKind } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../../common/clock';
import { Database } from '../../../database/database';
import { takeDowns } from '../../../database/schema/moderation';
import { statement } from '../../../database/statement';
import { Jobs } from '../../jobs/jobs';
import { REMOVAL_KEY, REMOVED_TITLES } from '../../partner/listings/removed';
import { LiveUpdates } from '../../realtime/live-updates';
import { RedemptionsService } from '../../redemptions/redemptions.service';

interface Trail {
  /** Selects what members did with it: `user_id`, the ledger's `ref_id`, and the `target` of notices about it. */
  history(id: SQL): SQL;
  reasons: LedgerReason[];
  title: string;
}

const TRAILS: Record<ListingKind, Trail> = {
  opportunity: {
    history: (id) => sql`
      select user_id, id as ref_id, ${links.checkIn('')} || id as target from check_ins where opportunity_id = ${id}`,
    reasons: ['checkin'],
    title: REMOVED_TITLES.opportunity,
  },
  reward: {
    history: (id) => sql`
      select user_id, id as ref_id, ${links.redemption('')} || id as target from redemptions where reward_id = ${id}`,
    reasons: ['redemption', 'refund'],
    title: REMOVED_TITLES.reward,
  },
  pathway: {
    history: (id) => sql`
      select user_id, m.id as ref_id, ${links.pathway('')} || pathway_id as target
      from milestone_completions join milestones m on m.id = milestone_id where pathway_id = ${id}`,
    reasons: ['milestone'],
    title: REMOVED_TITLES.milestone,
  },
};

const notOwnNotice = sql`not starts_with(coalesce(n.once_key, ''), ${REMOVAL_KEY})`;

// The join implies it, but without it the planner may read every notification.
const amongTargets = sql`n.target = any(array(select target from history))`;

/** A notice about what the member did keeps its heading, which is ours. One that invites them there is deleted. */
function blankCopies(kind: ListingKind) {
  const { history, reasons, title } = TRAILS[kind];
  const body = `A moderator has removed this ${kind}.`;
  return statement<{ id: string }, { userId: string }>(
    ({ id }) => sql`
      with history as (${history(sql`${id}::uuid`)}),
      entries as (
        update chip_ledger l set title = ${title} from history h
        where l.user_id = h.user_id and l.reason in ${reasons} and l.ref_id = h.ref_id and l.title <> ${title}
        returning l.user_id),
      notices as (
        update notifications n set body = ${body} from history h
        where n.user_id = h.user_id and n.target = h.target and n.body <> ${body} and ${notOwnNotice}
          and ${amongTargets}
        returning n.user_id),
      invitations as (
        delete from notifications n
        where ${kind === 'opportunity'} and n.target = ${links.opportunity('')} || ${id}::uuid and ${notOwnNotice}
        returning n.user_id)
      select user_id as "userId" from entries union table notices union table invitations`,
  );
}

const BLANK_COPIES = {
  opportunity: blankCopies('opportunity'),
  reward: blankCopies('reward'),
  pathway: blankCopies('pathway'),
};

/** What follows a take-down in members' own rows. Safe to repeat. */
@Injectable()
export class TakeDownSweep implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly redemptions: RedemptionsService,
    private readonly live: LiveUpdates,
  ) {}

  onModuleInit(): void {
    this.jobs.every('sweep-take-downs', MINUTE_MS, () => this.finish());
  }

  async run(kind: ListingKind, id: string): Promise<void> {
    if (kind === 'reward') await this.redemptions.recall(id);
    await this.db.transaction(async (tx) => {
      const members = await tx.all(BLANK_COPIES[kind], { id });
      tx.afterCommit(() =>
        this.live.changed(
          members.map(({ userId }) => userId),
          'ledger',
          'notifications',
          'inbox',
          'checkIns',
          'serviceRecord',
          'redemptions',
          'progress',
        ),
      );
    });
  }

  /** Once more, a minute on: for a server that stopped halfway, and for a request that read the old words just before. */
  private async finish(): Promise<void> {
    const { subjectId, kind, swept, createdAt } = takeDowns;
    const due = await this.db.orm
      .select({ id: subjectId, kind })
      .from(takeDowns)
      .where(and(eq(swept, false), lte(createdAt, this.clock.iso(-MINUTE_MS))));
    for (const takeDown of due) {
      await this.run(takeDown.kind, takeDown.id);
      await this.db.orm
        .update(takeDowns)
        .set({ swept: true })
        .where(eq(subjectId, takeDown.id));
    }
  }
}
