import type { RedeemRequest, Redemption, Reward } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../../database/statement';
import { appendToLedger } from '../ledger/ledger-writer';
import { wasApproved } from '../rewards/rewards.service';
import { redemptionColumns } from './redemption-rows';

interface Attempt extends RedeemRequest {
  userId: string;
  code: string;
  target: string;
  now: string;
}

/** What stood once the locks were held, which explains a missing `sale`. */
interface Outcome {
  balance: number;
  abandoned: boolean;
  reward: Pick<Reward, 'status' | 'stock' | 'cost'> | null;
  sale: Redemption | null;
}

/**
 * A whole redemption as one statement, so that a popular reward is never locked while the network is crossed.
 * It locks the member, then the reward; a row that was waited for is read as it then stands. Triggers move the
 * balance and the stock. No row comes back for an account that was deleted or suspended meanwhile.
 */
export const sell = statement<Attempt, Outcome>(
  (p) => sql`
    with member as (
      select id, balance from users
      where id = ${p.userId} and deleted_at is null and suspended_at is null for no key update
    ), buyer as (
      select id, balance, redemption_was_abandoned(id, ${p.id}) as abandoned from member
    ), offer as (
      select r.id, r.title, r.description, r.status, r.stock, r.cost from buyer, rewards r
      where r.id = ${p.rewardId} and ${wasApproved} for no key update of r
    ), sale as (
      insert into redemptions (id, user_id, reward_id, title, description, cost, code, created_at)
      select ${p.id}, buyer.id, offer.id, title, description, cost, ${p.code}, ${p.now} from buyer, offer
      where not abandoned and status = 'live' and stock > 0 and cost = ${p.cost} and balance >= cost
      on conflict do nothing returning *
    ), charge as (
      ${appendToLedger(sql`select user_id, -cost, 'redemption', id, title, ${p.target}, created_at from sale`)}
    ), news as (
      insert into activity_events (user_id, type, ref_id, source_id, created_at)
      select user_id, 'redeemed', reward_id, id, created_at from sale
    )
    select balance, abandoned,
      (select json_build_object('status', status, 'stock', stock, 'cost', cost) from offer) as reward,
      (select to_json(issued) from (select ${redemptionColumns} from sale d) issued) as sale
    from buyer`,
);
