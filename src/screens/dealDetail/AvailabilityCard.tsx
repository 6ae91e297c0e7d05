import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useSaveAction } from '@/components/useSaveAction';
import { type DealDetails, useDealActions } from '@/services/deals';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';

/** When the deal was last seen, with the "Still here" and "Sold out" votes. */
export function AvailabilityCard({ deal }: { deal: DealDetails }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'availability' });
  const warehouse = useWarehouse(deal.warehouseId);
  const formatAge = useAgeFormat();
  const { confirmDeal, markDealSoldOut } = useDealActions();
  const runSave = useSaveAction();
  const [isConfirmingSoldOut, setIsConfirmingSoldOut] = useState(false);
  const successToast = { message: t('thanks') };

  return (
    <Card style={styles.card}>
      <View accessible style={styles.age}>
        <AppText variant="bodyStrong">{t('seen', { age: formatAge(deal.lastConfirmedAt) })}</AppText>
        {warehouse && (
          <AppText variant="caption" color="textSecondary">
            {t('seenAt', { name: warehouse.name })}
          </AppText>
        )}
      </View>
      {deal.hasMarkedSoldOut ? (
        <Badge label={t('markedSoldOut')} icon="bag-remove-outline" tone="warning" />
      ) : (
        <View style={styles.votes}>
          {deal.hasConfirmedToday ? (
            <Badge label={t('confirmed')} icon="checkmark-circle" tone="accent" />
          ) : (
            <Button
              label={t('confirm')}
              icon="checkmark"
              variant="secondary"
              isCompact
              onPress={() => runSave(confirmDeal(deal.id), successToast)}
              style={styles.vote}
            />
          )}
          <Button
            label={t('markSoldOut')}
            variant="secondary"
            isCompact
            onPress={() => setIsConfirmingSoldOut(true)}
            style={styles.vote}
          />
        </View>
      )}
      {isConfirmingSoldOut && (
        <ConfirmSheet
          title={t('soldOutTitle')}
          message={t('soldOutMessage')}
          confirmLabel={t('soldOutConfirm')}
          onConfirm={() => runSave(markDealSoldOut(deal.id), successToast)}
          onClose={() => setIsConfirmingSoldOut(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The votes grow only when they wrap to a line of their own.
  age: { flexGrow: 100, paddingLeft: spacing.xs },
  votes: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  vote: { flexGrow: 1 },
});
