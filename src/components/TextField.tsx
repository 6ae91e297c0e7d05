import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Outlines a field that needs a check, such as one that recognition could not read. */
  warning?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  warning,
  hint,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const reportFocusToSheet = useSheetFocusReport();
  const messageColor = getMessageColor(error, warning);
  useAnnouncement(error);
  const message = error ?? warning ?? hint;
  const hasProblem = messageColor !== 'textSecondary';

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          (isFocused || hasProblem) && styles.emphasized,
          hasProblem && { borderColor: colors[messageColor] },
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // Also gives iOS's numeric keypads a Done button.
          enterKeyHint="done"
          maxFontSizeMultiplier={2}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusToSheet(event.nativeEvent.target, true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocusToSheet(event.nativeEvent.target, false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={messageColor} aria-live="polite">
          {message}
        </AppText>
      )}
    </View>
  );
}

/** A sheet moves above the keyboard only while it knows the focused input. Does nothing outside a sheet. */
function useSheetFocusReport(): (target: number, isFocused: boolean) => void {
  const sheet = useBottomSheetInternal(true);
  return (target, isFocused) => {
    if (!sheet) return;
    const state = sheet.animatedKeyboardState.get();
    // The next input can gain focus before this one loses it.
    if (!isFocused && state.target !== target) return;
    sheet.animatedKeyboardState.set((current) => ({ ...current, target: isFocused ? target : undefined }));
  };
}

function getMessageColor(error?: string, warning?: string): 'danger' | 'warning' | 'textSecondary' {
  if (error !== undefined) return 'danger';
  return warning === undefined ? 'textSecondary' : 'warning';
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  box: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  emphasized: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 4,
    padding: 0,
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
