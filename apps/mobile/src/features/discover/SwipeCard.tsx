import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { tagStyles } from '@/constants/tags';
import { radii } from '@/constants/tokens';
import { spokenSummary } from '@/features/opportunity/spokenSummary';
import { mayBeFull } from '@/features/opportunity/standing';
import { useDistance } from '@/features/opportunity/useDistance';
import { formatList } from '@/lib/format';
import { CardFace } from './CardFace';
import type { DealtCard } from './dealer';
import { ownLayer } from './ownLayer';
import { Stamp } from './Stamp';
import { useCardMotion, type Table } from './useCardMotion';

const ACTIONS = [
  { name: 'activate', label: 'Open details' },
  { name: 'interest', label: 'Interested' },
  { name: 'pass', label: 'Pass' },
  { name: 'undo', label: 'Undo last swipe' },
];

// A browser clicks after a touch ends. Opening any sooner would land that click on the next screen.
const OPENS_ON_CLICK = Platform.OS === 'web';

interface Props {
  card: DealtCard;
  table: Table;
  now: number;
}

export function SwipeCard({ card, table, now }: Props) {
  const { opportunity, depth, leaving } = card;
  const { dealer, fit } = table;
  const { pan, style, x, threshold, dragged } = useCardMotion(card, table);
  const distance = useDistance(opportunity);
  const onTop = depth === 0 && !leaving;
  // The third card is out of sight, so React may draw it a little at a time between frames.
  const drawn = useDeferredValue(true, false) || depth < 2;
  const { id, tags } = opportunity;
  const open = () => router.navigate(links.opportunity(id));

  const tap = Gesture.Tap()
    .withTestId(`tap ${id}`)
    .runOnJS(true)
    .onEnd((_touch, completed) => completed && open());

  // A mouse drag ends in a click too. A click from the keyboard counts no presses.
  const onClick = ({ detail }: { detail: number }) =>
    (detail === 0 || !dragged.get()) && open();

  function onAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'interest' || actionName === 'pass')
      dealer.swipeTop(actionName);
    else if (actionName === 'undo') dealer.undo();
    else open();
  }

  return (
    <GestureDetector
      gesture={OPENS_ON_CLICK ? pan : Gesture.Race(pan, tap)}
      touchAction={fit.grows ? 'pan-y' : 'none'}
    >
      {/* The card's place takes the touch, so a card that is still flying back answers it too. */}
      <View
        collapsable={false}
        {...(OPENS_ON_CLICK && { onClick })}
        style={[
          fit.grows && onTop ? styles.sizing : styles.place,
          !onTop && styles.untouchable,
        ]}
      >
        <Animated.View
          accessible={onTop}
          role="button"
          aria-hidden={!onTop}
          tabIndex={onTop ? 0 : -1}
          aria-label={spokenSummary(opportunity, now, [
            distance,
            formatList(tags.map((tag) => tagStyles[tag].label)),
            mayBeFull(opportunity) && 'May be full',
          ])}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onAction}
          style={[styles.card, ownLayer, style]}
        >
          {drawn && (
            <>
              <CardFace
                opportunity={opportunity}
                distance={distance}
                now={now}
                fit={fit}
              />
              <Stamp direction="interest" x={x} threshold={threshold} />
              <Stamp direction="pass" x={x} threshold={threshold} />
            </>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', inset: 0 },
  sizing: { flexGrow: 1 },
  card: { flexGrow: 1, flexShrink: 1, borderRadius: radii.deckCard },
  untouchable: { pointerEvents: 'none' },
});
