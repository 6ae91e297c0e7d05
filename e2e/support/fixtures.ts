import { test as baseTest, expect } from '@playwright/test';

import type { Warehouse } from '@/api/generated';

import type { ApiClient } from './apiClient';
import { AppDriver } from './appDriver';
import { ServerClient } from './serverClient';

interface Fixtures {
  /** The device that `page` shows. */
  app: AppDriver;
  /** Another device, in its own browser context. */
  secondApp: AppDriver;
  /** Another device that only calls the API. */
  contributor: ApiClient;
  server: ServerClient;
  /** A new warehouse without deals, far from all others. */
  warehouse: Warehouse;
}

async function provideDriver(
  driver: AppDriver,
  provide: (driver: AppDriver) => Promise<void>,
): Promise<void> {
  await provide(driver);
  expect(driver.close(), 'Console errors and warnings').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => provide(new ServerClient(JSON.parse(process.env.E2E_SERVER ?? ''))),

  app: async ({ page, server }, provide) => provideDriver(await AppDriver.create(page, server), provide),

  secondApp: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await provideDriver(await AppDriver.create(await context.newPage(), server), provide).finally(() =>
      context.close(),
    );
  },

  contributor: async ({ server }, provide) => provide(server.createApiClient()),

  warehouse: async ({ server }, provide) => provide(await server.createWarehouse()),
});
