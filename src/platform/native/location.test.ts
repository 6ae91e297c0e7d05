import * as Location from 'expo-location';

import { location, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

beforeEach(() => {
  jest.useFakeTimers();
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  mockedLocation.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 47.6, longitude: -122.3 } });
});
afterEach(() => jest.useRealTimers());

it('returns the current position', async () => {
  expect(await location.getPosition()).toEqual({ lat: 47.6, lng: -122.3 });
});

it('prefers a recent cached position', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 45.5, longitude: -122.7 },
  });

  expect(await location.getPosition()).toEqual({ lat: 45.5, lng: -122.7 });
});

it("does not open Android's location settings dialog", async () => {
  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('returns null without permission', async () => {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await location.getPosition()).toBeNull();
});

it('returns null with location services off', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPosition()).toBeNull();
});

it('returns null when the position is unavailable', async () => {
  mockedLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await location.getPosition()).toBeNull();
});

it('returns null after the timeout', async () => {
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const positionPromise = location.getPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await positionPromise).toBeNull();
});
