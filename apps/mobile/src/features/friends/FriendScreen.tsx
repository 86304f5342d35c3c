import { links, type Person } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { leadTagStyle } from '@/constants/tags';
import { space } from '@/constants/tokens';
import { StoryList } from '@/features/feed/StoryList';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { firstName, formatVenueTime } from '@/lib/format';
import { goBack } from '@/lib/goBack';
import { useNow } from '@/stores/clock';
import { useCollection } from '@/stores/mirror';
import { useOpportunities } from '@/stores/opportunities';
import { refresh } from '@/sync/pull';
import { PersonSheet } from './PersonSheet';
import { selectInCommon, sortFriendships } from './selectors';
import { SocialGate } from './SocialOff';
import { useFriendActivity } from './useFriendActivity';

export function FriendScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const friend = sortFriendships(useCollection('friendships')).friends.find(
    ({ user }) => user.id === id,
  )?.user;
  // Kept apart from `friend`, so that a half-written report survives being unfriended meanwhile.
  const [chosen, setChosen] = useState<Person>();
  return (
    <SocialGate title="Friend">
      <Screen
        title="Friend"
        scroll={!friend}
        actions={
          friend && (
            <IconButton
              icon="more-horizontal"
              label="Remove, block or report"
              onPress={() => setChosen(friend)}
            />
          )
        }
      >
        {friend ? (
          <Activity friend={friend} />
        ) : (
          <UntilLoaded name="friendships">
            <NotAFriend />
          </UntilLoaded>
        )}
      </Screen>
      {chosen && (
        <PersonSheet
          person={chosen}
          onClose={() => setChosen(undefined)}
          onGone={goBack}
        />
      )}
    </SocialGate>
  );
}

function NotAFriend() {
  return (
    <EmptyState
      icon="lock"
      accent="grey"
      title="This page is private"
      message="You can only see the pages of your friends."
      action={{
        label: 'See my friends',
        onPress: () => router.navigate(links.friends),
      }}
    />
  );
}

function Activity({ friend }: { friend: Person }) {
  const { events, loading, error, reload, loadMore } = useFriendActivity(
    friend.id,
  );

  function nothingToShow() {
    if (loading) return <SkeletonRows count={3} />;
    if (error) return <ErrorState message={error} onRetry={reload} />;
    return (
      <EmptyState
        icon="coffee"
        accent="green"
        title="Nothing shared yet"
        message={`Pick something, and ${firstName(friend.displayName)} can join you.`}
        action={{
          label: 'Find something to do',
          onPress: () => router.navigate(links.discover),
        }}
      />
    );
  }

  return (
    <StoryList
      events={events}
      header={<Introduction friend={friend} />}
      empty={nothingToShow()}
      onEndReached={loadMore}
      onRefresh={() => refresh('friendships', 'opportunities', 'feed')}
    />
  );
}

function Introduction({ friend }: { friend: Person }) {
  const nowMs = useNow(MINUTE_MS);
  const inCommon = selectInCommon(useOpportunities(), friend.id, nowMs);
  return (
    <Stack gap="gutter" style={styles.introduction}>
      <Stack center gap="xs">
        <Avatar person={friend} size={72} ringed />
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          center
          style={styles.name}
        >
          {friend.displayName}
        </Text>
        <Text color="muted" center style={styles.handle}>
          @{friend.handle}
        </Text>
      </Stack>
      {inCommon.length > 0 && (
        <Group label="You're both interested">
          {inCommon.map((opportunity) => (
            <LinkRow
              key={opportunity.id}
              icon={leadTagStyle(opportunity.tags).icon}
              accent={leadTagStyle(opportunity.tags).accent}
              to={links.opportunity(opportunity.id)}
              title={opportunity.title}
              subtitle={formatVenueTime(opportunity, nowMs)}
            />
          ))}
        </Group>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: space.sm },
  handle: { maxWidth: '100%' },
  name: { marginTop: space.sm },
});
