/** Keeps a test server running until it is stopped, for runs that set E2E_SERVER_FILE. */
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';

import { CleanupStack } from './stack/cleanupStack';
import { startTestServer } from './stack/testServer';

async function runServer(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: node --import tsx e2e/support/runServer.ts FILE');
  const cleanup = new CleanupStack();
  const stopSignal = Promise.race(['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)));
  try {
    const server = await startTestServer(cleanup);
    // The file holds DATABASE_URL, which can include a password.
    await writeFile(filePath, JSON.stringify(server), { mode: 0o600 });
    cleanup.add(() => rm(filePath));
    console.log(`The test server is at ${server.apiUrl}. Run tests with E2E_SERVER_FILE=${filePath}`);
    await stopSignal;
  } finally {
    await cleanup.release();
  }
}

void runServer(process.argv[2]);
