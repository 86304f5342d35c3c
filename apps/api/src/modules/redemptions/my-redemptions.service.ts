import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Page, Redemption } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { notFound } from '../../common/api-error';
import {
  readTimeCursor,
  timeKey,
  toPage,
  type PageDto,
} from '../../common/paging';
import { Database, type Queries } from '../../database/database';
import { statement, type Placeholders } from '../../database/statement';
import { PullService } from '../pull/pull.service';
import { redemptionColumns, selectOwn } from './redemption-rows';

const MIRRORED_ROWS = 50;

type Position = { userId: string; cursorAt: string; cursorId: string };

const selectOlder = ({
  userId,
  cursorAt,
  cursorId,
}: Placeholders<Position>) => sql`
  select ${redemptionColumns} from redemptions d
  where d.user_id = ${userId} and (d.created_at, d.id) < (${cursorAt}, ${cursorId})`;

const selectPage = statement<Position & { limit: number }, Redemption>(
  (p) =>
    sql`${selectOlder(p)} order by d.created_at desc, d.id desc limit ${p.limit}`,
);

const selectOlderUnused = statement<Position, Redemption>(
  (p) =>
    sql`${selectOlder(p)} and d.status = 'issued' order by d.created_at desc, d.id desc`,
);

@Injectable()
export class MyRedemptionsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly pull: PullService,
  ) {}

  onModuleInit(): void {
    this.pull.provide('redemptions', (queries, { id }) =>
      this.mirrored(queries, id),
    );
  }

  /** Newest first. */
  async page(
    userId: string,
    { cursor, limit }: PageDto,
    queries: Queries = this.db,
  ): Promise<Page<Redemption>> {
    const rows = await queries.all(selectPage, {
      userId,
      ...readTimeCursor(cursor, 'newest'),
      limit: limit + 1,
    });
    return toPage(rows, limit, timeKey);
  }

  async read(userId: string, id: string): Promise<Redemption> {
    const redemption = await this.db.first(selectOwn, { userId, id });
    if (!redemption) throw notFound('reward');
    return redemption;
  }

  /** The first page, led by every older code that is still unused: those must work offline however old they are. */
  private async mirrored(
    queries: Queries,
    userId: string,
  ): Promise<Page<Redemption>> {
    const page = await this.page(userId, { limit: MIRRORED_ROWS }, queries);
    if (page.nextCursor === null) return page;
    const unused = await queries.all(selectOlderUnused, {
      userId,
      ...readTimeCursor(page.nextCursor, 'newest'),
    });
    return { ...page, items: [...unused, ...page.items] };
  }
}
