import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SEARCH_RADII, type SearchRadius, useSearchRadius } from '@/services/search';

const MAX_RADIUS = Math.max(...SEARCH_RADII) as SearchRadius;

export function NoResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('search', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  const { radius, setRadius } = useSearchRadius();
  const canWiden = radius < MAX_RADIUS;
  return (
    <EmptyState
      icon="search"
      title={t('title', { query })}
      message={canWiden ? t('message', { radius }) : t('widestMessage')}
    >
      {canWiden ? (
        <Button label={t('widen', { radius: MAX_RADIUS })} onPress={() => setRadius(MAX_RADIUS)} />
      ) : (
        <Button
          label={t('openWatchList')}
          icon="eye-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Lists', params: { segment: 'watch' } })}
        />
      )}
    </EmptyState>
  );
}
