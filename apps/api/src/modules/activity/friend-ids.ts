import { sql, type SQL } from 'drizzle-orm';
import type { LiveUpdates } from '../realtime/live-updates';
import { befriendedBy } from './visibility';

/** The ids, between commas, of everyone who might be told of a member's event. Null without friends. */
export const friendIds = (member: SQL) =>
  sql`(select string_agg(id::text, ',') from ${befriendedBy(sql`(select ${member}::uuid)`)} friend)`;

/** Working out who may see an event costs more than storing it, so it is skipped while no friend is connected. */
export const anyFriendListens = (
  live: LiveUpdates,
  friends: string | null | undefined,
) => !!friends && live.mayReach(friends.split(','));
