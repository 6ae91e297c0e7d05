import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSaveAction } from '@/components/useSaveAction';
import { useDeviceActions, useDeviceSettings } from '@/services/device';
import { usePermission } from '@/services/permissions';

/** Renders nothing while both the app's switch and the system permission allow notifications. */
export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common']);
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const { pushEnabled } = useDeviceSettings();
  const { setPushEnabled } = useDeviceActions();
  const runSave = useSaveAction();
  if (status === undefined || (status === 'granted' && pushEnabled)) return null;

  async function enableNotifications(): Promise<void> {
    if (!pushEnabled) await runSave(setPushEnabled(true));
    await (status === 'blocked' ? openSettings() : requestPermission());
  }

  return (
    <Notice
      icon="notifications-off-outline"
      tone="warning"
      title={t('notificationsOff.title')}
      message={t('notificationsOff.message')}
    >
      <Button
        label={t(status === 'blocked' ? 'common:openSettings' : 'notificationsOff.action')}
        variant="secondary"
        isCompact
        onPress={enableNotifications}
      />
    </Notice>
  );
}
