import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/services/resource';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** For a server whose warehouse list has not been imported. */
export function NoWarehouses({ resource }: { resource: Resource<unknown> }): ReactElement {
  const { t } = useTranslation('warehouses');
  return (
    <EmptyState icon="storefront-outline" title={t('none.title')} message={t('none.message')}>
      <Button label={t('none.action')} isBusy={resource.isRefreshing} onPress={resource.refetch} />
    </EmptyState>
  );
}
