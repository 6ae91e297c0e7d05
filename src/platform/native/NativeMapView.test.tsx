import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { darkTheme, lightTheme, ThemeContext } from '@/theme';

import { isMapAvailable, NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    Marker: (props) => createElement('View', { testID: 'marker', ...props }),
    default: class MapView extends Component {
      animateToRegion = mockAnimateToRegion;
      render() {
        return createElement('View', { testID: 'map', ...this.props });
      }
    },
  };
});

const SEATTLE = { lat: 47.6, lng: -122.3, latDelta: 1, lngDelta: 2 };
const PORTLAND = { lat: 45.5, lng: -122.7, latDelta: 3, lngDelta: 4 };
const NATIVE_PORTLAND = { latitude: 45.5, longitude: -122.7, latitudeDelta: 3, longitudeDelta: 4 };
const MARKER = { key: '1', lat: 47.5, lng: -122.3, accessibilityLabel: 'Seattle', content: <Text>24</Text> };

async function renderMap() {
  const props = { ref: createRef(), onRegionChange: jest.fn(), onPress: jest.fn() };
  const createMap = (theme) => (
    <ThemeContext value={theme}>
      <NativeMapView initialRegion={SEATTLE} markers={[MARKER]} userPosition={null} {...props} />
    </ThemeContext>
  );
  await render(createMap(lightTheme));
  return { ...props, setTheme: (theme) => screen.rerender(createMap(theme)) };
}

beforeEach(() => jest.clearAllMocks());

it('is available without a Google Maps key on iOS only', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(isMapAvailable()).toBe(Platform.OS === 'ios');
});

it('is available with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(isMapAvailable()).toBe(true);
});

it('reports the region when a gesture ends', async () => {
  const { onRegionChange } = await renderMap();

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', NATIVE_PORTLAND);

  expect(onRegionChange).toHaveBeenCalledWith(PORTLAND);
});

it('recreates the map at its last region when the theme changes', async () => {
  const { setTheme } = await renderMap();
  const lightMap = screen.getByTestId('map');
  await fireEvent(lightMap, 'regionChangeComplete', NATIVE_PORTLAND);

  await setTheme(darkTheme);

  const darkMap = screen.getByTestId('map');
  expect(darkMap === lightMap).toBe(false);
  expect(darkMap.props).toMatchObject({ userInterfaceStyle: 'dark', initialRegion: NATIVE_PORTLAND });
});

it('defers moveToRegion until the map is ready', async () => {
  const { ref } = await renderMap();
  ref.current.moveToRegion(PORTLAND);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_PORTLAND, expect.any(Number));
});

it('stops redrawing a marker after its first layout', async () => {
  await renderMap();
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);

  await fireEvent(screen.getByRole('button', { name: 'Seattle' }), 'layout');

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

it.each([
  ['press', 1],
  ['marker-press', 0],
])('calls onPress for the action "%s" %i times', async (action, expectedCallCount) => {
  const { onPress } = await renderMap();

  await fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { action } });

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
