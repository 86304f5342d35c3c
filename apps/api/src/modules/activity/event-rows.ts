import type {
  ActivityType,
  FeedChanges,
  FeedEvent,
  FeedOpportunity,
} from '@yvo/contract';
import { sql } from 'drizzle-orm';

/** An event as queries give it. Plain columns cost PostgreSQL far less than JSON. A reward has only a title and a partner. */
export interface EventRow extends FeedOpportunity {
  id: string;
  type: ActivityType;
  refId: string;
  createdAt: string;
  removed: boolean;
  userId: string;
  handle: string;
  displayName: string;
}

/** The select list of an `EventRow`, from the aliases of an event and of its author. It needs `joinSubject`. */
export const eventColumns = (event: string, author: string) =>
  sql.raw(`${event}.id, ${event}.type, ${event}.ref_id as "refId", ${event}.created_at as "createdAt",
    ${event}.removed_at is not null as removed,
    ${author}.id as "userId", ${author}.handle, ${author}.display_name as "displayName",
    subject.title, (select name from partners where id = subject.partner_id) as "partnerName", to_json(subject.tags) as tags,
    subject.start_at as "startAt", subject.end_at as "endAt", subject.time_zone as "timeZone",
    subject.chip_value as "chipValue", subject.status`);

export const joinSubject = (event: string) =>
  sql.raw(`left join lateral (
    select title, partner_id, tags, start_at, end_at, time_zone, chip_value, status
    from opportunities where id = ${event}.ref_id and ${event}.type <> 'redeemed'
    union all
    select title, partner_id, null, null, null, null, null, null
    from rewards where id = ${event}.ref_id and ${event}.type = 'redeemed'
    limit 1) subject on true`);

export function toEvent(row: EventRow): FeedEvent {
  const { id, type, refId, createdAt, title, partnerName } = row;
  const user = {
    id: row.userId,
    handle: row.handle,
    displayName: row.displayName,
  };
  if (type === 'redeemed')
    return { id, type, user, refId, createdAt, reward: { title, partnerName } };
  const { tags, startAt, endAt, timeZone, chipValue, status } = row;
  const opportunity = {
    title,
    partnerName,
    tags,
    startAt,
    endAt,
    timeZone,
    chipValue,
    status,
  };
  return { id, type, user, refId, createdAt, opportunity };
}

/** A removed event travels as its ids only. */
export const toChanges = (rows: EventRow[]): FeedChanges => ({
  items: rows.filter((row) => !row.removed).map(toEvent),
  removed: rows
    .filter((row) => row.removed)
    .map(({ id, type, userId, refId }) => ({ id, type, userId, refId })),
});
