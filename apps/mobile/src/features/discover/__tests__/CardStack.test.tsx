import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { Profiler } from 'react';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { renderUi } from '@/testing/renderUi';
import {
  mirrorCards,
  openMemberWith,
  queuedSwipes,
  sampleCard,
} from '@/features/opportunity/__tests__/sampleCards';
import { CardStack } from '../CardStack';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useIsFocused: () => true,
}));

// The presets' own text size is twice the usual.
jest.mock('@/device/textSize', () => ({
  ...jest.requireActual('@/device/textSize'),
  useFontScale: () => 1,
}));

const TABLE = { width: 350, height: 500 };
const NO_FILTER = {};
const onRender = jest.fn();
const sampleCards = () =>
  [...'ABCDE'].map((title, place) => sampleCard(title, place));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const top = () => screen.getByRole('button', { name: /10 chips\./ });
const expectOnTop = (title) =>
  expect(top().props['aria-label']).toMatch(new RegExp(`^${title}\\.`));
const mounted = () =>
  screen
    .getAllByText(/^[A-F]$/, { includeHiddenElements: true })
    .map((title) => title.props.children)
    .join('');

function poseOf(card) {
  const [{ translateX }, , { rotate }, { translateX: back }, , { scale }] =
    getAnimatedStyle(card).transform;
  return {
    x: Math.round(translateX + back),
    degrees: parseFloat(rotate),
    scale,
  };
}
const cardOf = (title) =>
  screen.getByLabelText(new RegExp(`^${title}\\.`), {
    includeHiddenElements: true,
  });

/** A finger that stays down between steps, which the library's own helper cannot do. */
async function grab(title, y = 100) {
  const { handlerTag } = getByGestureTestId(`drag ${title}`);
  let touch = {
    handlerTag,
    x: 175,
    y,
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  const send = async (name, states, change) => {
    touch = { ...touch, ...change };
    act(() => DeviceEventEmitter.emit(name, { ...touch, ...states }));
    await wait(17);
  };
  const enter = (oldState, state, change) =>
    send('onGestureHandlerStateChange', { oldState, state }, change);
  await enter(State.UNDETERMINED, State.BEGAN);
  await enter(State.BEGAN, State.ACTIVE);
  return {
    moveTo: (translationX) =>
      send('onGestureHandlerEvent', { state: State.ACTIVE }, { translationX }),
    lift: (velocityX = 0) => enter(State.ACTIVE, State.END, { velocityX }),
    interrupt: () => enter(State.ACTIVE, State.CANCELLED),
  };
}

async function drag(title, distance, speed = 0) {
  const finger = await grab(title);
  await finger.moveTo(distance);
  await finger.lift(speed);
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(17);
}

beforeEach(async () => {
  await openMemberWith(sampleCards());
  jest.useFakeTimers();
  renderUi(
    <Profiler id="stack" onRender={onRender}>
      <CardStack filter={NO_FILTER} onShowList={jest.fn()} />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('card table'), 'layout', {
    nativeEvent: { layout: TABLE },
  });
  await wait(500);
  jest.clearAllMocks();
});
afterEach(async () => {
  await wait(1000);
  jest.useRealTimers();
});

test.each([
  ['far to the right', 120, 0, ['interest A']],
  ['far to the left', -120, 0, ['pass A']],
  ['a short flick', 40, 900, ['interest A']],
  ['short and slow', 90, 200, []],
  ['a twitch', 10, 2000, []],
  ['far, then flicked back', 140, -900, []],
])('a drag that is %s', async (_name, distance, speed, queued) => {
  await drag('A', distance, speed);
  await wait(1500);
  expect(queuedSwipes()).toEqual(queued);
  expectOnTop(queued.length > 0 ? 'B' : 'A');
  expect(poseOf(top())).toMatchObject({ x: 0, scale: 1 });
});

test('a drag that the system interrupts commits nothing', async () => {
  const finger = await grab('A');
  await finger.moveTo(200);
  await finger.interrupt();
  await wait(1500);
  expect(queuedSwipes()).toEqual([]);
  expect(poseOf(top()).x).toBe(0);
});

test('the card follows the finger, tilts by where it is held, and the next one rises', async () => {
  const sunk = poseOf(cardOf('B')).scale;
  const high = await grab('A', 50);
  await high.moveTo(80);
  expect(poseOf(top()).x).toBe(80);
  expect(poseOf(top()).degrees).toBeGreaterThan(0);
  expect(poseOf(cardOf('B')).scale).toBeGreaterThan(sunk);
  await high.lift();
  await wait(1500);
  expect(poseOf(cardOf('B')).scale).toBeCloseTo(sunk);

  await (await grab('A', 450)).moveTo(80);
  expect(poseOf(top()).degrees).toBeLessThan(0);
});

test('crossing the threshold buzzes once', async () => {
  const finger = await grab('A');
  await finger.moveTo(90);
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
  await finger.moveTo(110);
  await finger.moveTo(150);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('new data under a finger renders nothing and changes no card', async () => {
  const finger = await grab('A');
  await finger.moveTo(60);
  const [first, ...rest] = sampleCards();
  act(() =>
    mirrorCards([
      sampleCard('F', -5),
      { ...first, status: 'cancelled' },
      ...rest,
    ]),
  );
  await finger.moveTo(70);
  await wait(61_000);
  expect(onRender).not.toHaveBeenCalled();

  await finger.lift();
  expect(mounted()).toBe('FCB');
});

test('the next card can be thrown while the last is still in flight', async () => {
  await drag('A', 120);
  expect(mounted()).toBe('CBA');
  await drag('B', -120);
  expect(mounted()).toBe('DCBA');
  await wait(1000);
  expect(mounted()).toBe('EDC');
  expect(queuedSwipes()).toEqual(['interest A', 'pass B']);
});

test('buttons fly the card out, and undo flies it back from the side that it left', async () => {
  await press('Pass');
  await wait(200);
  expect(poseOf(cardOf('A')).x).toBeLessThan(0);
  await wait(1000);
  await press('Undo last swipe');
  expect(poseOf(cardOf('A')).x).toBeLessThan(-TABLE.width / 2);
  await wait(1500);

  expectOnTop('A');
  expect(poseOf(top()).x).toBe(0);
  expect(mounted()).toBe('CBA');
  expect(queuedSwipes()).toEqual(['pass A', 'unswipe A']);
  expect(
    screen.getByRole('button', { name: 'Undo last swipe' }),
  ).toBeDisabled();
});

test('undo catches a card in flight, which can then be swiped again', async () => {
  await drag('A', 120);
  await press('Undo last swipe');
  await wait(1500);
  expect(poseOf(top()).x).toBe(0);
  await press('Pass');
  await wait(1000);
  expect(mounted()).toBe('DCB');
  expect(queuedSwipes()).toEqual(['interest A', 'unswipe A', 'pass A']);
});

test.each([
  ['landed', 1000],
  ['was still flying out', 100],
])(
  'a card on its way back goes where the finger takes it, when it %s',
  async (_name, pause) => {
    await drag('A', 120);
    await wait(pause);
    await press('Undo last swipe');
    expect(poseOf(cardOf('A')).x).toBeGreaterThan(120);
    await drag('A', -120);
    await wait(1500);
    expect(queuedSwipes()).toEqual(['interest A', 'unswipe A', 'pass A']);
    expectOnTop('B');
  },
);

test('a table that shrinks under a finger leaves the buttons working', async () => {
  await (await grab('A')).moveTo(40);
  fireEvent(screen.getByTestId('card table'), 'layout', {
    nativeEvent: { layout: { ...TABLE, height: 200 } },
  });
  await press('Pass');
  expect(queuedSwipes()).toEqual(['pass A']);
});

test('a swipe that cannot be saved comes back and says why', async () => {
  const write = jest.mocked(AsyncStorage.multiSet);
  const working = write.getMockImplementation();
  write.mockRejectedValue(new Error('Disk full'));
  await drag('A', 120);
  await wait(1500);
  write.mockImplementation(working);
  expectOnTop('A');
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test("a screen reader's actions swipe and undo, and say what happened", async () => {
  const perform = async (actionName) => {
    fireEvent(top(), 'accessibilityAction', { nativeEvent: { actionName } });
    await wait(1000);
  };
  await perform('interest');
  await perform('pass');
  await perform('undo');

  expect(queuedSwipes()).toEqual(['interest A', 'pass B', 'unswipe B']);
  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat(),
  ).toEqual([
    'Added to your calendar: A. Next: B.',
    'Passed: B. Next: C.',
    'Undone. B is back on top.',
  ]);
});

test('a tap opens the detail', async () => {
  fireGestureHandler(getByGestureTestId('tap A'));
  await wait(17);
  expect(router.navigate).toHaveBeenCalledWith('/opportunity/A');
  expect(queuedSwipes()).toEqual([]);
});
