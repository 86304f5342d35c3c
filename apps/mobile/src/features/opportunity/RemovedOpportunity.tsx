import { links, type Opportunity } from '@yvo/contract';
import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatDate } from '@/lib/format';

/** Enough to know which one it was, and nothing that leads there. */
export function RemovedOpportunity({
  opportunity: { partner, startAt, timeZone, checkedIn },
}: {
  opportunity: Opportunity;
}) {
  const advice = checkedIn
    ? 'You keep the chips and hours you earned.'
    : "Please don't go.";
  return (
    <Screen title="Opportunity">
      <EmptyState
        icon="slash"
        accent="red"
        title="A moderator removed this"
        message={`It was from ${partner.name}, on ${formatDate(startAt, timeZone)}. ${advice}`}
        action={{
          label: 'See what is nearby',
          onPress: () => router.replace(links.discover),
        }}
      />
    </Screen>
  );
}
