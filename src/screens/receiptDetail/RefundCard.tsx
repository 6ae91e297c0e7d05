import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Receipt } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SyncBadge } from '@/components/SyncBadge';
import { useClaimWindow } from '@/components/useClaimWindow';
import type { Synced } from '@/services/outbox';
import { getRefundTotals } from '@/services/receipts';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const STATUS_ICONS = {
  pending: 'cloud-upload-outline',
  tracking: 'trending-down',
  expired: 'time-outline',
} as const;

interface RefundCardProps {
  receipt: Synced<Receipt>;
  isUnsent: boolean;
}

/** The receipt's refund or, without one, its tracking status, above the claim window. */
export function RefundCard({ receipt, isUnsent }: RefundCardProps): ReactElement {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  const { isOpen, isClosing, remainingDayCount, elapsedFraction } = useClaimWindow()(receipt);
  const { claimableTotal, claimedTotal } = getRefundTotals(receipt.lines);
  const openStatus = isUnsent ? 'pending' : 'tracking';
  const status = isOpen ? openStatus : 'expired';
  const pendingBadge = receipt.syncStatus === 'pending' && (
    <SyncBadge syncStatus="pending" style={styles.badge} />
  );

  return (
    <Card style={styles.card}>
      {claimableTotal > 0 || claimedTotal > 0 ? (
        <View accessible>
          <View style={styles.splitRow}>
            <AppText variant="caption" color="textSecondary">
              {t(claimableTotal > 0 ? 'mayGetBack' : 'summary.claimed')}
            </AppText>
            {pendingBadge}
          </View>
          <AppText
            variant="priceLarge"
            color={claimableTotal > 0 ? 'accent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatMoney(claimableTotal || claimedTotal)}
          </AppText>
          {claimableTotal > 0 && claimedTotal > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('summary.alreadyClaimed', { amount: formatMoney(claimedTotal) })}
            </AppText>
          )}
        </View>
      ) : (
        <View accessible style={styles.status}>
          <IconTile
            name={STATUS_ICONS[status]}
            tone={status === 'tracking' ? 'accent' : 'neutral'}
            size={44}
          />
          <View style={styles.statusText}>
            <View style={styles.splitRow}>
              <AppText variant="titleSmall">{t(`summary.${status}Title`)}</AppText>
              {pendingBadge}
            </View>
            <AppText variant="caption" color="textSecondary">
              {t(`summary.${status}Message`)}
            </AppText>
          </View>
        </View>
      )}
      <View style={styles.track}>
        <View style={[styles.fill, !isOpen && styles.closedFill, { width: `${100 * elapsedFraction}%` }]} />
      </View>
      <View accessible style={styles.splitRow}>
        <AppText variant="caption" color="textSecondary">
          {t(isOpen ? 'window.ends' : 'window.ended', { date: formatShortDate(receipt.claimableUntil) })}
        </AppText>
        {isOpen && (
          <AppText variant="captionStrong" color={isClosing ? 'warning' : 'text'}>
            {t('window.daysLeft', { count: remainingDayCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  // Every edit is pending for a moment, so the badge must not change the row's height.
  badge: { alignSelf: 'center', marginVertical: -spacing.xs },
  status: { marginBottom: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1, gap: spacing.xs },
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.inset },
  fill: { minWidth: 8, height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  closedFill: { backgroundColor: colors.skeleton },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
