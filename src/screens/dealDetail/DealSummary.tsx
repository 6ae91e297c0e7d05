import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { PhotoView } from '@/components/PhotoView';
import { PriceLine } from '@/components/PriceLine';
import { SyncBadge } from '@/components/SyncBadge';
import { Touchable } from '@/components/Touchable';
import type { DealDetails } from '@/services/deals';
import { useMediaUrl } from '@/services/media';
import type { Synced } from '@/services/outbox';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatMoney, toCents } from '@/utils/money';

import { getDealState } from './dealState';

/** The photo, description, price and badges. */
export function DealSummary({ deal }: { deal: Synced<DealDetails> }): ReactElement {
  const { t } = useTranslation(['deal', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const uri = getMediaUrl(deal.photoUrl);
  const state = getDealState(deal);
  const isOutdated = state === 'soldOut' || state === 'superseded';
  const savings = deal.wasPrice === null ? 0 : toCents(deal.wasPrice) - toCents(deal.price);

  function openPhoto(): void {
    const description = t('photoDescription', { description: deal.description });
    navigation.navigate('PhotoViewer', { uri, description });
  }

  return (
    <>
      <View>
        <Touchable aria-label={t('openPhoto')} onPress={openPhoto}>
          {/* The feed has cached the thumbnail, which shows until the full photo covers it, and offline. */}
          <PhotoView
            uri={getMediaUrl(deal.thumbnailUrl)}
            blurHash={deal.blurHash}
            style={[styles.photo, isOutdated && styles.dimmed]}
          >
            <Image
              source={{ uri }}
              cachePolicy="memory-disk"
              transition={150}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </PhotoView>
          <View style={styles.enlargeIcon}>
            <Icon name="expand-outline" size={18} color="onMedia" />
          </View>
        </Touchable>
        <View style={styles.photoBadges}>
          {isOutdated && <Badge label={t(`${state}.badge`)} />}
          {!isOutdated && (deal.discountPct ?? 0) > 0 && (
            <Badge label={t('common:discount', { percent: deal.discountPct })} tone="discount" />
          )}
          <SyncBadge syncStatus={deal.syncStatus} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="titleLarge" selectable>
          {deal.description}
        </AppText>
        <PriceLine price={deal.price} wasPrice={deal.wasPrice} isLarge />
        <View style={styles.badges}>
          {savings > 0 && !isOutdated && (
            <Badge label={t('savings', { amount: formatMoney(savings) })} tone="accent" />
          )}

          <Badge label={t('common:itemNumber', { itemNumber: deal.itemNumber })} />
          <Badge label={t(`common:categories.${deal.category}`)} />
          {deal.hasAsterisk && <Badge label={t('asterisk.badge')} icon="medical" tone="warning" />}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
  dimmed: { opacity: 0.55 },
  enlargeIcon: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  photoBadges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  text: { gap: spacing.xs },
  badges: { marginTop: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
