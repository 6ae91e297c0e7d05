import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ScrollBody } from '@/components/ScrollBody';
import type { StackScreenProps } from '@/navigation/routes';
import { darkTheme, radii, spacing, ThemeContext } from '@/theme';

import { useZoom } from './useZoom';
import type { Size } from './zoomGeometry';

const { colors } = darkTheme;

export function PhotoViewerScreen({ navigation, route }: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation(['deal', 'common']);
  const { uri, headers, description } = route.params;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const closeViewer = (): void => navigation.goBack();
  const frame = { width, height };
  const { gesture, imageStyle, isZoomed, toggleZoom } = useZoom(imageSize ?? frame, frame, closeViewer);
  const isLoaded = imageSize !== null && !hasFailed;

  // The iOS back gesture would capture a pan to the right.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isZoomed }), [navigation, isZoomed]);

  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.screen}>
        <StatusBar style="light" />
        {hasFailed ? (
          <ScrollBody>
            <EmptyState
              icon="image-outline"
              tone="warning"
              title={t('viewer.failedTitle')}
              message={t('viewer.failedMessage')}
            >
              <Button label={t('common:retry')} icon="refresh" onPress={() => setHasFailed(false)} />
            </EmptyState>
          </ScrollBody>
        ) : (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.frame}>
              {!isLoaded && (
                <ActivityIndicator size="large" color={colors.onMedia} aria-label={t('common:loading')} />
              )}
              <Animated.View style={[styles.image, imageStyle]}>
                <Image
                  source={{ uri, headers }}
                  contentFit="contain"
                  cachePolicy="memory-disk"
                  // A bitmap downscaled to the view would blur when zoomed.
                  allowDownscaling={false}
                  accessible
                  accessibilityLabel={description}
                  onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
                  onError={() => setHasFailed(true)}
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        )}
        <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" label={t('common:close')} onPress={closeViewer} />
          {isLoaded && (
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
              onPress={toggleZoom}
            />
          )}
        </View>
        {isLoaded && !isZoomed && (
          <View style={[styles.caption, { bottom: insets.bottom + spacing.lg }]}>
            <AppText variant="bodyStrong" color="onMedia" numberOfLines={2} style={styles.captionText}>
              {description}
            </AppText>
            <AppText variant="caption" color="text" style={styles.captionText}>
              {t('viewer.hint')}
            </AppText>
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.media },
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  captionText: { textAlign: 'center' },
});
