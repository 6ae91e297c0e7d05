import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
/** Clears the tab bar's raised button and a one-row footer. */
const BOTTOM_OFFSET = 96;

export interface ToastOptions {
  message: string;
  /** The default is `bottom`, unless the keyboard would cover it. */
  position?: 'top' | 'bottom';
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

/** Returns showToast. A new toast replaces the visible one. */
export function useToast(): (toast: ToastOptions) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider.');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            toast.position === 'top' || isKeyboardVisible
              ? { top: insets.top + spacing.sm }
              : { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.action && styles.inert,
          ]}
        >
          <Animated.View entering={FadeInDown.duration(180)} role="status" style={styles.toast}>
            <AppText variant="bodyStrong" color="onInverse" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <AppText variant="bodyStrong" color="onInverse" style={styles.actionLabel}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  inert: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
