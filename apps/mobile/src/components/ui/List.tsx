import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { Refresher } from '@/device/Refresher';
import { useArrived } from './Arrival';
import { useBottomClearance } from './bottomClearance';
import { FlashList } from './largeParts';
import { ListScroller } from './ListScroller';
import { Spinner } from './Spinner';

export type ListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  keyExtractor: (item: Item, index: number) => string;
  /** Pull to refresh. The spinner shows until it settles, and a failure is toasted. */
  onRefresh?: () => Promise<unknown>;
  /** Shows a spinner at the end, while `onEndReached` loads a page. */
  loadingMore?: boolean;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** The side padding. A grid takes less, and pads its cells. */
  gutter?: number;
  ref?: Ref<ListRef<Item>>;
}

/** A screen's recycling list, with the gutter and room for the bars below. */
export function List<Item>({
  onRefresh,
  loadingMore,
  header,
  empty,
  gutter = space.gutter,
  ...list
}: Props<Item>) {
  const clearance = useBottomClearance();
  if (!useArrived()) return null;
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={ListScroller}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      // New rows at the top should show, unless a list asks to keep its place.
      maintainVisibleContentPosition={STAY_AT_TOP}
      refreshControl={onRefresh && <Refresher onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        loadingMore ? (
          <View style={styles.more}>
            <Spinner />
          </View>
        ) : null
      }
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: clearance + space.gutter,
      }}
      {...list}
    />
  );
}

/** The library's default on a phone. In a browser it would draw twice as far ahead. */
const DRAW_DISTANCE = 250;
const STAY_AT_TOP = { disabled: true };

const styles = StyleSheet.create({ more: { padding: space.lg } });
