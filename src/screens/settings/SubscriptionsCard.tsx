import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { useSubscribeAction, useSubscription } from '@/components/useSubscription';
import { useDeviceSettings, useHomeWarehouseId } from '@/services/device';

import { useWarehouseLabels } from './useWarehouseLabels';

export function SubscriptionsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const warehouseIds = useListedWarehouseIds();
  const subscribeToWarehouse = useSubscribeAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <RowGroup>
        {warehouseIds.map((warehouseId) => (
          <SubscriptionRow key={warehouseId} warehouseId={warehouseId} />
        ))}
        <ListRow
          title={t('subscriptions.add')}
          titleColor="accent"
          leading={<IconTile name="add" size={36} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <WarehousePickerSheet
          title={t('subscriptions.add')}
          onSelect={subscribeToWarehouse}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The home and subscribed warehouses. An id stays until unmount, so that a switch can be turned on again. */
function useListedWarehouseIds(): string[] {
  const homeWarehouseId = useHomeWarehouseId();
  const { subscribedWarehouseIds } = useDeviceSettings();
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const ids = [...new Set([...previousIds, homeWarehouseId, ...subscribedWarehouseIds])].filter(
    (id) => id !== null,
  );
  if (ids.length > previousIds.length) setPreviousIds(ids);
  return ids;
}

function SubscriptionRow({ warehouseId }: { warehouseId: string }): ReactElement {
  const labels = useWarehouseLabels(warehouseId);
  const { isSubscribed, setSubscribed } = useSubscription(warehouseId);
  return (
    <SwitchRow
      {...labels}
      leading={<IconTile name="storefront-outline" tone={isSubscribed ? 'accent' : 'neutral'} size={36} />}
      value={isSubscribed}
      onChange={setSubscribed}
    />
  );
}
