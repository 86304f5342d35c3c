import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { sampleCard } from '@/features/opportunity/__tests__/sampleCards';
import {
  answerRequests,
  openAccountWith,
  PATIENT,
  sampleReward,
} from '@/features/shop/__tests__/sampleShop';
import { stores } from '@/stores/instance';
import { NOTHING_HELD } from '@/sync/core/merge';
import { renderUi } from '@/testing/renderUi';
import { ChipsScreen } from '../ChipsScreen';
import { goalText } from '../goal';
import { historyRows } from '../history';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.useFakeTimers();

const noon = (day) => new Date(2020, 2, day, 12).toISOString();
const entry = (id, reason, delta, day) => ({
  id,
  title: id,
  reason,
  delta,
  balanceAfter: 50,
  target: `/source/${id}`,
  createdAt: noon(day),
});
const checkIn = (id, status, day) => ({ id, status, capturedAt: noon(day) });

const entries = [
  entry('refund', 'refund', 30, 13),
  entry('cocoa', 'redemption', -30, 13),
  entry('shift', 'checkin', 50, 11),
];
const unpaid = [
  checkIn('refused', 'rejected', 12),
  checkIn('waiting', 'pending', 9),
  checkIn('long ago', 'rejected', 2),
];

const listed = (filter, hasOlderEntries = false) =>
  historyRows(
    { entries, unpaid, hasOlderEntries },
    filter,
    Date.parse(noon(13)),
  ).map((row) => row.label ?? row.key);

test('history leads with what is pending, and puts refusals on their days', () => {
  expect(listed('all')).toEqual([
    'Not counted yet',
    'waiting',
    'Today',
    'refund',
    'cocoa',
    'Yesterday',
    'refused',
    'Wed 11 Mar',
    'shift',
    'Mon 2 Mar',
    'long ago',
  ]);
  expect(listed('all', true).at(-1)).toBe('shift');
  expect(listed('earned')).toEqual([
    'Not counted yet',
    'waiting',
    'Wed 11 Mar',
    'shift',
  ]);
  expect(listed('spent')).toEqual(['Today', 'refund', 'cocoa']);
});

test.each([
  [{}, 29, '1 chip to Hot chocolate'],
  [{}, 30, 'Hot chocolate is in reach'],
  [{ stock: 0 }, 30, 'Hot chocolate is sold out for now'],
  [{ status: 'paused' }, 30, 'Hot chocolate is not in the shop right now'],
])('a goal of %j with %i chips', (values, balance, text) => {
  expect(goalText(sampleReward(values), balance)).toBe(text);
});

test('an unsynced check-in is pending, and counts toward neither the balance nor the goal', async () => {
  await openAccountWith({
    balance: 20,
    goalRewardId: 'cocoa',
    opportunities: [sampleCard('Food bank')],
  });
  await stores.outbox.add({
    kind: 'checkin',
    id: 'mine',
    opportunityId: 'Food bank',
    lat: 0,
    lng: 0,
    capturedAt: noon(13),
  });
  renderUi(<ChipsScreen />);

  expect(
    await screen.findByRole(
      'button',
      { name: 'Food bank, Pending sync, +10' },
      PATIENT,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: 20 chips')).toBeOnTheScreen();
  expect(screen.getByText('10 more pending sync')).toBeOnTheScreen();
  expect(screen.getByText('10 chips to Hot chocolate')).toBeOnTheScreen();
});

test('a failed older page keeps the list, and a row opens its source', async () => {
  let reachable = false;
  answerRequests(
    () =>
      reachable && {
        data: { items: [entry('first', 'milestone', 20, 1)], nextCursor: null },
      },
  );
  await openAccountWith();
  stores.mirror.put({
    ledger: { ...NOTHING_HELD, rows: entries, nextCursor: '1' },
  });
  renderUi(<ChipsScreen />);

  const retry = await screen.findByRole(
    'button',
    { name: 'Try again' },
    PATIENT,
  );
  expect(screen.getByText('cocoa')).toBeOnTheScreen();
  reachable = true;
  await act(async () => fireEvent.press(retry));
  fireEvent.press(
    await screen.findByRole(
      'button',
      { name: 'first, Milestone bonus, balance 50, +20' },
      PATIENT,
    ),
  );

  expect(router.push).toHaveBeenCalledWith('/source/first');
});
