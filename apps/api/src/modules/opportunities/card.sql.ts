import { sql, type SQL } from 'drizzle-orm';
import type { Placeholders } from '../../database/statement';
import { friendsSharing, personJson } from '../activity/visibility';

export interface ViewerParams {
  userId: string;
  now: string;
}

/** The friends whose interests the viewer may see. */
export const sharingFriends = (p: Placeholders<ViewerParams>) =>
  friendsSharing(p.userId, 'interested', p.now);

/**
 * Selects `Opportunity` rows, as the viewer sees them, for the `id`s that `chosen` gives.
 * This is the one way from the table to a member, so it is where unvetted rows stop.
 */
export const cards = (
  p: Placeholders<ViewerParams>,
  { chosen, order, extra }: { chosen: SQL; order?: SQL; extra?: SQL },
) => sql`
  with friends as materialized (select id from ${sharingFriends(p)} friend)
  select o.id, o.partner_id as "partnerId", o.title, o.description, to_json(o.tags) as tags,
    o.lat, o.lng, o.address, o.time_zone as "timeZone", o.start_at as "startAt", o.end_at as "endAt",
    o.check_in_radius_m as "checkInRadiusM", o.chip_value as "chipValue", o.capacity,
    o.service_hours as "serviceHours", o.status, o.interest_count as "interestCount",
    (select json_build_object('id', id, 'name', name, 'verified', verified, 'logoUrl', logo_url)
      from partners where id = o.partner_id) as partner,
    case when o.interest_count = 0 or not exists (select from friends) then '[]' else (
      select coalesce(json_agg(
        (select ${personJson('users')} from users where id = s.user_id)
        order by s.user_id), '[]')
      from swipes s
      where s.opportunity_id = o.id and s.removed_at is null and s.direction = 'interest'
        and (s.user_id in (select id from friends)) is true
    ) end as "friendsInterested",
    (select direction from swipes
      where opportunity_id = o.id and user_id = ${p.userId} and removed_at is null) as "mySwipe",
    (select true from check_ins
      where user_id = ${p.userId} and opportunity_id = o.id and status = 'accepted') is not null as "checkedIn"
    ${extra ? sql`, ${extra}` : sql``}
  from (${chosen}) chosen join opportunities o on o.id = chosen.id
  where o.published_at is not null
  ${order ? sql`order by ${order}` : sql``}`;
