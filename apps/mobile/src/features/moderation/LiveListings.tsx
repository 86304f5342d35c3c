import type { LiveListing } from '@yvo/contract';
import { listLiveListings } from '@/api/moderation';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { MoreRows } from '@/components/ui/MoreRows';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { TakeDownButton } from './TakeDownButton';

const summaryOf = ({ cost, paused }: LiveListing) =>
  cost === null
    ? 'Pathway'
    : `${paused ? 'Paused reward' : 'Reward'} · ${plural(cost, 'chip')}`;

/** A partner's approved rewards and pathways, each of which can be taken down. */
export function LiveListings({ partnerId }: { partnerId: string }) {
  const { items, error, reload, hasMore, loadMore, loadingMore } =
    useRemotePages(partnerId, (cursor) => listLiveListings(partnerId, cursor));
  return (
    <Stack gap="sm">
      <GroupLabel>Rewards and pathways</GroupLabel>
      {error ? (
        <Notice
          accent="red"
          message={error}
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : null}
      {items?.length === 0 && <Text color="secondary">None are live.</Text>}
      {items?.map((listing) => (
        <Card key={listing.id}>
          <Stack role="article" aria-label={listing.title}>
            <Stack gap="xs">
              <Text strong>{listing.title}</Text>
              <Text variant="small" color="muted">
                {summaryOf(listing)}
              </Text>
              {listing.description ? (
                <Text color="secondary">{listing.description}</Text>
              ) : null}
            </Stack>
            <TakeDownButton
              kind={listing.kind}
              listing={listing}
              onDone={reload}
            />
          </Stack>
        </Card>
      ))}
      <MoreRows
        pages={{ hasMore, loadMore, loading: loadingMore, failed: false }}
      />
    </Stack>
  );
}
