import type { Opportunity } from '@yvo/contract';
import { judgeCheckIn, metresOutside } from '@yvo/rules';
import type { Fix } from '@/device/positioningPort';

/** GPS wanders by about this much while a phone lies still. */
const EDGE_M = 40;

/** How often screens look at whether a window has opened or closed. */
export const WINDOW_TICK_MS = 10_000;

export interface Viewer {
  partnerId: string | null;
  checkedInIds: ReadonlySet<string>;
}

/** The server's own rule, on what the device knows. With no position it answers for "I was there". */
export const previewCheckIn = (
  opportunity: Opportunity,
  viewer: Viewer,
  position: Fix | null,
  now: number,
) =>
  judgeCheckIn(
    {
      venue: opportunity,
      memberPartnerId: viewer.partnerId,
      alreadyCheckedIn:
        opportunity.checkedIn || viewer.checkedInIds.has(opportunity.id),
      capturedAt: now,
      position,
    },
    now,
  );

export const fixAtVenue = ({ lat, lng }: Opportunity): Fix => ({
  lat,
  lng,
  accuracyM: 0,
  mocked: false,
  takenAt: 0,
});

/** Those that the member could check in to now, by being there. */
export const openForCheckIn = (
  opportunities: readonly Opportunity[],
  viewer: Viewer,
  now: number,
) =>
  opportunities.filter(
    (one) => previewCheckIn(one, viewer, fixAtVenue(one), now) === null,
  );

/** For each opportunity that the member is at, by id, the latest fix that was inside it. */
export type Presence = ReadonlyMap<string, Fix>;

/** Arriving takes a fix inside the radius, and leaving one clearly outside, so the edge does not flicker. */
export function nextPresence(
  before: Presence,
  open: readonly Opportunity[],
  fix: Fix | null,
): Presence {
  const next = new Map<string, Fix>();
  if (!fix || fix.mocked) return next;
  for (const opportunity of open) {
    const outside = metresOutside(opportunity, fix);
    const inside = outside <= 0 ? fix : before.get(opportunity.id);
    if (inside && outside <= Math.max(EDGE_M, fix.accuracyM ?? 0))
      next.set(opportunity.id, inside);
  }
  return next;
}
