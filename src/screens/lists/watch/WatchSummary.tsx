import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WatchItem } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

export function WatchSummary({ watch }: { watch: WatchItem }): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const formatAge = useAgeFormat();
  const warehouse = useWarehouse(watch.warehouseId);
  const { description, itemNumber, lastPrice, lastSeenAt, dealId, status } = watch;
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="titleSmall" style={styles.title}>
          {description}
        </AppText>
        {dealId !== null && <Icon name="chevron-forward" color="textSecondary" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {warehouse
          ? t('card.source', { itemNumber, warehouse: warehouse.name })
          : t('common:itemNumber', { itemNumber })}
      </AppText>
      <View style={styles.priceRow}>
        {lastPrice === null ? (
          <AppText color="textSecondary">{t('card.noPrice')}</AppText>
        ) : (
          <AppText variant="price" color={status === 'expired' ? 'textSecondary' : 'accent'}>
            {formatMoney(lastPrice)}
          </AppText>
        )}
        {lastSeenAt !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('card.seen', { age: formatAge(lastSeenAt) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  priceRow: {
    marginTop: spacing.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
