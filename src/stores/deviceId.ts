import { createId } from '@/api/ids';
import type { SecureStorage } from '@/platform/types';

export const DEVICE_ID_KEY = 'deviceId';

export async function replaceDeviceId(secureStorage: SecureStorage): Promise<string> {
  const deviceId = createId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Rejects on a read error: a new id would detach the shopper from their records. */
export async function loadDeviceId(
  secureStorage: SecureStorage,
): Promise<{ deviceId: string; isNew: boolean }> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  return { deviceId: storedId ?? (await replaceDeviceId(secureStorage)), isNew: storedId === null };
}
