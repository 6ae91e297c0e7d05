import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';

import type { ReceiptSource } from './receiptSource';
import { setLineEdit, type ReviewLine } from './receiptValues';

/** Returns removeLine, whose toast offers Undo. */
export function useLineRemoval(source: ReceiptSource): (line: ReviewLine) => void {
  const { t } = useTranslation(['receiptReview', 'common']);
  const showToast = useToast();
  // Undo must keep the edits made since the removal, and must not recreate a draft after the review has closed.
  const latestSourceRef = useRef<ReceiptSource | null>(null);
  useEffect(() => {
    latestSourceRef.current = source;
    return () => {
      latestSourceRef.current = null;
    };
  }, [source]);

  return ({ key, ...line }) => {
    const restoreLine = (): void =>
      latestSourceRef.current?.setValues(setLineEdit(latestSourceRef.current.values, key, line));
    source.setValues(setLineEdit(source.values, key, null));
    showToast({ message: t('lines.removed'), action: { label: t('common:undo'), onPress: restoreLine } });
  };
}
