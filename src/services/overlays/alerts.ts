import type { InfiniteData } from '@tanstack/react-query';

import type { Alert, AlertPage } from '@/api/generated';
import type { OutboxEntry } from '@/outbox/entries';
import type { Operation } from '@/outbox/operations';

import { getEffectiveEntries } from './records';

/** The first page's `unreadCount` is the inbox's, including alerts on pages that are not loaded. */
export type Inbox = InfiniteData<AlertPage, string | null>;

export function getInboxAlerts(inbox: Inbox): Alert[] {
  return inbox.pages.flatMap((page) => page.items);
}

function countUnread(inbox: Inbox): number {
  return getInboxAlerts(inbox).filter((alert) => !alert.read).length;
}

function marksRead(operation: Operation, alert: Alert): boolean {
  if (operation.type === 'markAlertsRead') return Date.parse(alert.createdAt) <= Date.parse(operation.until);
  return operation.recordId === alert.id;
}

export function applyAlertEntry(inbox: Inbox, { operation }: OutboxEntry): Inbox {
  if (operation.type !== 'markAlertRead' && operation.type !== 'markAlertsRead') return inbox;
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.map((alert) => (marksRead(operation, alert) ? { ...alert, read: true } : alert)),
  }));
  const unloadedUnreadCount =
    operation.type === 'markAlertsRead' ? 0 : (inbox.pages[0]?.unreadCount ?? 0) - countUnread(inbox);
  const unreadCount = countUnread({ ...inbox, pages }) + Math.max(unloadedUnreadCount, 0);
  return { ...inbox, pages: pages.map((page) => ({ ...page, unreadCount })) };
}

export function overlayInbox(inbox: Inbox, entries: OutboxEntry[]): Inbox {
  return getEffectiveEntries(entries).reduce((result, entry) => applyAlertEntry(result, entry), inbox);
}

export function addAlertToInbox(inbox: Inbox, alert: Alert): Inbox {
  const [firstPage, ...otherPages] = inbox.pages;
  if (!firstPage || getInboxAlerts(inbox).some(({ id }) => id === alert.id)) return inbox;
  const unreadCount = firstPage.unreadCount + (alert.read ? 0 : 1);
  return {
    ...inbox,
    pages: [{ ...firstPage, items: [alert, ...firstPage.items], unreadCount }, ...otherPages],
  };
}
