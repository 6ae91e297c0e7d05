import type { MapRegion, Point } from '@/platform/types';
import type { Coordinates } from '@/utils/distance';
import { geoMercator, geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import atlas from 'us-atlas/counties-10m.json';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the projected center; `scale` is in pixels per projected unit. */
export interface Viewport {
  x: number;
  y: number;
  scale: number;
}

const projection = geoMercator().scale(10_000);

function createOutlines(): Record<'land' | 'states' | 'counties', string> {
  const topology = atlas as unknown as Parameters<typeof mesh>[0];
  const { nation, states, counties } = topology.objects;
  const createPath = geoPath(projection);
  const createBorders = (areas: typeof states): string =>
    createPath(mesh(topology, areas as Parameters<typeof mesh>[1], (a, b) => a !== b)) ?? '';
  return {
    land: (nation && createPath(feature(topology, nation))) ?? '',
    states: createBorders(states),
    counties: createBorders(counties),
  };
}

let outlines: ReturnType<typeof createOutlines> | undefined;

/** SVG path data in projected units, computed when the map first opens. */
export function getOutlines(): ReturnType<typeof createOutlines> {
  return (outlines ??= createOutlines());
}

function projectCoordinates({ lat, lng }: Coordinates): Point {
  return projection([lng, Math.max(-85, Math.min(85, lat))]) ?? [0, 0];
}

function invertPoint(point: Point): Coordinates {
  const [lng, lat] = projection.invert?.(point) ?? [0, 0];
  return { lat, lng };
}

/** Like a native map, shows the whole region and widens it to the view's aspect ratio. */
export function fitRegion(region: MapRegion, size: Size): Viewport {
  const [x, y] = projectCoordinates(region);
  const [right, top] = projectCoordinates({
    lat: region.lat + region.latDelta / 2,
    lng: Math.min(180, region.lng + region.lngDelta / 2),
  });
  return { x, y, scale: Math.min(size.width / (right - x), size.height / (y - top)) / 2 };
}

export function getVisibleRegion({ x, y, scale }: Viewport, size: Size): MapRegion {
  const center = invertPoint([x, y]);
  const corner = invertPoint([x + size.width / 2 / scale, y - size.height / 2 / scale]);
  return { ...center, latDelta: 2 * (corner.lat - center.lat), lngDelta: 2 * (corner.lng - center.lng) };
}

export function getPixelOffset(
  coordinates: Coordinates,
  viewport: Viewport,
  size: Size,
): { left: number; top: number } {
  const [x, y] = projectCoordinates(coordinates);
  return {
    left: size.width / 2 + (x - viewport.x) * viewport.scale,
    top: size.height / 2 + (y - viewport.y) * viewport.scale,
  };
}
