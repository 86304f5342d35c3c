import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  answerRequests,
  PATIENT,
  refusal,
  sampleRedemption,
} from '@/features/shop/__tests__/sampleShop';
import { renderUi } from '@/testing/renderUi';
import { CounterScreen } from '../CounterScreen';
import { RefundScreen } from '../RefundScreen';

let mockPermission;
const mockAsk = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [mockPermission, mockAsk],
}));
jest.mock('expo-router', () => ({ router: {} }));

jest.useFakeTimers();
beforeEach(() => {
  mockPermission = { granted: true, status: 'granted' };
});

const preview = (values = {}) => ({
  data: sampleRedemption({
    member: { handle: 'river', displayName: 'River' },
    closedByYou: false,
    ...values,
  }),
});
const USED = { status: 'fulfilled', fulfilledAt: '2020-03-14T12:00:00.000Z' };

const shown = (text) => screen.findByText(text, {}, PATIENT);
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const camera = () => screen.root.findByType('CameraView').props;
const scan = (data) => act(async () => camera().onBarcodeScanned({ data }));

async function type(code) {
  fireEvent.changeText(screen.getByLabelText('Reward code'), code);
  await press('Look up');
}

test('a code that stays in view is looked up once, and again only after it has left', async () => {
  const requests = answerRequests(() => preview());
  renderUi(<CounterScreen />);

  await scan('K7M4QX');
  await shown('River (@river)');
  for (let frames = 0; frames < 4; frames++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await scan('K7M4QX');
  }
  await press('Not now');
  await scan('K7M4QX');
  expect(requests).toEqual([
    { path: '/partner/redemptions/look-up', body: { code: 'K7M4QX' } },
  ]);

  await act(() => jest.advanceTimersByTimeAsync(3000));
  await scan('K7M4QX');
  expect(requests).toHaveLength(2);
});

test('another kind of QR code and a mistyped code are explained, and not sent', async () => {
  const requests = answerRequests(() => preview());
  renderUi(<CounterScreen />);

  await scan('https://example.org');
  await shown("That QR code isn't a reward code.");
  await type('K7M4Q0');
  await shown(/never use 0, O, 1, I or L/);

  expect(requests).toEqual([]);
});

test('a failed network is not an unknown code', async () => {
  const replies = [undefined, refusal(404, 'not_found')];
  answerRequests(() => replies.shift());
  renderUi(<CounterScreen />);

  await type('k7m-4qx');
  expect(await shown(/Can't reach the server/)).toBeOnTheScreen();
  await press('Look up');
  expect(await shown(/isn't for one of your rewards/)).toBeOnTheScreen();
});

test('when a colleague confirms first, it says when, and not to hand over another', async () => {
  const replies = [preview(), refusal(409, 'already_used'), preview(USED)];
  answerRequests(() => replies.shift());
  renderUi(<CounterScreen />);

  await type('K7M4QX');
  await press('Confirm and hand over');

  expect(
    await shown(
      /^Confirmed: \w+ 1[45] Mar 2020 \d\d:\d\d\. Don't hand over another/,
    ),
  ).toBeOnTheScreen();
});

test('a moderator can refund a code, but not confirm it', async () => {
  const replies = [
    preview(),
    preview({
      status: 'cancelled',
      cancelledAt: USED.fulfilledAt,
      closedByYou: true,
    }),
  ];
  const requests = answerRequests(() => replies.shift());
  renderUi(<RefundScreen />);

  await type('K7M4QX');
  await shown('Corner Bakery');
  expect(
    screen.queryByRole('button', { name: 'Confirm and hand over' }),
  ).toBeNull();
  await press('Cancel and refund');
  fireEvent.changeText(
    screen.getByLabelText('Reason (optional)'),
    ' Shop closed ',
  );
  await press('Refund 30 chips');

  await shown(/The member got 30 chips back/);
  expect(requests[1]).toEqual({
    path: '/moderation/redemptions/cancel',
    body: { code: 'K7M4QX', reason: 'Shop closed' },
  });
});

test('the camera is asked for on a tap, a blocked one leads to Settings, and typing always works', async () => {
  mockPermission = {
    granted: false,
    status: 'undetermined',
    canAskAgain: true,
  };
  renderUi(<CounterScreen />);
  expect(mockAsk).not.toHaveBeenCalled();
  await press('Use the camera');
  expect(mockAsk).toHaveBeenCalled();

  mockPermission = { granted: false, status: 'denied', canAskAgain: false };
  renderUi(<CounterScreen />);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Reward code')).toBeOnTheScreen();
});

test('a camera that does not start says so', async () => {
  renderUi(<CounterScreen />);
  await act(async () => camera().onMountError());
  expect(screen.getByText(/The camera didn't start/)).toBeOnTheScreen();
});
