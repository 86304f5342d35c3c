import { NEW_FRIEND_DAYS, type ActivityType } from '@yvo/contract';
import { ADULT_AGE, KEPT_APART_AGE, SOCIAL_MIN_AGE } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';

// Who may know of whom. Every query that names one member to another is built from these.
// A plain string argument is the alias of a row of `users`, or of the table that it is named after.

const yearOf = (time: SQL) =>
  sql`(select extract(year from ${time}::timestamptz at time zone 'UTC')::int)`;

const leastAge = (user: string, at: SQL) =>
  sql`(${yearOf(at)} - ${sql.raw(user)}.birth_year - 1)`;

/** Not staff, not hidden, and surely 13 or more. Nobody else is ever named to another member. */
export function isSocial(user: string, now: SQL): SQL {
  const row = sql.raw(user);
  return sql`(${row}.role = 'youth' and ${row}.deleted_at is null and ${row}.suspended_at is null
    and ${leastAge(user, now)} >= ${SOCIAL_MIN_AGE})`;
}

export function areKeptApart(one: string, other: string, at: SQL): SQL {
  const ages = sql`${leastAge(one, at)}, ${leastAge(other, at)}`;
  return sql`(greatest(${ages}) >= ${KEPT_APART_AGE} and least(${ages}) < ${ADULT_AGE})`;
}

/** Whether two members can find each other, and ask to be friends. */
export function mayMeet(one: string, other: string, now: SQL): SQL {
  const [a, b] = [sql.raw(`${one}.id`), sql.raw(`${other}.id`)];
  return sql`(${a} <> ${b} and ${isSocial(one, now)} and ${isSocial(other, now)}
    and not ${areKeptApart(one, other, now)}
    and not exists (select from blocks where blocker_id = ${a} and blocked_id = ${b})
    and not exists (select from blocks where blocker_id = ${b} and blocked_id = ${a}))`;
}

/** A table of `id` and `answered_at`: accepted friendships, whether or not they show now. A block ends one. */
export const befriendedBy = (member: SQL) => sql`(
  select addressee_id as id, answered_at from friendships where requester_id = ${member} and status = 'accepted'
  union all
  select requester_id, answered_at from friendships where addressee_id = ${member} and status = 'accepted')`;

/** A table of `id`, `handle`, `display_name`, `shared_types` and `visible_from`. The relation holds both ways. */
export const friendsOf = (member: SQL, now: SQL) => sql`(
  select friend_row.id, friend_row.handle, friend_row.display_name, friend_row.shared_types,
    befriended.answered_at - ${NEW_FRIEND_DAYS} * interval '24 hours' as visible_from
  from ${befriendedBy(member)} befriended join users friend_row on friend_row.id = befriended.id
  where ${isSocial('friend_row', now)}
    and exists (select from users own_row where own_row.id = ${member} and ${isSocial('own_row', now)}))`;

/** The rows of `friendsOf` whose activity of one type the viewer may see. */
export const friendsSharing = (viewer: SQL, type: ActivityType, now: SQL) =>
  sql`(select * from ${friendsOf(viewer, now)} sharer where ${type} = any(sharer.shared_types))`;

/** Whether an event crosses a friendship: `author` has its `shared_types`, and `friend` is a row of `friendsOf`. */
export const isShared = (event: string, friend: string, author = friend) =>
  sql.raw(
    `(${event}.type = any(${author}.shared_types) and ${event}.created_at >= ${friend}.visible_from)`,
  );

/** A `Person`, as JSON. */
export const personJson = (user: string) =>
  sql.raw(
    `json_build_object('id', ${user}.id, 'handle', ${user}.handle, 'displayName', ${user}.display_name)`,
  );
