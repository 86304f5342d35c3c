import { links, type Pathway } from '@yvo/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { PartnerName } from '@/components/ui/PartnerName';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { plural } from '@/lib/format';
import { refresh } from '@/sync/pull';
import { tally, usePathways } from './usePathways';

export function PathwaysScreen() {
  const { pathways } = usePathways();
  return (
    <Screen title="Pathways" scroll={false}>
      <List
        data={pathways}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PathwayCard pathway={item} />}
        onRefresh={() => refresh('pathways')}
        empty={
          <UntilLoaded name="pathways">
            <EmptyState
              icon="map"
              title="No pathways yet"
              message="Partners add step-by-step programmes here. Until then, find something to join."
              action={{
                label: 'Go to Discover',
                onPress: () => router.navigate(links.discover),
              }}
            />
          </UntilLoaded>
        }
      />
    </Screen>
  );
}

function PathwayCard({ pathway }: { pathway: Pathway }) {
  const { share, words } = tally(pathway);
  const toEarn = pathway.milestones.reduce(
    (sum, { completedAt, chipBonus }) => sum + (completedAt ? 0 : chipBonus),
    0,
  );
  const standing =
    toEarn > 0 ? `${words}, ${plural(toEarn, 'bonus chip')} to earn` : words;
  return (
    <Card
      label={`${pathway.title}, ${pathway.partner.name}, ${standing}`}
      onPress={() => router.push(links.pathway(pathway.id))}
      style={styles.card}
    >
      <Text variant="subheading">{pathway.title}</Text>
      <PartnerName partner={pathway.partner} />
      <ProgressBar label="Tasks done" value={share} accent="gold" />
      <Text variant="small" color="muted">
        {standing}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } });
