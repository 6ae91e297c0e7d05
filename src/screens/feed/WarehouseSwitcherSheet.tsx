import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Warehouse } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { WarehouseRow } from '@/components/WarehouseRow';
import { useSubscription } from '@/components/useSubscription';
import { useDeviceSettings } from '@/services/device';
import { useWarehouses } from '@/services/warehouses';

interface WarehouseSwitcherSheetProps {
  homeWarehouseId: string;
  /** Called after onClose, and only for another warehouse. */
  onSelect(warehouse: Warehouse): void;
  onFindAnother(): void;
  onClose(): void;
}

export function WarehouseSwitcherSheet({
  homeWarehouseId,
  onSelect,
  onFindAnother,
  onClose,
}: WarehouseSwitcherSheetProps): ReactElement {
  const { t } = useTranslation(['feed', 'warehouses']);
  const warehouses = useWarehouses().data ?? [];
  const { subscribedWarehouseIds } = useDeviceSettings();
  const { isSubscribed, setSubscribed } = useSubscription(homeWarehouseId);
  const homeWarehouse = warehouses.find(({ id }) => id === homeWarehouseId);
  const otherWarehouses = warehouses.filter(
    ({ id }) => id !== homeWarehouseId && subscribedWarehouseIds.includes(id),
  );

  return (
    <Sheet title={t('switcher.title')} onClose={onClose}>
      <RowGroup>
        {homeWarehouse && <WarehouseRow warehouse={homeWarehouse} isSelected onPress={onClose} />}
        <SwitchRow
          title={t('warehouses:subscribe')}
          leading={<IconTile name="notifications-outline" />}
          value={isSubscribed}
          onChange={setSubscribed}
        />
      </RowGroup>
      {otherWarehouses.length > 0 && (
        <RowGroup>
          {otherWarehouses.map((warehouse) => (
            <WarehouseRow
              key={warehouse.id}
              warehouse={warehouse}
              onPress={() => {
                onClose();
                onSelect(warehouse);
              }}
            />
          ))}
        </RowGroup>
      )}
      <Button label={t('switcher.find')} icon="search" variant="secondary" onPress={onFindAnother} />
    </Sheet>
  );
}
