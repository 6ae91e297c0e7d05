import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import { NoWarehouses } from '@/components/NoWarehouses';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ResourceView } from '@/components/ResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import type { TabScreenProps } from '@/navigation/routes';
import { usePlatform } from '@/platform/PlatformContext';
import { useIsOffline } from '@/services/resource';
import { useHomeWarehouse, useWarehouses } from '@/services/warehouses';
import { radii, sizes, spacing } from '@/theme';

import { PinCard } from './PinCard';
import { WarehouseDetails } from './WarehouseDetails';
import { WarehouseList } from './WarehouseList';
import { WarehouseMap } from './WarehouseMap';

const MODES = ['map', 'list'] as const;
const MODE_CONTROL_WIDTH = 168;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation(['map', 'warehouses']);
  const { MapView } = usePlatform();
  const resource = useWarehouses();
  const homeWarehouse = useHomeWarehouse();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<(typeof MODES)[number]>('map');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWarehouse = resource.data?.find(({ id }) => id === selectedId);
  const isMapAvailable = MapView !== null && !isOffline;
  const isMapShown = isMapAvailable && mode === 'map';
  const clearSelection = (): void => setSelectedId(null);

  function openFeed(): void {
    clearSelection();
    navigation.navigate('Feed');
  }

  function renderWarehouses(warehouses: Warehouse[]): ReactElement {
    const center = homeWarehouse ?? warehouses[0];
    if (!center) {
      return (
        <ScrollBody>
          <NoWarehouses resource={resource} />
        </ScrollBody>
      );
    }
    const SelectionContainer = isMapShown ? PinCard : Sheet;
    return (
      <View style={styles.body}>
        {isMapShown && (
          <WarehouseMap
            // A new home warehouse centers the map again.
            key={center.id}
            MapView={MapView}
            warehouses={warehouses}
            initialCenter={center}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        )}
        {isMapAvailable && (
          <View style={styles.modeControl}>
            <SegmentedControl
              label={t('modeLabel')}
              options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
              value={mode}
              onChange={(value) => {
                clearSelection();
                setMode(value);
              }}
            />
          </View>
        )}
        {!isMapShown && (
          <WarehouseList
            notice={MapView && isOffline ? t('offlineNotice') : undefined}
            onSelect={setSelectedId}
          />
        )}
        {/* Losing the connection turns the card into a Sheet, which must not open over another tab. */}
        {selectedWarehouse && isFocused && (
          <SelectionContainer title={selectedWarehouse.name} onClose={clearSelection}>
            <WarehouseDetails warehouse={selectedWarehouse} onOpenFeed={openFeed} />
          </SelectionContainer>
        )}
      </View>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('title')}
        caption={resource.data && t('warehouseCount', { count: resource.data.length })}
      />
      <OfflineBanner resource={resource} />
      <ResourceView resource={resource} skeleton={<MapSkeleton />} offlineMessage={t('warehouses:offline')}>
        {renderWarehouses}
      </ResourceView>
    </Screen>
  );
}

function MapSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={MODE_CONTROL_WIDTH} height={sizes.touchTarget} radius={radii.control} />
      <SkeletonBlock height={520} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  modeControl: {
    width: MODE_CONTROL_WIDTH,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginLeft: spacing.lg,
  },
});
