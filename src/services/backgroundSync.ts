import type { PlatformAdapters } from '@/platform/types';
import { DEVICE_ID_KEY } from '@/stores/deviceId';

import { syncReceiptMedia } from './cache/offlineMedia';
import { getAlertsQuery, getDeviceQuery, getReceiptsQuery } from './cache/queries';
import { createSession } from './session/createSession';
import { notifyNewAlerts } from './sync/alertNotifications';

/**
 * The background task: notifies of new alerts, sends queued writes and stores what a claim needs offline.
 * Rejects when the server cannot be reached.
 */
export async function runBackgroundSync(platform: PlatformAdapters): Promise<void> {
  if ((await platform.secureStorage.getItem(DEVICE_ID_KEY)) === null) return;
  const session = await createSession(platform);
  const { api, outbox, queryClient } = session;
  try {
    // Alerts come first: the system can end the task during a slow upload.
    await queryClient.infiniteQuery({ ...getAlertsQuery(api), pages: 1 });
    await queryClient.query(getDeviceQuery(api));
    await notifyNewAlerts(session);
    await outbox.flush({ ignoreBackoff: true });
    await queryClient.query(getReceiptsQuery(api));
    await syncReceiptMedia(session);
  } finally {
    await session.close();
  }
}
