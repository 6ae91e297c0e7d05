import { useTranslation } from 'react-i18next';

import type { Warehouse } from '@/api/generated';
import { useDeviceActions, useDeviceSettings } from '@/services/device';

import { useSaveAction } from './useSaveAction';
import { useSubscribeAction } from './useSubscription';

/** Returns changeHomeWarehouse, whose toast offers alerts unless the device is already subscribed. */
export function useHomeWarehouseChange(): (warehouse: Warehouse) => Promise<boolean> {
  const { t } = useTranslation('warehouses');
  const { subscribedWarehouseIds } = useDeviceSettings();
  const { setHomeWarehouse } = useDeviceActions();
  const runSave = useSaveAction();
  const subscribeToWarehouse = useSubscribeAction();

  return (warehouse) =>
    runSave(setHomeWarehouse(warehouse.id), {
      message: t('homeChanged', { name: warehouse.name }),
      action: subscribedWarehouseIds.includes(warehouse.id)
        ? undefined
        : { label: t('subscribeShort'), onPress: () => subscribeToWarehouse(warehouse) },
    });
}
