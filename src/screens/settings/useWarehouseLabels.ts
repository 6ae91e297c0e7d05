import { useTranslation } from 'react-i18next';

import { useWarehouse } from '@/services/warehouses';

/** A row's text. It is generic until the warehouses have loaded once, so that the row works offline. */
export function useWarehouseLabels(warehouseId: string | null): { title: string; subtitle?: string } {
  const { t } = useTranslation('settings');
  const warehouse = useWarehouse(warehouseId);
  if (!warehouse) return { title: t('unknownWarehouse') };
  const { name, number, city, region } = warehouse;
  return { title: name, subtitle: t('warehouseAddress', { number, city, region }) };
}
