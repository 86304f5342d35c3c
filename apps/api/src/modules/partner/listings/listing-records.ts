import { Inject } from '@nestjs/common';
import type { Change, ListingKind, VettedContent } from '@yvo/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import type { Queries, Tx } from '../../../database/database';
import type { opportunities } from '../../../database/schema/opportunities';
import type { pathways } from '../../../database/schema/pathways';
import type { rewards } from '../../../database/schema/shop';
import { Notifier } from '../../notifications/notifier';
import { LiveUpdates } from '../../realtime/live-updates';
import { withdraw } from '../../vetting/submissions.service';
import {
  changeOf,
  type Standing,
  type Subject,
  type Vettable,
} from '../../vetting/vettable';

type ListingTable = typeof opportunities | typeof rewards | typeof pathways;

/** All of a partner's own record but its content. */
export interface Facts<Kind extends ListingKind> {
  id: string;
  partnerId: string;
  status: string;
  version: number;
  rejectReason: string | null;
  createdAt: string;
  change: Change<VettedContent[Kind]> | null;
}

interface Row<Kind extends ListingKind, Own> {
  facts: Own;
  live: boolean;
  content: VettedContent[Kind];
  /** What a take-down blanked. */
  withheld: Partial<VettedContent[Kind]> | null;
}

interface Selection<Found> {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(rows: number): PromiseLike<Found[]> };
  } & PromiseLike<Found[]>;
}

export interface TakeDown {
  reason: string;
  partnerName: string;
}

const ownOf = <Kind extends ListingKind, Own>(row: Row<Kind, Own>) => ({
  ...row.facts,
  ...row.content,
  ...row.withheld,
});

/** How opportunities, rewards and pathways are all read, locked and marked. */
export abstract class ListingRecords<
  Kind extends ListingKind,
  Own extends Facts<Kind> = Facts<Kind>,
> implements Vettable<Kind> {
  abstract readonly kind: Kind;
  abstract readonly table: ListingTable;
  abstract readonly link: (id: string) => string;

  @Inject() protected readonly clock!: Clock;
  @Inject() protected readonly live!: LiveUpdates;
  @Inject() protected readonly notifier!: Notifier;

  abstract store(
    tx: Tx,
    id: string,
    content: VettedContent[Kind],
  ): Promise<void>;

  abstract publish(
    tx: Tx,
    before: Subject<Kind>,
    content: VettedContent[Kind],
  ): Promise<void>;

  /** Cancels it for good, blanks what the partner wrote, and tells the members who might still act on it. */
  abstract takeDown(
    tx: Tx,
    subject: Subject<Kind>,
    takeDown: TakeDown,
  ): Promise<void>;

  protected abstract select(queries: Queries): Selection<Row<Kind, Own>>;

  async read(queries: Queries, id: string) {
    const [row] = await this.select(queries).where(eq(this.table.id, id));
    if (!row) throw notFound(this.kind);
    return ownOf(row);
  }

  async find(
    queries: Queries,
    where: SQL | undefined,
    order: SQL[],
    rows: number,
  ) {
    const found = this.select(queries).where(where);
    return (await found.orderBy(...order).limit(rows)).map(ownOf);
  }

  async lock(tx: Tx, id: string) {
    const byId = eq(this.table.id, id);
    // A statement that had to wait for the lock still sees other tables as they were before it waited.
    await tx.orm.execute(
      sql`select from ${this.table} where ${byId} for no key update`,
    );
    const [row] = await this.select(tx).where(byId);
    return row && { ...row.facts, live: row.live, content: row.content };
  }

  async mark(
    tx: Tx,
    id: string,
    standing: Omit<Standing, 'status'> & {
      status?: Standing['status'] | 'live' | 'paused' | 'cancelled';
    },
  ): Promise<void> {
    await tx.orm.update(this.table).set(standing).where(eq(this.table.id, id));
  }

  /** A reason is a moderator's. Nothing brings a cancelled listing back. */
  protected async close(
    tx: Tx,
    id: string,
    rejectReason: string | null,
  ): Promise<void> {
    await withdraw(tx, id);
    await this.mark(tx, id, { status: 'cancelled', rejectReason });
  }

  protected factColumns() {
    const { id, partnerId, version, rejectReason, createdAt } = this.table;
    const change = changeOf<Kind>(id, this.clock.iso());
    return { id, partnerId, version, rejectReason, createdAt, change };
  }

  protected withheldColumn() {
    return sql<
      Row<Kind, Own>['withheld']
    >`(select content from take_downs where subject_id = ${this.table.id})`;
  }
}
