import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReceiptLine } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { getLineName } from '@/components/receiptNames';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

import { Evidence } from './Evidence';

/** A dropped line, in type that a clerk can read across the counter. */
export function ClaimLineCard({ line }: { line: ReceiptLine }): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText color="textSecondary">{t('desk.itemNumber')}</AppText>
        <AppText variant="priceLarge" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.itemNumber}>
          {line.itemNumber}
        </AppText>
        {line.description !== '' && <AppText variant="title">{line.description}</AppText>}
      </View>
      <Divider />
      <View style={styles.figures}>
        <Figure
          label={t(line.quantity > 1 ? 'desk.paidPerItem' : 'line.paid')}
          value={formatMoney(line.paidPrice)}
        />
        {line.claimedPrice !== null && (
          <Figure label={t('desk.alreadyAdjusted')} value={formatMoney(line.claimedPrice)} />
        )}
        <Figure label={t('desk.lowerPrice')} value={formatMoney(line.lowestSeenPrice)} />
        {line.quantity > 1 && <Figure label={t('desk.quantity')} value={`× ${line.quantity}`} />}
        <Figure label={t('desk.refund')} value={formatMoney(line.refundAmount ?? 0)} isTotal />
      </View>
      {line.evidence && (
        <>
          <Divider />
          <Evidence evidence={line.evidence} lineName={getLineName(line)} />
        </>
      )}
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

function Figure({ label, value, isTotal = false }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant={isTotal ? 'titleSmall' : 'bodyLarge'} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        variant="price"
        color={isTotal ? 'accent' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.value, isTotal ? styles.totalValue : styles.plainValue]}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  itemNumber: { fontSize: 40, lineHeight: 46, letterSpacing: 1 },
  figures: { gap: spacing.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  value: { marginLeft: 'auto' },
  plainValue: { fontSize: 24, lineHeight: 30 },
  totalValue: { fontSize: 28, lineHeight: 34 },
});
