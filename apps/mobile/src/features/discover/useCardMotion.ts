import type { SwipeDirection } from '@yvo/contract';
import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, sizes } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import type { CardFit } from './cardFit';
import type { Dealer, DealtCard } from './dealer';
import {
  commitDistance,
  sideOf,
  tiltAt,
  verdictOn,
  type Size,
} from './swipePhysics';

const DRAG_STARTS_AT = 4;
/** Where the table scrolls, the way that a finger first goes this far decides between a drag and a scroll. */
const AXIS_CHOSEN_AT = 10;
const SHRINK_PER_DEPTH = 0.06;
/** How far the card beneath shows below the top one. */
export const PEEK = 10;
const HOME = { stiffness: 260, damping: 22, mass: 0.9 };
const RISE = { duration: durations.normal, easing: Easing.out(Easing.cubic) };
const FROM_REST = { duration: durations.slow, easing: Easing.in(Easing.quad) };
const SLOWEST_THROW = 1400;

export interface Table {
  dealer: Dealer;
  size: Size;
  fit: CardFit;
  /** From 0 to 1 as the top card is pulled aside. The card beneath rises with it. */
  pull: SharedValue<number>;
}

function flyTo(
  target: number,
  flight: WithTimingConfig,
  landed: Dealer['landed'],
  id: string,
) {
  'worklet';
  return withTiming(target, flight, (finished) => {
    if (finished) scheduleOnRN(landed, id);
  });
}

const startOfDrag = (scrolls: boolean) =>
  scrolls
    ? Gesture.Pan()
        .activeOffsetX([-AXIS_CHOSEN_AT, AXIS_CHOSEN_AT])
        .failOffsetY([-AXIS_CHOSEN_AT, AXIS_CHOSEN_AT])
    : Gesture.Pan().minDistance(DRAG_STARTS_AT);

/** One card's drag, flight and rise. All of it runs on the UI thread, and only the outcome reaches the dealer. */
export function useCardMotion(
  card: DealtCard,
  { dealer, size, fit, pull }: Table,
) {
  const { leaving, returning } = card;
  // Deeper cards hide exactly behind the second.
  const restDepth = Math.min(card.depth, 1);
  const second = card.depth === 1;
  const { id } = card.opportunity;
  const { hold, release, swipe, landed } = dealer;
  const { width, height } = size;
  const buzz = haptics.threshold;
  const threshold = commitDistance(width);
  const screen = Math.min(useWindowDimensions().width, sizes.column);
  // Far enough for a tilted card's corner to clear the edge.
  const away = screen + height * 0.3;

  // Apart from `x`, so that a drag during the way back is judged by the finger alone.
  const wayBack = useSharedValue(returning ? sideOf(returning) * away : 0);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const grab = useSharedValue({ x: 0, y: 0 });
  const depth = useSharedValue(restDepth);
  const motion = useSharedValue<'placed' | 'handled' | 'thrown'>('placed');
  const dragged = useSharedValue(false);

  function throwOut(
    direction: SwipeDirection,
    velocityX: number,
    velocityY: number,
  ) {
    'worklet';
    const target = sideOf(direction) * away;
    const speed = Math.max(Math.abs(velocityX), SLOWEST_THROW);
    const seconds = Math.abs(target - x.get()) / speed;
    const flight = { duration: seconds * 1000, easing: Easing.linear };
    motion.set('thrown');
    x.set(flyTo(target, flight, landed, id));
    y.set(withTiming(y.get() + (velocityY * seconds) / 2, flight));
  }

  const pan = startOfDrag(fit.grows)
    .withTestId(`drag ${id}`)
    .maxPointers(1)
    .onBegin((touch) => {
      scheduleOnRN(hold, id);
      dragged.set(false);
      // Moving the pivot of a card that is tilted would make it jump.
      if (Math.abs(x.get() + wayBack.get()) < DRAG_STARTS_AT)
        grab.set({ x: touch.x - width / 2, y: touch.y - height / 2 });
    })
    // A thrown card stays touchable until React hears of the throw, and must not be caught meanwhile.
    .onStart(() => {
      if (motion.get() === 'thrown') return;
      cancelAnimation(x);
      cancelAnimation(y);
      motion.set('handled');
      dragged.set(true);
    })
    .onChange(({ changeX, changeY }) => {
      if (motion.get() === 'thrown') return;
      const before = x.get();
      const after = before + changeX;
      x.set(after);
      y.set(y.get() + changeY);
      if (Math.abs(after) >= threshold && Math.abs(before) < threshold)
        scheduleOnRN(buzz);
    })
    .onEnd(({ velocityX, velocityY }, completed) => {
      if (motion.get() === 'thrown') return;
      const drag = { translationX: x.get(), velocityX, velocityY };
      const verdict = completed ? verdictOn(drag, width) : null;
      if (verdict) {
        throwOut(verdict, velocityX, velocityY);
        scheduleOnRN(swipe, id, verdict);
      } else {
        x.set(withSpring(0, { ...HOME, velocity: velocityX / 2 }));
        y.set(withSpring(0, { ...HOME, velocity: velocityY / 2 }));
      }
    })
    .onFinalize(() => {
      scheduleOnRN(release, id);
    });

  useAnimatedReaction(
    () =>
      motion.get() === 'handled'
        ? Math.min(Math.abs(x.get()) / (2 * threshold), 1)
        : null,
    (share) => {
      if (share !== null) pull.set(share);
    },
  );

  useAnimatedReaction(
    () => pull.get(),
    (share, before) => {
      if (second && before !== null && share !== before)
        depth.set(restDepth - share);
    },
  );

  useLayoutEffect(() => {
    depth.set(withTiming(restDepth, RISE));
    if (restDepth > 0) motion.set('placed');
  }, [depth, motion, restDepth, second]);

  useLayoutEffect(() => {
    if (leaving && motion.get() === 'thrown') return;
    if (!leaving && motion.get() === 'handled') return;
    const offset = x.get() + wayBack.get();
    if (!leaving && offset === 0) return;
    motion.set('placed');
    if (leaving) {
      x.set(flyTo(sideOf(leaving) * away, FROM_REST, landed, id));
    } else {
      x.set(0);
      wayBack.set(offset);
      wayBack.set(withSpring(0, HOME));
      y.set(withSpring(0, HOME));
    }
  }, [leaving, away, id, landed, motion, wayBack, x, y]);

  const style = useAnimatedStyle(() => {
    const across = x.get() + wayBack.get();
    const pivot = grab.get();
    const sunk = depth.get();
    const shrink = sunk * SHRINK_PER_DEPTH;
    return {
      transform: [
        { translateX: across + pivot.x },
        { translateY: y.get() + pivot.y + sunk * PEEK + (shrink * height) / 2 },
        { rotate: `${tiltAt(across, pivot.y, size)}deg` },
        { translateX: -pivot.x },
        { translateY: -pivot.y },
        { scale: 1 - shrink },
      ],
    };
  });

  return { pan, style, x, threshold, dragged };
}
