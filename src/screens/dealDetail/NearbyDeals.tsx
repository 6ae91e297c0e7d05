import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Deal, SearchResult, Warehouse } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PhotoView } from '@/components/PhotoView';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/Skeleton';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useMediaUrl } from '@/services/media';
import { useDealSearch } from '@/services/search';
import { formatMiles } from '@/utils/distance';
import { formatMoney, toCents } from '@/utils/money';

import { SectionMessage } from './SectionMessage';

const RADIUS_MILES = 50;

/** A search for an item number also matches longer numbers that start with it. */
function findSameItemElsewhere(results: SearchResult[], deal: Deal): (SearchResult & { match: Deal })[] {
  return results.flatMap((result) => {
    const match = result.deals.find(({ itemNumber }) => itemNumber === deal.itemNumber);
    return match && result.warehouse.id !== deal.warehouseId ? { ...result, match } : [];
  });
}

export function NearbyDeals({ deal, warehouse }: { deal: Deal; warehouse: Warehouse }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'nearby' });
  const navigation = useNavigation();
  const formatAge = useAgeFormat();
  const getMediaUrl = useMediaUrl();
  const search = useDealSearch(deal.itemNumber, RADIUS_MILES, warehouse);
  const results = findSameItemElsewhere(search.data ?? [], deal);

  function renderRow({ match, distanceMiles, warehouse: { name } }: (typeof results)[number]): ReactElement {
    const savings = toCents(deal.price) - toCents(match.price);
    return (
      <ListRow
        key={match.id}
        title={name}
        subtitle={t('subtitle', {
          miles: formatMiles(distanceMiles),
          age: formatAge(match.lastConfirmedAt),
        })}
        leading={
          <PhotoView uri={getMediaUrl(match.thumbnailUrl)} blurHash={match.blurHash} style={styles.photo} />
        }
        trailing={
          <View style={styles.figures}>
            <AppText variant="priceSmall" color="accent">
              {formatMoney(match.price)}
            </AppText>
            {savings > 0 && (
              <AppText variant="captionStrong" color="danger">
                {t('cheaper', { amount: formatMoney(savings) })}
              </AppText>
            )}
          </View>
        }
        onPress={() => navigation.dispatch(StackActions.push('DealDetail', { dealId: match.id }))}
      />
    );
  }

  function renderContent(): ReactElement {
    if (search.status === 'loading') return <SkeletonRows rowCount={1} />;
    if (results.length > 0) return <RowGroup>{results.map(renderRow)}</RowGroup>;
    return (
      <Card>
        {search.status === 'ready' ? (
          <SectionMessage message={t('none', { radius: RADIUS_MILES })} />
        ) : (
          <SectionMessage message={t('unavailable')} failedResource={search} />
        )}
      </Card>
    );
  }

  return (
    <>
      <SectionTitle title={t('title', { name: warehouse.name })} />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 48, height: 48 },
  figures: { alignItems: 'flex-end' },
});
