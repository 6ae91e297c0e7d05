import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import type { MapHandle, MapMarker, MapViewProps } from '@/platform/types';
import { useHomeWarehouseId } from '@/services/device';
import { usePosition } from '@/services/permissions';
import { spacing } from '@/theme';
import type { Coordinates } from '@/utils/distance';

import { LocateButton } from './LocateButton';
import { MapPin, type PinVariant } from './MapPin';
import {
  type Cluster,
  type ClusterIndex,
  createClusterIndex,
  getExpansionRegion,
  getVisiblePins,
} from './clusters';
import { getSelectionRegion, getSurroundingRegion } from './regions';

interface WarehouseMapProps {
  MapView: ComponentType<MapViewProps>;
  warehouses: Warehouse[];
  initialCenter: Coordinates;
  selectedId: string | null;
  onSelect(warehouseId: string | null): void;
}

/** In a hook of its own, the compiler memoizes the index on `warehouses` alone, and a pan does not rebuild it. */
function useClusterIndex(warehouses: Warehouse[]): ClusterIndex {
  'use memo';
  return createClusterIndex(warehouses);
}

function getPinVariant(warehouse: Warehouse, selectedId: string | null): PinVariant {
  if (warehouse.id === selectedId) return 'selected';
  return warehouse.activeDealCount > 0 ? 'active' : 'empty';
}

export function WarehouseMap({
  MapView,
  warehouses,
  initialCenter,
  selectedId,
  onSelect,
}: WarehouseMapProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { width } = useWindowDimensions();
  const { position } = usePosition();
  const homeWarehouseId = useHomeWarehouseId();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() => getSurroundingRegion(initialCenter, warehouses, width));
  const [region, setRegion] = useState(initialRegion);
  const index = useClusterIndex(warehouses);
  const pins = getVisiblePins(index, region, width);

  function createWarehouseMarker(warehouse: Warehouse): MapMarker {
    const { id, name, lat, lng, activeDealCount } = warehouse;
    const isHome = id === homeWarehouseId;
    const variant = getPinVariant(warehouse, selectedId);
    const deals = t('common:dealCount', { count: activeDealCount });
    return {
      key: [id, name, variant, isHome, activeDealCount].join(),
      lat,
      lng,
      accessibilityLabel: t(isHome ? 'homePinLabel' : 'pinLabel', { name, deals }),
      content: (
        <MapPin
          variant={variant}
          icon={isHome ? 'home' : 'pricetag'}
          dealCount={activeDealCount}
          label={name}
        />
      ),
      onPress() {
        void selectionAsync();
        onSelect(id);
        mapRef.current?.moveToRegion(getSelectionRegion(warehouse, region));
      },
    };
  }

  function createClusterMarker(cluster: Cluster): MapMarker {
    const { lat, lng, warehouseCount, dealCount } = cluster;
    const deals = t('common:dealCount', { count: dealCount });
    return {
      key: [lat, lng, warehouseCount, dealCount].join(),
      lat,
      lng,
      accessibilityLabel: t('clusterLabel', {
        warehouses: t('warehouseCount', { count: warehouseCount }),
        deals,
      }),
      content: (
        <MapPin variant="cluster" icon="pricetags" dealCount={dealCount} label={String(warehouseCount)} />
      ),
      onPress: () => mapRef.current?.moveToRegion(getExpansionRegion(index, cluster, width)),
    };
  }

  return (
    <View style={styles.map}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        markers={[...pins.clusters.map(createClusterMarker), ...pins.warehouses.map(createWarehouseMarker)]}
        userPosition={position}
        onRegionChange={setRegion}
        onPress={() => onSelect(null)}
      />
      <View style={styles.locateButton}>
        <LocateButton
          onLocated={(center) =>
            mapRef.current?.moveToRegion(getSurroundingRegion(center, warehouses, width))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0 },
  locateButton: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
