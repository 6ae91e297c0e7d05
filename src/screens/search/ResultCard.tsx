import { useMappingHelper } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Deal, SearchResult } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PhotoView } from '@/components/PhotoView';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useHomeWarehouseId } from '@/services/device';
import { useMediaUrl } from '@/services/media';
import { spacing } from '@/theme';
import { formatMiles } from '@/utils/distance';
import { formatMoney } from '@/utils/money';

/** In points at the default text size. Below it, a deal's price moves under its description. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;
/** Anything nearer would read "0.0 mi", as the home warehouse does when it is the origin. */
const MIN_SHOWN_MILES = 0.05;

interface ResultCardProps {
  result: SearchResult;
  onOpenDeal(dealId: string): void;
}

/** One warehouse with its matching deals. */
export function ResultCard({ result, onOpenDeal }: ResultCardProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { getMappingKey } = useMappingHelper();
  const { warehouse, distanceMiles, deals } = result;
  const isHome = useHomeWarehouseId() === warehouse.id;
  return (
    <View testID="search-result" style={styles.result}>
      <RowGroup>
        <View style={styles.header}>
          <AppText role="heading" variant="titleSmall" style={styles.name}>
            {warehouse.name}
          </AppText>
          {isHome && <Badge label={t('home')} tone="accent" />}
          {distanceMiles >= MIN_SHOWN_MILES && (
            <Badge label={t('common:miles', { miles: formatMiles(distanceMiles) })} icon="location" />
          )}
        </View>
        {deals.map((deal, index) => (
          <DealRow key={getMappingKey(deal.id, index)} deal={deal} onPress={() => onOpenDeal(deal.id)} />
        ))}
      </RowGroup>
    </View>
  );
}

function DealRow({ deal, onPress }: { deal: Deal; onPress(): void }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const formatAge = useAgeFormat();
  const getMediaUrl = useMediaUrl();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <Touchable onPress={onPress} style={styles.deal}>
      <PhotoView uri={getMediaUrl(deal.thumbnailUrl)} blurHash={deal.blurHash} style={styles.photo} />
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {deal.description}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('dealDetails', { itemNumber: deal.itemNumber, age: formatAge(deal.lastConfirmedAt) })}
          </AppText>
        </View>
        <View style={isStacked ? styles.stackedFigures : styles.figures}>
          <AppText variant="priceSmall" color="accent">
            {formatMoney(deal.price)}
          </AppText>
          {(deal.discountPct ?? 0) > 0 && (
            <AppText
              variant="captionStrong"
              color="danger"
              accessibilityLabel={t('common:discountLabel', { percent: deal.discountPct })}
            >
              {t('common:discount', { percent: deal.discountPct })}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { paddingBottom: spacing.md },
  header: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  deal: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 60, height: 60 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flex: 1 },
  text: { flex: 1, gap: spacing.xxs },
  figures: { alignItems: 'flex-end' },
  stackedFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
