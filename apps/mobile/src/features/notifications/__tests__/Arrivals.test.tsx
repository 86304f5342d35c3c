import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import {
  act,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { AppNotification, Me, Opportunity, SyncItem } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { api } from '@/api/client';
import { NOTHING_HELD } from '@/sync/core/merge';
import { stores } from '@/stores/instance';
import { useSyncResult } from '@/stores/outbox';
import { signIn, signOut } from '@/sync/account';
import { enqueue } from '@/sync/outbox';
import { system } from '@/testing/fakeNotifications';
import { renderUi } from '@/testing/renderUi';
import { Arrivals } from '../Arrivals';

let mockEmit: (event: string, payload: unknown) => void;

jest.mock(
  'expo-notifications',
  () =>
    jest.requireActual<{ fakeNotifications: object }>(
      '@/testing/fakeNotifications',
    ).fakeNotifications,
);
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/sync/core/socket', () => ({
  openSocket({ onEvent }: { onEvent: typeof mockEmit }) {
    mockEmit = onEvent;
    return { close: () => undefined };
  },
}));

const PATIENT = { timeout: 20_000 };
const start = Date.now() + DAY_MS;
const cleanUp = {
  id: 'clean-up',
  title: 'Riverbank clean-up',
  address: '1 Sample Street',
  status: 'published',
  startAt: new Date(start).toISOString(),
  timeZone: 'America/Chicago',
  mySwipe: null,
  interestCount: 0,
} as Opportunity;
const streak: AppNotification = {
  id: 'streak',
  type: 'streak',
  title: '4 weeks in a row',
  body: 'Keep going.',
  target: '/progress',
  readAt: null,
  createdAt: new Date().toISOString(),
};

const held = <Row,>(...rows: Row[]) => ({ ...NOTHING_HELD, rows });
const me = (remind: boolean) =>
  held({ hasProfile: true, pushOptIn: { event_reminder: remind } } as Me);
const interest = () =>
  act(() =>
    enqueue({
      kind: 'swipe',
      opportunityId: cleanUp.id,
      direction: 'interest',
    }),
  );
const arrive = (notification: AppNotification) =>
  act(async () => mockEmit('notification', { notification, unreadCount: 1 }));
const expectScheduled = (count: number) =>
  waitFor(() => expect(system.scheduled.size).toBe(count), PATIENT);

async function enter(userId: string) {
  await act(async () => {
    await signIn({ userId, token: userId });
    stores.mirror.put({
      me: me(true),
      opportunities: held(cleanUp),
      notifications: held(),
      inbox: held({ unreadCount: 0 }),
    });
  });
}

jest.useFakeTimers();

beforeEach(async () => {
  system.shown.clear();
  system.scheduled.clear();
  api.defaults.adapter = () => Promise.reject(new Error('Offline'));
  AppState.currentState = 'active';
  jest.mocked(router.navigate).mockClear();
  await enter('ana');
});
afterEach(() => act(() => signOut({ deleted: true })));

it('schedules a reminder with an interest, offline, and withdraws it with the interest', async () => {
  renderUi(<Arrivals />);
  await interest();
  await expectScheduled(1);
  expect([...system.scheduled.values()]).toMatchObject([
    {
      content: {
        title: expect.stringContaining('Riverbank clean-up starts at'),
      },
      trigger: { date: start - 2 * HOUR_MS },
    },
  ]);

  await act(() => enqueue({ kind: 'unswipe', opportunityId: cleanUp.id }));
  await expectScheduled(0);
});

it.each([
  ['the switch', { me: me(false) }],
  [
    'a cancellation',
    { opportunities: held({ ...cleanUp, status: 'cancelled' as const }) },
  ],
])('withdraws a reminder with %s', async (_, change) => {
  renderUi(<Arrivals />);
  await interest();
  await expectScheduled(1);
  act(() => stores.mirror.put(change));
  await expectScheduled(0);
});

it('shows an arrival as a toast in front, and through the system behind', async () => {
  renderUi(<Arrivals />);
  await arrive(streak);
  expect(await screen.findByText('4 weeks in a row')).toBeTruthy();
  expect(system.shown.size).toBe(0);
  await waitFor(() => expect(system.badge).toBe(1));

  AppState.currentState = 'background';
  await arrive({ ...streak, id: 'later' });
  await waitFor(() => expect([...system.shown.keys()]).toEqual(['later']));

  await act(async () => system.shown.forEach(system.tap));
  await waitFor(() =>
    expect(router.navigate).toHaveBeenCalledWith('/progress'),
  );
  expect(stores.outbox.unanswered()).toMatchObject([
    { kind: 'read', notificationIds: ['later'] },
  ]);
});

it('does not repeat, as a toast, the refusal that a check-in screen is showing', async () => {
  function OnCheckInScreen() {
    useSyncResult('shown');
    return <Arrivals />;
  }
  renderUi(<OnCheckInScreen />);
  const refusal = (id: string) =>
    arrive({
      ...streak,
      id,
      type: 'notice',
      title: `Refused ${id}`,
      target: `/check-in/${id}`,
    });
  await refusal('earlier');
  await refusal('shown');
  expect(await screen.findByText('Refused earlier')).toBeTruthy();
  expect(screen.queryByText('Refused shown')).toBeNull();
});

it("leaves a streak to the check-in's result while that is shown", async () => {
  const result = renderHook(() => useSyncResult('check-in'));
  renderUi(<Arrivals />);
  await arrive({ ...streak, type: 'notice', title: 'A new time' });
  await arrive(streak);
  expect(await screen.findByText('A new time')).toBeTruthy();
  expect(screen.queryByText('4 weeks in a row')).toBeNull();
  result.unmount();
});

it('follows the notification that launched the app, once', async () => {
  system.tap({
    identifier: 'reminder',
    content: { data: { recipient: 'ana', target: '/opportunity/clean-up' } },
    trigger: null,
  });
  renderUi(<Arrivals />);
  await waitFor(() =>
    expect(router.navigate).toHaveBeenCalledWith('/opportunity/clean-up'),
  );
  expect(system.lastOpened).toBeNull();
});

it("withdraws everything at sign-out, and gives the next member nothing of the last one's", async () => {
  renderUi(<Arrivals />);
  await interest();
  await expectScheduled(1);
  AppState.currentState = 'background';
  await arrive(streak);
  await waitFor(() => expect(system.shown.size).toBe(1));
  const anas = [...system.shown.values(), ...system.scheduled.values()];

  await act(() => signOut({ deleted: true }));
  await waitFor(() =>
    expect([system.scheduled.size, system.shown.size, system.badge]).toEqual([
      0, 0, 0,
    ]),
  );

  await enter('ben');
  await waitFor(() => expect(system.listeners.size).toBe(1));
  await act(async () => {
    for (const request of anas) {
      await system.handle({ request });
      system.tap(request);
    }
  });
  expect(router.navigate).not.toHaveBeenCalled();
  expect(screen.queryByText(/4 weeks|Riverbank/)).toBeNull();
});

it('tells the member of a swipe that the server turned down', async () => {
  renderUi(<Arrivals />);
  await interest();
  api.defaults.adapter = async (config) => {
    if (config.url !== '/sync') throw new Error('Offline');
    const { items } = JSON.parse(String(config.data)) as { items: SyncItem[] };
    const results = items.map(({ id }) => ({
      id,
      status: 'rejected',
      rejectCode: 'cancelled',
    }));
    return {
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
      data: { results },
    };
  };
  expect(
    await screen.findByText(
      'Riverbank clean-up: It has been cancelled.',
      {},
      PATIENT,
    ),
  ).toBeTruthy();
});
