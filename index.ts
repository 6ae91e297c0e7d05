import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/native/backgroundTask';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { runBackgroundSync } from '@/services/backgroundSync';

const platform = createNativePlatform();

function Root(): ReactElement {
  return createElement(App, { platform });
}

defineBackgroundTask(() => runBackgroundSync(platform));
registerRootComponent(Root);
