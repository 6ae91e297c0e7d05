import { createListeners } from '@/platform/listeners';
import type { LocalNotification, NotificationAdapter } from '@/platform/types';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import { PANEL_STYLE } from './overlayStyles';
import { createFakePermission } from './permissions';
import { readSettings } from './settings';

const BANNER_DURATION_MS = 5000;

const permission = createFakePermission('notifications');
const openListeners = createListeners<string>();
const useBannerStore = create<{ notification: LocalNotification | null }>(() => ({ notification: null }));
let bannerTimer: ReturnType<typeof setTimeout> | undefined;

function hideBanner(): void {
  useBannerStore.setState({ notification: null });
}

export const fakeNotifications: NotificationAdapter = {
  ...permission,
  async showNotification(notification) {
    if ((await permission.getPermission()) !== 'granted') return;
    console.info('[notification]', JSON.stringify(notification));
    useBannerStore.setState({ notification });
    clearTimeout(bannerTimer);
    bannerTimer = setTimeout(hideBanner, BANNER_DURATION_MS);
  },
  dismissNotifications: async () => hideBanner(),
  getInitialUrl: async () => readSettings().notificationUrl,
  onOpen: openListeners.add,
};

export function NotificationBanner(): ReactElement | null {
  const notification = useBannerStore((state) => state.notification);
  if (!notification) return null;

  return (
    <button
      aria-label={`Notification: ${notification.title}`}
      style={{ ...PANEL_STYLE, top: 8, left: 8, right: 8, padding: 12, textAlign: 'left' }}
      onClick={() => {
        hideBanner();
        openListeners.emit(notification.url);
      }}
    >
      <strong style={{ display: 'block' }}>{notification.title}</strong>
      {notification.body}
    </button>
  );
}
