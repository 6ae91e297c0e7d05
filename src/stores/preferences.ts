import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from './database';
import { loadPersistedStore } from './persistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';
export type SearchRadius = 5 | 10 | 25 | 50;

export interface Preferences {
  homeWarehouseId: string | null;
  themePreference: ThemePreference;
  searchRadius: SearchRadius;
  /** Newest first. */
  recentSearches: string[];
}

export function loadPreferencesStore(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  return loadPersistedStore<Preferences>(
    storage,
    { name: 'preferences', version: 1 },
    { homeWarehouseId: null, themePreference: 'system', searchRadius: 25, recentSearches: [] },
  );
}
