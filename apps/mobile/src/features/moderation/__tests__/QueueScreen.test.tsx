import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answerRequests,
  openAccountWith,
  PATIENT,
  sampleReward,
} from '@/features/shop/__tests__/sampleShop';
import { renderUi } from '@/testing/renderUi';
import { QueueScreen } from '../QueueScreen';

const mockNavigation = { addListener: () => () => undefined };
jest.mock('expo-router', () => ({
  router: {},
  useNavigation: () => mockNavigation,
}));
jest.useFakeTimers();

test('a picture has to load before it can be approved, and the approval names its version', async () => {
  const { id, partner, ...approved } = sampleReward();
  const content = { ...approved, imageUrl: '/api/v1/images/new' };
  let queue = [
    {
      kind: 'reward',
      id,
      version: 7,
      partner,
      approved,
      content,
      stock: 5,
      submittedAt: '2020-03-13T12:00:00.000Z',
    },
  ];
  let pictureLoads = false;
  await openAccountWith({ me: [{ role: 'moderator' }] });
  const requests = answerRequests(({ path }) => {
    if (path === '/moderation/images/new')
      return pictureLoads ? { data: { dataUri: 'data:,' } } : undefined;
    if (path.endsWith('/approve')) queue = [];
    return { data: { items: queue, nextCursor: null } };
  });
  renderUi(<QueueScreen />);
  const button = (name) => screen.getByRole('button', { name });

  await screen.findByText("The picture didn't load.", {}, PATIENT);
  expect(screen.getByText('Now: A new picture')).toBeOnTheScreen();
  expect(button('Approve')).toBeDisabled();

  pictureLoads = true;
  fireEvent.press(button('Try again'));
  await waitFor(() => expect(button('Approve')).toBeEnabled(), PATIENT);
  fireEvent.press(button('Approve'));
  await screen.findByText('All caught up', {}, PATIENT);
  expect(requests).toContainEqual({
    path: '/moderation/rewards/cocoa/approve',
    body: { version: 7 },
  });
});
