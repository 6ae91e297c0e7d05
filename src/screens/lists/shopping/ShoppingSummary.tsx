import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShoppingItem } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Button } from '@/components/Button';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

import { getShoppingTotals } from './shoppingList';
import { useItemDeletion } from './useItemDeletion';

/** The running total and "Clear checked". It stays above the list while that scrolls. */
export function ShoppingSummary({ items }: { items: ShoppingItem[] }): ReactElement {
  const { t } = useTranslation('shopping', { keyPrefix: 'summary' });
  const styles = useStyles();
  const deleteItems = useItemDeletion();
  const checkedItems = items.filter((item) => item.checked);
  const { checkedTotal, total } = getShoppingTotals(items);
  const progress = t('progress', { checkedCount: checkedItems.length, itemCount: items.length });

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible style={styles.figures}>
          {total > 0 && (
            <View testID="shopping-totals" style={styles.totals}>
              <AppText variant="price" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatMoney(checkedTotal)}
              </AppText>
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {t('ofTotal', { total: formatMoney(total) })}
              </AppText>
            </View>
          )}
          <AppText
            variant={total > 0 ? 'caption' : 'titleSmall'}
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {progress}
          </AppText>
        </View>
        {checkedItems.length > 0 && (
          <Button
            label={t('clearChecked')}
            variant="secondary"
            isCompact
            onPress={() => deleteItems(checkedItems, t('cleared', { count: checkedItems.length }))}
            style={styles.clearButton}
          />
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * checkedItems.length) / items.length}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  clearButton: { maxWidth: '50%' },
  track: { height: 6, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.skeleton },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
