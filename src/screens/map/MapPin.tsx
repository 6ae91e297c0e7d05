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
  /** A warehouse's name, or the number of warehouses in a cluster. */
  label: string;
}

/** "842", "2.9k" or "13k". */
function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;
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
          {abbreviateCount(dealCount)}
        </AppText>
      </View>
      <View style={styles.label}>
        {variant === 'cluster' && <Icon name="storefront-outline" size={11} />}
        <AppText variant="micro" numberOfLines={1} allowFontScaling={false} style={styles.labelText}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  labelText: { flexShrink: 1 },
}));
