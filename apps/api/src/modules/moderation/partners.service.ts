import { Injectable } from '@nestjs/common';
import {
  links,
  type LiveListing,
  type Page,
  type PartnerSummary,
  type PartnerWithStaff,
} from '@yvo/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { timeKey, toPage, type PageDto } from '../../common/paging';
import { timeOrder } from '../../common/time-order';
import { Database, type Queries } from '../../database/database';
import { partners, users } from '../../database/schema/accounts';
import { DecisionLog } from '../decisions/decision-log';
import { Notifier } from '../notifications/notifier';
import { OrganisationRecords } from '../partner/organisation/organisation-records';
import { isRepeat } from '../vetting/is-repeat';
import { notifyStaff } from '../vetting/notify-staff';
import { readLiveListings } from './take-downs/live-listings';

const summaryColumns = {
  id: partners.id,
  name: partners.name,
  verified: partners.verified,
  logoUrl: partners.logoUrl,
};

@Injectable()
export class PartnersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly organisations: OrganisationRecords,
    private readonly notifier: Notifier,
    private readonly log: DecisionLog,
  ) {}

  /** Newest first. `name` matches any part of a name, in any case. */
  async list({
    name = '',
    cursor,
    limit,
  }: PageDto & { name?: string }): Promise<Page<PartnerSummary>> {
    const { createdAt, id } = partners;
    const { pastCursor, order } = timeOrder('newest', [createdAt, id], cursor);
    const rows = await this.db.orm
      .select({ ...summaryColumns, createdAt })
      .from(partners)
      .where(
        and(
          sql`strpos(lower(${partners.name}), lower(${name})) > 0`,
          pastCursor,
        ),
      )
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, timeKey);
  }

  async read(
    id: string,
    queries: Queries = this.db,
  ): Promise<PartnerWithStaff> {
    const [partner] = await queries.orm
      .select(summaryColumns)
      .from(partners)
      .where(eq(partners.id, id));
    if (!partner) throw notFound('partner');
    const staff = await queries.orm
      .select({
        id: users.id,
        contact: sql<string>`${users.authId}`,
        displayName: users.displayName,
      })
      .from(users)
      .where(and(eq(users.partnerId, id), isNotNull(users.authId)))
      .orderBy(users.authId);
    return { ...partner, staff };
  }

  async listings(id: string, page: PageDto): Promise<Page<LiveListing>> {
    await this.organisations.read(this.db, id);
    return readLiveListings(this.db, id, page);
  }

  /** The same id again changes nothing, and gives the partner as it stands. */
  create(
    actorId: string,
    name: string,
    id: string = randomUUID(),
  ): Promise<PartnerWithStaff> {
    return this.db.transaction(async (tx) => {
      if (await isRepeat(tx, { id, kind: 'partner', partnerId: id }))
        return this.read(id, tx);
      await tx.orm
        .insert(partners)
        .values({ id, name, createdAt: this.clock.iso() });
      await this.log.record(tx, {
        action: 'partner_created',
        actorId,
        subjectId: id,
        title: name,
      });
      return this.read(id, tx);
    });
  }

  /** Without it a partner can submit nothing, and nothing of theirs can be approved. What is live stays live. */
  setVerified(
    actorId: string,
    id: string,
    verified: boolean,
  ): Promise<PartnerWithStaff> {
    return this.db.transaction(async (tx) => {
      const [changed] = await tx.orm
        .update(partners)
        .set({ verified })
        .where(and(eq(partners.id, id), eq(partners.verified, !verified)))
        .returning({ title: partners.name });
      if (changed) {
        await this.log.record(tx, {
          ...changed,
          action: verified ? 'partner_verified' : 'partner_unverified',
          actorId,
          subjectId: id,
        });
        await notifyStaff(tx, this.notifier, id, {
          title: `${changed.title} is ${verified ? 'now' : 'no longer'} verified`,
          body: `You ${verified ? 'can' : "can't"} submit opportunities, rewards and pathways.`,
          target: links.partnerConsole,
        });
        this.organisations.announce(tx);
      }
      return this.read(id, tx);
    });
  }
}
