import { useTranslation } from 'react-i18next';

import type { WatchItem } from '@/api/generated';
import { useSaveAction } from '@/components/useSaveAction';
import { useWatchActions, type WatchBody } from '@/services/watches';

interface WatchCardActions {
  removeWatch(): void;
  /** Replaces an expired watch with a new one. */
  renewWatch(): void;
}

/** An item that has reached clearance can only be marked down further. */
function getReplacementBody(watch: WatchItem): WatchBody {
  const { warehouseId, itemNumber, description, lastPrice, status, kind } = watch;
  return {
    warehouseId,
    itemNumber,
    description,
    lastPrice,
    kind: status === 'triggered' ? 'markdown' : kind,
  };
}

export function useWatchCardActions(watch: WatchItem): WatchCardActions {
  const { t } = useTranslation(['watch', 'common']);
  const { addWatch, deleteWatch } = useWatchActions();
  const runSave = useSaveAction();
  const addReplacement = (): Promise<void> => addWatch(getReplacementBody(watch));

  return {
    removeWatch() {
      // A new watch always starts as `watching`, so it undoes the removal of only that status.
      const label = t(watch.status === 'watching' ? 'common:undo' : 'card.renew');
      void runSave(deleteWatch(watch.id), {
        message: t('card.removed', { description: watch.description }),
        action: { label, onPress: () => runSave(addReplacement()) },
      });
    },
    renewWatch: () => void runSave(deleteWatch(watch.id).then(addReplacement)),
  };
}
