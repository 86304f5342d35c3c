import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LIMITS, links, type Coordinates, type Tag } from '@yvo/contract';
import { DAY_MS, distanceM } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { cellOf, cellsOf } from '../../database/search-sql';
import { statement } from '../../database/statement';
import { Jobs } from '../jobs/jobs';
import { Notifier } from './notifier';

const PERIOD_MS = 15_000;
const MOST_A_DAY = 3;
const MOST_A_RUN = 200;

interface Fresh extends Coordinates {
  id: string;
  title: string;
  tags: Tag[];
  partnerName: string;
}

const selectFresh = statement<{ now: string; since: string }, Fresh>(
  ({ now, since }) => sql`
    select o.id, o.title, o.tags, o.lat, o.lng, p.name as "partnerName"
    from opportunities o join partners p on p.id = o.partner_id
    where o.status = 'published' and o.published_at > ${since} and o.start_at > ${now}
      and not exists (select from announced_opportunities a where a.opportunity_id = o.id)
    order by o.published_at, o.id limit ${MOST_A_RUN}`,
);

// Two runs that overlapped could each give a member their third notice of the day.
const takeTurn = statement<object>(
  () => sql`select pg_advisory_xact_lock(hashtext('new-opportunities'))`,
);

const claim = statement<{ id: string }>(
  ({ id }) => sql`
    insert into announced_opportunities (opportunity_id) values (${id})
    on conflict do nothing returning opportunity_id`,
);

const selectCandidates = statement<
  { id: string; cells: number[]; tags: Tag[]; since: string },
  Coordinates & { id: string; radiusKm: number }
>(
  (p) => sql`
    select u.id, u.home_lat as lat, u.home_lng as lng, u.radius_km as "radiusKm"
    from users u
    where u.role = 'youth' and u.suspended_at is null and u.interest_tags && ${p.tags}
      and ${cellOf(sql`u.home_lat`, sql`u.home_lng`)} = any(${p.cells})
      and not exists (
        select from swipes s where s.user_id = u.id and s.opportunity_id = ${p.id} and s.removed_at is null)
      and (
        select count(*) from notifications n
        where n.user_id = u.id and n.created_at > ${p.since} and n.type = 'new_opportunity'
      ) < ${MOST_A_DAY}
    order by u.id`,
);

/** Tells members of each newly published opportunity that is in their radius and matches an interest. */
@Injectable()
export class NewOpportunitiesJob implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.jobs.every('new-opportunities', PERIOD_MS, () => this.run());
  }

  async run(): Promise<void> {
    const since = this.clock.iso(-DAY_MS);
    const now = this.clock.iso();
    for (const fresh of await this.db.all(selectFresh, { now, since })) {
      await this.db.transaction((tx) => this.announce(tx, fresh, since));
    }
  }

  private async announce(tx: Tx, fresh: Fresh, since: string): Promise<void> {
    await tx.all(takeTurn, {});
    if (!(await tx.first(claim, fresh))) return;
    const cells = cellsOf({ ...fresh, radiusM: LIMITS.maxRadiusKm * 1000 });
    const candidates = await tx.all(selectCandidates, {
      ...fresh,
      cells,
      since,
    });
    const nearby = candidates.filter(
      (home) => distanceM(home, fresh) <= home.radiusKm * 1000,
    );
    await this.notifier.send(
      tx,
      nearby.map(({ id }) => id),
      {
        type: 'new_opportunity',
        title: `New near you: ${fresh.title}`,
        body: `From ${fresh.partnerName}. It matches your interests.`,
        target: links.opportunity(fresh.id),
      },
    );
  }
}
