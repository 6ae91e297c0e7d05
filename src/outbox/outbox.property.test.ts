import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { createSession } from '@/services/session/createSession';

import { buildDealBody } from '../../dev/testing/builders';
import { createTestPlatform, TEST_PHOTO } from '../../dev/testing/createTestPlatform';

const WITHOUT_BACKOFF = { ignoreBackoff: true };

const fault = fc.constantFrom('network', 'timeout', 'lostResponse', { status: 500 }, { status: 408 });
const route = fc.constantFrom('POST /media', 'POST /deals', 'POST /shopping', 'PATCH /shopping/:id');
const step = fc.oneof(
  fc.record({ type: fc.constantFrom('postDeal', 'toggleItem', 'flushTwice', 'flushInBackground') }),
  fc.record({ type: fc.constant('addFault'), route, fault, count: fc.integer({ min: 1, max: 3 }) }),
  fc.record({ type: fc.constant('kill'), callCount: fc.nat(20), movesDirectory: fc.boolean() }),
);

/** Starts a session whose storage and network calls can be cut off, as they are in a killed process. */
async function startProcess(platform) {
  let remainingCallCount = Infinity;
  let reportKilled;
  const guard =
    (call) =>
    (...callArguments) => {
      remainingCallCount -= 1;
      if (remainingCallCount >= 0) return call(...callArguments);
      reportKilled();
      return new Promise(() => undefined);
    };
  const database = await platform.openDatabase();
  const session = await createSession({
    ...platform,
    files: { ...platform.files, deleteFile: guard(platform.files.deleteFile) },
    uploader: { uploadFile: guard(platform.uploader.uploadFile) },
    openDatabase: async () => ({
      ...database,
      runAsync: guard(database.runAsync),
      getAllAsync: guard(database.getAllAsync),
    }),
  });
  session.api.client.instance.interceptors.request.use(guard((config) => config));

  async function killDuringFlush(callCount) {
    await new Promise((resolve) => {
      reportKilled = resolve;
      remainingCallCount = callCount;
      session.outbox.flush(WITHOUT_BACKOFF).then(resolve);
    });
    remainingCallCount = 0;
    await new Promise((resolve) => setTimeout(resolve));
    session.queryClient.clear();
  }

  return { session, outbox: session.outbox, killDuringFlush };
}

test('any sequence of faults ends with each write applied once and in order', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25 }), async (steps) => {
    const platform = createTestPlatform();
    const { api, files } = platform;
    const itemId = randomUUID();
    const dealIds = [];
    let checked = false;
    let app = await startProcess(platform);
    await app.outbox.enqueue({
      type: 'createShoppingItem',
      recordId: itemId,
      body: { title: 'Eggs' },
      deal: null,
    });

    for (const { type, ...step } of steps) {
      if (type === 'postDeal') {
        dealIds.push(randomUUID());
        const operation = { type: 'createDeal', recordId: dealIds.at(-1), body: buildDealBody() };
        await app.outbox.enqueue(operation, { photoUris: [TEST_PHOTO.uri] });
      } else if (type === 'toggleItem') {
        checked = !checked;
        await app.outbox.enqueue({ type: 'updateShoppingItem', recordId: itemId, body: { checked } });
      } else if (type === 'addFault') {
        api.addFault(step.route, step.fault, step.count);
      } else if (type === 'flushTwice') {
        await Promise.all([app.outbox.flush(WITHOUT_BACKOFF), app.outbox.flush(WITHOUT_BACKOFF)]);
      } else if (type === 'flushInBackground') {
        const background = await createSession(platform);
        await Promise.all([background.outbox.flush(WITHOUT_BACKOFF), app.outbox.flush(WITHOUT_BACKOFF)]);
        await background.close();
      } else {
        await app.killDuringFlush(step.callCount);
        if (step.movesDirectory) files.moveDirectory();
        app = await startProcess(platform);
      }
    }
    await app.outbox.flush();
    api.clearFaults();
    await app.outbox.flush(WITHOUT_BACKOFF);
    await app.outbox.deleteOrphanedPhotos();
    await app.session.close();

    expect(app.outbox.store.getState().entries).toEqual([]);
    expect(api.records.deals.map(({ id }) => id).sort()).toEqual(dealIds.sort());
    expect(api.records.photoUrls).toHaveLength(dealIds.length);
    expect(api.records.shoppingItems).toMatchObject([{ id: itemId, checked }]);
    expect([...files.contents.keys()].filter((name) => name.startsWith('outbox-'))).toEqual([]);
  });

  await fc.assert(property, { seed: 97, numRuns: 100 });
});
