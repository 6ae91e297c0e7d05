import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18next } from '@/i18n';

import type { NotificationAdapter, PermissionStatus } from '../types';

import { toPermissionStatus } from './permissions';

const CHANNEL_ID = 'alerts';

/** Idempotent. Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toNotificationStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  // Android: the permission is held, but notifications are switched off in system settings.
  if (response.granted && response.status === 'denied') return 'blocked';
  return toPermissionStatus(response);
}

/** Clears the stored response, which a remounted navigator would otherwise open a second time. */
function consumeResponse(response: Notifications.NotificationResponse | null): string | null {
  if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return null;
  Notifications.clearLastNotificationResponse();
  const url = response.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createNotifications(): NotificationAdapter {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const status = toNotificationStatus(await Notifications.getPermissionsAsync());
      // Android 13 reports `denied` before its first prompt, so the two cannot be told apart.
      return status === 'denied' ? 'undetermined' : status;
    },
    async requestPermission() {
      await createChannel();
      return toNotificationStatus(await Notifications.requestPermissionsAsync());
    },
    async showNotification({ id, title, body, url }) {
      // iOS rejects scheduling without permission.
      if (toNotificationStatus(await Notifications.getPermissionsAsync()) !== 'granted') return;
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: true },
        // Delivers immediately on both platforms.
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    getInitialUrl: async () => consumeResponse(Notifications.getLastNotificationResponse()),
    onOpen(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponse(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
