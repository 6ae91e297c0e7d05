import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReceiptResourceView } from '@/components/ReceiptResourceView';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StackHeader } from '@/components/StackHeader';
import { getReceiptName } from '@/components/receiptNames';
import type { StackScreenProps } from '@/navigation/routes';
import { useMarkRecordAlertsRead } from '@/services/alerts';
import { useOutboxEntries, type Synced } from '@/services/outbox';
import { useReceipt } from '@/services/receipts';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';
import { formatShortDate } from '@/utils/dates';

import { LineSections } from './LineSections';
import { ReceiptOptions } from './ReceiptOptions';
import { RefundCard } from './RefundCard';
import { RejectedEntryNotice } from './RejectedEntryNotice';

export function ReceiptDetailScreen({ navigation, route }: StackScreenProps<'ReceiptDetail'>): ReactElement {
  const { t } = useTranslation('receipts');
  const { receiptId } = route.params;
  const resource = useReceipt(receiptId);
  const warehouse = useWarehouse(resource.data?.warehouseId);
  const entries = useOutboxEntries().filter(({ operation }) => operation.recordId === receiptId);
  const creation = entries.find(({ operation }) => operation.type === 'createReceipt');
  const isUnsent = creation !== undefined;
  // The review form corrects a rejected receipt. An edit made here would be queued behind it.
  const isCreationRejected = Boolean(creation?.rejection);
  useMarkRecordAlertsRead(receiptId);

  function renderReceipt(receipt: Synced<Receipt>): ReactElement {
    const hasRefund = receipt.lines.some(({ status }) => status === 'dropped');
    return (
      <ScrollBody
        refreshControl={<RefreshIndicator refreshing={resource.isRefreshing} onRefresh={resource.refetch} />}
        footer={
          hasRefund && (
            <Button
              label={t('detail.openDesk')}
              icon="receipt-outline"
              onPress={() => navigation.navigate('ReturnsDesk', { receiptId })}
            />
          )
        }
      >
        {entries.map((entry) => (
          <RejectedEntryNotice key={entry.id} receipt={receipt} entry={entry} />
        ))}
        {!isCreationRejected && <RefundCard receipt={receipt} isUnsent={isUnsent} />}
        {receipt.hasSubtotalMismatch && hasRefund && (
          <Notice icon="alert-circle-outline" tone="warning" message={t('detail.unverified')} />
        )}
        <LineSections receipt={receipt} isUnsent={isUnsent} isEditable={!isCreationRejected} />
        {!isCreationRejected && (
          <View style={styles.notes}>
            <AppText variant="captionStrong" color="textSecondary" style={styles.note}>
              {t('detail.editHint')}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.note}>
              {t('detail.disclaimer')}
            </AppText>
          </View>
        )}
      </ScrollBody>
    );
  }

  return (
    <Screen key={receiptId}>
      {resource.data ? (
        <StackHeader
          title={getReceiptName(warehouse, formatShortDate(resource.data.purchaseDate))}
          actions={<ReceiptOptions receipt={resource.data} />}
        />
      ) : (
        <StackHeader title={t('title')} />
      )}
      <ReceiptResourceView resource={resource}>{renderReceipt}</ReceiptResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.sm, gap: spacing.sm },
  note: { textAlign: 'center' },
});
