import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useSaveAction } from '@/components/useSaveAction';
import { useDeviceActions, useDeviceSettings } from '@/services/device';
import { usePermission } from '@/services/permissions';
import { spacing } from '@/theme';

export function NotificationsCard(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const { pushEnabled } = useDeviceSettings();
  const { setPushEnabled } = useDeviceActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();

  async function changePushEnabled(isEnabled: boolean): Promise<void> {
    const isSaved = await runSave(setPushEnabled(isEnabled));
    if (isSaved && isEnabled) offerNotifications();
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('push')}
        subtitle={t('pushHint')}
        leading={<IconTile name="notifications-outline" size={36} />}
        value={pushEnabled}
        onChange={changePushEnabled}
      />
      <PermissionRow />
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('closedAppLimit')}
      </AppText>
    </RowGroup>
  );
}

function PermissionRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const canPrompt = status === 'undetermined' || status === 'denied';
  const isMissing = canPrompt || status === 'blocked';
  return (
    <ListRow
      title={t('notifications.permission')}
      subtitle={status ? t(`notifications.statuses.${status}`) : t('common:loading')}
      leading={
        <IconTile
          name={isMissing ? 'alert-circle' : 'phone-portrait-outline'}
          tone={isMissing ? 'warning' : 'accent'}
          size={36}
        />
      }
      trailing={
        <AppText variant="bodyStrong" color="accent" style={styles.action}>
          {t(canPrompt ? 'notifications.allow' : 'common:openSettings')}
        </AppText>
      }
      onPress={canPrompt ? requestPermission : openSettings}
    />
  );
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: spacing.md },
  action: { maxWidth: '40%', textAlign: 'right' },
});
