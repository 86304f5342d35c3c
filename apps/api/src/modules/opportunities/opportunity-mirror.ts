import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { DiscoverFilter, Page, PullView } from '@yvo/contract';
import {
  DAY_MS,
  HOUR_MS,
  LATE_ARRIVAL_MS,
  searchArea,
  type Area,
} from '@yvo/rules';
import type { Member } from '../../common/access';
import { Clock } from '../../common/clock';
import type { Queries } from '../../database/database';
import { PullService } from '../pull/pull.service';
import { readAttended } from './calendar.sql';
import { areaParams } from './matching.sql';
import {
  findEnded,
  findMatching,
  friendsInterests,
  interests,
  KEPT,
  latestSwipes,
  selectByIds,
  startingBy,
} from './mirror.sql';

const AROUND_HERE_M = 5000;

/** Fills the `opportunities` collection. A device short of storage drops the tail, so what matters most comes first. */
@Injectable()
export class OpportunityMirror implements OnModuleInit {
  constructor(
    private readonly pull: PullService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.pull.provideJson('opportunities', (queries, member, view) =>
      this.load(queries, member, view),
    );
  }

  private async load(
    queries: Queries,
    member: Member,
    view: PullView,
  ): Promise<Page<string>> {
    const viewer = { userId: member.id, now: this.clock.iso() };
    const wanted = await this.choose(queries, member, view);
    const rows = await queries.all(selectByIds, {
      ...viewer,
      ids: [...wanted],
    });
    const attended = await readAttended(queries, viewer, {
      limit: KEPT.attended,
    });
    return {
      items: [
        ...attended.items.filter(({ id }) => !wanted.has(id)),
        ...rows,
      ].map(({ json }) => json),
      nextCursor: attended.nextCursor,
    };
  }

  private async choose(
    queries: Queries,
    member: Member,
    { filter = {}, openedIds = [], here }: PullView,
  ): Promise<Set<string>> {
    const now = this.clock.iso();
    const viewer = { userId: member.id, now };
    const { text, ...stackFilter } = filter;
    const onAround = (area: Area, withinMs: number) =>
      queries.all(startingBy, {
        ...areaParams(area),
        now,
        by: this.clock.iso(withinMs),
      });
    const matching = (wanted: DiscoverFilter) =>
      findMatching(queries, member, wanted, now);

    const since = this.clock.iso(-LATE_ARRIVAL_MS);

    const reasons = [
      // An interest stays after its end for as long as "I was there" is possible.
      await queries.all(interests, { ...viewer, since }),
      here ? await onAround({ ...here, radiusM: AROUND_HERE_M }, DAY_MS) : [],
      // What is on now has left the stack, but the list and the nearby banner show it.
      await onAround(searchArea(member, filter), HOUR_MS),
      openedIds.map((id) => ({ id })),
      await queries.all(latestSwipes, viewer),
      await matching(stackFilter),
      text ? await matching(filter) : [],
      await queries.all(friendsInterests, viewer),
      // Filters can be cleared with no signal, so the plain stack is held too.
      Object.keys(stackFilter).length > 0 ? await matching({}) : [],
      // "I was there" needs no swipe first, so the list has to offer what has just ended.
      await findEnded(queries, member, filter, { since, by: now }),
    ];
    return new Set(reasons.flat().map(({ id }) => id));
  }
}
