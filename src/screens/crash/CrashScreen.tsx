import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Shown outside the session, after a render error or when storage cannot be opened. */
export function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="construct-outline"
            tone="warning"
            title={t('crash.title')}
            message={t('crash.message')}
          >
            <Button label={t('crash.restart')} icon="refresh" onPress={onRestart} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    </ThemeProvider>
  );
}
