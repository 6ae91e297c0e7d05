import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useSaveAction } from '@/components/useSaveAction';
import { useOutboxActions } from '@/services/outbox';

/** For a pending entry, which the screen's "Send now" retries. */
export function DiscardEntryButton({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const { discardEntry } = useOutboxActions();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discardConfirm')}
          isDestructive
          onConfirm={() => runSave(discardEntry(entryId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
