import type { WatchItem } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';

import { normalizeItemNumber } from './records';

export type WatchTarget = Pick<WatchItem, 'warehouseId' | 'itemNumber' | 'kind'>;

/** The server keeps one watch per warehouse, item and kind. */
export function findWatch<Watch extends WatchItem>(watches: Watch[], target: WatchTarget): Watch | undefined {
  const itemNumber = normalizeItemNumber(target.itemNumber);
  return watches.find(
    (watch) =>
      watch.warehouseId === target.warehouseId &&
      watch.itemNumber === itemNumber &&
      watch.kind === target.kind,
  );
}

/** Adds `watch` in place of any other watch of its target, as the server does with an expired one. */
export function replaceWatch(watches: WatchItem[], watch: WatchItem): WatchItem[] {
  const existingWatch = findWatch(watches, watch);
  return [watch, ...watches.filter((other) => other !== existingWatch)];
}

export function applyWatchEntry(watches: WatchItem[], { operation, createdAt }: OutboxEntry): WatchItem[] {
  switch (operation.type) {
    case 'createWatchItem': {
      const { body } = operation;
      const existingWatch = findWatch(watches, body);
      if (existingWatch && existingWatch.status !== 'expired') return watches;
      const watch: WatchItem = {
        ...body,
        id: operation.recordId,
        itemNumber: normalizeItemNumber(body.itemNumber),
        lastPrice: body.lastPrice ?? null,
        lastSeenAt: null,
        dealId: null,
        status: 'watching',
        createdAt,
      };
      return replaceWatch(watches, watch);
    }
    case 'deleteWatchItem':
      return watches.filter((watch) => watch.id !== operation.recordId);
    default:
      return watches;
  }
}
