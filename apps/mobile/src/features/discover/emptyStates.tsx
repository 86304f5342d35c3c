import { LIMITS, links } from '@yvo/contract';
import { router } from 'expo-router';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { saveSettings } from '@/features/account/saveAccount';
import { useAction } from '@/lib/useAction';
import { useMe } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { clearFilters } from './useFilter';

const WIDER_RADII_KM = [10, 25, LIMITS.maxRadiusKm];

export function FilteredOut() {
  return (
    <EmptyState
      icon="sliders"
      title="Nothing matches your filters"
      message="There is more nearby, but your filters are hiding it."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  );
}

export function NothingSaved() {
  return (
    <EmptyState
      icon="wifi-off"
      title="Nothing saved yet"
      message="You're offline. Connect once, and your cards will work without signal too."
      action={{ label: 'Try again', onPress: () => refresh('opportunities') }}
    />
  );
}

/** `onLookAgain` is given when there are swiped cards to go back to. */
export function SeenEverything({ onLookAgain }: { onLookAgain?: () => void }) {
  const me = useMe();
  const widen = useAction(async (radiusKm: number) => {
    await saveSettings({ radiusKm });
    await refresh('opportunities');
  });
  const radiusKm = me?.radiusKm ?? LIMITS.maxRadiusKm;
  const wider = WIDER_RADII_KM.find((km) => km > radiusKm);
  const [message, action]: [string, ButtonProps] = wider
    ? [
        onLookAgain
          ? `That's all within ${radiusKm} km for now. Try looking a bit further.`
          : `Nothing is planned within ${radiusKm} km yet, so there are no cards. Try looking a bit further.`,
        {
          label: `Widen to ${wider} km`,
          busy: widen.busy,
          onPress: () => widen.run(wider),
        },
      ]
    : onLookAgain
      ? [
          `That's all within ${radiusKm} km for now. Changed your mind about one?`,
          { label: 'Look again in the list', onPress: onLookAgain },
        ]
      : [
          `Nothing is planned within ${radiusKm} km yet, so there are no cards. You can start a pathway today.`,
          {
            label: 'Explore pathways',
            onPress: () => router.push(links.pathways),
          },
        ];
  return (
    <EmptyState
      icon="compass"
      title="You've seen everything nearby"
      message={message}
      action={action}
    />
  );
}
