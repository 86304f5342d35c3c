import {
  ACTIVITY_TYPES,
  MUTABLE_NOTIFICATION_TYPES,
  type ActivityType,
  type Me,
} from '@yvo/contract';
import { hasSocialFeatures } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';

interface MeRow extends Omit<Me, 'pushOptIn' | 'sharing' | 'socialEnabled'> {
  pushOptIn: Partial<Me['pushOptIn']>;
  sharedTypes: ActivityType[];
}

const selectMe = statement<{ userId: string }, MeRow>(
  ({ userId }) => sql`
    select id, role, auth_id as contact, partner_id as "partnerId",
      (select json_build_object('id', p.id, 'name', p.name, 'verified', p.verified, 'logoUrl', p.logo_url)
        from partners p where p.id = partner_id) as partner,
      handle is not null as "hasProfile", handle, display_name as "displayName", birth_year as "birthYear",
      home_lat as "homeLat", home_lng as "homeLng", home_name as "homeName", radius_km as "radiusKm",
      to_json(interest_tags) as "interestTags", push_opt_in as "pushOptIn", to_json(shared_types) as "sharedTypes",
      balance, goal_reward_id as "goalRewardId", created_at as "createdAt"
    from users where id = ${userId} and deleted_at is null`,
);

const switches = <Name extends string>(
  names: readonly Name[],
  isOn: (name: Name) => boolean,
) =>
  Object.fromEntries(names.map((name) => [name, isOn(name)])) as Record<
    Name,
    boolean
  >;

export async function readMe(
  queries: Queries,
  userId: string,
  now: Date,
): Promise<Me> {
  const row = await queries.first(selectMe, { userId });
  if (!row) throw signedOut();
  const { sharedTypes, pushOptIn, ...me } = row;
  return {
    ...me,
    pushOptIn: switches(
      MUTABLE_NOTIFICATION_TYPES,
      (type) => pushOptIn[type] !== false,
    ),
    sharing: switches(ACTIVITY_TYPES, (type) => sharedTypes.includes(type)),
    socialEnabled: hasSocialFeatures(me, now),
  };
}
