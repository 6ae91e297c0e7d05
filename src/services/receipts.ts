import { useQuery } from '@tanstack/react-query';

import type { Receipt, ReceiptLine, ReceiptLineCreate, ReceiptLineUpdate } from '@/api/generated';
import { createId } from '@/api/ids';
import type { ReceiptBody } from '@/outbox/operations';
import { getCalendarDate } from '@/utils/dates';
import { useNow } from '@/utils/useNow';

import { getReceiptsQuery, getWarehousesQuery } from './cache/queries';
import { useDeviceSettings } from './device';
import { useOutboxEntries } from './outbox';
import { applyReceiptEntry, expireLine } from './overlays/receipts';
import { overlayEntries, type Synced } from './overlays/records';
import { getListData, mapResource, type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';

export { getRefundTotals, type RefundTotals } from './overlays/receipts';

/** Latest purchase first. A line is expired once its window has closed, whatever the cache says. */
export function useReceipts(): Resource<Synced<Receipt>[]> {
  const { api, platform } = useSession();
  const query = useQuery(getReceiptsQuery(api));
  const { data: warehouses } = useQuery(getWarehousesQuery(api));
  const { claimWindowDays } = useDeviceSettings();
  const now = useNow();

  const receipts = overlayEntries(query.data ?? [], useOutboxEntries(), (records, entry) =>
    applyReceiptEntry(records, entry, { claimWindowDays, files: platform.files }),
  )
    .map((receipt) => {
      const today = getCalendarDate(now, warehouses?.find(({ id }) => id === receipt.warehouseId)?.timeZone);
      return { ...receipt, lines: receipt.lines.map((line) => expireLine(line, today)) };
    })
    .sort((left, right) => Date.parse(right.purchaseDate) - Date.parse(left.purchaseDate));
  return useResource(query, getListData(query, receipts));
}

/** The data is null when the receipt does not exist. */
export function useReceipt(receiptId: string): Resource<Synced<Receipt> | null> {
  return mapResource(useReceipts(), (receipts) => receipts.find(({ id }) => id === receiptId) ?? null);
}

export type ReceiptInput = Omit<ReceiptBody, 'lines'> & { lines: ReceiptLineCreate[] };

export interface ReceiptActions {
  /** Resolves to the receipt's id. `replacedEntryId` is the rejected entry that this receipt corrects. */
  saveReceipt(input: ReceiptInput, photoUris: string[], replacedEntryId?: string): Promise<string>;
  deleteReceipt(receiptId: string): Promise<void>;
  updateLine(
    receiptId: string,
    lineId: string,
    changes: ReceiptLineUpdate,
    replacedEntryId?: string,
  ): Promise<void>;
  /** Claims each line at the `lowestSeenPrice` that the shopper sees. */
  claimLines(receiptId: string, lines: ReceiptLine[]): Promise<void>;
  /** Undoes `claimLines`, given the same `lines`: each gets back the `claimedPrice` that it had. */
  restoreClaims(receiptId: string, lines: ReceiptLine[]): Promise<void>;
  /** Marks a line as not claimed at all. */
  unclaimLine(receiptId: string, lineId: string): Promise<void>;
}

export function useReceiptActions(): ReceiptActions {
  const { outbox } = useSession();
  const updateLine: ReceiptActions['updateLine'] = (recordId, lineId, body, replacedEntryId) =>
    outbox.enqueue({ type: 'updateReceiptLine', recordId, lineId, body }, { replacedEntryId });

  return {
    async saveReceipt(input, photoUris, replacedEntryId) {
      const recordId = outbox.allocateRecordId(replacedEntryId);
      const body = { ...input, lines: input.lines.map((line) => ({ ...line, id: line.id ?? createId() })) };
      await outbox.enqueue({ type: 'createReceipt', recordId, body }, { photoUris, replacedEntryId });
      return recordId;
    },
    deleteReceipt: (recordId) => outbox.enqueue({ type: 'deleteReceipt', recordId }),
    updateLine,
    async claimLines(receiptId, lines) {
      await Promise.all(
        lines.map((line) => updateLine(receiptId, line.id, { claimedPrice: line.lowestSeenPrice })),
      );
    },
    async restoreClaims(receiptId, lines) {
      await Promise.all(lines.map(({ id, claimedPrice }) => updateLine(receiptId, id, { claimedPrice })));
    },
    unclaimLine: (receiptId, lineId) => updateLine(receiptId, lineId, { claimedPrice: null }),
  };
}
