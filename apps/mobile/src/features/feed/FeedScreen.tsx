import { links, type FeedEvent } from '@yvo/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MoreRows } from '@/components/ui/MoreRows';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { sortFriendships } from '@/features/friends/selectors';
import { SocialOff } from '@/features/friends/SocialOff';
import { TabScreen } from '@/features/shell/TabScreen';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { plural } from '@/lib/format';
import { useCollection, useMe } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { NewEventsPill } from './NewEventsPill';
import { holdBack } from './selectors';
import { StoryList } from './StoryList';
import { useOlderEvents } from './useOlderEvents';

// Less than the first heading's height, so that news never lands above what is being read.
const STILL_AT_TOP = 24;

const openFriends = () => router.push(links.friends);
const refreshFeed = () => refresh('feed', 'friendships', 'opportunities');

export function FeedScreen() {
  const social = useMe()?.socialEnabled;
  const requests = sortFriendships(useCollection('friendships')).received
    .length;
  return (
    <TabScreen
      title="Feed"
      actions={
        social && (
          <IconButton
            icon="user-plus"
            label={
              requests > 0
                ? `Friends, ${plural(requests, 'request')}`
                : 'Friends'
            }
            count={requests}
            onPress={openFriends}
          />
        )
      }
    >
      {social ? (
        <Feed />
      ) : (
        <ScrollBody>
          <SocialOff />
        </ScrollBody>
      )}
    </TabScreen>
  );
}

function Feed() {
  const events = useCollection('feed');
  return events.length > 0 ? (
    <LiveList events={events} />
  ) : (
    <ScrollBody onRefresh={refreshFeed}>
      <UntilLoaded name="feed">
        <NoEvents />
      </UntilLoaded>
    </ScrollBody>
  );
}

function LiveList({ events }: { events: readonly FeedEvent[] }) {
  const older = useOlderEvents();
  /** What the list held when the reader scrolled down. */
  const [seen, setSeen] = useState<readonly FeedEvent[]>();
  /** A list keeps its place when rows are added above, so news is shown in a new list, which starts at the top. */
  const [edition, setEdition] = useState(0);
  const { shown, waiting } = holdBack(events, seen);

  function backAtTop() {
    setSeen(undefined);
    if (waiting > 0) setEdition(edition + 1);
  }

  return (
    <>
      <StoryList
        key={edition}
        events={shown}
        onRefresh={refreshFeed}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          const down = contentOffset.y > STILL_AT_TOP;
          if (down && !seen) setSeen(events);
          if (!down && seen) backAtTop();
        }}
        onEndReached={older.loadMore}
        onEndReachedThreshold={3}
        ListFooterComponent={<MoreRows pages={older} />}
      />
      <NewEventsPill count={waiting} onPress={backAtTop} />
    </>
  );
}

function NoEvents() {
  const { friends, received } = sortFriendships(useCollection('friendships'));
  if (friends.length > 0)
    return (
      <EmptyState
        icon="coffee"
        accent="green"
        title="Nothing new"
        message="Your friends have been quiet. Pick something, and they can join you."
        action={{
          label: 'Find something to do',
          onPress: () => router.navigate(links.discover),
        }}
      />
    );
  return (
    <EmptyState
      icon="users"
      accent="blue"
      title="No friends yet"
      message="Add people you know to see what they are going to, and go together."
      action={{
        label:
          received.length > 0
            ? `See ${plural(received.length, 'request')}`
            : 'Add a friend',
        onPress: openFriends,
      }}
    />
  );
}
