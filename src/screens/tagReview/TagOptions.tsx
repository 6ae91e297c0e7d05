import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zCategory } from '@/api/generated/zod.gen';
import { Chip, ChipRow } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { useHomeWarehouseId } from '@/services/device';
import { useWarehouse } from '@/services/warehouses';

import type { TagForm } from './useTagForm';

/** The form's choices: category, asterisk and warehouse. */
export function TagOptions({ form }: { form: TagForm }): ReactElement {
  const { t } = useTranslation(['tagReview', 'common']);
  const { warehouseId, category, hasAsterisk } = form.values;
  const warehouse = useWarehouse(warehouseId);
  const homeWarehouseId = useHomeWarehouseId();
  const [isPickingWarehouse, setIsPickingWarehouse] = useState(false);

  // The row scrolls, so a suggestion comes first to be visible.
  const categories = new Set([form.suggestedCategory ?? [], zCategory.options].flat());

  function getWarehouseSubtitle(): string | undefined {
    if (warehouseId === form.nearbyWarehouseId) return t('warehouse.nearby');
    if (warehouseId === homeWarehouseId) return t('warehouse.home');
    return warehouse && t('warehouse.other', { number: warehouse.number });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('category')}>
        <ChipRow>
          {[...categories].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`common:categories.${option}`)}
              isSelected={option === category}
              onPress={() => form.updateValues({ category: option })}
            />
          ))}
        </ChipRow>
      </View>
      <RowGroup>
        <SwitchRow
          title={t('asterisk.title')}
          subtitle={t('asterisk.subtitle')}
          leading={<IconTile name="medical" tone={hasAsterisk ? 'solid' : 'accent'} size={36} />}
          value={hasAsterisk}
          onChange={(value) => form.updateValues({ hasAsterisk: value })}
        />
        <ChoiceRow
          icon="storefront-outline"
          title={warehouse?.name ?? t('warehouse.unnamed')}
          subtitle={getWarehouseSubtitle()}
          problem={form.getServerError('warehouseId')}
          onPress={() => setIsPickingWarehouse(true)}
        />
      </RowGroup>
      {isPickingWarehouse && (
        <WarehousePickerSheet
          title={t('warehouse.pickerTitle')}
          selectedId={warehouseId}
          onSelect={({ id }) => form.updateValues({ warehouseId: id })}
          onClose={() => setIsPickingWarehouse(false)}
        />
      )}
    </>
  );
}
