import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import type { Deal } from '@/api/generated';
import { Button } from '@/components/Button';
import { NextPageFooter } from '@/components/NextPageFooter';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useHomeWarehouseId } from '@/services/device';
import { useFeed, useFeedFilters } from '@/services/feed';
import type { Synced } from '@/services/outbox';
import { radii, spacing, useTheme } from '@/theme';

import { CELL_PADDING, DealCard } from './DealCard';
import { EmptyFeed } from './EmptyFeed';
import { FeedHeader } from './FeedHeader';
import { FeedNotices } from './FeedNotices';
import { FeedSkeleton } from './FeedSkeleton';
import { FilterBar } from './FilterBar';

/** Past this offset, new deals wait behind a button so that the list does not move. */
const SCROLLED_OFFSET = 120;
const SINGLE_COLUMN_FONT_SCALE = 1.4;

export function FeedScreen(): ReactElement | null {
  const warehouseId = useHomeWarehouseId();
  if (warehouseId === null) return null;
  return (
    <Screen>
      <FeedHeader warehouseId={warehouseId} />
      <FeedContent key={warehouseId} warehouseId={warehouseId} />
    </Screen>
  );
}

function FeedContent({ warehouseId }: { warehouseId: string }): ReactElement {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Synced<Deal>>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const feed = useFeed(warehouseId, { holdNewDeals: isScrolled });
  const { filters } = useFeedFilters();
  const columnCount = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
  const pendingDealId = feed.data?.find((deal) => deal.syncStatus === 'pending')?.id;

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [filters]);
  // The shopper has just published this deal and expects to see it.
  useEffect(() => {
    if (pendingDealId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingDealId]);

  const refreshControl = <RefreshIndicator refreshing={feed.isRefreshing} onRefresh={feed.refetch} />;
  const trackScroll: ScrollViewProps['onScroll'] = (event) =>
    setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET);

  function showNewDeals(): void {
    setIsScrolled(false);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <OfflineBanner resource={feed} />
      <FilterBar />
      <View style={styles.body}>
        <ResourceView resource={feed} skeleton={<FeedSkeleton />} offlineMessage={t('offline')}>
          {(deals) =>
            deals.length === 0 ? (
              <ScrollBody refreshControl={refreshControl}>
                <FeedNotices />
                <EmptyFeed warehouseId={warehouseId} />
              </ScrollBody>
            ) : (
              <FlashList
                ref={listRef}
                key={columnCount}
                testID="feed"
                data={deals}
                numColumns={columnCount}
                keyExtractor={(deal) => deal.id}
                renderItem={({ item }) => <DealCard deal={item} />}
                // At the top, a new deal must appear in view, and not above the row that was first.
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={<FeedNotices style={styles.notice} />}
                ListFooterComponent={<NextPageFooter resource={feed} />}
                onEndReached={feed.fetchNextPage}
                onEndReachedThreshold={1.5}
                onLoad={() => setIsScrolled(false)}
                onScroll={trackScroll}
                refreshControl={refreshControl}
                contentContainerStyle={styles.grid}
              />
            )
          }
        </ResourceView>
        {feed.newDealCount > 0 && (
          <Button
            label={t('newDeals', { count: feed.newDealCount })}
            icon="arrow-up"
            isCompact
            onPress={showNewDeals}
            style={[styles.newDeals, { boxShadow: `0 4px 12px ${colors.shadow}` }]}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xxl },
  notice: { margin: CELL_PADDING },
  newDeals: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
});
