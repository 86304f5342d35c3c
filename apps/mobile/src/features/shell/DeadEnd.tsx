import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { IconName } from '@/constants/icons';

export function DeadEnd(state: {
  icon: IconName;
  title: string;
  message: string;
}) {
  return (
    <Screen>
      <EmptyState
        {...state}
        action={{
          label: 'Go to Discover',
          onPress: () => router.replace(links.discover),
        }}
      />
    </Screen>
  );
}

export const NotFoundScreen = () => (
  <DeadEnd
    icon="map"
    title="We can't find that page"
    message="The link may be old or have a typo in it."
  />
);
