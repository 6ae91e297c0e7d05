import * as Location from 'expo-location';

import type { LocationAdapter, PermissionStatus } from '../types';

import { toPermissionStatus } from './permissions';

export const POSITION_TIMEOUT_MS = 8000;

// Recent and accurate enough to tell which warehouse the shopper is in.
const CACHED_POSITION_LIMITS = { maxAge: 60_000, requiredAccuracy: 500 };

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Location.getForegroundPermissionsAsync());
}

/** getCurrentPositionAsync has no timeout, and can wait indefinitely indoors. */
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermission,
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    if ((await getPermission()) !== 'granted' || !(await Location.hasServicesEnabledAsync())) return null;
    const position =
      (await Location.getLastKnownPositionAsync(CACHED_POSITION_LIMITS)) ?? (await getCurrentPosition());
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
