import { useStore } from 'zustand';

import { useNow } from '@/utils/useNow';

import { useHomeWarehouseId } from './device';
import { useSession } from './session/SessionProvider';

const VISIT_DURATION_MS = 60 * 60_000;

interface RecentWarehouse {
  /** Where a tag was last saved. Undefined after an hour, or once the home warehouse has changed. */
  recentWarehouseId: string | undefined;
  setRecentWarehouse(warehouseId: string): void;
}

/** Keeps an aisle's tags at one warehouse when the position is unknown, as it often is indoors. */
export function useRecentWarehouse(): RecentWarehouse {
  const { lastScan } = useSession().stores;
  const homeWarehouseId = useHomeWarehouseId();
  const scan = useStore(lastScan);
  const now = useNow();
  const isRecent =
    scan !== null && scan.homeWarehouseId === homeWarehouseId && now - scan.savedAt < VISIT_DURATION_MS;
  return {
    recentWarehouseId: isRecent ? scan.warehouseId : undefined,
    setRecentWarehouse: (warehouseId) =>
      lastScan.setState({ warehouseId, homeWarehouseId, savedAt: Date.now() }, true),
  };
}
