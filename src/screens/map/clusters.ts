import Supercluster from 'supercluster';

import type { Warehouse } from '@/api/generated';
import type { MapRegion } from '@/platform/types';
import type { Coordinates } from '@/utils/distance';

import { getRegionAtZoom, getZoom, TILE_SIZE } from './regions';

/** In points: about the width of a pin with its label. */
const CLUSTER_RADIUS = 56;
const MAX_CLUSTER_ZOOM = 14;
/** Pins are also created this far outside the region, as a fraction of its size, so that a pan reveals them. */
const OVERSCAN_RATIO = 0.25;

export interface Cluster extends Coordinates {
  id: number;
  warehouseCount: number;
  dealCount: number;
}

export type ClusterIndex = Supercluster<{ warehouse: Warehouse }, { dealCount: number }>;

export function createClusterIndex(warehouses: Warehouse[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ warehouse }) => ({ dealCount: warehouse.activeDealCount }),
    reduce: (total, { dealCount }) => {
      total.dealCount += dealCount;
    },
  });
  return index.load(
    warehouses.map((warehouse) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [warehouse.lng, warehouse.lat] },
      properties: { warehouse },
    })),
  );
}

/** The clusters and single warehouses to draw for `region`, on a map `mapWidth` points wide. */
export function getVisiblePins(
  index: ClusterIndex,
  { lat, lng, latDelta, lngDelta }: MapRegion,
  mapWidth: number,
): { clusters: Cluster[]; warehouses: Warehouse[] } {
  const latMargin = latDelta * (0.5 + OVERSCAN_RATIO);
  const lngMargin = lngDelta * (0.5 + OVERSCAN_RATIO);
  const zoom = Math.floor(getZoom(lngDelta, mapWidth));
  const features = index.getClusters(
    [lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin],
    zoom,
  );

  const clusters: Cluster[] = [];
  const warehouses: Warehouse[] = [];
  for (const { geometry, properties } of features) {
    if ('cluster' in properties) {
      const [clusterLng = lng, clusterLat = lat] = geometry.coordinates;
      const { cluster_id: id, point_count: warehouseCount, dealCount } = properties;
      clusters.push({ id, lat: clusterLat, lng: clusterLng, warehouseCount, dealCount });
    } else {
      warehouses.push(properties.warehouse);
    }
  }
  return { clusters, warehouses };
}

/** A region in which `cluster` splits. The half level keeps rounding by the native map from undoing that. */
export function getExpansionRegion(index: ClusterIndex, cluster: Cluster, mapWidth: number): MapRegion {
  return getRegionAtZoom(cluster, index.getClusterExpansionZoom(cluster.id) + 0.5, mapWidth);
}
