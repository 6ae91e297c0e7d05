import type { FieldErrors } from '@/api/errors';

import { dependsOn, isCreation, type Operation } from './operations';

export interface OutboxPhoto {
  fileName: string;
  /** The upload's idempotency key. */
  uploadKey: string;
  /** Null until the upload succeeds. */
  url: string | null;
}

export interface Rejection {
  /** The API's error code, or `photo_missing` when the photo's file is no longer on the device. */
  code: string | null;
  detail: string;
  fieldErrors: FieldErrors;
}

export interface OutboxEntry {
  /** Also the request's idempotency key. */
  id: string;
  operation: Operation;
  photos: OutboxPhoto[];
  createdAt: string;
  failureCount: number;
  /** The end of the backoff, in epoch milliseconds. */
  retryAt: number;
  /** True when `retryAt` comes from a 429 response, so that a reconnect does not shorten it. */
  isRateLimited: boolean;
  /** Null while the entry is pending. A rejected entry is sent again only at the shopper's request. */
  rejection: Rejection | null;
}

export const UNSENT_STATE = { failureCount: 0, retryAt: 0, isRateLimited: false, rejection: null };

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Doubles with each failure. The jitter spreads the retries of many devices after an outage. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** A rejected change holds nothing back. A rejected creation does, because its record does not exist. */
function isBlocking(entry: OutboxEntry): boolean {
  return entry.rejection === null || isCreation(entry.operation);
}

/** The pending entries that depend on no earlier entry, oldest first. */
export function getUnblockedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.filter(
    (entry, index) =>
      entry.rejection === null &&
      !entries
        .slice(0, index)
        .some((earlier) => isBlocking(earlier) && dependsOn(entry.operation, earlier.operation)),
  );
}
