import { useDebounce } from 'use-debounce';

import type { Item } from '@/api/generated';
import { zWatchItemCreate } from '@/api/generated/zod.gen';
import { useItem } from '@/services/deals';

const LOOKUP_DELAY_MS = 400;

export interface ItemHistory {
  status: 'idle' | 'loading' | 'found' | 'unknown' | 'failed';
  /** Only ever the item of the current `itemNumber`. */
  item?: Item;
}

export function useItemHistory(warehouseId: string, itemNumber: string): ItemHistory {
  const [debouncedItemNumber] = useDebounce(itemNumber, LOOKUP_DELAY_MS);
  const resource = useItem(warehouseId, debouncedItemNumber);

  if (!zWatchItemCreate.shape.itemNumber.safeParse(itemNumber).success) return { status: 'idle' };
  if (itemNumber !== debouncedItemNumber || resource.status === 'loading') return { status: 'loading' };
  if (resource.status !== 'ready') return { status: 'failed' };
  const item = resource.data;
  return { status: item.description === null && item.lastPrice === null ? 'unknown' : 'found', item };
}
