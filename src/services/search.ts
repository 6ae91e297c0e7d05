import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SearchResult } from '@/api/generated';
import type { SearchRadius } from '@/stores/preferences';
import type { Coordinates } from '@/utils/distance';

import { getSearchQuery } from './cache/queries';
import { usePosition } from './permissions';
import { type Resource, useResource } from './resource';
import { useSession } from './session/SessionProvider';
import { useHomeWarehouse } from './warehouses';

export type { SearchRadius } from '@/stores/preferences';

export const SEARCH_RADII: SearchRadius[] = [5, 10, 25, 50];
export const MAX_QUERY_LENGTH = 100;
const MAX_RECENT_SEARCHES = 8;

/** About 100 m, so that GPS noise does not make a new query. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

/**
 * Deals within `radius` miles of `origin`, grouped by warehouse, nearest first; empty for blank `text`. The
 * default origin is the device's position, or else the home warehouse. The caller debounces `text`.
 */
export function useDealSearch(
  text: string,
  radius: SearchRadius,
  origin?: Coordinates,
): Resource<SearchResult[]> & { isFromDevicePosition: boolean } {
  const { position, isLocating } = usePosition();
  const homeWarehouse = useHomeWarehouse();
  const center = origin ?? position ?? homeWarehouse;
  const roundedCenter = center ? { lat: roundDegrees(center.lat), lng: roundDegrees(center.lng) } : null;
  const q = text.trim().slice(0, MAX_QUERY_LENGTH);
  const query = useQuery({
    ...getSearchQuery(useSession().api, q, radius, roundedCenter),
    enabled: q !== '' && (origin !== undefined || !isLocating),
  });
  return { ...useResource(query, q === '' ? [] : query.data), isFromDevicePosition: center === position };
}

export function useSearchRadius(): { radius: SearchRadius; setRadius(radius: SearchRadius): void } {
  const { preferences } = useSession().stores;
  return {
    radius: useStore(preferences, (state) => state.searchRadius),
    setRadius: (searchRadius) => void preferences.setState({ searchRadius }),
  };
}

export interface RecentSearches {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch(text: string): void;
  removeRecentSearch(text: string): void;
  clearRecentSearches(): void;
}

export function useRecentSearches(): RecentSearches {
  const { preferences } = useSession().stores;
  const setSearches = (recentSearches: string[]): void => void preferences.setState({ recentSearches });
  const getOtherSearches = (text: string): string[] =>
    preferences.getState().recentSearches.filter((search) => search.toLowerCase() !== text.toLowerCase());

  return {
    recentSearches: useStore(preferences, (state) => state.recentSearches),
    addRecentSearch(text) {
      const search = text.trim();
      if (search !== '') setSearches([search, ...getOtherSearches(search)].slice(0, MAX_RECENT_SEARCHES));
    },
    removeRecentSearch: (text) => setSearches(getOtherSearches(text)),
    clearRecentSearches: () => setSearches([]),
  };
}
