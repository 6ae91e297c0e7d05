import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Alert } from '@/api/generated';
import { INBOX_RECORD_ID } from '@/outbox/operations';

import { getAlertsQuery } from './cache/queries';
import { useOutboxEntries } from './outbox';
import { getInboxAlerts, overlayInbox } from './overlays/alerts';
import { type PagedResource, usePagedResource } from './resource';
import { useSession } from './session/SessionProvider';

export { getAlertUrl } from './sync/alertNotifications';

/** Newest first. */
export function useAlerts(): PagedResource<Alert[]> {
  const query = useInfiniteQuery(getAlertsQuery(useSession().api));
  const entries = useOutboxEntries();
  return usePagedResource(query, query.data && getInboxAlerts(overlayInbox(query.data, entries)));
}

export function useUnreadAlertCount(): number {
  const { data } = useInfiniteQuery(getAlertsQuery(useSession().api));
  const entries = useOutboxEntries();
  return (data && overlayInbox(data, entries).pages[0]?.unreadCount) ?? 0;
}

export interface AlertActions {
  markAlertRead(alertId: string): Promise<void>;
  /** Leaves alerts that arrive later unread, however late the write is sent. */
  markAllAlertsRead(): Promise<void>;
}

export function useAlertActions(): AlertActions {
  const { api, outbox, queryClient } = useSession();
  return {
    markAlertRead: (recordId) => outbox.enqueue({ type: 'markAlertRead', recordId }),
    async markAllAlertsRead() {
      const until = queryClient.getQueryData(getAlertsQuery(api).queryKey)?.pages[0]?.items[0]?.createdAt;
      if (until) await outbox.enqueue({ type: 'markAlertsRead', recordId: INBOX_RECORD_ID, until });
    },
  };
}

/** On opening a deal or receipt, marks the alerts about it as read. Alerts that arrive later stay unread. */
export function useMarkRecordAlertsRead(refId: string): void {
  const alerts = useAlerts().data;
  const { markAlertRead } = useAlertActions();
  const isInboxLoaded = alerts !== undefined;
  const markAlerts = useEffectEvent((recordId: string) => {
    const unreadAlerts = alerts?.filter((alert) => alert.refId === recordId && !alert.read) ?? [];
    // After a storage error the alert stays unread, which needs no message.
    for (const { id } of unreadAlerts) markAlertRead(id).catch(() => undefined);
  });
  useEffect(() => {
    if (isInboxLoaded) markAlerts(refId);
  }, [isInboxLoaded, refId]);
}
