import type {
  Coordinates,
  DiscoverFilter,
  Opportunity,
  Tag,
} from '@yvo/contract';
import { distanceM } from './distance';
import { compareText, foldText } from './text';

/** The mirror holds at least this many unswiped cards, where there are as many. */
export const CARDS_KEPT_OFFLINE = 200;

/** What of a profile decides which opportunities show, and in what order. */
export interface Seeker {
  homeLat: number;
  homeLng: number;
  radiusKm: number;
  interestTags: readonly Tag[];
}

export interface Area extends Coordinates {
  radiusM: number;
}

export const searchArea = (
  { homeLat, homeLng, radiusKm }: Seeker,
  { near, withinKm = radiusKm }: DiscoverFilter,
): Area => ({
  lat: near?.lat ?? homeLat,
  lng: near?.lng ?? homeLng,
  radiusM: Math.min(radiusKm, withinKm) * 1000,
});

export const searchWords = (text = '') =>
  foldText(text).split(' ').filter(Boolean);

const foldedTexts = new WeakMap<Opportunity, string>();

function searchableText(row: Opportunity): string {
  const { title, partner, address, description, tags } = row;
  const text =
    foldedTexts.get(row) ??
    foldText([title, partner.name, address, description, ...tags].join(' '));
  foldedTexts.set(row, text);
  return text;
}

/** The test for "published, not over, in the area and through the filter". The server's SQL is tested to agree. */
export function opportunityMatcher(
  seeker: Seeker,
  filter: DiscoverFilter,
  now: string,
): (row: Opportunity) => boolean {
  const area = searchArea(seeker, filter);
  const words = searchWords(filter.text);
  const { tags = [], from = now, to, serviceOnly } = filter;
  return (row) =>
    row.status === 'published' &&
    row.endAt > now &&
    row.endAt > from &&
    (to === undefined || row.startAt < to) &&
    (!serviceOnly || row.serviceHours > 0) &&
    (tags.length === 0 || row.tags.some((tag) => tags.includes(tag))) &&
    distanceM(area, row) <= area.radiusM &&
    words.every((word) => searchableText(row).includes(word));
}

export const byStart = (one: Opportunity, other: Opportunity) =>
  compareText(one.startAt, other.startAt) || compareText(one.id, other.id);

export const matchingTags = (
  { tags }: Pick<Opportunity, 'tags'>,
  { interestTags }: Pick<Seeker, 'interestTags'>,
) => interestTags.filter((tag) => tags.includes(tag)).length;

/** Most matching tags, then earliest start, then id. */
export const rankOpportunities = (
  rows: readonly Opportunity[],
  seeker: Pick<Seeker, 'interestTags'>,
): Opportunity[] =>
  rows
    .map((row) => ({
      row,
      matches: matchingTags(row, seeker),
    }))
    .sort(
      (one, other) =>
        other.matches - one.matches || byStart(one.row, other.row),
    )
    .map(({ row }) => row);
