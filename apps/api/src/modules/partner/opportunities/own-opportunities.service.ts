import { Injectable } from '@nestjs/common';
import timeZoneAt from '@photostructure/tz-lookup';
import type {
  Coordinates,
  OpportunityContent,
  OpportunityInput,
  OwnOpportunitiesQuery,
  OwnOpportunity,
  Page,
  Venue,
} from '@yvo/contract';
import { DEFAULT_CHECK_IN_RADIUS_M, scheduleErrors } from '@yvo/rules';
import { and, desc, eq, gt, lte, max, ne } from 'drizzle-orm';
import { conflict, invalid } from '../../../common/api-error';
import { toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import type { Tx } from '../../../database/database';
import { opportunities } from '../../../database/schema/opportunities';
import { DecisionLog } from '../../decisions/decision-log';
import { findWaiting } from '../../vetting/submissions.service';
import type { Subject } from '../../vetting/vettable';
import type { Actor } from '../actor';
import { given } from '../given';
import {
  OwnListingsService,
  type NewRow,
} from '../listings/own-listings.service';
import {
  OpportunityRecords,
  type OpportunityFacts,
} from './opportunity-records';

const VENUES_OFFERED = 20;

export const timeZoneOf = ({ lat, lng }: Coordinates) => timeZoneAt(lat, lng);

@Injectable()
export class OwnOpportunitiesService extends OwnListingsService<
  'opportunity',
  OpportunityFacts,
  OpportunityInput
> {
  protected override readonly startsAsDraft = true;

  constructor(
    protected readonly records: OpportunityRecords,
    private readonly log: DecisionLog,
  ) {
    super();
  }

  /** By start: the soonest first for what has not ended, and otherwise the latest first. */
  override async list(
    { partnerId }: Actor,
    { status, ended, cursor, limit }: PageDto & OwnOpportunitiesQuery,
  ): Promise<Page<OwnOpportunity>> {
    const { id, startAt, endAt } = opportunities;
    const { pastCursor, order } = timeOrder(
      ended === false ? 'oldest' : 'newest',
      [startAt, id],
      cursor,
    );
    const wanted = and(
      eq(opportunities.partnerId, partnerId),
      status && eq(opportunities.status, status),
      ended === undefined
        ? undefined
        : (ended ? lte : gt)(endAt, this.clock.iso()),
      pastCursor,
    );
    const rows = await this.records.find(this.db, wanted, order, limit + 1);
    return toPage(rows, limit, (last) => [last.startAt, last.id]);
  }

  /** The places of the partner's own opportunities, the last used first. One that was taken down has none. */
  venues({ partnerId }: Actor): Promise<Venue[]> {
    const { address, lat, lng, timeZone, createdAt } = opportunities;
    return this.db.orm
      .select({ address, lat, lng, timeZone })
      .from(opportunities)
      .where(and(eq(opportunities.partnerId, partnerId), ne(address, '')))
      .groupBy(address, lat, lng, timeZone)
      .orderBy(desc(max(createdAt)))
      .limit(VENUES_OFFERED);
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<OpportunityInput>,
  ): Promise<OwnOpportunity> {
    return this.change(staff, id, async (tx, subject) => {
      this.requireUnstarted(subject);
      await this.submissions.edit(
        tx,
        this.records,
        subject,
        (latest) => this.checked({ ...latest, ...given(input) }),
        { keepDraft: true },
      );
    });
  }

  /** Safe to repeat while it waits. A change to a published one is queued by the edit itself. */
  submit(staff: Actor, id: string): Promise<OwnOpportunity> {
    return this.change(staff, id, async (tx, subject) => {
      this.requireUnstarted(subject);
      if (!subject.live)
        await this.submissions.submit(tx, this.records, subject);
      else if (!(await findWaiting(tx, subject)))
        throw conflict('published', 'This is already published.');
    });
  }

  cancel(staff: Actor, id: string): Promise<OwnOpportunity> {
    return this.change(staff, id, async (tx, subject) => {
      const { title, endAt } = subject.content;
      // It would refuse the check-ins that are still waiting on members' phones.
      if (subject.live && endAt <= this.clock.iso())
        throw conflict('ended', "This has ended, so it can't be cancelled.");
      await this.records.cancel(tx, subject);
      await this.log.record(tx, {
        action: 'opportunity_cancelled',
        actorId: staff.id,
        subjectId: id,
        title,
      });
    });
  }

  protected async insert(
    tx: Tx,
    row: NewRow,
    input: OpportunityInput,
  ): Promise<void> {
    const content = this.checked({
      ...input,
      capacity: input.capacity ?? null,
      checkInRadiusM: input.checkInRadiusM ?? DEFAULT_CHECK_IN_RADIUS_M,
    });
    await tx.orm.insert(opportunities).values({ ...content, ...row });
  }

  private checked(content: OpportunityContent) {
    const errors = scheduleErrors(content, this.clock.now().getTime());
    if (Object.keys(errors).length > 0) throw invalid(errors);
    return { ...content, timeZone: timeZoneOf(content) };
  }

  private requireUnstarted({ content }: Subject<'opportunity'>): void {
    if (content.startAt <= this.clock.iso())
      throw conflict(
        'started',
        'Its start time has passed, so it stays as it is. Copy it to another date instead.',
      );
  }
}
