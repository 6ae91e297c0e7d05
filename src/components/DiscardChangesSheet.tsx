import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  /** Called after onClose. */
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <ConfirmSheet
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
