import type { Redemption } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { isoText } from '../../database/sql-parts';
import { statement } from '../../database/statement';

/** A `Redemption`, from `redemptions d`. */
export const redemptionColumns = sql`
  d.id, d.reward_id as "rewardId", d.title as "rewardTitle", d.description as "rewardDescription",
  (select p.name from rewards r join partners p on p.id = r.partner_id where r.id = d.reward_id) as "partnerName",
  d.cost, d.code, d.status, ${isoText('d.created_at')} as "createdAt", ${isoText('d.fulfilled_at')} as "fulfilledAt",
  ${isoText('d.cancelled_at')} as "cancelledAt", d.cancel_reason as "cancelReason"`;

export const selectOwn = statement<{ userId: string; id: string }, Redemption>(
  ({ userId, id }) =>
    sql`select ${redemptionColumns} from redemptions d where d.id = ${id} and d.user_id = ${userId}`,
);
