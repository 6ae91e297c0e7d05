import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/services/resource';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const FAILURE_ICONS = {
  offline: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  error: 'alert-circle-outline',
} as const;

interface LoadFailureProps {
  /** With status `error` or `offline`. */
  resource: Resource<unknown>;
  offlineMessage?: string;
}

export function LoadFailure({ resource, offlineMessage }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const errorCause = resource.error?.kind === 'timeout' ? 'timeout' : 'error';
  const cause = resource.status === 'offline' ? 'offline' : errorCause;
  return (
    <EmptyState
      icon={FAILURE_ICONS[cause]}
      tone="warning"
      title={t(`${cause}.title`)}
      message={(cause === 'offline' && offlineMessage) || t(`${cause}.message`)}
    >
      <Button label={t('retry')} icon="refresh" isBusy={resource.isRefreshing} onPress={resource.refetch} />
    </EmptyState>
  );
}
