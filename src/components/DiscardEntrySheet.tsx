import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxActions } from '@/services/outbox';

import { ConfirmSheet } from './ConfirmSheet';
import { useSaveAction } from './useSaveAction';

/** Asks before it removes an outbox entry. */
export function DiscardEntrySheet({ entryId, onClose }: { entryId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { discardEntry } = useOutboxActions();
  const runSave = useSaveAction();
  return (
    <ConfirmSheet
      title={t('sync.discardTitle')}
      message={t('sync.discardMessage')}
      confirmLabel={t('sync.discardConfirm')}
      isDestructive
      onConfirm={() => runSave(discardEntry(entryId))}
      onClose={onClose}
    />
  );
}
