import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { PhotoChoosers } from './fakes/PhotoChoosers';
import { SafeAreaOverride } from './fakes/SafeAreaOverride';
import { createPreviewPlatform } from './fakes/createPreviewPlatform';
import { DeviceSwitch, prepareDevice } from './fakes/deviceSwitch';
import { NotificationBanner, openNotificationUrl } from './fakes/notifications';
import { readSettings } from './fakes/settings';

const { notificationUrl, safeAreaInsets, showControls } = readSettings();
if (notificationUrl) openNotificationUrl(notificationUrl);

const platformPromise = createPreviewPlatform().then(async (platform) => {
  await prepareDevice(platform);
  return platform;
});

function PreviewApp(): ReactElement {
  return <App platform={use(platformPromise)} />;
}

function Preview(): ReactElement {
  return (
    <>
      {safeAreaInsets && <SafeAreaOverride {...safeAreaInsets} />}
      <Suspense>
        <PreviewApp />
      </Suspense>
      <PhotoChoosers />
      {showControls && <DeviceSwitch />}
      {showControls && <NotificationBanner />}
    </>
  );
}

registerRootComponent(Preview);
