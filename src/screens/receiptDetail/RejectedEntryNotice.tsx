import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Receipt } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RejectedActions } from '@/components/RejectedActions';
import { SyncBadge } from '@/components/SyncBadge';
import { getLineName } from '@/components/receiptNames';
import type { OutboxEntry } from '@/services/outbox';
import { spacing } from '@/theme';

import { EditLineSheet } from './EditLineSheet';

interface RejectedEntryNoticeProps {
  receipt: Receipt;
  /** A write to `receipt`. Nothing is rendered unless the server rejected it. */
  entry: OutboxEntry;
}

export function RejectedEntryNotice({ receipt, entry }: RejectedEntryNoticeProps): ReactElement | null {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { id: entryId, operation, rejection } = entry;
  if (rejection === null) return null;

  const renderNotice = (message: string, onEdit?: () => void): ReactElement => (
    <Card style={styles.card}>
      <SyncBadge syncStatus="rejected" style={styles.badge} />
      <AppText aria-live="polite">{message}</AppText>
      <RejectedActions entryId={entryId} onEdit={onEdit} />
    </Card>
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

const styles = StyleSheet.create({ card: { gap: spacing.md }, badge: { alignSelf: 'flex-start' } });
