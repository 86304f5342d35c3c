import { links, type Person } from '@yvo/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { useCollection } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { ButtonPair } from './ButtonPair';
import { HandleSearch } from './HandleSearch';
import { MyCodeSheet } from './MyCodeSheet';
import { PersonRow } from './PersonRow';
import { PersonSheet } from './PersonSheet';
import { selectFriendRows } from './selectors';
import { SocialGate } from './SocialOff';

export function FriendsScreen() {
  const [typed, setTyped] = useState('');
  const [showingCode, setShowingCode] = useState(false);
  const [chosen, setChosen] = useState<Person>();
  const rows = selectFriendRows(useCollection('friendships'), typed);
  const showCode = () => setShowingCode(true);

  return (
    <SocialGate title="Friends">
      <Screen title="Friends" scroll={false}>
        <List
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          onRefresh={() => refresh('friendships')}
          header={
            <Stack style={styles.header}>
              <HandleSearch
                typed={typed}
                onType={setTyped}
                onOptions={setChosen}
              />
              {typed === '' && (
                <ButtonPair
                  left={{ icon: 'grid', label: 'My code', onPress: showCode }}
                  right={{
                    icon: 'maximize',
                    label: 'Scan a code',
                    onPress: () => router.push(links.scanFriend),
                  }}
                />
              )}
            </Stack>
          }
          empty={
            typed === '' ? (
              <UntilLoaded name="friendships">
                <NoFriends onShowCode={showCode} />
              </UntilLoaded>
            ) : null
          }
          renderItem={({ item: row }) =>
            row.type === 'heading' ? (
              <>
                <GroupLabel spaced>{row.label}</GroupLabel>
                {row.key === 'Requests' && (
                  <Text variant="small" color="muted">
                    Only accept people you know in real life.
                  </Text>
                )}
              </>
            ) : (
              <PersonRow
                person={row.friendship.user}
                friendship={row.friendship}
                onOptions={setChosen}
              />
            )
          }
        />
        <MyCodeSheet open={showingCode} onClose={() => setShowingCode(false)} />
        {chosen && (
          <PersonSheet person={chosen} onClose={() => setChosen(undefined)} />
        )}
      </Screen>
    </SocialGate>
  );
}

function NoFriends({ onShowCode }: { onShowCode: () => void }) {
  return (
    <EmptyState
      icon="users"
      accent="blue"
      title="No friends yet"
      message="Only add people you know in real life. Friends can see where you check in."
      action={{ label: 'Show my code', onPress: onShowCode }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
});
