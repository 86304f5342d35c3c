import { expect, jest, test } from '@jest/globals';
import { setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { build } from '@/constants/build';
import { renderUi } from '@/testing/renderUi';
import { openMemberWith, sampleCard } from './sampleCards';
import { interestWords } from '../standing';
import { VenueCard } from '../VenueCard';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
}));

// Jest cannot load a module on demand, as the app does.
jest.mock('@/device/VenueMap', () => ({
  VenueMap: jest.requireActual('@/device/MapboxPin').default,
}));

test.each([
  [0, null, '', 'Be the first to show interest'],
  [0, 'pass', '', '0 interested'],
  [3, null, '', '3 interested'],
  [3, 'pass', '', '3 interested'],
  [1, 'interest', '', '1 interested: you'],
  [1400, null, 'Maya Jo', '1,400 interested, with Maya and Jo'],
  [
    9,
    'interest',
    'Maya Jo Sam Ali',
    '9 interested, with you, Maya, Jo and 2 more',
  ],
])(
  'count %i, own swipe %s, friends "%s"',
  (interestCount, mySwipe, friends, words) => {
    const friendsInterested = friends
      .split(' ')
      .filter(Boolean)
      .map((name) => ({ displayName: `${name} Sample` }));
    const { count, rest } = interestWords({
      interestCount,
      mySwipe,
      friendsInterested,
    });
    expect(count + rest).toBe(words);
  },
);

const maps = () => screen.root.findAllByType('MapView');

test('without a token the address shows and Mapbox is left alone', async () => {
  await openMemberWith([]);
  renderUi(<VenueCard opportunity={sampleCard('A')} />);
  await screen.findByText('1 Sample Street');
  expect(maps()).toEqual([]);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('with a token the pin shows, view only and without telemetry, and the address outlives failed tiles', async () => {
  build.mapboxToken = 'pk.sample';
  await openMemberWith([]);
  renderUi(<VenueCard opportunity={sampleCard('A')} />);
  await waitFor(() => expect(maps()).toHaveLength(1));
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(maps()[0].props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
  expect(screen.root.findByType('ShapeSource').props.shape.coordinates).toEqual(
    [-87.63, 41.88],
  );

  fireEvent(maps()[0], 'mapLoadingError');
  expect(maps()).toEqual([]);
  expect(screen.getByText('1 Sample Street')).toBeOnTheScreen();
});

test('Mapbox is set up once, however many maps are opened', async () => {
  build.mapboxToken = 'pk.sample';
  await openMemberWith([]);
  for (const title of ['A', 'B']) {
    renderUi(<VenueCard opportunity={sampleCard(title)} />);
    await waitFor(() => expect(maps()).toHaveLength(1));
  }
  expect(setTelemetryEnabled).toHaveBeenCalledTimes(1);
});

test.each([
  ['leaves if it is never drawn, though Android reports no error', false, 0],
  ['stays once it is drawn', true, 1],
])('the map %s', async (_outcome, drawn, mapsLeft) => {
  build.mapboxToken = 'pk.sample';
  await openMemberWith([]);
  jest.useFakeTimers();
  renderUi(<VenueCard opportunity={sampleCard('A')} />);
  await waitFor(() => expect(maps()).toHaveLength(1));
  if (drawn) fireEvent(maps()[0], 'didFinishLoadingMap');
  act(() => jest.advanceTimersByTime(20_000));
  jest.useRealTimers();
  expect(maps()).toHaveLength(mapsLeft);
});
