import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatMoney, toCents } from '@/utils/money';

import type { ReviewLine } from './receiptValues';

interface LineRowProps {
  line: ReviewLine;
  serverError?: string;
  onPress(line: ReviewLine): void;
}

/** A line with a missing field or `serverError` is an outlined card. Any other is a row of a RowGroup. */
export function LineRow({ line, serverError, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation(['receiptReview', 'common']);
  const styles = useStyles();
  const { itemNumber, description, paidPrice, quantity, isSoldByWeight } = line;

  function getProblem(): string | undefined {
    if (itemNumber === null) return t(paidPrice === null ? 'lines.missingBoth' : 'lines.missingItemNumber');
    return paidPrice === null ? t('lines.missingPrice') : serverError;
  }

  const problem = getProblem();
  const details = [
    t('common:itemNumber', { itemNumber }),
    quantity > 1 && paidPrice !== null && t('lines.quantity', { quantity, price: formatMoney(paidPrice) }),
    isSoldByWeight && t('lines.byWeight'),
  ];
  return (
    <Touchable onPress={() => onPress(line)} style={[styles.row, problem !== undefined && styles.outlined]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {description || t('lines.unnamed')}
        </AppText>
        <AppText variant="caption" color={problem === undefined ? 'textSecondary' : 'warning'}>
          {problem ?? details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {paidPrice !== null && (
        <AppText variant="bodyStrong" style={styles.amount}>
          {formatMoney(toCents(paidPrice) * quantity)}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  outlined: {
    paddingHorizontal: spacing.lg - 1,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.warning,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
}));
