import type { DiscoverFilter } from '@yvo/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useBottomClearance } from '@/components/ui/bottomClearance';
import { IconButton } from '@/components/ui/IconButton';
import { useCovered } from '@/components/ui/Overlay';
import { Inline } from '@/components/ui/Stack';
import { useCramped } from '@/components/ui/useCramped';
import { space } from '@/constants/tokens';
import { onArrowKeys } from '@/device/arrowKeys';
import { useFontScale } from '@/device/textSize';
import { fitFor } from './cardFit';
import { createDealer, type Dealer } from './dealer';
import { EmptyStack } from './EmptyStack';
import { ScrollingTable } from './ScrollingTable';
import { SwipeCard } from './SwipeCard';
import { SwipeHint } from './SwipeHint';
import type { Size } from './swipePhysics';
import { PEEK } from './useCardMotion';

const SHORT_SCREEN = 700;

interface Props {
  filter: DiscoverFilter;
  onShowList: () => void;
}

export function CardStack({ filter, onShowList }: Props) {
  const [dealer] = useState(() => createDealer(filter));
  const { cards, canUndo, teaching, minute } = useStore(dealer.hand);
  const [size, setSize] = useState<Size>();
  const pull = useSharedValue(0);
  const clearance = useBottomClearance();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const empty = cards.every((card) => card.leaving);
  const fit = fitFor(size?.height ?? 0, useFontScale(), useCramped());
  const table = size && { dealer, size, pull, fit };
  const hinting = teaching && !empty;

  useLayoutEffect(() => dealer.follow(filter), [dealer, filter]);
  // Moving into or out of the scroller remounts the cards, and a finger's release is then never heard.
  useLayoutEffect(() => dealer.letGo, [dealer, fit.grows]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser lays out a hidden tab at no size.
    if (layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  const dealt =
    table &&
    [...cards]
      .reverse()
      .map((card) => (
        <SwipeCard
          key={card.opportunity.id}
          card={card}
          table={table}
          now={minute}
        />
      ));

  return (
    <View style={[styles.screen, { paddingBottom: clearance }]}>
      <View testID="card table" onLayout={measure} style={styles.table}>
        {empty && <EmptyStack filter={filter} onShowList={onShowList} />}
        {fit.grows && dealt?.length ? (
          <ScrollingTable
            topId={cards.find((card) => !card.leaving)?.opportunity.id}
          >
            {dealt}
          </ScrollingTable>
        ) : (
          dealt
        )}
      </View>
      <View style={[styles.controls, short ? styles.snug : styles.roomy]}>
        {hinting && <SwipeHint direction="pass" />}
        <Inline gap={short ? 'lg' : 'gutter'}>
          <IconButton
            icon="x"
            label="Pass"
            color="red"
            size={short ? 48 : 60}
            disabled={empty}
            onPress={() => dealer.swipeTop('pass')}
          />
          <IconButton
            icon="rotate-ccw"
            label="Undo last swipe"
            color="secondary"
            disabled={!canUndo}
            onPress={dealer.undo}
          />
          <IconButton
            icon="heart"
            label="Interested"
            filled
            size={short ? 48 : 60}
            disabled={empty}
            onPress={() => dealer.swipeTop('interest')}
          />
        </Inline>
        {hinting && <SwipeHint direction="interest" />}
      </View>
      <ArrowKeys dealer={dealer} />
    </View>
  );
}

function ArrowKeys({ dealer }: { dealer: Dealer }) {
  const focused = useIsFocused();
  const covered = useCovered();
  useEffect(() => {
    if (!focused || covered) return;
    return onArrowKeys({
      left: () => dealer.swipeTop('pass'),
      right: () => dealer.swipeTop('interest'),
      down: dealer.undo,
    });
  }, [dealer, focused, covered]);
  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  table: {
    flex: 1,
    zIndex: 1,
    marginTop: space.xs,
    marginHorizontal: space.gutter,
    marginBottom: PEEK,
  },
  controls: { flexDirection: 'row', justifyContent: 'center' },
  roomy: { paddingVertical: space.gutter },
  snug: { paddingVertical: 10 },
});
