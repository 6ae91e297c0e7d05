import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import type { Scanner } from './useScanner';

const CORNER_WIDTH = 4;
const CORNER_RADIUS = 18;
const TAG_FRAME_MAX_HEIGHT = 250;

/** The hint and the corner brackets. They guide only: the photo is not cropped to them. */
export function ViewfinderFrame({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { colors } = useTheme();
  const { mode, draftStatus, isReading } = scanner;
  const hint = draftStatus === 'extending' ? 'nextPhoto' : mode;
  return (
    <View style={styles.container}>
      <View accessible aria-live="polite" style={styles.label}>
        <AppText
          variant="titleSmall"
          color="onMedia"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {t(`hints.${hint}.title`)}
        </AppText>
        <AppText
          variant="caption"
          color="onMedia"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {t(`hints.${hint}.message`)}
        </AppText>
      </View>
      <View style={styles.frameArea}>
        <View style={[styles.frame, mode === 'tag' ? styles.tagFrame : styles.receiptFrame]}>
          {[styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map(
            (cornerStyle, index) => (
              <View key={index} style={[styles.corner, cornerStyle]} />
            ),
          )}
          {isReading && (
            <View role="status" style={[styles.label, styles.reading]}>
              <ActivityIndicator color={colors.onMedia} aria-hidden />
              <AppText variant="bodyStrong" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {t(`reading.${mode}`)}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: spacing.md, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.bar,
  },
  text: { textAlign: 'center' },
  reading: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  frameArea: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tagFrame: { maxHeight: TAG_FRAME_MAX_HEIGHT, marginHorizontal: spacing.sm },
  receiptFrame: { marginHorizontal: spacing.lg },
  corner: { position: 'absolute', width: 36, height: 36, borderColor: colors.accent },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
}));
