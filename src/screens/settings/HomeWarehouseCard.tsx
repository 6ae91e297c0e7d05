import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { useHomeWarehouseChange } from '@/components/useHomeWarehouseChange';
import { useHomeWarehouseId } from '@/services/device';

import { useWarehouseLabels } from './useWarehouseLabels';

export function HomeWarehouseCard(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'home' });
  const homeWarehouseId = useHomeWarehouseId();
  const labels = useWarehouseLabels(homeWarehouseId);
  const changeHomeWarehouse = useHomeWarehouseChange();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          {...labels}
          leading={<IconTile name="home" tone="solid" size={36} />}
          trailing={
            <AppText variant="bodyStrong" color="accent">
              {t('change')}
            </AppText>
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <WarehousePickerSheet
          title={t('title')}
          selectedId={homeWarehouseId}
          onSelect={(warehouse) => {
            if (warehouse.id !== homeWarehouseId) void changeHomeWarehouse(warehouse);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
