import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { RejectedActions } from '@/components/RejectedActions';
import { getLineName } from '@/components/receiptNames';
import type { OutboxEntry } from '@/services/outbox';

import { EditLineSheet } from './EditLineSheet';

interface RejectedEntryNoticeProps {
  receipt: Receipt;
  /** A write to `receipt`. Nothing is rendered unless the server rejected it. */
  entry: OutboxEntry;
}

export function RejectedEntryNotice({ receipt, entry }: RejectedEntryNoticeProps): ReactElement | null {
  const { t } = useTranslation(['receipts', 'common']);
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { id: entryId, operation, rejection } = entry;
  if (rejection === null) return null;

  const renderNotice = (message: string, onEdit?: () => void): ReactElement => (
    <Notice icon="alert-circle" tone="danger" title={t('common:sync.rejected')} message={message}>
      <RejectedActions entryId={entryId} onEdit={onEdit} />
    </Notice>
  );

  if (operation.type === 'createReceipt') {
    return renderNotice(t('rejected.creation'), () => navigation.navigate('ReceiptReview', { entryId }));
  }
  if (operation.type !== 'updateReceiptLine') return renderNotice(t('rejected.deletion'));

  const line = receipt.lines.find(({ id }) => id === operation.lineId);
  if (!line) return null;
  const name = getLineName(line);
  if ('claimedPrice' in operation.body) return renderNotice(t('rejected.claim', { name }));
  return (
    <>
      {renderNotice(t('rejected.edit', { name }), () => setIsEditing(true))}
      {isEditing && (
        <EditLineSheet
          receiptId={receipt.id}
          line={line}
          rejectedEdit={{ entryId, changes: operation.body, rejection }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
