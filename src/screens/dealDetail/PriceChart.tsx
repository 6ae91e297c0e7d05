import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PricePoint } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { createThemedStyles, radii, spacing } from '@/theme';
import { type CalendarDate, formatLongDate, formatShortDate } from '@/utils/dates';
import { formatMoney, toCents } from '@/utils/money';

/** Four labels such as "$9,999.97" fit a screen 320 points wide. */
const MAX_BAR_COUNT = 4;
const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 8;
const LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface PriceChartProps {
  /** Oldest first. The chart shows the most recent ones. */
  points: PricePoint[];
  /** The last bar with this price is highlighted. */
  dealPrice: string;
  today: CalendarDate;
}

export function PriceChart({ points, dealPrice, today }: PriceChartProps): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'history' });
  const styles = useStyles();
  const recentPoints = points.slice(-MAX_BAR_COUNT);
  const maxCents = Math.max(...recentPoints.map(({ price }) => toCents(price)));
  const highlightedIndex = recentPoints.map(({ price }) => price).lastIndexOf(dealPrice);
  const pointLabels = recentPoints.map(({ price, observedOn }) =>
    t('point', { price: formatMoney(price), date: formatLongDate(observedOn) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('chartLabel', { points: pointLabels.join('; ') })}
      style={styles.chart}
    >
      {recentPoints.map(({ price, observedOn }, index) => {
        const isHighlighted = index === highlightedIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (toCents(price) / maxCents) * MAX_BAR_HEIGHT);
        return (
          <View key={index} style={styles.column}>
            <AppText
              variant={isHighlighted ? 'captionStrong' : 'caption'}
              color={isHighlighted ? 'accent' : 'textSecondary'}
              {...LABEL_PROPS}
            >
              {formatMoney(price)}
            </AppText>
            <View style={[styles.bar, isHighlighted && styles.highlightedBar, { height }]} />
            <AppText variant="caption" color="textSecondary" {...LABEL_PROPS}>
              {observedOn === today ? t('today') : formatShortDate(observedOn)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 36, borderRadius: radii.badge, backgroundColor: colors.accentMuted },
  highlightedBar: { backgroundColor: colors.accent },
}));
