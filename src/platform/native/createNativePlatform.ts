import { Linking } from 'react-native';

import { createLiveConnection } from '../liveConnection';
import { createSocketPushGateway } from '../socketPushGateway';
import type { PlatformAdapters } from '../types';

import { isMapAvailable, NativeMapView } from './NativeMapView';
import { getApiUrl } from './apiUrl';
import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { openDatabase } from './database';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { deleteIfPresent, getTemporaryDirectory } from './temporaryFiles';
import { textRecognizer } from './textRecognizer';
import { uploader } from './uploader';

export function createNativePlatform(): PlatformAdapters {
  // The outbox and the receipt draft keep their own copies, so nothing refers to these files at launch.
  deleteIfPresent(getTemporaryDirectory());
  const apiUrl = getApiUrl();
  const liveConnection = createLiveConnection(apiUrl);
  return {
    apiUrl,
    backgroundTask,
    camera,
    files,
    liveConnection,
    location,
    MapView: isMapAvailable() ? NativeMapView : null,
    network,
    notifications: createNotifications(),
    pushGateway: createSocketPushGateway(liveConnection),
    secureStorage,
    sharing,
    textRecognizer,
    uploader,
    openDatabase,
    openSystemSettings: () => Linking.openSettings(),
  };
}
