import type { LiveListing, Page } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  readTimeCursor,
  timeKey,
  toPage,
  type PageDto,
} from '../../../common/paging';
import type { Queries } from '../../../database/database';
import { statement } from '../../../database/statement';
import { wasApproved } from '../../rewards/rewards.service';

const selectPage = statement<
  { partnerId: string; cursorAt: string; cursorId: string; rows: number },
  LiveListing
>(
  (p) => sql`
    select kind, id, title, description, cost, status = 'paused' as paused, created_at as "createdAt" from (
      select 'reward' as kind, id, title, description, cost, status, created_at
      from rewards r where partner_id = ${p.partnerId} and ${wasApproved}
      union all
      select 'pathway', id, title, description, null, status, created_at
      from pathways where partner_id = ${p.partnerId} and status = 'live') listing
    where (created_at, id) < (${p.cursorAt}, ${p.cursorId})
    order by created_at desc, id desc limit ${p.rows}`,
);

/** A partner's approved rewards and pathways, newest first. */
export async function readLiveListings(
  queries: Queries,
  partnerId: string,
  { cursor, limit }: PageDto,
): Promise<Page<LiveListing>> {
  const rows = await queries.all(selectPage, {
    partnerId,
    ...readTimeCursor(cursor, 'newest'),
    rows: limit + 1,
  });
  return toPage(rows, limit, timeKey);
}
