import { useQuery } from '@tanstack/react-query';

import type { Warehouse } from '@/api/generated';
import { type Coordinates, getDistanceMiles } from '@/utils/distance';

import { getWarehouseSearchQuery, getWarehousesQuery } from './cache/queries';
import { useHomeWarehouseId } from './device';
import { type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';

/** Every warehouse, cached for offline use. `distanceMiles` is null. */
export function useWarehouses(): Resource<Warehouse[]> {
  const query = useQuery(getWarehousesQuery(useSession().api));
  return useResource(query, query.data);
}

/** Undefined for an unknown id, and before the warehouses have loaded once. */
export function useWarehouse(warehouseId: string | null | undefined): Warehouse | undefined {
  const { data } = useQuery(getWarehousesQuery(useSession().api));
  return data?.find(({ id }) => id === warehouseId);
}

export function useHomeWarehouse(): Warehouse | undefined {
  return useWarehouse(useHomeWarehouseId());
}

/** Nearest first, with `distanceMiles` measured from `origin`. */
export function sortByDistance(
  warehouses: Warehouse[],
  origin: Coordinates,
): (Warehouse & { distanceMiles: number })[] {
  return warehouses
    .map((warehouse) => ({ ...warehouse, distanceMiles: getDistanceMiles(origin, warehouse) }))
    .sort((left, right) => left.distanceMiles - right.distanceMiles);
}

function matchesText({ name, city, region, number }: Warehouse, text: string): boolean {
  const isNameMatch = `${name} ${city}, ${region}`.toLowerCase().includes(text.toLowerCase());
  return isNameMatch || number === Number(text.replace(/^#/, ''));
}

/**
 * Warehouses for a ZIP code, city, name or number; empty for blank `text`. When the request fails, cached
 * warehouses are matched by name, city and number, since only the server has the ZIP codes.
 */
export function useWarehouseSearch(text: string): Resource<Warehouse[]> {
  const { api } = useSession();
  const q = text.trim();
  const query = useQuery({ ...getWarehouseSearchQuery(api, q), enabled: q !== '' });
  const { data: allWarehouses } = useQuery(getWarehousesQuery(api));
  const cachedMatches = query.isError ? allWarehouses?.filter((warehouse) => matchesText(warehouse, q)) : [];
  const fallback = cachedMatches?.length ? cachedMatches : undefined;
  return useResource(query, q === '' ? [] : (query.data ?? fallback));
}
