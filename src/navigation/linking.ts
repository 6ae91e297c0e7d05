import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { NotificationAdapter } from '@/platform/types';

import type { RootStackParamList } from './routes';

/** Opens tagdrop:// links, both from other apps and from taps on notifications. */
export function createLinking(notifications: NotificationAdapter): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['tagdrop://'],
    config: {
      // Puts the tabs under a screen opened from a cold start, so that Back leads to the feed.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Feed: '', Search: 'search', Scan: 'scan', Map: 'map', Lists: 'lists/:segment?' } },
        DealDetail: 'deal/:dealId',
        ReceiptDetail: 'receipt/:receiptId',
        Alerts: 'alerts',
        Settings: 'settings',
      },
    },
    getInitialURL: async () => (await notifications.getInitialUrl()) ?? Linking.getInitialURL(),
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const unsubscribeFromTaps = notifications.onOpen(openUrl);
      return () => {
        linkSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
