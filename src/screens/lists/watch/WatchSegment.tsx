import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WatchItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { ScrollBody } from '@/components/ScrollBody';
import type { Synced } from '@/services/outbox';
import { useWatches } from '@/services/watches';
import { spacing } from '@/theme';

import { WatchCard } from './WatchCard';
import { WatchFormSheet } from './WatchFormSheet';
import { WatchSkeleton } from './WatchSkeleton';

export function WatchSegment(): ReactElement {
  const { t } = useTranslation('watch');
  const resource = useWatches();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = (): void => setIsFormOpen(true);
  const isEmpty = resource.data?.length === 0;
  const refreshControl = <RefreshIndicator refreshing={resource.isRefreshing} onRefresh={resource.refetch} />;

  return (
    <>
      <OfflineBanner resource={resource} />
      {!isEmpty && (
        <Button
          label={t('add')}
          icon="add"
          variant="secondary"
          isCompact
          onPress={openForm}
          style={styles.addButton}
        />
      )}
      <ResourceView resource={resource} skeleton={<WatchSkeleton />} offlineMessage={t('offline')}>
        {(watches) =>
          isEmpty ? (
            <ScrollBody refreshControl={refreshControl}>
              <EmptyState icon="eye-outline" title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('add')} icon="add" onPress={openForm} />
              </EmptyState>
            </ScrollBody>
          ) : (
            <FlashList
              data={watches}
              keyExtractor={({ id }) => id}
              renderItem={renderWatch}
              // A new watch must appear in view, and not above the row that was first.
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={styles.list}
            />
          )
        }
      </ResourceView>
      {isFormOpen && <WatchFormSheet onClose={() => setIsFormOpen(false)} />}
    </>
  );
}

function renderWatch({ item }: { item: Synced<WatchItem> }): ReactElement {
  return <WatchCard watch={item} />;
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
