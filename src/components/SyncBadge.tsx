import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Synced } from '@/services/outbox';

import { Badge } from './Badge';

interface SyncBadgeProps {
  syncStatus: Synced<object>['syncStatus'];
  style?: StyleProp<ViewStyle>;
}

export function SyncBadge({ syncStatus, style }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (syncStatus === 'synced') return null;
  return syncStatus === 'pending' ? (
    <Badge label={t('sync.pending')} icon="cloud-upload-outline" tone="warning" style={style} />
  ) : (
    <Badge label={t('sync.rejected')} icon="alert-circle" tone="danger" style={style} />
  );
}
