import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSubscription } from '@/components/useSubscription';
import { DEFAULT_FEED_FILTERS, useFeedFilters } from '@/services/feed';

import { countActiveFilters } from './filterForm';

export function EmptyFeed({ warehouseId }: { warehouseId: string }): ReactElement {
  const { t } = useTranslation(['feed', 'warehouses']);
  const navigation = useNavigation();
  const { filters, setFilters } = useFeedFilters();
  const { isSubscribed, setSubscribed } = useSubscription(warehouseId);

  if (countActiveFilters(filters) > 0) {
    return (
      <EmptyState icon="options-outline" title={t('noMatch.title')}>
        <Button
          label={t('noMatch.action')}
          onPress={() => setFilters({ ...DEFAULT_FEED_FILTERS, sort: filters.sort })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="scan" title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t('empty.scan')}
        icon="scan"
        onPress={() => navigation.navigate('Tabs', { screen: 'Scan', params: { mode: 'tag' } })}
      />
      {!isSubscribed && (
        <Button
          label={t('warehouses:subscribe')}
          icon="notifications-outline"
          variant="text"
          isCompact
          onPress={() => setSubscribed(true)}
        />
      )}
    </EmptyState>
  );
}
