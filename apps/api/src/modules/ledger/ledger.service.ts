import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  LIMITS,
  REASONS_BY_FILTER,
  type LedgerEntry,
  type LedgerPage,
  type LedgerQuery,
} from '@yvo/contract';
import { numberField } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import { readCursor } from '../../common/paging';
import { Database, type Queries } from '../../database/database';
import { MAX_INTEGER, isoText } from '../../database/sql-parts';
import { statement } from '../../database/statement';
import { PullService } from '../pull/pull.service';

const MIRRORED_ROWS = LIMITS.pageItems;
const positionField = numberField({ min: 1, max: MAX_INTEGER, whole: true });

// One statement, so that the balance and the rows are of the same moment. One for each filter, so that each plans on its index.
const selectPage = (matches: SQL) =>
  statement<
    { userId: string; upTo: number; limit: number },
    { balance: number; entries: LedgerEntry[] }
  >(
    ({ userId, upTo, limit }) => sql`
      select balance, to_json(array(
        select entry from (
          select id, position, delta, reason, ref_id as "refId", title, target, balance_after as "balanceAfter",
            ${isoText('created_at')} as "createdAt"
          from chip_ledger where user_id = ${userId} and position <= ${upTo} and ${matches}
        ) entry order by position desc limit ${limit}
      )) as entries
      from users where id = ${userId}`,
  );

const SELECT_PAGE = {
  all: selectPage(sql`true`),
  earned: selectPage(sql`reason in ${REASONS_BY_FILTER.earned}`),
  spent: selectPage(sql`reason in ${REASONS_BY_FILTER.spent}`),
};

@Injectable()
export class LedgerService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly pull: PullService,
  ) {}

  onModuleInit(): void {
    this.pull.provide('ledger', (queries, { id }) =>
      this.page(id, { limit: MIRRORED_ROWS }, queries),
    );
  }

  /** Newest first, in commit order. The cursor is the position of the next page's first row. */
  async page(
    userId: string,
    { filter, cursor, limit }: LedgerQuery & { limit: number },
    queries: Queries = this.db,
  ): Promise<LedgerPage> {
    const [upTo] = readCursor(cursor, positionField) ?? [MAX_INTEGER];
    const found = await queries.first(SELECT_PAGE[filter ?? 'all'], {
      userId,
      upTo,
      limit: limit + 1,
    });
    if (!found) throw signedOut();
    return {
      items: found.entries.slice(0, limit),
      nextCursor: found.entries[limit]?.position.toString() ?? null,
      balance: found.balance,
    };
  }
}
