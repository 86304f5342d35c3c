import { byStart, coarsen } from '@yvo/rules';
import { useEffect, useState } from 'react';
import { useFix, useLocationAccess, useRoughPosition } from '@/device/location';
import { useFromNow } from '@/stores/clock';
import { useCollection } from '@/stores/mirror';
import { setView } from '@/sync/pull';
import {
  nextPresence,
  openForCheckIn,
  WINDOW_TICK_MS,
  type Presence,
} from './nearby';
import { useViewer } from './useViewer';

const NOWHERE: Presence = new Map();

/** Has the mirror hold what is on around the device, which may be outside the home area. */
function useMirrorAroundHere() {
  const rough = useRoughPosition();
  const access = useLocationAccess();
  const refused = access === 'denied' || access === 'blocked';
  const { lat, lng } = rough ? coarsen(rough) : {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined)
      void setView({ here: { lat, lng } });
    else if (refused) void setView({ here: undefined });
  }, [lat, lng, refused]);
}

/** What the member can check in to right here, soonest start first. The position is watched only while a window is open. */
export function useNearby() {
  useMirrorAroundHere();
  const opportunities = useCollection('opportunities');
  const viewer = useViewer();
  const open = useFromNow(WINDOW_TICK_MS, (time) =>
    openForCheckIn(opportunities, viewer, time),
  );
  const fix = useFix(open.length > 0);
  const [last, setLast] = useState({ fix, presence: NOWHERE });
  const presence = nextPresence(last.presence, open, fix);
  if (fix !== last.fix || presence.size !== last.presence.size)
    setLast({ fix, presence });
  return open
    .filter(({ id }) => presence.has(id))
    .sort(byStart)
    .map((opportunity) => ({ opportunity, fix: presence.get(opportunity.id) }));
}
