import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { SectionTitle } from '@/components/SectionTitle';
import { WarehouseRow } from '@/components/WarehouseRow';
import { usePosition } from '@/services/permissions';
import { sortByDistance, useHomeWarehouse, useWarehouses } from '@/services/warehouses';
import { spacing } from '@/theme';

import { LocateButton } from './LocateButton';

interface WarehouseListProps {
  /** Explains why the map is not shown. */
  notice?: string;
  onSelect(warehouseId: string): void;
}

/** Every warehouse, nearest to the device first, or else nearest to the home warehouse. */
export function WarehouseList({ notice, onSelect }: WarehouseListProps): ReactElement {
  const { t } = useTranslation('warehouses');
  const { data = [], isRefreshing, refetch } = useWarehouses();
  const { position } = usePosition();
  const homeWarehouse = useHomeWarehouse();
  const origin = position ?? homeWarehouse;

  return (
    <FlashList<Warehouse>
      data={origin ? sortByDistance(data, origin) : data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card style={styles.row}>
          <WarehouseRow
            warehouse={item}
            isSelected={item.id === homeWarehouse?.id}
            onPress={() => onSelect(item.id)}
          />
        </Card>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice !== undefined && <Notice icon="map-outline" message={notice} />}
          {origin && (
            <SectionTitle
              title={position ? t('nearYou') : t('nearHome', { name: homeWarehouse?.name })}
              trailing={!position && <LocateButton />}
            />
          )}
        </View>
      }
      // A new origin reorders the rows, and the nearest ones must stay at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshIndicator refreshing={isRefreshing} onRefresh={refetch} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { paddingVertical: spacing.md, gap: spacing.sm },
  row: { marginBottom: spacing.sm, paddingVertical: 0, paddingHorizontal: spacing.md },
});
