import type { Alert } from '@/api/generated';
import { i18next } from '@/i18n';
import type { LocalNotification } from '@/platform/types';
import { insertUnnotifiedAlerts } from '@/stores/notifiedAlerts';

import { getAlertsQuery, getDeviceQuery } from '../cache/queries';
import { getInboxAlerts, overlayInbox } from '../overlays/alerts';
import { overlayDeviceSettings } from '../overlays/device';
import type { SessionCore } from '../session/types';

const INBOX_URL = 'tagdrop://alerts';

/** The link to the record that `alert` refers to. */
export function getAlertUrl({ refType, refId }: Alert): string {
  return refType === 'watch' ? 'tagdrop://lists/watch' : `tagdrop://${refType}/${refId}`;
}

function createNotification(newestAlert: Alert, alertCount: number): LocalNotification {
  const { id, title, body } = newestAlert;
  if (alertCount === 1) return { id, title, body, url: getAlertUrl(newestAlert) };
  return {
    id,
    title: i18next.t('notifications:summaryTitle', { count: alertCount }),
    body: i18next.t('notifications:summaryBody', { title, count: alertCount - 1 }),
    url: INBOX_URL,
  };
}

/** Shows one notification for the cached unread alerts that have had none. */
export async function notifyNewAlerts({
  api,
  database,
  outbox,
  platform,
  queryClient,
}: SessionCore): Promise<void> {
  const cachedInbox = queryClient.getQueryData(getAlertsQuery(api).queryKey);
  if (!cachedInbox) return;
  const { entries } = outbox.store.getState();
  const inbox = overlayInbox({ ...cachedInbox, pages: cachedInbox.pages.slice(0, 1) }, entries);
  const alerts = getInboxAlerts(inbox);

  // Suppressed alerts are recorded too, so that turning notifications on does not replay them.
  const newAlerts = await insertUnnotifiedAlerts(
    database,
    alerts.filter((alert) => !alert.read),
  );
  const [newestAlert] = newAlerts;
  const { pushEnabled } = overlayDeviceSettings(
    queryClient.getQueryData(getDeviceQuery(api).queryKey),
    entries,
  );
  if (!newestAlert || !pushEnabled || (await platform.notifications.getPermission()) !== 'granted') return;

  // When the whole first page is new, the burst continues on the next page.
  const alertCount = newAlerts.length === alerts.length ? inbox.pages[0]?.unreadCount : undefined;
  await platform.notifications.showNotification(
    createNotification(newestAlert, alertCount ?? newAlerts.length),
  );
}
