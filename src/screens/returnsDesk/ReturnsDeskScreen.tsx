import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt, ReceiptLine } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ReceiptFacts } from '@/components/ReceiptFacts';
import { ReceiptResourceView } from '@/components/ReceiptResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StackHeader } from '@/components/StackHeader';
import { useClaimAction } from '@/components/useClaimAction';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import type { StackScreenProps } from '@/navigation/routes';
import { getRefundTotals, useReceipt } from '@/services/receipts';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

import { ClaimLineCard } from './ClaimLineCard';
import { ClaimSheet } from './ClaimSheet';

export function ReturnsDeskScreen({ navigation, route }: StackScreenProps<'ReturnsDesk'>): ReactElement {
  const { t } = useTranslation('receipts');
  const { receiptId } = route.params;
  const resource = useReceipt(receiptId);
  const markAsClaimed = useClaimAction(receiptId);
  const { isRunning, runTask } = useExclusiveTask();
  const [isChoosingLines, setIsChoosingLines] = useState(false);
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function claimLines(lines: ReceiptLine[]): void {
    runTask(async () => {
      if (await markAsClaimed(lines)) navigation.goBack();
    });
  }

  function renderReceipt(receipt: Receipt): ReactElement {
    const droppedLines = receipt.lines.filter(({ status }) => status === 'dropped');
    if (droppedLines.length === 0) {
      return (
        <ScrollBody>
          <EmptyState icon="checkmark" title={t('desk.emptyTitle')} message={t('desk.emptyMessage')}>
            <Button label={t('desk.emptyAction')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollBody>
      );
    }
    return (
      <ScrollBody
        footer={
          <Button
            label={t('claim.action')}
            icon="checkmark-circle-outline"
            isBusy={isRunning}
            onPress={() => (droppedLines.length > 1 ? setIsChoosingLines(true) : claimLines(droppedLines))}
          />
        }
      >
        <RequestCard receipt={receipt} />
        {droppedLines.map((line) => (
          <ClaimLineCard key={line.id} line={line} />
        ))}
        {isChoosingLines && (
          <ClaimSheet
            lines={droppedLines}
            isSaving={isRunning}
            onClaim={claimLines}
            onClose={() => setIsChoosingLines(false)}
          />
        )}
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('desk.title')} />
      <ReceiptResourceView resource={resource}>{renderReceipt}</ReceiptResourceView>
    </Screen>
  );
}

function RequestCard({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('receipts');
  const { claimableTotal, droppedLineCount } = getRefundTotals(receipt.lines);
  return (
    <Card isHighlighted style={styles.card}>
      <View accessible>
        <AppText variant="titleSmall">{t('desk.request')}</AppText>
        <View style={styles.totalRow}>
          <AppText
            variant="priceLarge"
            color="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.total}
          >
            {formatMoney(claimableTotal)}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {t('itemCount', { count: droppedLineCount })}
          </AppText>
        </View>
      </View>
      <Divider />
      <ReceiptFacts receipt={receipt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  totalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  total: { fontSize: 40, lineHeight: 48 },
});
