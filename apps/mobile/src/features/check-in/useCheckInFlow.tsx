import type { Opportunity } from '@yvo/contract';
import { metresOutside } from '@yvo/rules';
import { useRef, useState } from 'react';
import { toast } from '@/components/ui/toast';
import { afterPaint } from '@/device/afterPaint';
import { findFix, isFresh, type Fix } from '@/device/location';
import { failureMessage } from '@/lib/failure';
import { now } from '@/stores/clock';
import { enqueue } from '@/sync/outbox';
import { refresh } from '@/sync/pull';
import { AttemptOverlay, type Attempt } from './AttemptOverlay';
import { asUnsynced } from './knownCheckIns';
import { fixAtVenue, previewCheckIn } from './nearby';
import { isPrecise } from './useLocate';
import { useLocationConsent } from './useLocationConsent';
import { useViewer } from './useViewer';

/** A rough fix is enough when the answer is the same wherever in its circle the phone is. Otherwise a better one may come. */
function settles(opportunity: Opportunity, fix: Fix): boolean {
  const outside = metresOutside(opportunity, fix);
  return isPrecise(fix) || outside <= 0 || outside > (fix.accuracyM ?? 0);
}

/** What a tap will show if all goes well. */
const hopedFor = (opportunity: Opportunity): Attempt => ({
  stage: 'sent',
  opportunity,
  fix: null,
  checkIn: asUnsynced(
    {
      kind: 'checkin',
      id: '',
      opportunityId: opportunity.id,
      capturedAt: opportunity.startAt,
      ...fixAtVenue(opportunity),
    },
    opportunity,
  ),
});

/**
 * From a tap to its result. Render `overlay`: drawing over the screen is quicker than opening a route.
 * The result for `likely` is mounted out of sight, and shows only once a check-in is saved.
 */
export function useCheckInFlow(likely?: Opportunity) {
  const viewer = useViewer();
  const consent = useLocationConsent();
  const [attempt, setAttempt] = useState<Attempt>();
  /** Each result starts afresh. */
  const [timesClosed, setTimesClosed] = useState(0);
  /** The attempt under way. Closing clears it, so a position that comes later is not used. */
  const running = useRef<object>(undefined);

  function close() {
    running.current = undefined;
    setAttempt(undefined);
    setTimesClosed((times) => times + 1);
  }

  /** One at a time, so that a double tap saves one item. */
  async function run(
    work: (isCurrent: () => boolean) => Promise<Attempt | undefined>,
  ) {
    if (running.current) return;
    const turn = {};
    running.current = turn;
    const outcome = await work(() => running.current === turn).catch(
      (failure: unknown) => {
        toast.error(failureMessage(failure));
        return undefined;
      },
    );
    if (running.current !== turn) return;
    running.current = undefined;
    setAttempt(outcome);
  }

  /** What the device can tell is refused is never sent, so a position far from the venue stays on the phone. */
  async function submit(
    opportunity: Opportunity,
    fix: Fix | null,
  ): Promise<Attempt> {
    const at = now();
    const code = previewCheckIn(opportunity, viewer, fix, at);
    if (code) {
      // In case the time or place has changed since it was mirrored.
      void refresh('opportunities');
      return { stage: 'refused', opportunity, fix, code };
    }
    const opportunityId = opportunity.id;
    const time = new Date(at).toISOString();
    const draft = fix
      ? {
          kind: 'checkin' as const,
          opportunityId,
          lat: fix.lat,
          lng: fix.lng,
          accuracyM: fix.accuracyM,
          mocked: fix.mocked,
          capturedAt: time,
        }
      : { kind: 'claim' as const, opportunityId, createdAt: time };
    const id = await enqueue(draft, afterPaint);
    return {
      stage: 'sent',
      opportunity,
      fix,
      checkIn: asUnsynced({ ...draft, id }, opportunity),
    };
  }

  /** `seen` is a fix that the banner has already found to be inside. */
  const checkIn = (opportunity: Opportunity, seen?: Fix) =>
    run(async (isCurrent) => {
      if (seen && isFresh(seen)) return submit(opportunity, seen);
      const access = await consent.obtainAccess();
      if (access === 'unasked') return undefined;
      if (access !== 'granted')
        return { stage: 'lost', opportunity, problem: access };
      const finding = findFix((fix) => settles(opportunity, fix));
      const slow = setTimeout(() =>
        setAttempt({ stage: 'locating', opportunity }),
      );
      const found = await finding;
      clearTimeout(slow);
      if (typeof found === 'string')
        return { stage: 'lost', opportunity, problem: found };
      return isCurrent() ? submit(opportunity, found) : undefined;
    });

  const claim = (opportunity: Opportunity) =>
    run(() => submit(opportunity, null));

  /** The demo's stand-in for a position. The server judges it like any other. */
  const pretend = (opportunity: Opportunity) =>
    run(() => submit(opportunity, fixAtVenue(opportunity)));

  const drawn = attempt ?? (likely && hopedFor(likely));
  const overlay = (
    <>
      {drawn && (
        <AttemptOverlay
          key={timesClosed}
          ahead={!attempt}
          attempt={drawn}
          onRetry={checkIn}
          onClaim={claim}
          onClose={close}
        />
      )}
      {consent.sheet}
    </>
  );

  return { checkIn, claim, pretend, overlay };
}
