import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedResource } from '@/services/resource';
import { spacing, useTheme } from '@/theme';

import { Button } from './Button';

export function NextPageFooter({ resource }: { resource: PagedResource<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!resource.isFetchingNextPage && !resource.hasNextPageError) return null;
  return (
    <View style={styles.footer}>
      {resource.isFetchingNextPage ? (
        <ActivityIndicator color={colors.accent} aria-label={t('loading')} />
      ) : (
        <Button
          label={t('loadMore')}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={resource.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.lg, alignItems: 'center' } });
