import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useOpenSheetCount } from './sheetState';
import { useAndroidBack } from './useAndroidBack';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  /** For content whose height changes, such as search results. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted: `{isOpen && <Sheet … />}`. Its children render outside the screen's route context. */
export function Sheet({ title, isFullHeight = false, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    // The sheet avoids only a keyboard that one of its own fields opened.
    Keyboard.dismiss();
    modalRef.current?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      isMountedRef.current = false;
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, []);

  useAndroidBack(onClose);
  // A notification can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // onDismiss also fires after the exit animation of an unmounted sheet, when another one may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.bar,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
