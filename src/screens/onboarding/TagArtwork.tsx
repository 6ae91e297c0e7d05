import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SkeletonBlock } from '@/components/Skeleton';
import { createThemedStyles, radii, spacing } from '@/theme';

/** Two shelf tags with clearance endings. Decorative, so its text does not scale. */
export function TagArtwork(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.artwork}>
      <ShelfTag dollars="40" cents=".00" style={styles.backTag} />
      <ShelfTag dollars="14" cents=".97" style={styles.frontTag} />
    </View>
  );
}

function ShelfTag({
  dollars,
  cents,
  style,
}: {
  dollars: string;
  cents: string;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, style]}>
      <View style={styles.topRow}>
        <SkeletonBlock width={56} height={10} />
        <Icon name="medical" size={14} color="textSecondary" />
      </View>
      <SkeletonBlock width={104} height={10} />
      <View style={styles.price}>
        <AppText variant="priceLarge" allowFontScaling={false}>
          {dollars}
        </AppText>
        <View style={styles.cents}>
          <AppText variant="priceLarge" color="onAccent" allowFontScaling={false}>
            {cents}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: {
    flexGrow: 1,
    minHeight: 188,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  tag: {
    position: 'absolute',
    width: 168,
    padding: spacing.md,
    gap: 6,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  backTag: { transform: [{ translateX: 72 }, { translateY: -18 }, { rotate: '7deg' }] },
  frontTag: { transform: [{ translateX: -68 }, { translateY: 18 }, { rotate: '-6deg' }] },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { marginTop: spacing.sm, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xxs },
  cents: { paddingHorizontal: spacing.xs, borderRadius: radii.badge, backgroundColor: colors.accent },
}));
