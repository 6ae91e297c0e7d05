import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { i18next } from '@/i18n';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { PlatformContext, usePlatform } from '@/platform/PlatformContext';
import type { PlatformAdapters } from '@/platform/types';
import { CrashScreen } from '@/screens/crash/CrashScreen';
import { useThemePreference } from '@/services/preferences';
import { SessionProvider } from '@/services/session/SessionProvider';
import { createSession } from '@/services/session/createSession';
import type { Session } from '@/services/session/types';
import { useSync } from '@/services/session/useSync';
import { ThemeProvider } from '@/theme/ThemeProvider';

void preventAutoHideAsync();

export function App({ platform }: { platform: PlatformAdapters }): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18next}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary
                key={restartCount}
                fallback={<CrashScreen onRestart={() => setRestartCount(restartCount + 1)} />}
              >
                <SessionLoader />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </PlatformContext>
  );
}

/** Renders nothing, behind the splash screen, until the stored data is open. */
function SessionLoader(): ReactElement | null {
  const platform = usePlatform();
  const [result, setResult] = useState<{ session: Session } | { error: unknown } | null>(null);

  useEffect(() => {
    const sessionPromise = createSession(platform);
    sessionPromise.then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error }),
    );
    // A restart opens the same storage again. A session that failed to open has nothing to close.
    return () => void sessionPromise.then((session) => session.close()).catch(() => undefined);
  }, [platform]);

  if (result === null) return null;
  if ('error' in result) throw result.error;
  return (
    <SessionProvider initialSession={result.session}>
      <SessionApp />
    </SessionProvider>
  );
}

function SessionApp(): ReactElement {
  const { themePreference } = useThemePreference();
  useSync();
  return (
    <ThemeProvider preference={themePreference}>
      <NavigationRoot />
    </ThemeProvider>
  );
}
