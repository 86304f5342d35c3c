import { Inject } from '@nestjs/common';
import type { ListingKind, Retryable, VettedContent } from '@yvo/contract';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { timeKey, toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import { Database, type Tx } from '../../../database/database';
import { isRepeat } from '../../vetting/is-repeat';
import { SubmissionsService } from '../../vetting/submissions.service';
import type { Subject } from '../../vetting/vettable';
import { ownedBy, type Actor } from '../actor';
import type { Facts, ListingRecords } from './listing-records';

export interface NewRow {
  id: string;
  partnerId: string;
  createdAt: string;
}

/** What staff do alike with their opportunities, rewards and pathways. */
export abstract class OwnListingsService<
  Kind extends ListingKind,
  Own extends Facts<Kind>,
  Input extends object,
> {
  protected abstract readonly records: ListingRecords<Kind, Own>;
  /** A new one waits for staff to submit it, instead of going to the queue. */
  protected readonly startsAsDraft: boolean = false;

  @Inject() protected readonly db!: Database;
  @Inject() protected readonly clock!: Clock;
  @Inject() protected readonly submissions!: SubmissionsService;

  protected abstract insert(tx: Tx, row: NewRow, input: Input): Promise<void>;

  /** Newest first. */
  async list({ partnerId }: Actor, { cursor, limit }: PageDto) {
    const { table } = this.records;
    const { pastCursor, order } = timeOrder(
      'newest',
      [table.createdAt, table.id],
      cursor,
    );
    const own = and(eq(table.partnerId, partnerId), pastCursor);
    const rows = await this.records.find(this.db, own, order, limit + 1);
    return toPage(rows, limit, timeKey);
  }

  async read(staff: Actor, id: string) {
    const { kind } = this.records;
    return ownedBy(staff, kind, await this.records.read(this.db, id));
  }

  /** The same id again changes nothing, and gives the record as it stands. */
  create(staff: Actor, input: Input & Retryable) {
    const { records } = this;
    const { partnerId } = staff;
    const { id = randomUUID() } = input;
    return this.db.transaction(async (tx) => {
      if (!(await isRepeat(tx, { id, kind: records.kind, partnerId }))) {
        const createdAt = this.clock.iso();
        await this.insert(tx, { id, partnerId, createdAt }, input);
        if (!this.startsAsDraft)
          await this.submissions.submit(
            tx,
            records,
            await this.lockOpen(tx, staff, id),
          );
      }
      return records.read(tx, id);
    });
  }

  /** Works on a listing under its lock, and gives it as it then stands. */
  protected change(
    staff: Actor,
    id: string,
    work: (tx: Tx, subject: Own & Subject<Kind>) => Promise<void>,
  ): Promise<Own & VettedContent[Kind]> {
    return this.db.transaction(async (tx) => {
      await work(tx, await this.lockOpen(tx, staff, id));
      return this.records.read(tx, id);
    });
  }

  private async lockOpen(tx: Tx, staff: Actor, id: string) {
    const { kind } = this.records;
    const subject = ownedBy(staff, kind, await this.records.lock(tx, id));
    if (subject.status !== 'cancelled') return subject;
    throw conflict(
      'cancelled',
      subject.rejectReason
        ? `A moderator has taken this ${kind} down.`
        : `This ${kind} has been cancelled.`,
    );
  }
}
