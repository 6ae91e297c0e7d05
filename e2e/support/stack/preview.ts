import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { renderCameraPhotos } from '../../../dev/samples/rendering/photoFiles';
import { PREVIEW_DIRECTORY } from '../../../dev/scripts/stack/environment';
import { runProgram } from '../../../dev/scripts/stack/programs';

import type { CleanupStack } from './cleanupStack';
import { getPreviewUrl, PREVIEW_PORTS } from './previewPorts';

async function exportPreview(outputDirectory: string): Promise<void> {
  // Without minification the export is faster and stack traces are readable.
  const args = ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  const environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  try {
    await runProgram('npx', args, { directory: PREVIEW_DIRECTORY, environment });
  } catch (error) {
    // The next run would reuse the incomplete export.
    await rm(outputDirectory, { recursive: true, force: true });
    throw error;
  }
}

async function createTemporaryPath(cleanup: CleanupStack): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tagdrop-preview-'));
  cleanup.add(() => rm(directory, { recursive: true, force: true }));
  return path.join(directory, 'export');
}

async function listenOnFreePort(server: Server): Promise<number> {
  for (const port of PREVIEW_PORTS) {
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
      return port;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    }
  }
  throw new Error(`Ports ${PREVIEW_PORTS.at(0)} to ${PREVIEW_PORTS.at(-1)} are all in use`);
}

/** Exports and serves the dev entry point, and returns its URL. An export in E2E_PREVIEW_DIRECTORY is kept and reused. */
export async function startPreview(cleanup: CleanupStack): Promise<string> {
  const directory = path.resolve(process.env.E2E_PREVIEW_DIRECTORY || (await createTemporaryPath(cleanup)));
  // The export would delete the contents of an existing directory.
  if (!existsSync(directory)) await exportPreview(directory);
  if (!existsSync(path.join(directory, 'index.html')))
    throw new Error(`${directory} is not an export of the preview`);
  await renderCameraPhotos(directory);
  const server = createServer(sirv(directory, { single: true }));
  const port = await listenOnFreePort(server);
  cleanup.add(async () => server.close().closeAllConnections());
  return getPreviewUrl(port);
}
