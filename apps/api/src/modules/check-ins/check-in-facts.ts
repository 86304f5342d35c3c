import type { Opportunity } from '@yvo/contract';
import { LONGEST_TRAVEL_HOURS, type Sighting, type Venue } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import type { Queries } from '../../database/database';
import { memberVersion } from '../../database/lock-member';
import { statement, type Placeholders } from '../../database/statement';
import { friendIds } from '../activity/friend-ids';
import { nextCheckInTasks, type NextTask } from '../pathways/pathway-progress';

/** All that deciding and paying one check-in depends on. */
export interface CheckInFacts
  extends Venue, Pick<Opportunity, 'title' | 'chipValue' | 'timeZone'> {
  alreadyCheckedIn: boolean;
  claimWaiting: boolean;
  weeks: number[];
  sightings: (Sighting & { id: string })[];
  nextTasks: NextTask[];
  friends: string | null;
  memberVersion: string;
}

export interface Attempt {
  userId: string;
  opportunityId: string;
  capturedAt: string;
}

function factsOf({ userId, opportunityId, capturedAt }: Placeholders<Attempt>) {
  const has = (status: string) =>
    sql`exists (select from check_ins where user_id = ${userId} and opportunity_id = ${opportunityId} and status = ${status})`;
  const travel = sql`make_interval(hours => ${LONGEST_TRAVEL_HOURS})`;
  return sql`
    select o.status, o.partner_id as "partnerId", o.lat, o.lng, o.check_in_radius_m as "checkInRadiusM",
      o.start_at as "startAt", o.end_at as "endAt", o.title, o.chip_value as "chipValue", o.time_zone as "timeZone",
      ${has('accepted')} as "alreadyCheckedIn", ${has('pending')} as "claimWaiting",
      to_json(array(select week from check_ins where user_id = ${userId} and status = 'accepted')) as weeks,
      to_json(array(
        select json_build_object('id', id, 'lat', lat, 'lng', lng, 'capturedAt', captured_at) from check_ins
        where user_id = ${userId} and status = 'accepted' and num_nulls(lat) = 0
          and captured_at between ${capturedAt}::timestamptz - ${travel} and ${capturedAt}::timestamptz + ${travel}
      )) as sightings,
      ${nextCheckInTasks(userId, sql`o.tags`)} as "nextTasks",
      ${friendIds(userId)} as friends, ${memberVersion(userId)} as "memberVersion"
    from opportunities o where o.id = ${opportunityId} and o.published_at is not null`;
}

/** No row for an opportunity that members have never been shown. It holds while the member is locked, or still has this version. */
export const selectFacts = statement<Attempt, CheckInFacts>(factsOf);

// The subqueries hide the lists' length, or PostgreSQL would plan afresh for each call.
const selectFactsOfEach = statement<
  { userIds: string[]; opportunityIds: string[]; times: string[] },
  CheckInFacts & { nth: number }
>(
  (p) => sql`
    select asked.nth, facts.*
    from unnest((select ${p.userIds}::uuid[]), (select ${p.opportunityIds}::uuid[]), (select ${p.times}::timestamptz[]))
      with ordinality asked (member_id, target_id, made_at, nth),
    lateral (${factsOf({
      userId: sql`asked.member_id`,
      opportunityId: sql`asked.target_id`,
      capturedAt: sql`asked.made_at`,
    })} offset 0) facts`,
);

/** `selectFacts` for a crowd, in one round trip. */
export async function readFactsOfEach(
  queries: Queries,
  attempts: Attempt[],
): Promise<Map<Attempt, CheckInFacts | undefined>> {
  const rows = await queries.all(selectFactsOfEach, {
    userIds: attempts.map(({ userId }) => userId),
    opportunityIds: attempts.map(({ opportunityId }) => opportunityId),
    times: attempts.map(({ capturedAt }) => capturedAt),
  });
  const found = new Map(rows.map((facts) => [facts.nth, facts]));
  return new Map(attempts.map((each, index) => [each, found.get(index + 1)]));
}
