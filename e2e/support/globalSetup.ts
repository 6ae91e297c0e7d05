import { readFile } from 'node:fs/promises';

import { loadServiceUrls } from '../../dev/scripts/stack/environment';

import { CleanupStack } from './stack/cleanupStack';
import { startPreview } from './stack/preview';
import { startTestServer, type TestServer } from './stack/testServer';

async function provideServer(cleanup: CleanupStack): Promise<TestServer> {
  const filePath = process.env.E2E_SERVER_FILE;
  return filePath ? JSON.parse(await readFile(filePath, 'utf8')) : startTestServer(cleanup);
}

/** Starts the server and the preview, and returns the teardown. Workers read E2E_SERVER and E2E_PREVIEW_URL. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  loadServiceUrls();
  const cleanup = new CleanupStack();
  const server = provideServer(cleanup);
  const previewUrl = startPreview(cleanup);
  // After a failure of one, the other must finish too, so that all of its resources are released.
  await Promise.allSettled([server, previewUrl]);
  try {
    process.env.E2E_SERVER = JSON.stringify(await server);
    process.env.E2E_PREVIEW_URL = await previewUrl;
  } catch (error) {
    await cleanup.release();
    throw error;
  }
  return () => cleanup.release();
}
