import { links } from '@yvo/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { afterPaint } from '@/device/afterPaint';
import { useOnline } from '@/stores/connection';
import { useOpportunity } from '@/stores/opportunities';
import { includeOpportunity } from '@/sync/pull';
import { OpportunityDetail } from './OpportunityDetail';
import { RemovedOpportunity } from './RemovedOpportunity';
import { isRemoved } from './standing';

export function OpportunityScreen() {
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  const opportunity = useOpportunity(id);
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const attempt = `${id} ${online} ${tries}`;
  const [answer, setAnswer] = useState<{ attempt: string; reached: boolean }>();

  // Also when it is held already, so that removing an interest cannot take it from under the reader.
  useEffect(
    () =>
      afterPaint(async () =>
        setAnswer({ attempt, reached: await includeOpportunity(id) }),
      ),
    [id, attempt],
  );

  if (opportunity && isRemoved(opportunity))
    return <RemovedOpportunity opportunity={opportunity} />;
  if (opportunity) return <OpportunityDetail opportunity={opportunity} />;
  return (
    <Screen title="Opportunity">
      {answer?.attempt !== attempt ? (
        <SkeletonRows />
      ) : answer.reached ? (
        <EmptyState
          icon="search"
          title="We couldn't find that opportunity"
          message="The link may be wrong or out of date."
          action={{
            label: 'See what is nearby',
            onPress: () => router.replace(links.discover),
          }}
        />
      ) : (
        <ErrorState
          message="This one isn't saved on your phone yet. Connect, then try again."
          onRetry={() => setTries(tries + 1)}
        />
      )}
    </Screen>
  );
}
