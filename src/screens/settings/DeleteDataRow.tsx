import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useDeleteMyData } from '@/services/device';

import { DeleteDataSheet, type DeletionFailure } from './DeleteDataSheet';

function getDeletionFailure(error: unknown): DeletionFailure {
  if (!(error instanceof ApiError)) return 'storage';
  return error.kind === 'network' || error.kind === 'timeout' ? 'connection' : 'server';
}

/** Holds the deletion's state, because the sheet can be dismissed while the deletion runs. */
export function DeleteDataRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const deleteMyData = useDeleteMyData();
  const { isRunning, runTask } = useExclusiveTask();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [failure, setFailure] = useState<DeletionFailure | null>(null);

  // After leaving the screen, the shopper would not learn of a failure.
  usePreventRemove(isRunning, () => setIsSheetOpen(true));

  function deleteData(): Promise<void> {
    return deleteMyData().catch((error: unknown) => {
      setFailure(getDeletionFailure(error));
      setIsSheetOpen(true);
    });
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    setFailure(null);
  }

  return (
    <>
      <ListRow
        title={t('row')}
        titleColor="danger"
        subtitle={t(isRunning ? 'busy' : 'rowHint')}
        leading={<IconTile name="trash-outline" tone="danger" size={36} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteDataSheet
          isDeleting={isRunning}
          failure={failure}
          onConfirm={() => runTask(deleteData)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
