import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  accessibilityLabel,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isButton = role === 'button';
  const unselectedColor = isButton ? 'text' : 'textSecondary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[styles.chip, isButton && styles.button, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Scrolls horizontally past the 16-point padding of its parent, to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  button: { backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
