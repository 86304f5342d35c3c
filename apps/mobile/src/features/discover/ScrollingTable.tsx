import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { PEEK } from './useCardMotion';

interface Props {
  topId: string | undefined;
  children: ReactNode;
}

/** Holds cards that may be taller than the table. Each new card is read from its top. */
export function ScrollingTable({ topId, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topId]);
  return (
    <ScrollView
      ref={scroller}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View style={styles.cards}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Out to the screen's edges, since a scroller clips the card that is dragged.
  scroller: {
    position: 'absolute',
    top: 0,
    bottom: -PEEK,
    left: -space.gutter,
    right: -space.gutter,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingBottom: PEEK,
  },
  cards: { flexGrow: 1 },
});
