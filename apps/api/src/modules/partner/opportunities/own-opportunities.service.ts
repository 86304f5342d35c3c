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
import { and, desc, eq, gt, lte, max } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict, invalid } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import { Database, type Tx } from '../../../database/database';
import { opportunities } from '../../../database/schema/opportunities';
import { DecisionLog } from '../../decisions/decision-log';
import {
  findWaiting,
  SubmissionsService,
} from '../../vetting/submissions.service';
import { ownedBy, type Actor } from '../actor';
import { given } from '../given';
import { OpportunityRecords } from './opportunity-records';

const VENUES_OFFERED = 20;

export const timeZoneOf = ({ lat, lng }: Coordinates) => timeZoneAt(lat, lng);

@Injectable()
export class OwnOpportunitiesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: OpportunityRecords,
    private readonly submissions: SubmissionsService,
    private readonly log: DecisionLog,
  ) {}

  /** By start: the soonest first for what has not ended, and otherwise the latest first. */
  async list(
    { partnerId }: Actor,
    { status, ended, cursor, limit }: PageDto & OwnOpportunitiesQuery,
  ): Promise<Page<OwnOpportunity>> {
    const { id, startAt, endAt } = opportunities;
    const { pastCursor, order } = timeOrder(
      ended === false ? 'oldest' : 'newest',
      [startAt, id],
      cursor,
    );
    const rows = await this.records
      .select(this.db)
      .where(
        and(
          eq(opportunities.partnerId, partnerId),
          status && eq(opportunities.status, status),
          ended === undefined
            ? undefined
            : (ended ? lte : gt)(endAt, this.clock.iso()),
          pastCursor,
        ),
      )
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, (last) => [last.startAt, last.id]);
  }

  async read(staff: Actor, id: string): Promise<OwnOpportunity> {
    return ownedBy(staff, 'opportunity', await this.records.read(this.db, id));
  }

  /** The places of the partner's own opportunities, the last used first. */
  venues({ partnerId }: Actor): Promise<Venue[]> {
    const { address, lat, lng, timeZone, createdAt } = opportunities;
    return this.db.orm
      .select({ address, lat, lng, timeZone })
      .from(opportunities)
      .where(eq(opportunities.partnerId, partnerId))
      .groupBy(address, lat, lng, timeZone)
      .orderBy(desc(max(createdAt)))
      .limit(VENUES_OFFERED);
  }

  async create(
    { partnerId }: Actor,
    input: OpportunityInput,
  ): Promise<OwnOpportunity> {
    const id = randomUUID();
    const content = this.checked({
      ...input,
      capacity: input.capacity ?? null,
      checkInRadiusM: input.checkInRadiusM ?? DEFAULT_CHECK_IN_RADIUS_M,
    });
    await this.db.orm
      .insert(opportunities)
      .values({ ...content, id, partnerId, createdAt: this.clock.iso() });
    return this.records.read(this.db, id);
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<OpportunityInput>,
  ): Promise<OwnOpportunity> {
    return this.db.transaction(async (tx) => {
      await this.submissions.edit(
        tx,
        this.records,
        await this.lockUnstarted(tx, staff, id),
        (latest) => this.checked({ ...latest, ...given(input) }),
        { keepDraft: true },
      );
      return this.records.read(tx, id);
    });
  }

  /** Safe to repeat while it waits. A change to a published one is queued by the edit itself. */
  submit(staff: Actor, id: string): Promise<OwnOpportunity> {
    return this.db.transaction(async (tx) => {
      const subject = await this.lockUnstarted(tx, staff, id);
      if (!subject.live)
        await this.submissions.submit(tx, this.records, subject);
      else if (!(await findWaiting(tx, subject)))
        throw conflict('published', 'This is already published.');
      return this.records.read(tx, id);
    });
  }

  cancel(staff: Actor, id: string): Promise<OwnOpportunity> {
    return this.db.transaction(async (tx) => {
      const subject = await this.lockOpen(tx, staff, id);
      const { title, endAt } = subject.content;
      // It would refuse the check-ins that are still waiting on members' phones.
      if (subject.live && endAt <= this.clock.iso())
        throw conflict('ended', "This has ended, so it can't be cancelled.");
      await this.records.cancel(tx, subject, null);
      await this.log.record(tx, {
        action: 'opportunity_cancelled',
        actorId: staff.id,
        subjectId: id,
        title,
      });
      return this.records.read(tx, id);
    });
  }

  private checked(content: OpportunityContent) {
    const errors = scheduleErrors(content, this.clock.now().getTime());
    if (Object.keys(errors).length > 0) throw invalid(errors);
    return { ...content, timeZone: timeZoneOf(content) };
  }

  private async lockOpen(tx: Tx, staff: Actor, id: string) {
    const subject = ownedBy(
      staff,
      'opportunity',
      await this.records.lock(tx, id),
    );
    if (subject.status === 'cancelled')
      throw conflict('cancelled', 'This opportunity has been cancelled.');
    return subject;
  }

  private async lockUnstarted(tx: Tx, staff: Actor, id: string) {
    const subject = await this.lockOpen(tx, staff, id);
    if (subject.content.startAt <= this.clock.iso())
      throw conflict(
        'started',
        'Its start time has passed, so it stays as it is. Copy it to another date instead.',
      );
    return subject;
  }
}
