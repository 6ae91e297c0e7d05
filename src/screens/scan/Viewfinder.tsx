import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { usePlatform } from '@/platform/PlatformContext';
import type { CameraHandle } from '@/platform/types';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { CapturedPhotos } from './CapturedPhotos';
import { DraftCard } from './DraftCard';
import { ModeSwitch } from './ModeSwitch';
import { ViewfinderFrame } from './ViewfinderFrame';
import type { Scanner } from './useScanner';

/** Holds the camera for as long as it is mounted. */
export function Viewfinder({ scanner, onError }: { scanner: Scanner; onError(): void }): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const CameraView = usePlatform().camera.View;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canCapture = isReady && !scanner.isReading;

  function capturePhoto(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    if (cameraRef.current) scanner.capturePhoto(cameraRef.current);
  }

  function toggleTorch(): void {
    void selectionAsync();
    setIsTorchOn(!isTorchOn);
  }

  return (
    <>
      <StatusBar style="light" />
      <CameraView
        ref={cameraRef}
        kind={scanner.mode}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <View style={[styles.bar, styles.row, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.spacer} />
        <View style={styles.modeSwitch}>
          <ModeSwitch scanner={scanner} />
        </View>
        <IconButton
          icon="help-circle-outline"
          label={t('guide')}
          variant="media"
          onPress={() => navigation.navigate('TagGuide')}
        />
      </View>
      {scanner.draftStatus === 'suspended' ? (
        <ScrollView style={styles.draftBackdrop} contentContainerStyle={styles.draftContent}>
          <DraftCard scanner={scanner} />
        </ScrollView>
      ) : (
        <>
          <View style={styles.frame}>
            <ViewfinderFrame scanner={scanner} />
          </View>
          <View style={[styles.bar, styles.bottomBar]}>
            {scanner.draftStatus === 'extending' && <CapturedPhotos scanner={scanner} />}
            <View style={[styles.row, styles.controls]}>
              <Touchable
                aria-label={t('library')}
                disabled={scanner.isReading}
                onPress={scanner.pickPhotos}
                style={styles.control}
              >
                <Icon name="images-outline" size={24} color="onMedia" />
              </Touchable>
              <Touchable
                aria-label={t('shutter')}
                disabled={!canCapture}
                onPress={capturePhoto}
                style={[styles.shutter, !canCapture && styles.disabled]}
              >
                <View style={styles.shutterCenter} />
              </Touchable>
              <Touchable
                role="switch"
                aria-label={t('torch')}
                aria-checked={isTorchOn}
                onPress={toggleTorch}
                style={[styles.control, isTorchOn && styles.activeControl]}
              >
                <Icon
                  name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                  size={24}
                  color={isTorchOn ? 'media' : 'onMedia'}
                />
              </Touchable>
            </View>
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, backgroundColor: colors.scrim },
  bottomBar: { paddingTop: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  spacer: { width: sizes.touchTarget },
  modeSwitch: { flex: 1, maxWidth: 220 },
  frame: { flex: 1, padding: spacing.md },
  draftBackdrop: { backgroundColor: colors.scrim },
  draftContent: { flexGrow: 1, padding: spacing.lg, justifyContent: 'center' },
  controls: { justifyContent: 'space-around' },
  control: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.scrim,
  },
  activeControl: { borderColor: colors.accent, backgroundColor: colors.accent },
  shutter: {
    width: 74,
    height: 74,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutterCenter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.onMedia },
  disabled: { opacity: 0.45 },
}));
