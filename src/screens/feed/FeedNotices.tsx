import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useClaimWindow } from '@/components/useClaimWindow';
import { useOutboxEntries } from '@/services/outbox';
import { getRefundTotals, useReceipts } from '@/services/receipts';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

interface NoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** The cards above the deals. `style` applies to each. */
export function FeedNotices({ style }: NoticeProps): ReactElement {
  return (
    <>
      <UnsentCard style={style} />
      <ClaimCard style={style} />
    </>
  );
}

function ClaimCard({ style }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const getClaimWindow = useClaimWindow();
  const receipts = (useReceipts().data ?? []).filter(({ lines }) =>
    lines.some(({ status }) => status === 'dropped'),
  );
  // Receipts are sorted by latest purchase, so the last one has the nearest deadline.
  const urgentReceipt = receipts[receipts.length - 1];
  if (!urgentReceipt) return null;

  const { claimableTotal, droppedLineCount } = getRefundTotals(receipts.flatMap(({ lines }) => lines));
  const dayCount = getClaimWindow(urgentReceipt).remainingDayCount;
  return (
    <Card isHighlighted style={[styles.card, style]}>
      <ListRow
        title={t('claim.title', { amount: formatMoney(claimableTotal) })}
        subtitle={`${t('claim.items', { count: droppedLineCount })} · ${t('claim.daysLeft', { count: dayCount })}`}
        leading={<IconTile name="cash-outline" tone="solid" />}
        onPress={() =>
          receipts.length === 1
            ? navigation.navigate('ReceiptDetail', { receiptId: urgentReceipt.id })
            : navigation.navigate('Tabs', { screen: 'Lists', params: { segment: 'receipts' } })
        }
      />
    </Card>
  );
}

function UnsentCard({ style }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  const rejectedCount = entries.filter((entry) => entry.rejection !== null).length;
  // An entry that is being sent for the first time is gone in a moment, and a card would only flicker.
  if (rejectedCount === 0 && !entries.some((entry) => entry.failureCount > 0)) return null;

  const status = rejectedCount > 0 ? 'rejected' : 'pending';
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        title={t(`unsent.${status}`, { count: rejectedCount || entries.length })}
        subtitle={t(`unsent.${status}Hint`)}
        leading={
          status === 'rejected' ? (
            <IconTile name="alert-circle" tone="danger" />
          ) : (
            <IconTile name="cloud-upload-outline" tone="warning" />
          )
        }
        onPress={() => navigation.navigate('Outbox')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: spacing.md } });
