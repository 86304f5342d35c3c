import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { links } from '@yvo/contract';
import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { stores } from '@/stores/instance';
import { renderUi } from '@/testing/renderUi';
import { FeedScreen } from '../FeedScreen';
import { friendship, hold, interest, me } from './samples';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), push: jest.fn() },
  useIsFocused: () => true,
}));

jest.useFakeTimers();

beforeEach(async () => {
  await stores.openAccount('me');
  hold('me', [me()]);
  hold('friendships', [friendship('Maya')]);
});
afterEach(async () => {
  await stores.closeAccount();
  await stores.eraseOutbox('me');
});

/** Also waits for the nearby banner, which reads the location permission once it is mounted. */
async function showFeed() {
  renderUi(<FeedScreen />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const scrollTo = (y: number) =>
  fireEvent.scroll(screen.getByText('Clean-up'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

it('folds friends who are interested in the same thing, and opens it', async () => {
  hold('feed', [
    interest('Maya', 'Clean-up', 1),
    interest('Sam', 'Mural', 2),
    interest('Jo', 'Clean-up', 3),
    ...['Ada', 'Bo', 'Cy', 'Di'].map((name) => interest(name, 'Choir', 4)),
  ]);
  await showFeed();
  expect(screen.getAllByText(/interested$/)).toEqual(
    [
      'Maya and Jo are interested',
      'Sam is interested',
      'Ada, Bo and 2 others are interested',
    ].map((text) => screen.getByText(text)),
  );
  fireEvent.press(button(/^Clean-up/));
  expect(router.navigate).toHaveBeenCalledWith(links.opportunity('Clean-up'));
});

it('saves "Me too" with no connection, and takes it back', async () => {
  hold('feed', [interest('Maya', 'Clean-up', 1)]);
  await showFeed();
  fireEvent.press(button('Me too: Clean-up'));
  fireEvent.press(await screen.findByRole('button', { name: /^Added/ }));
  await screen.findByRole('button', { name: 'Me too: Clean-up' });
  expect(stores.outbox.store.getState().items).toMatchObject([
    { kind: 'swipe', direction: 'interest', opportunityId: 'Clean-up' },
    { kind: 'unswipe', opportunityId: 'Clean-up' },
  ]);
});

it('offers "Me too" only while there is still time', async () => {
  hold('feed', [
    interest('Maya', 'Mural', 1, { status: 'cancelled' }),
    interest('Jo', 'Run', 2, { startsInMs: -DAY_MS }),
    interest('Sam', 'Choir', 3, { startsInMs: -MINUTE_MS }),
  ]);
  await showFeed();
  expect(button('Mural, Cancelled')).toBeOnTheScreen();
  expect(button(/^Run, Ended/)).toBeOnTheScreen();
  expect(screen.getByText('Jo was interested')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Me too/ })).toEqual([
    button('Me too: Choir'),
  ]);
});

it('holds news back while scrolled down, but never a removal', async () => {
  const [kept, removed] = [
    interest('Maya', 'Clean-up', 0.2),
    interest('Jo', 'Run', 0.3),
  ];
  hold('feed', [kept, removed]);
  await showFeed();
  scrollTo(40);
  act(() => hold('feed', [interest('Sam', 'Choir', 0), kept]));
  expect(button(/^1 new/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Choir|Run)$/)).toBeNull();
  scrollTo(0);
  expect(screen.getByText('Choir')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /new/ })).toBeNull();
});

it.each([
  ['No friends yet', [], 'Add a friend'],
  [
    'No friends yet',
    [friendship('Jo', { status: 'pending', direction: 'received' })],
    'See 1 request',
  ],
  ['Nothing new', [friendship('Jo')], 'Find something to do'],
])('says "%s", with a next step', async (title, friendships, step) => {
  hold('feed', []);
  hold('friendships', friendships);
  await showFeed();
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(button(step)).toBeOnTheScreen();
});

it.each([
  [{ birthYear: 2016 }, 'Friends start in 2030'],
  [{ role: 'partner' as const }, 'Staff have no feed'],
])(
  'explains why %j has no feed, whatever the device still holds',
  async (account, title) => {
    hold('me', [me({ ...account, socialEnabled: false })]);
    hold('feed', [interest('Maya', 'Clean-up', 1)]);
    await showFeed();
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/Maya/)).toBeNull();
  },
);
