import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api } from '@/api/client';
import {
  friendship,
  hold,
  me,
  person,
} from '@/features/feed/__tests__/samples';
import { stores } from '@/stores/instance';
import { renderUi } from '@/testing/renderUi';
import { FriendsScreen } from '../FriendsScreen';
import { ScanFriendScreen } from '../ScanFriendScreen';

let mockScan: (code: { data: string }) => void;

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: () => true,
}));
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: true }],
  CameraView({ onBarcodeScanned }: { onBarcodeScanned: typeof mockScan }) {
    mockScan = onBarcodeScanned;
    return null;
  },
}));

// A phone with no signal.
api.defaults.adapter = (config) =>
  Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
  );

jest.useFakeTimers();

beforeEach(() => {
  hold('me', [me()]);
  hold('blocked', [person('Rex')]);
  hold('friendships', [
    friendship('Zoe', { user: { ...person('Zoë'), handle: 'zed_1' } }),
    friendship('Lee', { status: 'pending' }),
    friendship('Maya', { status: 'pending', direction: 'received' }),
  ]);
});
afterEach(async () => {
  await stores.closeAccount();
});

const button = (name: string | RegExp) => screen.getByRole('button', { name });

function search(typed: string) {
  fireEvent.changeText(screen.getByLabelText("Friend's handle"), typed);
  fireEvent(screen.getByLabelText("Friend's handle"), 'submitEditing');
}

it('lists requests, friends and sent requests, and narrows them without accents or case', () => {
  renderUi(<FriendsScreen />);
  for (const name of [
    'Accept Maya',
    'Decline Maya',
    'Zoë, @zed_1',
    'Cancel request to Lee',
  ])
    expect(button(name)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Friend's handle"), 'ZOE');
  expect(button('Zoë, @zed_1')).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

it.each([
  ['@Alex', /your own handle/],
  ['rex', /You blocked @rex/],
  ['two words', /isn't a handle/],
  ['someone', /Can't reach the server/],
])('answers a search for "%s" with %s', async (typed, answer) => {
  renderUi(<FriendsScreen />);
  search(typed);
  expect(await screen.findByText(answer)).toBeOnTheScreen();
});

it('keeps a request that could not be accepted, and says why', async () => {
  renderUi(<FriendsScreen />);
  fireEvent.press(button('Accept Maya'));
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(button('Accept Maya')).toBeEnabled();
});

it("tells a friend's code from a reward's", () => {
  renderUi(<ScanFriendScreen />);
  act(() => mockScan({ data: 'K7M4QX' }));
  expect(screen.getByText(/isn't a friend code/)).toBeOnTheScreen();
  act(() => mockScan({ data: '@maya' }));
  expect(button('Accept Maya')).toBeOnTheScreen();
});
