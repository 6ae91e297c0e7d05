import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PricePoint } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import type { DealDetails } from '@/services/deals';
import type { Resource } from '@/services/resource';
import { radii, spacing } from '@/theme';
import { formatLongDate, getCalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { useNow } from '@/utils/useNow';

import { PriceChart } from './PriceChart';
import { SectionMessage } from './SectionMessage';

interface PriceHistoryCardProps {
  deal: DealDetails;
  /** The warehouse's, in which prices are dated. */
  timeZone: string | undefined;
  /** The request that supplies `deal.priceHistory`. */
  resource: Resource<unknown>;
}

export function PriceHistoryCard({ deal, timeZone, resource }: PriceHistoryCardProps): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'history' });
  const today = getCalendarDate(useNow(), timeZone);
  const [isListShown, setIsListShown] = useState(false);
  const points = deal.priceHistory;
  const hasOtherPrices = points !== null && points.some(({ price }) => price !== deal.price);

  function renderContent(): ReactElement {
    if (points === null) {
      if (resource.isOffline) return <SectionMessage message={t('unavailable')} failedResource={resource} />;
      return (
        <Skeleton>
          <SkeletonBlock height={116} radius={radii.image} />
        </Skeleton>
      );
    }
    if (!hasOtherPrices) return <SectionMessage message={t('none')} />;
    if (isListShown) return <PriceList points={points} />;
    return <PriceChart points={points} dealPrice={deal.price} today={today} />;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="titleSmall" style={styles.title}>
          {t('title')}
        </AppText>
        {hasOtherPrices && (
          <Button
            label={t(isListShown ? 'showChart' : 'showList')}
            variant="text"
            isCompact
            onPress={() => setIsListShown(!isListShown)}
            style={styles.toggle}
          />
        )}
      </View>
      {renderContent()}
    </Card>
  );
}

function PriceList({ points }: { points: PricePoint[] }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'history' });
  return (
    <View style={styles.list}>
      {[...points].reverse().map(({ price, observedOn, source }, index) => (
        <View key={index}>
          <Divider />
          <ListRow
            title={formatLongDate(observedOn)}
            subtitle={t(`sources.${source}`)}
            trailing={<AppText variant="priceSmall">{formatMoney(price)}</AppText>}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  toggle: { marginVertical: -spacing.md, marginRight: -spacing.md },
  list: { marginBottom: -spacing.md },
});
