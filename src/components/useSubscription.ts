import { useTranslation } from 'react-i18next';

import type { Warehouse } from '@/api/generated';
import { useDeviceActions, useDeviceSettings } from '@/services/device';

import { useNotificationPrompt } from './NotificationPrompt';
import { useSaveAction } from './useSaveAction';

interface Subscription {
  isSubscribed: boolean;
  setSubscribed(isSubscribed: boolean): Promise<void>;
}

/** Subscribing also offers notifications. */
export function useSubscription(warehouseId: string): Subscription {
  const { subscribedWarehouseIds } = useDeviceSettings();
  const deviceActions = useDeviceActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  return {
    isSubscribed: subscribedWarehouseIds.includes(warehouseId),
    async setSubscribed(isSubscribed) {
      const isSaved = await runSave(deviceActions.setSubscribed(warehouseId, isSubscribed));
      if (isSaved && isSubscribed) offerNotifications();
    },
  };
}

/** Returns subscribeToWarehouse, for a control that shows no state: a toast confirms it. */
export function useSubscribeAction(): (warehouse: Warehouse) => Promise<void> {
  const { t } = useTranslation('warehouses');
  const { setSubscribed } = useDeviceActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  return async ({ id, name }) => {
    if (await runSave(setSubscribed(id, true), { message: t('subscribed', { name }) })) offerNotifications();
  };
}
