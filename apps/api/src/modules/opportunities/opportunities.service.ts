import { Injectable } from '@nestjs/common';
import { TAGS, type Page } from '@yvo/contract';
import { idField, instantField, matchingTags, numberField } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import type { Member } from '../../common/access';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import {
  readCursor,
  readTimeCursor,
  toPage,
  type PageDto,
} from '../../common/paging';
import { Database } from '../../database/database';
import { readAttended, selectPlanned } from './calendar.sql';
import {
  cards,
  CHOSEN,
  readCard,
  type Card,
  type ViewerParams,
} from './card.sql';
import {
  inStack,
  seekerParams,
  tagRank,
  type SeekerParams,
} from './matching.sql';
import { plannedOnce } from '../../database/planned-once';

const matchesField = numberField({ min: 0, max: TAGS.length, whole: true });

const selectStack = plannedOnce<
  SeekerParams & {
    cursorRank: number | null;
    cursorAt: string | null;
    cursorId: string | null;
    limit: number;
  },
  Card
>((p) =>
  cards(p, {
    chosen: sql`
      select ${CHOSEN}, ${tagRank(p)} as rank from opportunities o
      where ${inStack(p)}
        and (${p.cursorRank} is null
          or (${tagRank(p)}, o.start_at, o.id) > (${p.cursorRank}, ${p.cursorAt}, ${p.cursorId}))
      order by rank, o.start_at, o.id limit ${p.limit} + 1`,
    order: sql`chosen.rank, chosen.start_at, chosen.id`,
    unswiped: true,
  }),
);

const selectOne = plannedOnce<ViewerParams & { id: string }, Card>((p) =>
  cards(p, {
    chosen: sql`select ${CHOSEN} from opportunities o where id = ${p.id}`,
  }),
);

@Injectable()
export class OpportunitiesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async discover(
    member: Member,
    { cursor, limit }: PageDto,
  ): Promise<Page<Card>> {
    const [matches, cursorAt = null, cursorId = null] =
      readCursor(cursor, matchesField, instantField, idField) ?? [];
    const rows = await this.db.all(selectStack, {
      ...seekerParams(member, {}, this.clock.iso()),
      cursorRank: matches === undefined ? null : -matches,
      cursorAt,
      cursorId,
      limit,
    });
    return toPage(rows, limit, (card) => {
      const last = readCard(card);
      return [matchingTags(last, member), last.startAt, last.id];
    });
  }

  async read(member: Member, id: string): Promise<Card> {
    const row = await this.db.first(selectOne, { ...this.viewer(member), id });
    if (!row) throw notFound('opportunity');
    return row;
  }

  /** Interests and check-ins that are not over, soonest first. */
  async planned(
    member: Member,
    { cursor, limit }: PageDto,
  ): Promise<Page<Card>> {
    const rows = await this.db.all(selectPlanned, {
      ...this.viewer(member),
      ...readTimeCursor(cursor, 'oldest'),
      limit,
    });
    return toPage(rows, limit, (card) => {
      const { startAt, id } = readCard(card);
      return [startAt, id];
    });
  }

  attended(member: Member, page: PageDto): Promise<Page<Card>> {
    return readAttended(this.db, this.viewer(member), page);
  }

  private viewer({ id }: Member): ViewerParams {
    return { userId: id, now: this.clock.iso() };
  }
}
