import type { Receipt } from '@/api/generated';
import { useWarehouses } from '@/services/warehouses';
import { countDaysBetween, getCalendarDate } from '@/utils/dates';
import { useNow } from '@/utils/useNow';

const CLOSING_DAY_COUNT = 7;

export interface ClaimWindow {
  /** 0 on the last day, and negative afterwards. */
  remainingDayCount: number;
  isOpen: boolean;
  isClosing: boolean;
  /** From 0 on the purchase date to 1 on the last day. */
  elapsedFraction: number;
}

/** Returns getClaimWindow, which counts days in the time zone of the receipt's warehouse. */
export function useClaimWindow(): (receipt: Receipt) => ClaimWindow {
  const now = useNow();
  const warehouses = useWarehouses().data;
  return ({ warehouseId, purchaseDate, claimableUntil }) => {
    const today = getCalendarDate(now, warehouses?.find(({ id }) => id === warehouseId)?.timeZone);
    const remainingDayCount = countDaysBetween(today, claimableUntil);
    const elapsedFraction = 1 - remainingDayCount / countDaysBetween(purchaseDate, claimableUntil);
    const isOpen = remainingDayCount >= 0;
    return {
      remainingDayCount,
      isOpen,
      isClosing: isOpen && remainingDayCount <= CLOSING_DAY_COUNT,
      elapsedFraction: Math.min(Math.max(elapsedFraction, 0), 1),
    };
  };
}
