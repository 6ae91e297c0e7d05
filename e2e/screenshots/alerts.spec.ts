import { randomUUID } from 'node:crypto';

import { captureScreen, expect, test } from '../support';

const LONGEST_DESCRIPTION =
  'Six-piece modular leather power reclining sectional with storage console, walnut';

test('inbox', async ({ app, page }) => {
  await app.openAsSampleDevice({ path: '/alerts' });
  await expect(page.getByText('3 unread')).toBeVisible();
  await captureScreen(page, 'alerts');
});

test('inbox offline, with notifications off and the longest values', async ({ app, page, warehouse }) => {
  const alert = {
    id: randomUUID(),
    type: 'clearance',
    refId: randomUUID(),
    refType: 'deal',
    title: 'On clearance at South San Francisco Airport',
    body: `${LONGEST_DESCRIPTION} is now $9,999.97, down from $9,999.99.`,
    createdAt: new Date().toISOString(),
    read: true,
  };
  await app.network.stubResponses('GET /alerts', { items: [alert], nextCursor: null, unreadCount: 0 });
  await app.open({ home: warehouse, path: '/alerts', permissions: { notifications: 'blocked' } });
  await expect(page.getByText('All caught up')).toBeVisible();
  await app.network.goOffline();
  await expect(page.getByText(/You're offline/).last()).toBeVisible();
  await captureScreen(page, 'alerts-offline');
});

test('inbox loading and empty', async ({ app, page, warehouse }) => {
  const restore = await app.network.stallRequests('GET /alerts');
  await app.open({ home: warehouse, path: '/alerts' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'alerts-loading');

  await restore();
  await app.restart('/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
});

test('inbox error', async ({ app, page, warehouse }) => {
  await app.network.failRequests('GET /alerts');
  await app.open({ home: warehouse, path: '/alerts' });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'alerts-error');
});
