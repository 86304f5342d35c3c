import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import {
  answerRequests,
  openAccountWith,
} from '@/features/shop/__tests__/sampleShop';
import { stores } from '@/stores/instance';
import { renderUi } from '@/testing/renderUi';
import { CheckInButton } from '../CheckInButton';
import { NearbyBanner } from '../NearbyBanner';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const mockPhone = { servicesOn: true, permission: {}, watchers: new Set() };

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => mockPhone.servicesOn,
  getForegroundPermissionsAsync: async () => mockPhone.permission,
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({
    coords: { latitude: 41.88, longitude: -87.63 },
  }),
  async watchPositionAsync(_options, onFix) {
    mockPhone.watchers.add(onFix);
    return { remove: () => mockPhone.watchers.delete(onFix) };
  },
}));

jest.useFakeTimers();

const venue = (startsInMinutes = -10) => ({
  id: 'club',
  title: 'Homework club',
  partnerId: 'library',
  partner: { name: 'Eastside Library' },
  status: 'published',
  lat: 41.88,
  lng: -87.63,
  address: '1 Sample Street',
  timeZone: 'America/Chicago',
  checkInRadiusM: 150,
  chipValue: 15,
  startAt: new Date(Date.now() + startsInMinutes * 60_000).toISOString(),
  endAt: new Date(Date.now() + 7_200_000).toISOString(),
});

const wait = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));
const saved = () => stores.outbox.store.getState().items;
const banner = () =>
  screen.queryByRole('button', { name: /You're at Homework club/ });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait();
}

async function standAt(metres, { accuracy = 5, ...rest } = {}) {
  const coords = {
    latitude: 41.88 + metres / 111_195,
    longitude: -87.63,
    accuracy,
  };
  await act(async () =>
    mockPhone.watchers.forEach((onFix) =>
      onFix({ coords, timestamp: Date.now(), ...rest }),
    ),
  );
  await wait();
}

async function show(Component, opportunity = venue()) {
  await openAccountWith({ opportunities: [opportunity], checkIns: [] });
  renderUi(<Component opportunity={opportunity} />);
  await wait();
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { servicesOn: true, permission: GRANTED });
  answerRequests(() => undefined);
});

test('the banner holds steady at the edge, and two quick taps check in once', async () => {
  await show(NearbyBanner);
  for (const [metres, shown] of [
    [170, false],
    [140, true],
    [170, true],
    [400, false],
    [140, true],
    [175, true],
  ]) {
    await standAt(metres);
    expect([metres, banner() !== null]).toEqual([metres, shown]);
  }
  const target = banner();
  fireEvent.press(target);
  fireEvent.press(target);
  await wait(3000);
  expect(saved()).toMatchObject([{ kind: 'checkin', opportunityId: 'club' }]);
  expect(screen.getByText('Pending sync')).toBeTruthy();
  expect(mockPhone.watchers.size).toBe(0);

  const award = {
    chips: 15,
    streakWeeks: 4,
    milestones: [
      { id: 'm', pathwayId: 'p', title: 'First steps', chipBonus: 40 },
    ],
  };
  act(() =>
    stores.outbox.recordResults([
      { id: saved()[0].id, status: 'accepted', rejectCode: null, award },
    ]),
  );
  await wait(1000);
  for (const words of [
    "You're checked in",
    '+15 chips',
    '4-week streak',
    'First steps complete',
  ])
    expect(screen.getByText(words)).toBeTruthy();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  await press('Done');
  expect(banner()).toBeNull();
});

test('the result that waits behind the banner is silent and out of reach until the check-in is saved', async () => {
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const result = (options = {}) =>
    screen.queryByText('Checking you in', options);
  await show(NearbyBanner);
  await standAt(10);
  await wait(5000);
  expect(result({ includeHiddenElements: true })).not.toBeVisible();
  expect(result()).toBeNull();
  expect(spoken).not.toHaveBeenCalled();
  expect(saved()).toEqual([]);

  await press(/You're at/);
  expect(saved()).toHaveLength(1);
  expect(result()).toBeVisible();
  expect(spoken).toHaveBeenCalledWith('Checking you in');
});

test('the position is watched only while a window is open and the app is in front', async () => {
  await show(NearbyBanner, venue(30.2));
  expect(mockPhone.watchers.size).toBe(0);
  await wait(20_000);
  expect(mockPhone.watchers.size).toBe(1);
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
  await act(async () => onChange('background'));
  expect(mockPhone.watchers.size).toBe(0);
});

test('location is asked for only after the explanation', async () => {
  mockPhone.permission = { status: 'undetermined', granted: false };
  await show(CheckInButton);
  await press('Check in');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  mockPhone.permission = GRANTED;
  await press('Continue');
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  await standAt(20);
  expect(saved()).toHaveLength(1);
});

test.each([
  [
    'Location is not allowed',
    { permission: { status: 'denied', canAskAgain: true } },
  ],
  [
    'Location is blocked',
    { permission: { status: 'denied', canAskAgain: false } },
  ],
  ['Location is switched off', { servicesOn: false }],
  [
    'Precise location is off',
    { permission: { ...GRANTED, ios: { accuracy: 'reduced' } } },
  ],
  [
    'Precise location is off',
    { permission: { ...GRANTED, android: { accuracy: 'coarse' } } },
  ],
])('%s: the button is off, and Settings opens', async (title, phone) => {
  const opened = [
    jest.spyOn(Linking, 'openSettings'),
    jest.spyOn(Linking, 'sendIntent'),
  ].map((spy) => spy.mockResolvedValue());
  Object.assign(mockPhone, phone);
  await show(CheckInButton);
  expect(screen.getByText(title)).toBeTruthy();
  expect(
    screen.getByRole('button', { name: 'Check in', disabled: true }),
  ).toBeTruthy();
  expect(screen.queryByText(/Pretend/)).toBeNull();
  await press('Open Settings');
  expect(opened.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
});

test.each([
  ["We couldn't find you", async () => undefined],
  [
    'Your location is out of date',
    () => standAt(0, { timestamp: Date.now() - 600_000 }),
  ],
  ['The signal is too weak', () => standAt(600, { accuracy: 900 })],
])('%s: within 15 seconds, try again or ask staff', async (title, report) => {
  await show(CheckInButton);
  await press('Check in');
  await report();
  await wait(14_000);
  expect(screen.getByText(title)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
  await press('I was there');
  expect(saved()).toMatchObject([{ kind: 'claim' }]);
});

test('a mocked position, or one that comes after Cancel, saves nothing', async () => {
  await show(CheckInButton);
  await press('Check in');
  await standAt(0, { mocked: true });
  expect(screen.getByText("A pretend location doesn't count")).toBeTruthy();
  await press('Try again');
  await press('Cancel');
  await standAt(0);
  expect(saved()).toEqual([]);
});
