import { sql, type SQL } from 'drizzle-orm';

export interface AuditCheck {
  claim: string;
  /** Selects the `id` of each record that breaks the claim, and a `detail` with no personal data. */
  breaches: SQL;
}

export const AUDIT_CHECKS = {
  balances: {
    claim: 'Every balance is the sum of its ledger rows',
    breaches: sql`
      select u.id, format('member has %s chips from %s rows, but %s rows add up to %s',
        u.balance, u.ledger_length, coalesce(l.length, 0), coalesce(l.total, 0)) as detail
      from users u
      left join (select user_id, sum(delta) as total, count(*) as length from chip_ledger group by user_id) l on l.user_id = u.id
      where (u.balance, u.ledger_length) <> (coalesce(l.total, 0), coalesce(l.length, 0))`,
  },
  runningBalances: {
    claim:
      'Every ledger row follows from the one before, and none is below zero',
    breaches: sql`
      select id, format('ledger row says number %s and balance %s, but is number %s and leaves %s',
        position, balance_after, place, total) as detail
      from (
        select id, position, balance_after, row_number() over history as place, sum(delta) over history as total
        from chip_ledger window history as (partition by user_id order by position rows unbounded preceding)
      ) l where position <> place or balance_after <> total or total < 0`,
  },
  sources: {
    claim: 'Every ledger row has its source',
    breaches: sql`
      select id, format('ledger row of %s has no matching source for %s %s', delta, reason, ref_id) as detail
      from chip_ledger l where not chip_ledger_has_source(l)`,
  },
  postings: {
    claim:
      'Every accepted check-in, redemption and cancellation has its ledger row',
    breaches: sql`
      select id, format('has no %s row in the ledger', reason) as detail
      from (
        select id, user_id, 'checkin' as reason from check_ins where status = 'accepted'
        union all select id, user_id, 'redemption' from redemptions
        union all select id, user_id, 'refund' from redemptions where status = 'cancelled'
      ) due
      where not exists (select from chip_ledger l where l.user_id = due.user_id and l.reason = due.reason and l.ref_id = due.id)`,
  },
  stock: {
    claim: 'Every stock is what was supplied less what was sold',
    breaches: sql`
      select r.id, format('reward has %s in stock, but %s were supplied and %s sold', r.stock, r.supplied, coalesce(d.sold, 0)) as detail
      from rewards r
      left join (select reward_id, count(*) as sold from redemptions where status <> 'cancelled' group by reward_id) d on d.reward_id = r.id
      where r.stock <> r.supplied - coalesce(d.sold, 0)`,
  },
  interest: {
    claim: 'Every interest count is the number of interested members',
    breaches: sql`
      select o.id, format('opportunity counts %s, but %s are interested', o.interest_count, coalesce(s.interested, 0)) as detail
      from opportunities o
      left join (
        select opportunity_id, count(*) as interested from swipes
        where direction = 'interest' and removed_at is null group by opportunity_id
      ) s on s.opportunity_id = o.id
      where o.interest_count <> coalesce(s.interested, 0)`,
  },
} satisfies Record<string, AuditCheck>;

export type AuditCheckName = keyof typeof AUDIT_CHECKS;
