import { Injectable } from '@nestjs/common';
import { links, type OwnOpportunity, type VettedContent } from '@yvo/contract';
import { checkInWindow } from '@yvo/rules';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import type { Queries, Tx } from '../../../database/database';
import { opportunities, swipes } from '../../../database/schema/opportunities';
import { Notifier } from '../../notifications/notifier';
import { LiveUpdates } from '../../realtime/live-updates';
import { withdraw } from '../../vetting/submissions.service';
import {
  changeOf,
  type Standing,
  type Subject,
  type Vettable,
} from '../../vetting/vettable';

type Content = VettedContent['opportunity'];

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
export class OpportunityRecords implements Vettable<'opportunity'> {
  readonly kind = 'opportunity';
  readonly link = links.ownOpportunity;

  constructor(
    private readonly clock: Clock,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
  ) {}

  select(queries: Queries) {
    return queries.orm
      .select({
        ...contentColumns,
        id: opportunities.id,
        partnerId: opportunities.partnerId,
        status: opportunities.status,
        rejectReason: opportunities.rejectReason,
        version: opportunities.version,
        interestCount: opportunities.interestCount,
        publishedAt: opportunities.publishedAt,
        createdAt: opportunities.createdAt,
        change: changeOf<'opportunity'>(opportunities.id, this.clock.iso()),
      })
      .from(opportunities);
  }

  async read(queries: Queries, id: string): Promise<OwnOpportunity> {
    const [row] = await this.select(queries).where(eq(opportunities.id, id));
    if (!row) throw notFound(this.kind);
    return row;
  }

  async lock(tx: Tx, id: string) {
    const [row] = await tx.orm
      .select({
        id: opportunities.id,
        partnerId: opportunities.partnerId,
        version: opportunities.version,
        live: sql<boolean>`${opportunities.publishedAt} is not null`,
        status: opportunities.status,
        content: contentColumns,
      })
      .from(opportunities)
      .where(eq(opportunities.id, id))
      .for('no key update');
    return row;
  }

  store(tx: Tx, id: string, content: Content): Promise<void> {
    return this.update(tx, id, content);
  }

  mark(tx: Tx, id: string, standing: Standing): Promise<void> {
    return this.update(tx, id, standing);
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

  async cancel(
    tx: Tx,
    { id, live, content }: Subject<'opportunity'>,
    rejectReason: string | null,
  ): Promise<void> {
    await withdraw(tx, id);
    await this.update(tx, id, { status: 'cancelled', rejectReason });
    if (!live) return;
    this.announceChange(tx, id);
    if (content.endAt > this.clock.iso())
      await this.tellInterested(tx, id, {
        title: `Cancelled: ${content.title}`,
        body: `It was set for ${describeSchedule(content)}. We took it off your calendar.`,
      });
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
    words: { title: string; body: string },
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
