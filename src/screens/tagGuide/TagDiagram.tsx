import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles, radii, spacing } from '@/theme';

const SAMPLE_TAG = { itemNumber: '1654021', dollars: '14', cents: '.97' };
/** A pointer crosses the tag's padding, to end at the part that it names. */
const TAG_PADDING = spacing.md;

/** A shelf tag with its parts labelled. It is a picture, so its text does not scale. */
export function TagDiagram(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'tagGuide' });
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('diagramLabel')} style={styles.panel}>
      <View style={styles.diagram}>
        <View style={styles.topCallouts}>
          <Callout label={t('parts.itemNumber')} style={styles.topLeftCallout} />
          <Callout label={t('parts.asterisk')} style={styles.topRightCallout} />
        </View>
        <View style={styles.tag}>
          <View style={styles.topRow}>
            <View style={styles.outline}>
              <AppText variant="priceSmall" allowFontScaling={false}>
                {SAMPLE_TAG.itemNumber}
              </AppText>
            </View>
            <View style={styles.outline}>
              <Icon name="medical" size={16} />
            </View>
          </View>
          <AppText variant="captionStrong" color="textSecondary" allowFontScaling={false}>
            {t('sampleDescription')}
          </AppText>
          <View style={styles.price}>
            <AppText variant="priceLarge" allowFontScaling={false}>
              {SAMPLE_TAG.dollars}
            </AppText>
            <View style={styles.outline}>
              <AppText variant="priceLarge" color="accent" allowFontScaling={false}>
                {SAMPLE_TAG.cents}
              </AppText>
            </View>
          </View>
        </View>
        <Callout label={t('parts.ending')} style={styles.bottomCallout} />
      </View>
    </View>
  );
}

function Callout({ label, style }: { label: string; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.callout, style]}>
      <View style={styles.label}>
        <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
      <View style={styles.pointer} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.lg,
    alignItems: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  diagram: { width: 248 },
  tag: {
    marginVertical: -TAG_PADDING,
    padding: TAG_PADDING,
    gap: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}, 0 4px 12px ${colors.shadow}`,
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  price: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs },
  outline: {
    paddingHorizontal: 6,
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  topCallouts: { zIndex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  callout: { zIndex: 1 },
  topLeftCallout: { alignItems: 'flex-start' },
  topRightCallout: { alignItems: 'flex-end' },
  bottomCallout: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  pointer: { width: 2, height: TAG_PADDING + 10, marginHorizontal: 27, backgroundColor: colors.accent },
}));
