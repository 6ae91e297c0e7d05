import { useTranslation } from 'react-i18next';

import type { Warehouse } from '@/api/generated';
import { useDeviceActions, useDeviceSettings } from '@/services/device';

import { useNotificationPrompt } from './NotificationPrompt';
import { useSaveAction } from './useSaveAction';

/** Returns changeHomeWarehouse, whose toast offers alerts unless the device is already subscribed. */
export function useHomeWarehouseChange(): (warehouse: Warehouse) => Promise<boolean> {
  const { t } = useTranslation('warehouses');
  const { subscribedWarehouseIds } = useDeviceSettings();
  const { setHomeWarehouse, setSubscribed } = useDeviceActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();

  async function subscribeToWarehouse({ id, name }: Warehouse): Promise<void> {
    if (await runSave(setSubscribed(id, true), { message: t('subscribed', { name }) })) offerNotifications();
  }

  return (warehouse) =>
    runSave(setHomeWarehouse(warehouse.id), {
      message: t('homeChanged', { name: warehouse.name }),
      action: subscribedWarehouseIds.includes(warehouse.id)
        ? undefined
        : { label: t('subscribeShort'), onPress: () => subscribeToWarehouse(warehouse) },
    });
}
