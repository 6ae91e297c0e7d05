import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { deleteDevice, type DeviceUpdate } from '@/api/generated';
import { DEVICE_RECORD_ID } from '@/outbox/operations';
import { clearDatabase } from '@/stores/database';
import { replaceDeviceId } from '@/stores/deviceId';

import { getDeviceQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { type DeviceSettings, overlayDeviceSettings } from './overlays/device';
import { useSession, useSessionState } from './session/SessionProvider';
import { createSession } from './session/createSession';
import type { Session } from './session/types';

/** Null until onboarding is complete. */
export function useHomeWarehouseId(): string | null {
  return useStore(useSession().stores.preferences, (state) => state.homeWarehouseId);
}

/** Always available: the server's defaults apply until it has answered once. */
export function useDeviceSettings(): DeviceSettings {
  const { data } = useQuery(getDeviceQuery(useSession().api));
  return overlayDeviceSettings(data, useOutboxEntries());
}

export interface DeviceActions {
  setHomeWarehouse(warehouseId: string): Promise<void>;
  setSubscribed(warehouseId: string, isSubscribed: boolean): Promise<void>;
  setPushEnabled(pushEnabled: boolean): Promise<void>;
}

export function useDeviceActions(): DeviceActions {
  const { api, outbox, queryClient, stores } = useSession();
  const updateDevice = (body: DeviceUpdate): Promise<void> =>
    outbox.enqueue({ type: 'updateDevice', recordId: DEVICE_RECORD_ID, body });

  return {
    async setHomeWarehouse(homeWarehouseId) {
      await updateDevice({ homeWarehouseId });
      stores.preferences.setState({ homeWarehouseId });
    },
    setSubscribed(warehouseId, isSubscribed) {
      const device = queryClient.getQueryData(getDeviceQuery(api).queryKey);
      const { subscribedWarehouseIds } = overlayDeviceSettings(device, outbox.store.getState().entries);
      const otherIds = subscribedWarehouseIds.filter((id) => id !== warehouseId);
      return updateDevice({ subscribedWarehouseIds: isSubscribed ? [...otherIds, warehouseId] : otherIds });
    },
    setPushEnabled: (pushEnabled) => updateDevice({ pushEnabled }),
  };
}

async function deleteServerData({ api, outbox, platform, queryClient, sync }: Session): Promise<void> {
  try {
    // Any later write would create the device again.
    await Promise.all([sync.stop(), outbox.pause(), queryClient.cancelQueries()]);
    await platform.backgroundTask.unregisterTask();
    await deleteDevice({ client: api.client });
  } catch (error) {
    outbox.resume();
    sync.start();
    throw error;
  }
}

async function deleteLocalData(session: Session): Promise<void> {
  const { files, notifications, secureStorage } = session.platform;
  await session.close();
  await clearDatabase(session.database);
  await files.clearFiles();
  await notifications.dismissNotifications();
  await replaceDeviceId(secureStorage);
}

/**
 * Returns the action behind "Delete my data", after which the app remounts at onboarding. It needs a
 * connection: when the server does not confirm, it rejects with an ApiError and nothing is deleted locally.
 * After a local storage error, calling it again repeats only the local part.
 */
export function useDeleteMyData(): () => Promise<void> {
  const [session, replaceSession] = useSessionState();
  const isDeletedOnServer = useRef(false);
  return async () => {
    if (!isDeletedOnServer.current) await deleteServerData(session);
    isDeletedOnServer.current = true;
    await deleteLocalData(session);
    replaceSession(await createSession(session.platform));
  };
}
