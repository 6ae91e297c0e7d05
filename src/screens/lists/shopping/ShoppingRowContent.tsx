import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { ShoppingItem } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { SyncBadge } from '@/components/SyncBadge';
import type { Synced } from '@/services/outbox';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

import { isSoldOut } from './shoppingList';

/** A write that is sent within this time shows no badge, which would resize the row twice for every tap. */
const PENDING_BADGE_DELAY_MS = 1000;

/** The check mark and text inside a row's checkbox. */
export function ShoppingRowContent({ item }: { item: Synced<ShoppingItem> }): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const styles = useStyles();
  const { title, checked, dealId, deal, syncStatus } = item;
  const [delayedStatus] = useDebounce(syncStatus, PENDING_BADGE_DELAY_MS);
  const hasSyncBadge = syncStatus === 'rejected' || (syncStatus === 'pending' && delayedStatus !== 'synced');

  return (
    <>
      <View style={[styles.mark, checked && styles.checkedMark]}>
        {checked && <Icon name="checkmark" color="onAccent" />}
      </View>
      <View style={styles.text}>
        <AppText
          variant="bodyLarge"
          color={checked ? 'textSecondary' : 'text'}
          numberOfLines={3}
          style={[styles.title, checked && styles.checkedTitle]}
        >
          {title}
        </AppText>
        {(dealId !== null || hasSyncBadge) && (
          <View style={styles.details}>
            {deal && (
              <>
                <AppText variant="priceSmall" color={checked || isSoldOut(item) ? 'textSecondary' : 'accent'}>
                  {formatMoney(deal.price)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {t('common:itemNumber', { itemNumber: deal.itemNumber })}
                </AppText>
              </>
            )}
            {isSoldOut(item) && <Badge label={t('row.soldOut')} tone="danger" />}
            {dealId !== null && !deal && <Badge label={t('row.removed')} />}
            {hasSyncBadge && <SyncBadge syncStatus={syncStatus} />}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1, gap: spacing.xxs },
  title: { fontWeight: '600' },
  checkedTitle: { textDecorationLine: 'line-through' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
}));
