import { TAGS, type DiscoverFilter, type Tag } from '@yvo/contract';
import { searchArea, searchWords, type Area } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import type { Member } from '../../common/access';
import {
  cellsOf,
  foldedText,
  haversine,
  haversineOfMetres,
} from '../../database/search-sql';
import type { Placeholders } from '../../database/statement';

// The SQL form of `opportunityMatcher` and `rankOpportunities`, over `opportunities o`.
// `is true` keeps a test on the start from luring the planner away from the index by place.

export const tagBitsOf = (tags: readonly Tag[]) =>
  tags.reduce((bits, tag) => bits | (1 << TAGS.indexOf(tag)), 0);

export const areaParams = (area: Area) => ({
  cells: cellsOf(area),
  lat: area.lat,
  lng: area.lng,
  reach: haversineOfMetres(area.radiusM),
});
export type AreaParams = ReturnType<typeof areaParams> & { now: string };

export const seekerParams = (
  member: Member,
  filter: DiscoverFilter,
  now: string,
) => ({
  ...areaParams(searchArea(member, filter)),
  userId: member.id,
  interestBits: tagBitsOf(member.interestTags),
  now,
});
export type SeekerParams = ReturnType<typeof seekerParams>;

export const filterParams = (filter: DiscoverFilter) => ({
  filterBits: tagBitsOf(filter.tags ?? []),
  from: filter.from ?? '-infinity',
  to: filter.to ?? 'infinity',
  serviceOnly: filter.serviceOnly ?? false,
  // Folding takes out every sign that `like` would read.
  patterns: searchWords(filter.text).map((word) => `%${word}%`),
});
export type FilterParams = ReturnType<typeof filterParams>;

export const remoteness = (p: Placeholders<AreaParams>) =>
  haversine(p, { lat: sql`o.lat`, lng: sql`o.lng` });

export const liveInArea = (p: Placeholders<AreaParams>) => sql`
  o.status = 'published' and o.map_cell = any(${p.cells}) and o.end_at > ${p.now}
  and ${remoteness(p)} <= ${p.reach}`;

export const inStack = (p: Placeholders<SeekerParams>) => sql`
  (o.start_at > ${p.now}) is true
  and o.id not in (
    select opportunity_id from swipes where user_id = ${p.userId} and end_at > ${p.now} and removed_at is null)
  and ${liveInArea(p)}`;

export const throughFilter = (p: Placeholders<FilterParams>) => sql`
  (${p.filterBits} = 0 or o.tag_bits & ${p.filterBits} <> 0)
  and (o.end_at > ${p.from} and o.start_at < ${p.to}) is true
  and (not ${p.serviceOnly} or o.service_hours > 0)`;

/** Narrows a condition to the rows with every word. Only the names of those rows' partners are folded, once each. */
export const withWords = (p: Placeholders<FilterParams>, condition: SQL) => sql`
  ${condition} and (cardinality(${p.patterns}) = 0 or concat_ws(' ', o.search_text, array_to_string(o.tags, ' '), (
    select jsonb_object_agg(id, ${foldedText(sql`name`)}) from partners
    where id = any(array(select distinct partner_id from opportunities o where ${condition}))
  ) ->> o.partner_id::text) like all (${p.patterns}))`;

/** Negative, so that a whole rank ascends and a cursor is one row comparison. */
export const tagRank = (p: Placeholders<SeekerParams>): SQL =>
  sql`-bit_count((o.tag_bits & ${p.interestBits})::bit(32))`;
