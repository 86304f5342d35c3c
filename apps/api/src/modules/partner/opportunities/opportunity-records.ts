import { Injectable } from '@nestjs/common';
import { links, type OwnOpportunity, type VettedContent } from '@yvo/contract';
import { checkInWindow } from '@yvo/rules';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queries, Tx } from '../../../database/database';
import { opportunities, swipes } from '../../../database/schema/opportunities';
import { ClaimsService } from '../../attendance/claims.service';
import type { Message } from '../../notifications/notifier';
import type { Subject } from '../../vetting/vettable';
import { ListingRecords, type TakeDown } from '../listings/listing-records';
import { REMOVAL_KEY, REMOVED_TITLES } from '../listings/removed';

type Content = VettedContent['opportunity'];
export type OpportunityFacts = Omit<OwnOpportunity, keyof Content>;
type Words = Omit<Message, 'type' | 'target'>;

const contentColumns = {
  title: opportunities.title,
  description: opportunities.description,
  tags: opportunities.tags,
  lat: opportunities.lat,
  lng: opportunities.lng,
  address: opportunities.address,
  timeZone: opportunities.timeZone,
  startAt: opportunities.startAt,
  endAt: opportunities.endAt,
  checkInRadiusM: opportunities.checkInRadiusM,
  chipValue: opportunities.chipValue,
  capacity: opportunities.capacity,
  serviceHours: opportunities.serviceHours,
};

function describeMove(before: Content, after: Content): string {
  const differs = (...keys: (keyof Content)[]) =>
    keys.some((key) => before[key] !== after[key]);
  return [
    differs('startAt', 'endAt') && 'time',
    differs('address', 'lat', 'lng') && 'place',
  ]
    .filter(Boolean)
    .join(' and ');
}

const describeSchedule = ({ startAt, endAt, timeZone }: Content) =>
  new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  }).formatRange(new Date(startAt), new Date(endAt));

@Injectable()
export class OpportunityRecords extends ListingRecords<
  'opportunity',
  OpportunityFacts
> {
  readonly kind = 'opportunity';
  readonly table = opportunities;
  readonly link = links.ownOpportunity;

  constructor(private readonly claims: ClaimsService) {
    super();
  }

  store(tx: Tx, id: string, content: Content): Promise<void> {
    return this.update(tx, id, content);
  }

  async publish(
    tx: Tx,
    { id, live, content: before }: Subject<'opportunity'>,
    after: Content,
  ): Promise<void> {
    if (!live)
      return this.update(tx, id, {
        status: 'published',
        publishedAt: this.clock.iso(),
      });
    this.announceChange(tx, id);
    const move = describeMove(before, after);
    if (move)
      await this.tellInterested(tx, id, {
        title: `New ${move}: ${after.title}`,
        body: `It is now ${describeSchedule(after)}, at ${after.address}.`,
      });
  }

  /** Once check-in is open, members may be on their way or have checked in offline, so the terms are fixed. */
  lapsesAt({ live, content }: Subject<'opportunity'>, next: Content): string {
    if (!live) return next.endAt;
    const { opensAt } = checkInWindow(content);
    return new Date(Math.min(opensAt, Date.parse(next.startAt))).toISOString();
  }

  async cancel(tx: Tx, subject: Subject<'opportunity'>): Promise<void> {
    const { id, live, content } = subject;
    await this.close(tx, id, null);
    if (live)
      await this.callOff(tx, subject, {
        title: `Cancelled: ${content.title}`,
        body: `It was set for ${describeSchedule(content)}. We took it off your calendar.`,
      });
  }

  /** The partner and the time are enough for a member to know which one it was. */
  async takeDown(
    tx: Tx,
    subject: Subject<'opportunity'>,
    { reason, partnerName }: TakeDown,
  ): Promise<void> {
    const { id, content } = subject;
    await this.close(tx, id, reason);
    await this.update(tx, id, {
      title: REMOVED_TITLES.opportunity,
      description: '',
      address: '',
      lat: 0,
      lng: 0,
    });
    await this.callOff(tx, subject, {
      title: 'An opportunity was removed',
      body: `A moderator removed the one from ${partnerName}, set for ${describeSchedule(content)}. Please don't go.`,
      onceKey: REMOVAL_KEY + id,
    });
  }

  protected select(queries: Queries) {
    const { status, interestCount, publishedAt } = opportunities;
    return queries.orm
      .select({
        facts: { ...this.factColumns(), status, interestCount, publishedAt },
        live: sql<boolean>`${publishedAt} is not null`,
        content: contentColumns,
        withheld: this.withheldColumn(),
      })
      .from(opportunities);
  }

  private async callOff(
    tx: Tx,
    { id, content }: Subject<'opportunity'>,
    words: Words,
  ): Promise<void> {
    this.announceChange(tx, id);
    await this.claims.lapse(tx, id);
    if (content.endAt > this.clock.iso())
      await this.tellInterested(tx, id, words);
  }

  private async update(
    tx: Tx,
    id: string,
    values: Partial<typeof opportunities.$inferInsert>,
  ): Promise<void> {
    await tx.orm
      .update(opportunities)
      .set(values)
      .where(eq(opportunities.id, id));
  }

  private announceChange(tx: Tx, opportunityId: string): void {
    tx.afterCommit(() =>
      this.live.sendToAll('opportunityChanged', { opportunityId }),
    );
  }

  private async tellInterested(
    tx: Tx,
    id: string,
    words: Words,
  ): Promise<void> {
    const interested = await tx.orm
      .select({ userId: swipes.userId })
      .from(swipes)
      .where(
        and(
          eq(swipes.opportunityId, id),
          eq(swipes.direction, 'interest'),
          isNull(swipes.removedAt),
        ),
      );
    await this.notifier.send(
      tx,
      interested.map(({ userId }) => userId),
      { ...words, type: 'notice', target: links.opportunity(id) },
    );
  }
}
