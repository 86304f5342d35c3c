import type { Opportunity } from '@yvo/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { space } from '@/constants/tokens';
import { refresh } from '@/sync/pull';
import { OpportunityCard } from './OpportunityCard';

export interface Section {
  label: string;
  rows: readonly Opportunity[];
}

interface Props {
  /** Those with no rows are left out. */
  sections: readonly Section[];
  header?: ReactElement | null;
  empty: ReactElement;
  loadingMore?: boolean;
  onEndReached?: () => void;
  onRemoved?: (opportunity: Opportunity) => void;
}

export function OpportunityList({ sections, onRemoved, ...list }: Props) {
  const items = sections.flatMap(({ label, rows }) =>
    rows.length > 0 ? [label, ...rows] : [],
  );
  return (
    <List
      {...list}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      keyboardDismissMode="on-drag"
      onRefresh={() => refresh('opportunities')}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <GroupLabel spaced>{item}</GroupLabel>
        ) : (
          <View style={styles.item}>
            <OpportunityCard opportunity={item} onRemoved={onRemoved} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: space.sm } });
