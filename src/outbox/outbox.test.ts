import { randomUUID } from 'node:crypto';

import { buildDeal, buildShoppingItem, buildWatch } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import {
  buildItemCreation,
  buildItemUpdate,
  enqueueDeal,
  openOutbox,
  sendDeal,
  sendWrite,
} from '../../dev/testing/outboxHelpers';

import { getBackoffMs } from './entries';

const countRecords = ({ records }) => ({ deals: records.deals.length, photos: records.photoUrls.length });
const ONE_OF_EACH = { deals: 1, photos: 1 };
const WITHOUT_BACKOFF = { ignoreBackoff: true };

afterEach(() => jest.restoreAllMocks());

describe('a post is published exactly once', () => {
  test.each(['POST /media', 'POST /deals'])('when the response to %s is lost', async (route) => {
    const { api, outbox } = await openOutbox();
    api.addFault(route, 'lostResponse', 1);

    await sendDeal(outbox);
    await outbox.flush(WITHOUT_BACKOFF);

    expect(api.getRequests(route)).toHaveLength(2);
    expect(countRecords(api)).toEqual(ONE_OF_EACH);
  });

  test('when the app is killed between the upload and the post', async () => {
    const { platform, api, outbox } = await openOutbox();
    api.addFault('POST /deals', 'network', 1);
    await sendDeal(outbox);

    await (await openOutbox(platform)).outbox.flush(WITHOUT_BACKOFF);

    expect(api.getRequests('POST /media')).toHaveLength(1);
    expect(countRecords(api)).toEqual(ONE_OF_EACH);
  });

  test('when two flushes overlap', async () => {
    const { api, outbox } = await openOutbox();

    await enqueueDeal(outbox);
    await Promise.all([outbox.flush(WITHOUT_BACKOFF), outbox.flush(WITHOUT_BACKOFF)]);

    expect(api.getRequests('POST /deals')).toHaveLength(1);
  });

  test('when the app and the background task flush at the same time', async () => {
    const { platform, api, outbox, getEntries } = await openOutbox();
    api.addFault('POST /media', 'network', 1);
    await sendDeal(outbox);
    const background = await openOutbox(platform);

    await Promise.all([outbox.flush(WITHOUT_BACKOFF), background.outbox.flush(WITHOUT_BACKOFF)]);

    expect(countRecords(api)).toEqual(ONE_OF_EACH);
    expect(getEntries()).toEqual([]);
  });

  test('when the document directory moves', async () => {
    const { platform, api, outbox } = await openOutbox();
    api.addFault('POST /media', 'network', 1);
    await sendDeal(outbox);
    platform.files.moveDirectory();

    await (await openOutbox(platform)).outbox.flush(WITHOUT_BACKOFF);

    expect(countRecords(api)).toEqual(ONE_OF_EACH);
  });

  test('when the server has deleted the unused photo', async () => {
    const { api, outbox } = await openOutbox();
    api.addFault('POST /deals', 'network', 1);
    await sendDeal(outbox);
    api.records.photoUrls = [];

    await outbox.flush(WITHOUT_BACKOFF);

    expect(countRecords(api)).toEqual(ONE_OF_EACH);
  });
});

describe('retries', () => {
  test.each(['network', 'timeout', { status: 500 }, { status: 408 }, { status: 429 }, { body: '<html>' }])(
    'an entry stays pending after the fault %j',
    async (fault) => {
      const { api, outbox, getEntries } = await openOutbox();
      api.addFault('POST /deals', fault);

      await sendDeal(outbox);

      expect(getEntries()).toMatchObject([{ failureCount: 1, rejection: null }]);
    },
  );

  test('a failed entry is sent again once its backoff has elapsed', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    api.addFault('POST /shopping', { status: 500 }, 1);
    await sendWrite(outbox, buildItemCreation(randomUUID()));
    jest.spyOn(Date, 'now').mockReturnValue(getEntries()[0].retryAt);

    await outbox.flush();

    expect(api.records.shoppingItems).toHaveLength(1);
  });

  test('the backoff doubles up to 5 minutes', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);

    expect([1, 2, 3, 2000].map(getBackoffMs)).toEqual([2_000, 4_000, 8_000, 300_000]);
  });

  test.each(['POST /media', 'POST /deals'])(
    'a reconnect does not shorten the Retry-After of %s',
    async (route) => {
      const { api, outbox, getEntries } = await openOutbox();
      api.addFault(route, { status: 429, retryAfterSeconds: 600 }, 1);
      await sendDeal(outbox);

      await outbox.flush(WITHOUT_BACKOFF);

      expect(api.getRequests(route)).toHaveLength(1);
      expect(getEntries()[0].retryAt).toBeGreaterThan(Date.now() + 500_000);
    },
  );
});

describe('order', () => {
  test('a change waits for an earlier pending change to its record', async () => {
    const item = buildShoppingItem();
    const { api, outbox } = await openOutbox(createTestPlatform({ records: { shoppingItems: [item] } }));
    api.addFault('PATCH /shopping/:id', { status: 500 }, 1);

    await sendWrite(outbox, buildItemUpdate(item.id, true));
    await sendWrite(outbox, buildItemUpdate(item.id, false));
    await outbox.flush(WITHOUT_BACKOFF);

    expect(api.getRequests('PATCH /shopping/:id').map(({ body }) => body.checked)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test.each([500, 422])('an entry that fails with %i does not block another record', async (status) => {
    const { api, outbox } = await openOutbox();
    api.addFault('POST /deals', { status });
    await sendDeal(outbox);

    await sendWrite(outbox, buildItemCreation(randomUUID()));

    expect(api.records.shoppingItems).toHaveLength(1);
  });

  test('a change waits for the rejected creation of its record', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    const itemId = randomUUID();
    api.addFault('POST /shopping', { status: 422 }, 1);
    await sendWrite(outbox, buildItemCreation(itemId));
    await sendWrite(outbox, buildItemUpdate(itemId));

    await outbox.retryEntry(getEntries()[0].id);
    await outbox.flush();

    expect(api.records.shoppingItems).toMatchObject([{ id: itemId, checked: true }]);
  });

  test('a new watch waits for the deletion of an earlier watch', async () => {
    const { api, outbox } = await openOutbox();
    api.addFault('DELETE /watch/:id', { status: 500 });
    await sendWrite(outbox, { type: 'deleteWatchItem', recordId: randomUUID() });

    await sendWrite(outbox, { type: 'createWatchItem', recordId: randomUUID(), body: buildWatch() });

    expect(api.getRequests('POST /watch')).toEqual([]);
  });

  test('later entries follow a post that the server merged into an existing deal', async () => {
    const existingDeal = buildDeal();
    const { api, outbox } = await openOutbox(createTestPlatform({ records: { deals: [existingDeal] } }));
    const clientId = randomUUID();
    api.addFault('POST /deals', 'network', 1);
    api.addFault('POST /deals', { body: existingDeal }, 1);
    await sendDeal(outbox, clientId);
    await sendWrite(outbox, buildItemCreation(randomUUID(), { dealId: clientId }));

    await outbox.flush(WITHOUT_BACKOFF);

    expect(api.records.shoppingItems).toMatchObject([{ dealId: existingDeal.id }]);
  });
});

describe('rejections', () => {
  test('a 4xx response keeps the entry with its field errors', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    const errors = { price: ['Clearance prices end in .97 or .00.'] };
    api.addFault('POST /deals', { status: 422, code: 'validation_failed', errors });

    await sendDeal(outbox);

    expect(getEntries()[0].rejection).toMatchObject({ code: 'validation_failed', fieldErrors: errors });
  });

  test('a rejected entry is not sent again by a flush', async () => {
    const { api, outbox } = await openOutbox();
    api.addFault('POST /deals', { status: 422 }, 1);
    await sendDeal(outbox);

    await outbox.flush(WITHOUT_BACKOFF);

    expect(api.getRequests('POST /deals')).toHaveLength(1);
  });

  test('an edited entry is sent under a new key', async () => {
    const { platform, api, outbox, getEntries } = await openOutbox();
    api.addFault('POST /deals', { status: 422 }, 1);
    await sendDeal(outbox);
    const [{ id, operation, photos }] = getEntries();
    const photoUris = [platform.files.getUri(photos[0].fileName)];

    await sendDeal(outbox, operation.recordId, { replacedEntryId: id, photoUris });

    const keys = api.getRequests('POST /deals').map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(2);
    expect(getEntries()).toEqual([]);
  });

  test('an entry whose photo file is gone is rejected', async () => {
    const { platform, api, outbox, getEntries } = await openOutbox();
    api.addFault('POST /media', 'network', 1);
    await sendDeal(outbox);
    await platform.files.clearFiles();

    await outbox.flush(WITHOUT_BACKOFF);

    expect(getEntries()[0].rejection.code).toBe('photo_missing');
  });

  test('a change to a record that no longer exists is dropped', async () => {
    const { outbox, getEntries } = await openOutbox();

    await sendWrite(outbox, buildItemUpdate(randomUUID()));

    expect(getEntries()).toEqual([]);
  });

  test('a 404 that does not name a record does not drop the change', async () => {
    const { api, outbox, getEntries } = await openOutbox();
    api.addFault('PATCH /shopping/:id', { status: 404, code: 'not_found' });

    await sendWrite(outbox, buildItemUpdate(randomUUID()));

    expect(getEntries()).toHaveLength(1);
  });
});
