import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MAP_LOAD_TIMEOUT_MS } from '@turnout/client/platform/map-load-timeout.ts';
import { AppState, Platform, View } from 'react-native';
import { MapView } from '../../../apps/phone/src/adapters/map-view.tsx';
import { buildSettings } from '../native/constants.ts';
import { nativeMap } from '../native/maps.tsx';

const LEEDS_BOUNDS = { west: -2, south: 53, east: -1, north: 54 };
const LEEDS_REGION = { latitude: 53.5, longitude: -1.5, latitudeDelta: 1, longitudeDelta: 1 };
const FIJI_BOUNDS = { west: 176, south: -19, east: -178, north: -15 };
const FIJI_REGION = { latitude: -17, longitude: 179, latitudeDelta: 4, longitudeDelta: 6 };

async function renderMap(overrides) {
  const props = {
    label: 'Map',
    cameraBounds: LEEDS_BOUNDS,
    isInteractive: true,
    onBoundsChange: jest.fn(),
    onPress: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  await render(<MapView {...props} />);
  return props;
}

test('opens on the camera bounds', async () => {
  await renderMap();
  expect(nativeMap.view.region).toEqual(LEEDS_REGION);
});

test('reports its bounds once ready, with no movement', async () => {
  const { onBoundsChange } = await renderMap();
  expect(onBoundsChange.mock.calls).toEqual([[LEEDS_BOUNDS]]);
});

test('moves to new camera bounds across the antimeridian', async () => {
  const props = await renderMap();
  await screen.rerender(<MapView {...props} cameraBounds={FIJI_BOUNDS} />);
  expect(nativeMap.view.region).toEqual(FIJI_REGION);
});

test('reports a pan across the antimeridian', async () => {
  const { onBoundsChange } = await renderMap();
  await act(() => nativeMap.view.moveCamera(FIJI_REGION));
  expect(onBoundsChange).toHaveBeenLastCalledWith(FIJI_BOUNDS);
});

test('keeps a pan when it renders again with the same camera bounds', async () => {
  const props = await renderMap();
  await act(() => nativeMap.view.moveCamera(FIJI_REGION));
  await screen.rerender(<MapView {...props} />);
  expect(nativeMap.view.region).toEqual(FIJI_REGION);
});

test('reports the coordinates of a press', async () => {
  const { onPress } = await renderMap();
  const coordinate = { latitude: 53.8, longitude: -1.55 };
  await fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: 53.8, lon: -1.55 });
});

test('a marker is a named button', async () => {
  const marker = {
    key: '1',
    lat: 53.8,
    lon: -1.55,
    label: 'Park run',
    content: <View />,
    onPress: jest.fn(),
  };
  await renderMap({ markers: [marker] });
  await fireEvent.press(screen.getByRole('button', { name: 'Park run' }));
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test('without a Google Maps key it is unavailable on Android only', async () => {
  buildSettings.hasGoogleMapsApiKey = false;
  const { onUnavailable } = await renderMap();
  expect(onUnavailable).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test.each([
  { name: 'a map that never loads is unavailable', canLoad: false, expectedCallCount: 1 },
  { name: 'a loaded map stays available', canLoad: true, expectedCallCount: 0 },
])('after the timeout, $name', async ({ canLoad, expectedCallCount }) => {
  jest.useFakeTimers();
  nativeMap.canLoad = canLoad;
  const { onUnavailable } = await renderMap();
  await act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));
  expect(onUnavailable).toHaveBeenCalledTimes(expectedCallCount);
});

test('a map does not time out while the app is in the background', async () => {
  jest.useFakeTimers();
  nativeMap.canLoad = false;
  AppState.currentState = 'background';
  const { onUnavailable } = await renderMap();
  await act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));
  expect(onUnavailable).not.toHaveBeenCalled();
});
