import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from './database';

/** Resolves once the stored state is loaded. A change to the state's shape needs a higher `version`. */
export function loadPersistedStore<State>(
  storage: KeyValueStorage,
  { name, version }: { name: string; version: number },
  initialState: State,
): Promise<StoreApi<State>> {
  return new Promise((resolve, reject) => {
    const store = createStore<State>()(
      persist(() => initialState, {
        name,
        version,
        storage: createJSONStorage(() => storage),
        // After a read error, the next write would replace the stored state with initialState.
        onRehydrateStorage: () => (_state, error) => (error ? reject(error) : resolve(store)),
      }),
    );
  });
}
