import * as sdk from '@/api/generated';
import type { Client } from '@/api/generated/client';

import type { OutboxEntry } from './entries';

/** The record that the server returned for a write, if it returned one. */
export interface WriteResult {
  deal?: sdk.Deal;
  device?: sdk.DeviceUser;
  receipt?: sdk.Receipt;
  receiptLine?: sdk.ReceiptLine;
  shoppingItem?: sdk.ShoppingItem;
  watch?: sdk.WatchItem;
}

/** Makes the entry's request. Its photos must be uploaded. */
export async function sendOperation(client: Client, entry: OutboxEntry): Promise<WriteResult> {
  const { operation } = entry;
  const id = operation.recordId;
  const options = { client, headers: { 'Idempotency-Key': entry.id } };
  const [photoUrl, ...additionalImageUrls] = entry.photos.flatMap((photo) => photo.url ?? []);

  switch (operation.type) {
    case 'createDeal': {
      if (!photoUrl) throw new Error(`Outbox entry ${entry.id} has no uploaded photo.`);
      return { deal: (await sdk.createDeal({ ...options, body: { ...operation.body, id, photoUrl } })).data };
    }
    case 'deleteDeal':
      await sdk.deleteDeal({ ...options, path: { id } });
      return {};
    case 'reportDeal':
      return { deal: (await sdk.reportDeal({ ...options, path: { id } })).data };
    case 'markDealSoldOut':
      return { deal: (await sdk.markDealSoldOut({ ...options, path: { id } })).data };
    case 'confirmDeal': {
      const body = { capturedAt: operation.capturedAt };
      return { deal: (await sdk.confirmDeal({ ...options, path: { id }, body })).data };
    }
    case 'createShoppingItem': {
      const body = { ...operation.body, id };
      return { shoppingItem: (await sdk.createShoppingItem({ ...options, body })).data };
    }
    case 'updateShoppingItem': {
      const request = { ...options, path: { id }, body: operation.body };
      return { shoppingItem: (await sdk.updateShoppingItem(request)).data };
    }
    case 'deleteShoppingItem':
      await sdk.deleteShoppingItem({ ...options, path: { id } });
      return {};
    case 'createWatchItem':
      return { watch: (await sdk.createWatchItem({ ...options, body: { ...operation.body, id } })).data };
    case 'deleteWatchItem':
      await sdk.deleteWatchItem({ ...options, path: { id } });
      return {};
    case 'createReceipt': {
      const body = { ...operation.body, id, imageUrl: photoUrl, additionalImageUrls };
      return { receipt: (await sdk.createReceipt({ ...options, body })).data };
    }
    case 'updateReceiptLine': {
      const request = { ...options, path: { id, lineId: operation.lineId }, body: operation.body };
      return { receiptLine: (await sdk.updateReceiptLine(request)).data };
    }
    case 'deleteReceipt':
      await sdk.deleteReceipt({ ...options, path: { id } });
      return {};
    case 'markAlertRead':
      await sdk.updateAlert({ ...options, path: { id }, body: { read: true } });
      return {};
    case 'markAlertsRead':
      await sdk.markAlertsRead({ ...options, body: { until: operation.until } });
      return {};
    case 'updateDevice':
      return { device: (await sdk.updateDevice({ ...options, body: operation.body })).data };
  }
}
