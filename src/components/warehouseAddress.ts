import type { Warehouse } from '@/api/generated';
import { i18next } from '@/i18n';

export function formatWarehouseAddress({ number, street, city, region }: Warehouse): string {
  return i18next.t('warehouses:address', { number, address: street ?? city, region });
}
