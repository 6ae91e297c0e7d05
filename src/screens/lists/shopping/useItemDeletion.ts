import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/generated';
import { useSaveAction } from '@/components/useSaveAction';
import { useShoppingActions } from '@/services/shopping';

/** Returns deleteItems, whose toast shows `message` and offers Undo. */
export function useItemDeletion(): (items: ShoppingItem[], message: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { deleteShoppingItems, restoreShoppingItems } = useShoppingActions();
  const runSave = useSaveAction();
  return (items, message) =>
    runSave(deleteShoppingItems(items), {
      message,
      action: { label: t('undo'), onPress: () => runSave(restoreShoppingItems(items)) },
    });
}
