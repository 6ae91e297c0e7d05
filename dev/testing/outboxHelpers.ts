import { randomUUID } from 'node:crypto';

import { buildDealBody } from './builders';
import { createTestPlatform, TEST_PHOTO } from './createTestPlatform';
import { openSession } from './renderService';

export async function openOutbox(platform = createTestPlatform()) {
  const { outbox } = await openSession(platform);
  return { platform, api: platform.api, outbox, getEntries: () => outbox.store.getState().entries };
}

/** Resolves after the first attempt. */
export async function sendWrite(outbox, operation, options?) {
  await outbox.enqueue(operation, options);
  await outbox.flush();
}

export function enqueueDeal(outbox, recordId = randomUUID(), options = {}) {
  const operation = { type: 'createDeal', recordId, body: buildDealBody() };
  return outbox.enqueue(operation, { photoUris: [TEST_PHOTO.uri], ...options });
}

export async function sendDeal(outbox, recordId?, options?) {
  await enqueueDeal(outbox, recordId, options);
  await outbox.flush();
}

export const buildItemCreation = (recordId, body = {}) => ({
  type: 'createShoppingItem',
  recordId,
  body: { title: 'Eggs', ...body },
  deal: null,
});
export const buildItemUpdate = (recordId, checked = true) => ({
  type: 'updateShoppingItem',
  recordId,
  body: { checked },
});
