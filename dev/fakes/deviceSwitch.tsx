import { DATABASE_NAME } from '@/platform/native/database';
import type { PlatformAdapters } from '@/platform/types';
import { DEVICE_ID_KEY } from '@/stores/deviceId';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';

import { SAMPLE_DEVICE_ID } from '../samples/devices';

import { PANEL_STYLE } from './overlayStyles';
import { readSettings } from './settings';

const NEXT_DEVICE_KEY = 'tagdrop.nextDevice';

async function clearDeviceStorage({ files }: PlatformAdapters): Promise<void> {
  await files.clearFiles();
  // deleteDatabaseAsync rejects for a database that does not exist or is open.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
  Object.keys(localStorage)
    .filter((key) => /^tagdrop\.(secure|permission)\./.test(key))
    .forEach((key) => localStorage.removeItem(key));
}

/** Applies a requested switch or the preset device id. Must finish before the app opens its storage. */
export async function prepareDevice(platform: PlatformAdapters): Promise<void> {
  const { secureStorage } = platform;
  const nextDevice = sessionStorage.getItem(NEXT_DEVICE_KEY);
  sessionStorage.removeItem(NEXT_DEVICE_KEY);
  if (nextDevice) await clearDeviceStorage(platform);
  if (nextDevice === 'new') return;

  const deviceId = nextDevice === 'sample' ? SAMPLE_DEVICE_ID : readSettings().deviceId;
  if (deviceId && !(await secureStorage.getItem(DEVICE_ID_KEY))) {
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  }
}

export function DeviceSwitch(): ReactElement {
  return (
    <select
      aria-label="Preview device"
      value=""
      onChange={(event) => {
        sessionStorage.setItem(NEXT_DEVICE_KEY, event.target.value);
        location.assign('/');
      }}
      style={{ ...PANEL_STYLE, top: 0, left: 0, width: 52, fontSize: 11 }}
    >
      <option value="" hidden>
        Dev
      </option>
      <option value="sample">Switch to the sample device</option>
      <option value="new">Start as a new device</option>
    </select>
  );
}
