import { useQuery } from '@tanstack/react-query';

import type { Deal, ShoppingItem } from '@/api/generated';
import { createId } from '@/api/ids';

import { getShoppingQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { overlayEntries, type Synced } from './overlays/records';
import { applyShoppingEntry } from './overlays/shopping';
import { getListData, type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';

/** Oldest first. Checking an item does not move it. */
export function useShoppingItems(): Resource<Synced<ShoppingItem>[]> {
  const query = useQuery(getShoppingQuery(useSession().api));
  const items = overlayEntries(query.data ?? [], useOutboxEntries(), applyShoppingEntry).sort(
    (left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt),
  );
  return useResource(query, getListData(query, items));
}

export interface ShoppingActions {
  /** Adds a free-text item. `replacedEntryId` is the rejected entry that it corrects. */
  addShoppingItem(title: string, replacedEntryId?: string): Promise<void>;
  addDealToShoppingList(deal: Deal): Promise<void>;
  updateShoppingItem(itemId: string, changes: { checked?: boolean; title?: string }): Promise<void>;
  /** Takes one item for a swipe, and the checked items for "Clear checked". */
  deleteShoppingItems(items: ShoppingItem[]): Promise<void>;
  /** Undoes `deleteShoppingItems`, also after the deletion has reached the server. */
  restoreShoppingItems(items: ShoppingItem[]): Promise<void>;
}

export function useShoppingActions(): ShoppingActions {
  const { outbox } = useSession();

  function createItem({ id, deal, ...item }: ShoppingItem, replacedEntryId?: string): Promise<void> {
    const body = { title: item.title, dealId: item.dealId, checked: item.checked, addedAt: item.addedAt };
    return outbox.enqueue({ type: 'createShoppingItem', recordId: id, body, deal }, { replacedEntryId });
  }

  function buildItem(id: string, title: string): ShoppingItem {
    return { id, title, dealId: null, deal: null, checked: false, addedAt: new Date().toISOString() };
  }

  return {
    addShoppingItem: (title, replacedEntryId) =>
      createItem(buildItem(outbox.allocateRecordId(replacedEntryId), title), replacedEntryId),
    addDealToShoppingList({
      id,
      description,
      warehouseId,
      itemNumber,
      price,
      thumbnailUrl,
      blurHash,
      status,
    }) {
      const deal = { warehouseId, itemNumber, price, thumbnailUrl, blurHash, status };
      return createItem({ ...buildItem(createId(), description), dealId: id, deal });
    },
    updateShoppingItem: (recordId, body) => outbox.enqueue({ type: 'updateShoppingItem', recordId, body }),
    async deleteShoppingItems(items) {
      await Promise.all(items.map(({ id }) => outbox.enqueue({ type: 'deleteShoppingItem', recordId: id })));
    },
    async restoreShoppingItems(items) {
      await Promise.all(items.map((item) => createItem(item)));
    },
  };
}
