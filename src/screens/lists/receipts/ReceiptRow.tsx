import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RejectedActions } from '@/components/RejectedActions';
import { SyncBadge } from '@/components/SyncBadge';
import { Touchable } from '@/components/Touchable';
import { getLineName, getReceiptName } from '@/components/receiptNames';
import { useClaimWindow } from '@/components/useClaimWindow';
import { useOutboxEntry, type Synced } from '@/services/outbox';
import { getRefundTotals } from '@/services/receipts';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';
import { formatLongDate, formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const PREVIEW_LINE_COUNT = 3;

export function ReceiptRow({ receipt }: { receipt: Synced<Receipt> }): ReactElement {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const warehouse = useWarehouse(receipt.warehouseId);
  const entry = useOutboxEntry(receipt.entryId);
  const { isOpen, isClosing, remainingDayCount } = useClaimWindow()(receipt);
  const { claimableTotal, claimedTotal, droppedLineCount } = getRefundTotals(receipt.lines);
  const hasRefund = droppedLineCount > 0;
  const formatDate = isOpen ? formatShortDate : formatLongDate;

  return (
    <Card isHighlighted={hasRefund} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
        style={styles.row}
      >
        {hasRefund ? (
          <IconTile name="cash-outline" tone="solid" />
        ) : (
          <IconTile name="receipt-outline" tone={isOpen ? 'accent' : 'neutral'} />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">
              {getReceiptName(warehouse, formatDate(receipt.purchaseDate))}
            </AppText>
            {hasRefund && (
              <AppText variant="priceSmall" color="accent">
                {t('refund', { amount: formatMoney(claimableTotal) })}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {receipt.lines.slice(0, PREVIEW_LINE_COUNT).map(getLineName).join(' · ')}
          </AppText>
          <View style={styles.titleRow}>
            <AppText variant="caption">
              {hasRefund
                ? t('list.dropCount', { count: droppedLineCount })
                : t('itemCount', { count: receipt.lines.length })}
            </AppText>
            {isOpen && (
              <AppText
                variant={isClosing ? 'captionStrong' : 'caption'}
                color={isClosing ? 'warning' : 'textSecondary'}
              >
                {t('window.daysLeft', { count: remainingDayCount })}
              </AppText>
            )}
          </View>
          {(claimedTotal > 0 || receipt.syncStatus !== 'synced') && (
            <View style={styles.badges}>
              {claimedTotal > 0 && (
                <Badge
                  label={t('claimedAmount', { amount: formatMoney(claimedTotal) })}
                  icon="checkmark-circle"
                  tone="accent"
                />
              )}
              <SyncBadge syncStatus={receipt.syncStatus} />
            </View>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {entry?.rejection && entry.operation.type === 'createReceipt' && (
        <View style={styles.rejectedActions}>
          <RejectedActions
            entryId={entry.id}
            onEdit={() => navigation.navigate('ReceiptReview', { entryId: entry.id })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, padding: 0 },
  row: { padding: spacing.md, paddingRight: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, marginLeft: 6, gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  badges: { marginTop: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rejectedActions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
