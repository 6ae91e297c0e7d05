import { readFile } from 'node:fs/promises';

import { loadServiceUrls } from '../../../dev/scripts/stack/environment';

import { CleanupStack } from './cleanupStack';
import { startPreview } from './preview';
import { startTestServer, type TestServer } from './testServer';

const cleanup = new CleanupStack();
let startup: Promise<unknown> | undefined;

async function provideServer(): Promise<TestServer> {
  const filePath = process.env.E2E_SERVER_FILE;
  return filePath ? JSON.parse(await readFile(filePath, 'utf8')) : startTestServer(cleanup);
}

/** Starts the server and the preview, which workers find through E2E_SERVER and E2E_PREVIEW_URL. */
export async function startTestStack(): Promise<void> {
  loadServiceUrls();
  const server = provideServer();
  const previewUrl = startPreview(cleanup);
  startup = Promise.allSettled([server, previewUrl]);
  await startup;
  process.env.E2E_SERVER = JSON.stringify(await server);
  process.env.E2E_PREVIEW_URL = await previewUrl;
}

/** Also releases what a failed or interrupted start acquired. */
export async function stopTestStack(): Promise<void> {
  await startup;
  await cleanup.release();
}
