import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

export function DiscardReceiptSheet({
  onDiscard,
  onClose,
}: {
  onDiscard(): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('receiptReview');
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
