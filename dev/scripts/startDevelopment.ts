import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { concurrently } from 'concurrently';

import { createSampleManifest } from '../samples/manifest';
import { renderCameraPhotos } from '../samples/rendering/photoFiles';

import { runSql } from './stack/database';
import {
  loadServiceUrls,
  PREVIEW_DIRECTORY,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  type Environment,
} from './stack/environment';
import {
  checkPort,
  checkRedis,
  checkVirtualEnvironment,
  prepareDatabase,
  PrerequisiteError,
} from './stack/prerequisites';
import { loadSampleData, migrateDatabase } from './stack/programs';
import { waitUntilReachable } from './stack/waitUntilReachable';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const API_URL = `http://localhost:${API_PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Checks the prerequisites, and returns the server's environment once its database is ready. */
async function prepareServer(): Promise<Environment> {
  const { databaseUrl, redisUrl } = loadServiceUrls();
  checkVirtualEnvironment();
  await checkPort(API_PORT, 'the API');
  await checkPort(METRO_PORT, 'Metro');
  await checkPort(PREVIEW_PORT, 'the browser preview');
  await checkRedis(redisUrl);
  await prepareDatabase(databaseUrl);

  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    CORS_ORIGINS: `${process.env.CORS_ORIGINS ?? ''} ${PREVIEW_URL} http://127.0.0.1:${PREVIEW_PORT}`,
  };
  await mkdir(path.join(PROJECT_DIRECTORY, '.data'), { recursive: true });
  await migrateDatabase(environment);
  if ((await runSql(databaseUrl, 'SELECT 1 FROM warehouses LIMIT 1')).length === 0) {
    console.log('Loading the sample data…');
    await loadSampleData(environment, await createSampleManifest());
  }
  return environment;
}

function getExpoEnvironment(): Environment {
  // React Native DevTools is a desktop application, which fails to start without a display.
  const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
  return hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
}

async function printAddressesWhenReady(signal: AbortSignal): Promise<void> {
  const urls = [`${API_URL}/health`, `${METRO_URL}/status`, `${PREVIEW_URL}/status`];
  await Promise.all(urls.map((url) => waitUntilReachable(url, signal)));
  console.log(`
Tagdrop is running. Press Ctrl-C to stop it.
  Browser preview  ${PREVIEW_URL}
  Metro (phone)    ${METRO_URL}
  API              ${API_URL}
`);
}

/** Resolves when all processes have ended. The exit of one stops the others. */
async function runProcesses(serverEnvironment: Environment): Promise<void> {
  const server = { cwd: SERVER_DIRECTORY, env: serverEnvironment };
  const expo = { cwd: PROJECT_DIRECTORY, env: getExpoEnvironment() };
  // `exec` replaces the shell, so that a process that outlasts killTimeout is still found and killed.
  const { result } = concurrently(
    [
      {
        ...server,
        name: 'api',
        // A phone reaches the API over the local network.
        command: `exec .venv/bin/gunicorn 'tagdrop:create_app()' --bind 0.0.0.0:${API_PORT} --workers 1 --reload --graceful-timeout 1 --no-control-socket`,
      },
      {
        ...server,
        name: 'worker',
        command: 'exec .venv/bin/celery --quiet -A tagdrop.worker worker --pool solo',
      },
      {
        ...server,
        name: 'scheduler',
        command:
          'exec .venv/bin/celery --quiet -A tagdrop.worker beat --schedule ../.data/celerybeat-schedule',
      },
      { ...expo, name: 'preview', cwd: PREVIEW_DIRECTORY, command: `exec expo start --port ${PREVIEW_PORT}` },
      // `raw` gives Metro the terminal, for its QR code and keyboard shortcuts.
      { ...expo, name: 'metro', command: `exec expo start --dev-client --port ${METRO_PORT}`, raw: true },
    ],
    {
      prefix: 'name',
      prefixColors: ['auto'],
      killOthersOn: ['success', 'failure'],
      killTimeout: 3000,
      successCondition: 'first',
    },
  );

  const controller = new AbortController();
  printAddressesWhenReady(controller.signal).catch((error) => {
    if (!controller.signal.aborted) console.error(error.message);
  });
  // concurrently has already printed the exit code of the process that failed.
  await result.catch(() => (process.exitCode = 1));
  controller.abort();
}

async function startDevelopment(): Promise<void> {
  const serverEnvironment = await prepareServer();
  await renderCameraPhotos(path.join(PREVIEW_DIRECTORY, 'public'));
  await runProcesses(serverEnvironment);
}

startDevelopment().catch((error) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
