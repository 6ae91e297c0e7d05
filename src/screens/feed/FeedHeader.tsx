import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TabHeader } from '@/components/TabHeader';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { useHomeWarehouseChange } from '@/components/useHomeWarehouseChange';
import { useWarehouse } from '@/services/warehouses';

import { WarehouseSwitcherSheet } from './WarehouseSwitcherSheet';

const NARROW_SCREEN_WIDTH = 375;

export function FeedHeader({ warehouseId }: { warehouseId: string }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const warehouse = useWarehouse(warehouseId);
  const changeHomeWarehouse = useHomeWarehouseChange();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_SCREEN_WIDTH;
  const [openSheet, setOpenSheet] = useState<'switcher' | 'picker' | null>(null);
  const name = warehouse?.name ?? t('title');

  return (
    <>
      <TabHeader
        title={name}
        caption={
          warehouse &&
          t(isNarrow ? 'narrowCaption' : 'caption', {
            number: warehouse.number,
            dealCount: t('common:dealCount', { count: warehouse.activeDealCount }),
          })
        }
        titleAction={{ label: t('switchWarehouse', { name }), onPress: () => setOpenSheet('switcher') }}
      />
      {openSheet === 'switcher' && (
        <WarehouseSwitcherSheet
          homeWarehouseId={warehouseId}
          onSelect={changeHomeWarehouse}
          onFindAnother={() => setOpenSheet('picker')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'picker' && (
        <WarehousePickerSheet
          title={t('switcher.findTitle')}
          selectedId={warehouseId}
          onSelect={changeHomeWarehouse}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
