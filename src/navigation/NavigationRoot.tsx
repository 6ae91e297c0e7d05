import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationPromptProvider, NotificationPromptSheet } from '@/components/NotificationPrompt';
import { ToastProvider } from '@/components/Toast';
import { useOpenSheetCount } from '@/components/sheetState';
import { usePlatform } from '@/platform/PlatformContext';
import { useTheme } from '@/theme';

import { RootNavigator } from './RootNavigator';
import { createLinking } from './linking';

/** The navigator, with the sheets and toasts that appear over every screen. */
export function NavigationRoot(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const { colors, isDark } = useTheme();
  const isSheetOpen = useOpenSheetCount((count) => count > 0);

  return (
    <NavigationContainer
      linking={createLinking(notifications)}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={hideSplashScreen}
    >
      <ToastProvider>
        <NotificationPromptProvider>
          <BottomSheetModalProvider>
            <View
              collapsable={false}
              accessibilityElementsHidden={isSheetOpen}
              importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
              style={styles.screens}
            >
              <RootNavigator />
            </View>
            <NotificationPromptSheet />
          </BottomSheetModalProvider>
        </NotificationPromptProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
