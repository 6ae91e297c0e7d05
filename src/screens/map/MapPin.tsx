import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { type ColorName, createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';

const PIN_COLORS = {
  active: { background: 'accent', foreground: 'onAccent', border: 'card' },
  empty: { background: 'card', foreground: 'textSecondary', border: 'controlBorder' },
  cluster: { background: 'card', foreground: 'accent', border: 'accent' },
  selected: { background: 'inverse', foreground: 'onInverse', border: 'accent' },
} satisfies Record<string, Record<'background' | 'foreground' | 'border', ColorName>>;

export type PinVariant = keyof typeof PIN_COLORS;

interface MapPinProps {
  variant: PinVariant;
  icon: IconName;
  dealCount: number;
  label: string;
}

/** Its text does not scale, because clustering assumes a fixed size. The list shows the same data. */
export function MapPin({ variant, icon, dealCount, label }: MapPinProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground, border } = PIN_COLORS[variant];
  return (
    <View style={styles.pin}>
      <View style={[styles.bubble, { backgroundColor: colors[background], borderColor: colors[border] }]}>
        <Icon name={icon} size={13} color={foreground} />
        <AppText variant="bodyStrong" color={foreground} allowFontScaling={false} style={styles.count}>
          {dealCount.toLocaleString('en-US')}
        </AppText>
      </View>
      <View style={styles.label}>
        <AppText variant="micro" numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: { minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xxs },
  bubble: {
    height: 32,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  count: { fontWeight: '800' },
  label: {
    maxWidth: 104,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
}));
