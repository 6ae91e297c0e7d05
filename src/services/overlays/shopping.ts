import type { ShoppingItem } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';

export function applyShoppingEntry(
  items: ShoppingItem[],
  { operation, createdAt }: OutboxEntry,
): ShoppingItem[] {
  const id = operation.recordId;
  switch (operation.type) {
    case 'createShoppingItem': {
      if (items.some((item) => item.id === id)) return items;
      const { title, dealId = null, checked = false, addedAt } = operation.body;
      return [...items, { id, title, dealId, checked, addedAt: addedAt ?? createdAt, deal: operation.deal }];
    }
    case 'updateShoppingItem':
      return items.map((item) => (item.id === id ? { ...item, ...operation.body } : item));
    case 'deleteShoppingItem':
      return items.filter((item) => item.id !== id);
    default:
      return items;
  }
}
