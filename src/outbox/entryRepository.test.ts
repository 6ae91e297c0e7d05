import { randomUUID } from 'node:crypto';

import { TEST_PHOTO } from '../../dev/testing/createTestPlatform';
import {
  buildItemCreation,
  buildItemUpdate,
  enqueueDeal,
  openOutbox,
  sendDeal,
  sendWrite,
} from '../../dev/testing/outboxHelpers';

async function waitUntilRequested(api, route) {
  while (api.getRequests(route).length === 0) await new Promise((resolve) => setTimeout(resolve));
}

const listPhotoFiles = (platform) =>
  [...platform.files.contents.keys()].filter((name) => name.endsWith('.jpg'));

describe('discarding', () => {
  test('discarding a creation discards the changes to its record', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    const itemId = randomUUID();
    api.isOffline = true;
    await sendWrite(outbox, buildItemCreation(itemId));
    await sendWrite(outbox, buildItemUpdate(itemId));

    await outbox.discardEntry(getEntries()[0].id);

    expect(getEntries()).toEqual([]);
  });

  test('a post that is discarded during its upload is not published', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    api.addFault('POST /media', 'stall');
    await enqueueDeal(outbox);
    await waitUntilRequested(api, 'POST /media');

    await outbox.discardEntry(getEntries()[0].id);
    api.clearFaults();
    await outbox.flush();

    expect(api.records.deals).toEqual([]);
  });

  test('deleting a post whose response was lost removes it from the server', async () => {
    const { api, outbox } = await openOutbox();
    const dealId = randomUUID();
    api.addFault('POST /deals', 'lostResponse', 1);
    await sendDeal(outbox, dealId);

    await sendWrite(outbox, { type: 'deleteDeal', recordId: dealId });

    expect(api.records.deals).toMatchObject([{ status: 'hidden' }]);
  });
});

describe('photo files', () => {
  test('the file is deleted once the post is published', async () => {
    const { platform, outbox } = await openOutbox();

    await sendDeal(outbox);

    expect(listPhotoFiles(platform)).toEqual([]);
  });

  test('only files that no entry uses are deleted as orphans', async () => {
    const { platform, api, outbox, getEntries } = await openOutbox();
    api.isOffline = true;
    await sendDeal(outbox);
    await platform.files.copyFile(TEST_PHOTO.uri, 'outbox-orphan.jpg');

    await outbox.deleteOrphanedPhotos();

    expect(listPhotoFiles(platform)).toEqual([getEntries()[0].photos[0].fileName]);
  });

  test('a photo that cannot be copied fails the write and queues nothing', async () => {
    const { platform, outbox, getEntries } = await openOutbox();
    jest.spyOn(platform.files, 'copyFile').mockRejectedValue(new Error('Disk full.'));

    await expect(enqueueDeal(outbox)).rejects.toThrow('Disk full.');
    expect(getEntries()).toEqual([]);
  });
});
