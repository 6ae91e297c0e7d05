import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const TIMEOUT_MS = 120_000;

/** Polls `url` until it answers with a 2xx status. `signal` cancels the wait with its reason. */
export async function waitUntilReachable(url: string, signal: AbortSignal): Promise<void> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  while (!timeout.aborted) {
    signal.throwIfAborted();
    const response = await fetch(url, { signal: AbortSignal.any([signal, timeout]) }).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
}
