import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Deal } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { PhotoView } from '@/components/PhotoView';
import { PriceLine } from '@/components/PriceLine';
import { RejectedActions } from '@/components/RejectedActions';
import { SyncBadge } from '@/components/SyncBadge';
import { Touchable } from '@/components/Touchable';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useMediaUrl } from '@/services/media';
import type { Synced } from '@/services/outbox';
import { spacing } from '@/theme';
import { formatMoney } from '@/utils/money';

/** Half the gap between cards. */
export const CELL_PADDING = spacing.md / 2;

export function DealCard({ deal }: { deal: Synced<Deal> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const formatAge = useAgeFormat();
  const formatShortAge = useAgeFormat('shortAge');
  const { discountPct, entryId, syncStatus } = deal;
  const hasDiscount = discountPct !== null && discountPct > 0;

  const label = [
    deal.description,
    formatMoney(deal.price),
    hasDiscount && t('discountLabel', { percent: discountPct }),
    syncStatus === 'synced' ? formatAge(deal.postedAt) : t(`sync.${syncStatus}`),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        testID="deal-card"
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        style={styles.content}
      >
        <PhotoView uri={getMediaUrl(deal.thumbnailUrl)} blurHash={deal.blurHash} style={styles.photo}>
          <View style={styles.badges}>
            <SyncBadge syncStatus={syncStatus} />
            {hasDiscount && <Badge label={t('discount', { percent: discountPct })} tone="discount" />}
          </View>
        </PhotoView>
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.description}>
            {deal.description}
          </AppText>
          <PriceLine price={deal.price} wasPrice={deal.wasPrice} />
          <View style={styles.footer}>
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.itemNumber}>
              {t('itemNumber', { itemNumber: deal.itemNumber })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatShortAge(deal.postedAt)}
            </AppText>
          </View>
        </View>
      </Touchable>
      {syncStatus === 'rejected' && entryId && (
        <RejectedActions entryId={entryId} onEdit={() => navigation.navigate('TagReview', { entryId })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: CELL_PADDING, padding: spacing.sm, gap: spacing.xs },
  content: { flexGrow: 1, gap: spacing.sm },
  photo: { aspectRatio: 1.22 },
  badges: { position: 'absolute', top: 6, left: 6, right: 6, alignItems: 'flex-start', gap: spacing.xs },
  details: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs, gap: spacing.xxs },
  description: { flexGrow: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  itemNumber: { flex: 1 },
});
