import type { FeedChanges, FeedEvent } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { personJson } from './visibility';

/** An event as queries give it. A removed one travels as its ids only. */
export interface EventRow {
  event: FeedEvent;
  removed: boolean;
}

const isoText = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A `FeedEvent` as JSON, from the aliases of an event and of its author. */
export function eventJson(event: string, author: string) {
  const common = sql`'id', ${sql.raw(event)}.id, 'type', ${sql.raw(event)}.type, 'user', ${personJson(author)},
    'refId', ${sql.raw(event)}.ref_id, 'createdAt', ${sql.raw(isoText(`${event}.created_at`))}`;
  return sql`case ${sql.raw(event)}.type
    when 'redeemed' then json_build_object(${common}, 'reward', (
      select json_build_object('title', r.title, 'partnerName', p.name)
      from rewards r join partners p on p.id = r.partner_id where r.id = ${sql.raw(event)}.ref_id))
    else json_build_object(${common}, 'opportunity', (
      select json_build_object('title', o.title, 'partnerName', p.name, 'tags', o.tags,
        'startAt', ${sql.raw(isoText('o.start_at'))}, 'endAt', ${sql.raw(isoText('o.end_at'))},
        'timeZone', o.time_zone, 'chipValue', o.chip_value, 'cancelled', o.status = 'cancelled')
      from opportunities o join partners p on p.id = o.partner_id where o.id = ${sql.raw(event)}.ref_id))
    end`;
}

export const toChanges = (rows: EventRow[]): FeedChanges => ({
  items: rows.filter((row) => !row.removed).map((row) => row.event),
  removed: rows
    .filter((row) => row.removed)
    .map(({ event: { id, type, user, refId } }) => ({
      id,
      type,
      userId: user.id,
      refId,
    })),
});
