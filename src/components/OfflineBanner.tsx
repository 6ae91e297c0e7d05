import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline, type Resource } from '@/services/resource';
import { createThemedStyles, sizes, spacing } from '@/theme';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAgeFormat } from './useAgeFormat';

/** Goes directly under the header. Renders nothing unless `resource` shows cached data that it cannot refresh. */
export function OfflineBanner({ resource }: { resource: Resource<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAge = useAgeFormat();
  const isDisconnected = useIsOffline();
  if (resource.status !== 'ready' || !resource.isOffline) return null;

  const cause = t(isDisconnected ? 'offline.banner' : 'offline.staleBanner');
  const age = resource.updatedAt === null ? '' : t('offline.age', { age: formatAge(resource.updatedAt) });
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <AppText
        variant="caption"
        color="warning"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {`${cause} ${age}`.trim()}
      </AppText>
      <Touchable onPress={resource.refetch} disabled={resource.isRefreshing} style={styles.retry}>
        <AppText variant="captionStrong" color="warning" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(resource.isRefreshing ? 'retrying' : 'retry')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
  message: { flex: 1 },
  retry: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, justifyContent: 'center' },
}));
