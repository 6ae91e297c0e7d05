import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { RefundTotals } from '@/services/receipts';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

interface RefundTotalsCardProps {
  totals: RefundTotals;
  onScan(): void;
}

export function RefundTotalsCard({ totals, onScan }: RefundTotalsCardProps): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <View accessible>
          <AppText variant="caption" color="textSecondary">
            {t('mayGetBack')}
          </AppText>
          <AppText
            variant="priceLarge"
            color={totals.claimableTotal > 0 ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatMoney(totals.claimableTotal)}
          </AppText>
        </View>
        <View accessible style={styles.claimedFigure}>
          <AppText variant="caption" color="textSecondary">
            {t('list.claimedTotal')}
          </AppText>
          <AppText variant="price">{formatMoney(totals.claimedTotal)}</AppText>
        </View>
      </View>
      <Button label={t('list.scan')} icon="scan-outline" isCompact onPress={onScan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs, gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  claimedFigure: { alignItems: 'flex-end', gap: spacing.sm },
});
