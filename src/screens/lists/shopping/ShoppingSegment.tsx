import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShoppingItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { SkeletonRows } from '@/components/Skeleton';
import { useHomeWarehouseId } from '@/services/device';
import type { Synced } from '@/services/outbox';
import { useStableData } from '@/services/resource';
import { useShoppingItems } from '@/services/shopping';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';

import { AddItemField } from './AddItemField';
import { ShoppingRow } from './ShoppingRow';
import { ShoppingSummary } from './ShoppingSummary';
import { groupByWarehouse, isSectionHeader, type SectionHeader } from './shoppingList';

type Row = SectionHeader | Synced<ShoppingItem>;

export function ShoppingSegment(): ReactElement {
  const { t } = useTranslation('shopping');
  const resource = useShoppingItems();
  const homeWarehouseId = useHomeWarehouseId();
  const rows = useStableData(groupByWarehouse(resource.data ?? [], homeWarehouseId));

  function renderItems(items: ShoppingItem[]): ReactElement {
    if (items.length === 0) return <EmptyList />;
    return (
      <>
        <ShoppingSummary items={items} />
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={(row) => (isSectionHeader(row) ? 'header' : 'item')}
          renderItem={renderRow}
          // An item added above the visible rows must appear, not be scrolled past.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={
            <RefreshIndicator refreshing={resource.isRefreshing} onRefresh={resource.refetch} />
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      </>
    );
  }

  return (
    <>
      <OfflineBanner resource={resource} />
      <AddItemField />
      <ResourceView resource={resource} skeleton={<SkeletonRows />} offlineMessage={t('offline')}>
        {renderItems}
      </ResourceView>
    </>
  );
}

/** FlashList re-renders every row when the identity of `renderItem` changes. */
function renderRow({ item }: { item: Row }): ReactElement {
  return isSectionHeader(item) ? (
    <WarehouseHeader warehouseId={item.warehouseId} />
  ) : (
    <ShoppingRow item={item} />
  );
}

function WarehouseHeader({ warehouseId }: { warehouseId: string | null }): ReactElement {
  const { t } = useTranslation('shopping', { keyPrefix: 'sections' });
  const warehouse = useWarehouse(warehouseId);
  return (
    <View style={styles.sectionHeader}>
      <SectionTitle
        title={warehouse?.name ?? t(warehouseId === null ? 'anyWarehouse' : 'unknownWarehouse')}
      />
    </View>
  );
}

function EmptyList(): ReactElement {
  const { t } = useTranslation('shopping', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState icon="cart-outline" title={t('title')} message={t('message')}>
        <Button label={t('action')} onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })} />
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  sectionHeader: { paddingVertical: spacing.sm },
});
