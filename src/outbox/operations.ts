import type {
  DealCreate,
  DeviceUpdate,
  ReceiptCreate,
  ReceiptLineCreate,
  ReceiptLineUpdate,
  ShoppingItem,
  ShoppingItemCreate,
  ShoppingItemUpdate,
  WatchItemCreate,
} from '@/api/generated';

export type DealBody = Omit<DealCreate, 'id' | 'photoUrl'>;
export type ShoppingItemBody = Omit<ShoppingItemCreate, 'id'>;
export type WatchBody = Omit<WatchItemCreate, 'id'>;
export type ReceiptBody = Omit<ReceiptCreate, 'id' | 'imageUrl' | 'additionalImageUrls' | 'lines'> & {
  lines: (ReceiptLineCreate & { id: string })[];
};

/**
 * A write, named after its API operation. `recordId` identifies the record that it creates or changes.
 * Operations are stored as JSON, so an incompatible change to this type needs a database migration.
 */
export type Operation = { recordId: string } & (
  | { type: 'createDeal'; body: DealBody }
  | { type: 'deleteDeal' | 'reportDeal' | 'markDealSoldOut' }
  | { type: 'confirmDeal'; capturedAt: string }
  | { type: 'createShoppingItem'; body: ShoppingItemBody; deal: ShoppingItem['deal'] }
  | { type: 'updateShoppingItem'; body: ShoppingItemUpdate }
  | { type: 'deleteShoppingItem' }
  | { type: 'createWatchItem'; body: WatchBody }
  | { type: 'deleteWatchItem' }
  | { type: 'createReceipt'; body: ReceiptBody }
  | { type: 'updateReceiptLine'; lineId: string; body: ReceiptLineUpdate }
  | { type: 'deleteReceipt' }
  | { type: 'markAlertRead' }
  | { type: 'markAlertsRead'; until: string }
  | { type: 'updateDevice'; body: DeviceUpdate }
);

export type OperationType = Operation['type'];

// The device and the inbox have no id of their own.
export const DEVICE_RECORD_ID = 'device';
export const INBOX_RECORD_ID = 'inbox';

export function isCreation(operation: Operation): boolean {
  return operation.type.startsWith('create');
}

export function isDeletion(operation: Operation): boolean {
  return operation.type.startsWith('delete');
}

/** True when `operation` must not be sent before `earlierOperation`. */
export function dependsOn(operation: Operation, earlierOperation: Operation): boolean {
  if (operation.recordId === earlierOperation.recordId) return true;
  // The server would merge the new watch into the one being deleted, if both are for the same item.
  if (operation.type === 'createWatchItem') return earlierOperation.type === 'deleteWatchItem';
  return (
    operation.type === 'createShoppingItem' &&
    earlierOperation.type === 'createDeal' &&
    operation.body.dealId === earlierOperation.recordId
  );
}

/** Points `operation` at `serverId` wherever it refers to `clientId`. */
export function replaceRecordId(operation: Operation, clientId: string, serverId: string): Operation {
  if (operation.recordId === clientId) return { ...operation, recordId: serverId };
  if (operation.type === 'createShoppingItem' && operation.body.dealId === clientId) {
    return { ...operation, body: { ...operation.body, dealId: serverId } };
  }
  return operation;
}
