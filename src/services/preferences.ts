import { useStore } from 'zustand';

import type { ThemePreference } from '@/stores/preferences';

import { useSession } from './session/SessionProvider';

export type { ThemePreference } from '@/stores/preferences';

export function useThemePreference(): {
  themePreference: ThemePreference;
  setThemePreference(themePreference: ThemePreference): void;
} {
  const { preferences } = useSession().stores;
  return {
    themePreference: useStore(preferences, (state) => state.themePreference),
    setThemePreference: (themePreference) => void preferences.setState({ themePreference }),
  };
}
