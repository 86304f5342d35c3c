import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import {
  answerRequests,
  openAccountWith,
  PATIENT,
} from '@/features/shop/__tests__/sampleShop';
import { renderUi } from '@/testing/renderUi';
import { NewOpportunityScreen } from '../opportunities/OpportunityForm';
import { NewRewardScreen } from '../rewards/RewardForm';

const mockResize = jest.fn();
jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useNavigation: () => ({}),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove() {} }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///photo.heic', width: 3000, height: 4000 }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize(size) {
        mockResize(size);
        return {
          renderAsync: async () => ({
            saveAsync: async () => ({ base64: '/9j/' }),
          }),
        };
      },
    }),
  },
}));

jest.useFakeTimers();
beforeEach(() => openAccountWith());

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
const type = (values) =>
  Object.entries(values).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );

async function pickTime(label, reading) {
  if (Platform.OS === 'android') await press(new RegExp(`^${label}, date`));
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText(label).props;
  act(() => onValueChange({}, new Date(`${reading}Z`)));
}

test("the phone's own pickers give the venue's time, and a lost save keeps the form", async () => {
  let connected = false;
  const requests = answerRequests(({ path }) => {
    if (path === '/partner/venues') return { data: { items: [] } };
    if (path === '/partner/time-zone')
      return { data: { timeZone: 'Europe/London' } };
    return connected ? { data: { id: 'made', status: 'draft' } } : undefined;
  });
  renderUi(<NewOpportunityScreen />);
  type({
    Title: 'Park day',
    Address: '1 Sample Street',
    Pin: '53,8008° N, 1,5491° W',
    'Service hours': '2,5',
  });
  await pickTime('Starts', '2099-07-04T10:00');
  await pickTime('Ends', '2099-07-04T12:30');

  await press('Save draft');
  await screen.findByText(/Can't reach the server/, {}, PATIENT);
  connected = true;
  await press('Save draft');

  await waitFor(
    () =>
      expect(router.replace).toHaveBeenCalledWith(
        '/partner/opportunities/made',
      ),
    PATIENT,
  );
  expect(requests.findLast(({ body }) => body).body).toMatchObject({
    title: 'Park day',
    lat: 53.8008,
    lng: -1.5491,
    startAt: '2099-07-04T09:00:00.000Z',
    endAt: '2099-07-04T11:30:00.000Z',
    serviceHours: 2.5,
    capacity: null,
  });
});

test('a camera photo is made small and uploaded as its bytes', async () => {
  const uploads = [];
  api.defaults.adapter = async (config) => {
    if (config.method === 'post')
      uploads.push([
        config.headers.getContentType(),
        [...new Uint8Array(config.data)],
      ]);
    return {
      status: 200,
      headers: {},
      config,
      data: { url: '/api/v1/images/1', dataUri: 'data:,' },
    };
  };
  renderUi(<NewRewardScreen />);
  await press('Choose a picture');
  await screen.findByRole('button', { name: 'Change the picture' }, PATIENT);
  expect(mockResize).toHaveBeenCalledWith({ height: 720 });
  expect(uploads).toEqual([['image/jpeg', [0xff, 0xd8, 0xff]]]);
});
