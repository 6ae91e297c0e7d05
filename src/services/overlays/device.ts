import type { DeviceUser } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';

import { getEffectiveEntries } from './records';

export type DeviceSettings = Pick<DeviceUser, 'subscribedWarehouseIds' | 'pushEnabled' | 'claimWindowDays'>;

/** The server's defaults, which apply until the first `GET /me` succeeds. */
const DEFAULT_SETTINGS: DeviceSettings = {
  subscribedWarehouseIds: [],
  pushEnabled: true,
  claimWindowDays: 30,
};

export function overlayDeviceSettings(
  device: DeviceUser | undefined,
  entries: OutboxEntry[],
): DeviceSettings {
  return getEffectiveEntries(entries).reduce<DeviceSettings>(
    (settings, { operation }) =>
      operation.type === 'updateDevice' ? { ...settings, ...operation.body } : settings,
    device ?? DEFAULT_SETTINGS,
  );
}
