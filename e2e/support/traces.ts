import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ServerClient } from './serverClient';

/** The tables in which any column of any row contains one of `values`. */
export async function findTablesContaining(server: ServerClient, values: string[]): Promise<string[]> {
  const tables = await server.runSql<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name",
  );
  // A bytea column prints as hexadecimal.
  const patterns = values.flatMap((value) => [`%${value}%`, `%${Buffer.from(value).toString('hex')}%`]);
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT 1 FROM ${name} AS record WHERE record::text LIKE ANY ($1) LIMIT 1`;
    if ((await server.runSql(sql, [patterns])).length > 0) tableNames.push(name);
  }
  return tableNames;
}

export function getPhotoId(photoUrl: string): string {
  return path.basename(photoUrl, '.jpg');
}

/** The ids among `photoIds` that have a file in the server's media directory. */
export async function findStoredPhotoIds(server: ServerClient, photoIds: string[]): Promise<string[]> {
  const filePaths = await readdir(server.mediaDirectory, { recursive: true });
  return photoIds.filter((photoId) => filePaths.some((filePath) => filePath.includes(photoId)));
}

/** The `values` that occur in the device's secure storage, in its files or in the bytes of its database. */
export function findValuesOnDevice(page: Page, values: string[]): Promise<string[]> {
  return page.evaluate(async (searchedValues) => {
    // The preview's settings are the test's input, and not the app's storage.
    const contents = Object.entries(localStorage)
      .filter(([key]) => key !== 'tagdrop.dev')
      .flat();

    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        contents.push(request.url, await (await cache.match(request))?.text());
      }
    }

    // The browser build of SQLite keeps its files in the origin private file system.
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else contents.push(await (await handle.getFile()).text());
      }
    }

    return searchedValues.filter((value) => contents.some((content) => content.includes(value)));
  }, values);
}
