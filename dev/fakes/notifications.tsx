import type { LocalNotification, NotificationAdapter } from '@/platform/types';
import type { ReactElement } from 'react';
import { create } from 'zustand';

import { PANEL_STYLE } from './overlayStyles';
import { createFakePermission } from './permissions';

const BANNER_DURATION_MS = 5000;

const permission = createFakePermission('notifications');
const useBannerStore = create<{ notification: LocalNotification | null }>(() => ({ notification: null }));
let bannerTimer: ReturnType<typeof setTimeout> | undefined;

function hideBanner(): void {
  useBannerStore.setState({ notification: null });
}

/** In a browser, React Navigation reads links from the address bar only, and never from the adapter. */
export function openNotificationUrl(url: string): void {
  history.replaceState(null, '', url.replace('tagdrop://', '/'));
  dispatchEvent(new PopStateEvent('popstate'));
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
  getInitialUrl: async () => null,
  onOpen: () => () => undefined,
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
        openNotificationUrl(notification.url);
      }}
    >
      <strong style={{ display: 'block' }}>{notification.title}</strong>
      {notification.body}
    </button>
  );
}
