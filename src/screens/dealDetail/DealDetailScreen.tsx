import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { RejectedActions } from '@/components/RejectedActions';
import { ResourceView } from '@/components/ResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';
import { useMarkRecordAlertsRead } from '@/services/alerts';
import { type DealDetails, useDeal } from '@/services/deals';
import type { Synced } from '@/services/outbox';
import { useWarehouse } from '@/services/warehouses';
import { radii } from '@/theme';

import { AvailabilityCard } from './AvailabilityCard';
import { DealFacts } from './DealFacts';
import { DealFooter } from './DealFooter';
import { DealStateNotice } from './DealStateNotice';
import { DealSummary } from './DealSummary';
import { NearbyDeals } from './NearbyDeals';
import { PriceHistoryCard } from './PriceHistoryCard';
import { RemovePostButton } from './RemovePostButton';
import { ReportButton } from './ReportButton';
import { ShareButton } from './ShareButton';
import { getDealState } from './dealState';

export function DealDetailScreen({ navigation, route }: StackScreenProps<'DealDetail'>): ReactElement {
  const { t } = useTranslation('deal');
  const resource = useDeal(route.params.dealId);
  const publishedDeal = resource.data?.syncStatus === 'synced' ? resource.data : null;
  const warehouse = useWarehouse(resource.data?.warehouseId);
  useMarkRecordAlertsRead(route.params.dealId);

  function renderFooter(deal: Synced<DealDetails>): ReactElement | null {
    const { currentDealId, entryId } = deal;
    if (deal.syncStatus === 'rejected' && entryId !== null) {
      return (
        <RejectedActions entryId={entryId} onEdit={() => navigation.navigate('TagReview', { entryId })} />
      );
    }
    if (currentDealId !== null) {
      return (
        <Button
          label={t('superseded.action')}
          icon="pricetag-outline"
          onPress={() => navigation.replace('DealDetail', { dealId: currentDealId })}
        />
      );
    }
    return getDealState(deal) === 'active' ? <DealFooter deal={deal} /> : null;
  }

  function renderDeal(deal: Synced<DealDetails>): ReactElement {
    return (
      <ScrollBody
        refreshControl={<RefreshIndicator refreshing={resource.isRefreshing} onRefresh={resource.refetch} />}
        footer={renderFooter(deal)}
      >
        <DealStateNotice deal={deal} />
        <DealSummary deal={deal} />
        {getDealState(deal) === 'active' && <AvailabilityCard deal={deal} />}
        {publishedDeal && <PriceHistoryCard deal={deal} timeZone={warehouse?.timeZone} resource={resource} />}
        <DealFacts deal={deal} warehouse={warehouse} />
        {publishedDeal && warehouse && <NearbyDeals deal={deal} warehouse={warehouse} />}
        {deal.isOwnedByDevice && deal.syncStatus !== 'rejected' && <RemovePostButton dealId={deal.id} />}
      </ScrollBody>
    );
  }

  function renderRemoved(): ReactElement {
    return (
      <ScrollBody>
        <EmptyState icon="eye-off-outline" title={t('removed.title')} message={t('removed.message')}>
          <Button label={t('removed.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })} />
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <Screen key={route.params.dealId}>
      <StackHeader
        title={t('title')}
        actions={
          publishedDeal && (
            <>
              {!publishedDeal.isOwnedByDevice && <ReportButton deal={publishedDeal} />}
              <ShareButton deal={publishedDeal} warehouse={warehouse} />
            </>
          )
        }
      />
      {publishedDeal && <OfflineBanner resource={resource} />}
      <ResourceView resource={resource} skeleton={<DealSkeleton />}>
        {(deal) => (deal ? renderDeal(deal) : renderRemoved())}
      </ResourceView>
    </Screen>
  );
}

function DealSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={224} radius={radii.card} />
      <SkeletonBlock width="80%" height={22} />
      <SkeletonBlock width="45%" height={34} />
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock height={68} radius={radii.card} />
      <SkeletonBlock height={170} radius={radii.card} />
    </Skeleton>
  );
}
