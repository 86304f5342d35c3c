import type { Opportunity, Page } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Placeholders } from '../../database/statement';
import { friendsSharing, personJson } from '../activity/visibility';

export interface ViewerParams {
  userId: string;
  now: string;
}

/** An `Opportunity` as JSON text, which a route can send on without reading it. */
export interface Card {
  json: string;
}

export const readCard = ({ json }: Card): Opportunity => JSON.parse(json);

export const pageJson = ({ items, nextCursor }: Page<Card>) =>
  `{"items":[${items.map(({ json }) => json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;

/** The friends whose interests the viewer may see. */
export const sharingFriends = (p: Placeholders<ViewerParams>) =>
  friendsSharing(p.userId, 'interested', p.now);

/** What `cards` needs of each chosen row of `opportunities o`. */
export const CHOSEN = sql`o.id, o.start_at, o.end_at, o.interest_count`;

interface Choice {
  /** Selects `CHOSEN`, and whatever `order` and `extra` name. */
  chosen: SQL;
  order?: SQL;
  extra?: SQL;
  /** Spares a look-up for each card when `chosen` leaves out what is swiped. */
  unswiped?: true;
}

/** Finishes stored cards with what differs for each viewer. An unvetted opportunity has no card, so it gives no row. */
export const cards = (
  p: Placeholders<ViewerParams>,
  { chosen, order, extra, unswiped }: Choice,
) => sql`
  select stored.opening || ',"interestCount":' || chosen.interest_count
    || ',"friendsInterested":[' || case when chosen.interest_count = 0 or chosen.end_at <= ${p.now} then '' else array_to_string(array(
      select (select jsonb_object_agg(friend.id, ${personJson('friend')}::text) from ${sharingFriends(p)} friend) ->> user_id::text
      from swipes where opportunity_id = chosen.id and removed_at is null and direction = 'interest' order by user_id), ',') end
    || '],"mySwipe":' || ${
      unswiped
        ? 'null'
        : sql`coalesce((select '"' || direction || '"' from swipes
        where opportunity_id = chosen.id and user_id = ${p.userId} and removed_at is null), 'null')`
    }
    || ',"checkedIn":' || (chosen.start_at < (select ${p.now} + interval '1 hour') and (
      select true from check_ins
      where user_id = ${p.userId} and opportunity_id = chosen.id and status = 'accepted') is not null)
    || '}' as json
    ${extra ? sql`, ${extra}` : sql``}
  from (${chosen}) chosen
  cross join lateral (select opening from opportunity_cards where id = chosen.id offset 0) stored
  ${order ? sql`order by ${order}` : sql``}`;
