import type { Warehouse } from '@/api/generated';
import type { MapRegion } from '@/platform/types';
import { sortByDistance } from '@/services/warehouses';
import type { Coordinates } from '@/utils/distance';

/** In points. At zoom 0 the whole world is one tile wide. */
export const TILE_SIZE = 256;
/** About 20 miles across a phone. */
const METRO_AREA_ZOOM = 10.25;
/** Keeps a pin at the edge of a region clear of the controls over the map. */
const EDGE_PADDING_FACTOR = 1.5;
/** How far above the center a selected pin goes, as a fraction of the map's height. */
const SELECTED_PIN_OFFSET_RATIO = 0.18;

export function getZoom(lngDelta: number, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * lngDelta));
}

/** A map widens a region to its own aspect ratio. `latDelta` is small so that `lngDelta` alone sets the scale. */
function createRegion({ lat, lng }: Coordinates, lngDelta: number): MapRegion {
  return { lat, lng, latDelta: lngDelta / 4, lngDelta };
}

export function getRegionAtZoom(center: Coordinates, zoom: number, mapWidth: number): MapRegion {
  return createRegion(center, (360 * mapWidth) / (TILE_SIZE * 2 ** zoom));
}

/** The area around `center`, widened to include the nearest warehouse. */
export function getSurroundingRegion(
  center: Coordinates,
  warehouses: Warehouse[],
  mapWidth: number,
): MapRegion {
  const region = getRegionAtZoom(center, METRO_AREA_ZOOM, mapWidth);
  const [nearest = center] = sortByDistance(warehouses, center);
  const getDelta = (degrees: number): number => 2 * EDGE_PADDING_FACTOR * Math.abs(degrees);
  const latDelta = Math.max(region.latDelta, getDelta(nearest.lat - center.lat));
  const lngDelta = Math.max(region.lngDelta, getDelta(nearest.lng - center.lng));
  // A map rejects a region that reaches past a pole, as one for a position on another continent can.
  const isValid = Math.abs(center.lat) + latDelta / 2 < 85 && lngDelta < 90;
  return isValid ? { ...region, latDelta, lngDelta } : getRegionAtZoom(nearest, METRO_AREA_ZOOM, mapWidth);
}

/** Keeps the scale of `region` and moves `pin` above the card that opens for it. */
export function getSelectionRegion(pin: Coordinates, region: MapRegion): MapRegion {
  return createRegion(
    { lat: pin.lat - region.latDelta * SELECTED_PIN_OFFSET_RATIO, lng: pin.lng },
    region.lngDelta,
  );
}
