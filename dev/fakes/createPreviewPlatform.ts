import { createLiveConnection } from '@/platform/liveConnection';
import { openDatabase } from '@/platform/native/database';
import { network } from '@/platform/native/network';
import type { PlatformAdapters } from '@/platform/types';

import { FakeMapView } from './FakeMapView';
import { fakeCamera } from './camera';
import { openFakeFileStorage } from './files';
import { fakeLocation } from './location';
import { fakeNotifications } from './notifications';
import { fakeTextRecognizer } from './photoSelection';
import { createFakePushGateway } from './pushGateway';
import { fakeSecureStorage } from './secureStorage';
import { readSettings } from './settings';
import { fakeUploader } from './uploader';

/** The socket, SQLite and network state are the phone's own adapters; the rest are browser fakes. */
export async function createPreviewPlatform(): Promise<PlatformAdapters> {
  const { apiUrl, hasMap } = readSettings();
  const liveConnection = createLiveConnection(apiUrl);
  return {
    apiUrl,
    backgroundTask: {
      registerTask: async () => console.info('[background task] registered'),
      unregisterTask: async () => console.info('[background task] unregistered'),
    },
    camera: fakeCamera,
    files: await openFakeFileStorage(),
    liveConnection,
    location: fakeLocation,
    MapView: hasMap ? FakeMapView : null,
    network,
    notifications: fakeNotifications,
    pushGateway: createFakePushGateway(liveConnection),
    secureStorage: fakeSecureStorage,
    sharing: {
      shareText: async (message) => console.info('[share]', message),
      sharePhoto: async (photoUrl) => console.info('[share]', photoUrl),
    },
    textRecognizer: fakeTextRecognizer,
    uploader: fakeUploader,
    openDatabase,
    openSystemSettings: async () => console.info('[system settings] opened'),
  };
}
