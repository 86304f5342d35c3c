import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RedemptionScreen } from '@/features/redemption/RedemptionScreen';
import { stores } from '@/stores/instance';
import { readCollection } from '@/stores/mirror';
import { renderUi } from '@/testing/renderUi';
import { buy } from '../purchase';
import { PurchaseRecovery } from '../PurchaseRecovery';
import { ShopScreen } from '../ShopScreen';
import {
  answerRequests,
  mirror,
  openAccountWith,
  PATIENT,
  refusal,
  sampleRedemption,
  sampleReward,
} from './sampleShop';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ id: 'sale' }),
  useNavigation: () => ({}),
}));
jest.mock('@/features/shell/TabScreen', () => ({
  TabScreen: ({ children }) => children,
}));
// No sync worker runs here, so a patch goes straight to the mirror.
jest.mock('@/sync/pull', () => ({
  refresh: async () => true,
  patchCollection(name, change) {
    const { mirror: put } = jest.requireActual('./sampleShop');
    put({
      [name]: change(
        jest.requireActual('@/stores/mirror').readCollection(name),
      ),
    });
  },
}));

jest.useFakeTimers();
afterEach(() => jest.mocked(router.push).mockClear());

const REDEEM = 'Redeem for 30 chips';
const button = (name) => screen.findByRole('button', { name }, PATIENT);
const press = async (name) => fireEvent.press(await button(name));
const purchases = (requests) =>
  requests.filter(({ path }) => path === '/redemptions');

async function openSheet(account?) {
  await openAccountWith(account);
  renderUi(
    <>
      <ShopScreen />
      <PurchaseRecovery />
    </>,
  );
  await press(/^Hot chocolate,/);
}

test('a card says what is left, what is still to earn, or that it is sold out', async () => {
  await openAccountWith({
    goalRewardId: 'climb',
    rewards: [
      sampleReward(),
      sampleReward({ id: 'book', title: 'Book', cost: 90, stock: 0 }),
      sampleReward({ id: 'climb', title: 'Climb', cost: 105 }),
    ],
  });
  renderUi(<ShopScreen />);

  expect(
    await button('Hot chocolate, Corner Bakery, 30 chips, 5 left'),
  ).toBeOnTheScreen();
  expect(
    await button('Book, Corner Bakery, 90 chips, Sold out'),
  ).toBeOnTheScreen();
  expect(
    await button('Climb, Corner Bakery, 105 chips, 55 to go, your goal'),
  ).toBeOnTheScreen();
});

test('the sheet follows the balance, the stock and the connection', async () => {
  await openSheet({ balance: 20 });
  expect(await button('You need 10 more chips')).toBeDisabled();
  act(() => mirror({ rewards: [sampleReward({ stock: 0 })] }));
  expect(await button('Sold out')).toBeDisabled();
  act(() => stores.connection.setState({ online: false }));
  expect(await button('Connect to redeem')).toBeDisabled();
});

test('a double tap buys once, with an id that is saved before it is sent', async () => {
  let stored;
  const requests = answerRequests(async ({ body }) => {
    stored = JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    return { data: sampleRedemption({ id: body.id }) };
  });
  await openSheet();

  const redeem = await button(REDEEM);
  fireEvent.press(redeem);
  fireEvent.press(redeem);

  await waitFor(() => expect(router.push).toHaveBeenCalled(), PATIENT);
  expect(requests).toEqual([
    {
      path: '/redemptions',
      body: { id: expect.any(String), rewardId: 'cocoa', cost: 30 },
    },
  ]);
  expect(stored).toContain(requests[0].body.id);
  expect(jest.mocked(router.push).mock.calls).toEqual([
    [`/redemption/${requests[0].body.id}`],
  ]);
});

test('nothing is sent when the id cannot be saved', async () => {
  const requests = answerRequests(() => undefined);
  await openSheet();
  const working = jest.mocked(AsyncStorage.multiSet).getMockImplementation();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValue(new Error('Full'));

  await press(REDEEM);

  expect(
    await screen.findByText(/out of space/, {}, PATIENT),
  ).toBeOnTheScreen();
  jest.mocked(AsyncStorage.multiSet).mockImplementation(working);
  expect(requests).toEqual([]);
});

test('a new price is pointed out, and is the one that is sent', async () => {
  const requests = answerRequests(() =>
    refusal(409, 'sold_out', 'This reward is sold out.'),
  );
  await openSheet();
  act(() => mirror({ rewards: [sampleReward({ cost: 40 })] }));
  expect(
    screen.getByText('The price has changed to 40 chips.'),
  ).toBeOnTheScreen();

  await press('Redeem for 40 chips');

  expect(
    await screen.findByText('This reward is sold out.', {}, PATIENT),
  ).toBeOnTheScreen();
  expect(requests[0].body.cost).toBe(40);
});

test('a server error is not taken for a refusal: the app asks, and finds the code', async () => {
  const requests = answerRequests(({ path }) =>
    path === '/redemptions'
      ? refusal(503, 'unavailable')
      : { data: { redemption: sampleRedemption({ id: requests[0].body.id }) } },
  );
  await openSheet();

  await press(REDEEM);

  await waitFor(() => expect(router.push).toHaveBeenCalled(), PATIENT);
  expect(purchases(requests)).toHaveLength(1);
});

test('with no answer at all, buying waits until the server says that nothing was bought', async () => {
  let reachable = false;
  const requests = answerRequests(() =>
    reachable ? { data: { redemption: null } } : undefined,
  );
  await openSheet();
  await press(REDEEM);
  await screen.findByText(
    "We didn't hear back about Hot chocolate",
    {},
    PATIENT,
  );
  expect(await button(/^(Redeem for|Connect to)/)).toBeDisabled();

  reachable = true;
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(
    await screen.findByText("Hot chocolate didn't go through", {}, PATIENT),
  ).toBeOnTheScreen();
  expect(purchases(requests)).toHaveLength(1);
});

test("a reply that comes after a change of account stays out of the new member's rewards", async () => {
  await openAccountWith();
  answerRequests(async () => {
    await openAccountWith({ id: 'sibling' });
    return { data: sampleRedemption() };
  });

  await buy('sale', sampleReward());

  expect(readCollection('redemptions')).toEqual([]);
});

test('a code shows with its QR until it is used', async () => {
  await openAccountWith({ redemptions: [sampleRedemption()] });
  renderUi(<RedemptionScreen />);
  expect(screen.getByLabelText('Code K 7 M 4 Q X')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /QR code/ })).toBeOnTheScreen();

  act(() =>
    mirror({
      redemptions: [
        sampleRedemption({
          status: 'fulfilled',
          fulfilledAt: new Date().toISOString(),
        }),
      ],
    }),
  );

  expect(screen.getByText('Enjoy it!')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /QR code/ })).toBeNull();
  expect(screen.queryByText('K7M4QX')).toBeNull();
});
