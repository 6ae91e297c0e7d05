import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSampleManifest } from '../../../dev/samples/manifest';
import { dropDatabase, replaceDatabaseName, runSql } from '../../../dev/scripts/stack/database';
import {
  getServerProgram,
  loadServiceUrls,
  SERVER_DIRECTORY,
  type Environment,
} from '../../../dev/scripts/stack/environment';
import {
  checkRedis,
  checkVirtualEnvironment,
  findFreePort,
  prepareDatabase,
} from '../../../dev/scripts/stack/prerequisites';
import { loadSampleData, migrateDatabase, runServerCommand } from '../../../dev/scripts/stack/programs';
import { waitUntilReachable } from '../../../dev/scripts/stack/waitUntilReachable';

import type { CleanupStack } from './cleanupStack';
import { getPreviewUrl, PREVIEW_PORTS } from './previewPorts';

export interface TestServer {
  apiUrl: string;
  environment: Environment & { DATABASE_URL: string; MEDIA_DIRECTORY: string };
}

function startServerProcess(
  name: string,
  args: string[],
  environment: Environment,
  cleanup: CleanupStack,
): ChildProcess {
  const child = spawn(getServerProgram(name), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
    // A process group of its own, so that one signal also ends its subprocesses.
    detached: true,
  });
  const exit = once(child, 'exit');
  cleanup.add(async () => {
    if (child.pid && child.exitCode === null && child.signalCode === null)
      process.kill(-child.pid, 'SIGKILL');
    await exit;
  });
  return child;
}

async function createEnvironment(
  directory: string,
  cleanup: CleanupStack,
): Promise<TestServer['environment']> {
  const { databaseUrl, redisUrl } = loadServiceUrls();
  const name = `tagdrop_e2e_${randomBytes(6).toString('hex')}`;
  const environment = {
    DATABASE_URL: replaceDatabaseName(databaseUrl, name),
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: name,
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    CLAIM_WINDOW_DAYS: '30',
    RATELIMIT_ENABLED: 'false',
    CORS_ORIGINS: PREVIEW_PORTS.map(getPreviewUrl).join(','),
    OPERATOR_EMAIL: '',
    MAIL_SERVER: '',
  };
  checkVirtualEnvironment();
  await checkRedis(redisUrl);
  cleanup.add(() => runServerCommand(['python', '-m', 'dev.redis_keys', 'delete', name], environment));
  await prepareDatabase(environment.DATABASE_URL);
  cleanup.add(() => dropDatabase(environment.DATABASE_URL));
  return environment;
}

/** Starts gunicorn and Celery on a new database with the sample data, and a Redis namespace of their own. */
export async function startTestServer(cleanup: CleanupStack): Promise<TestServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tagdrop-server-'));
  cleanup.add(() => rm(directory, { recursive: true, force: true }));
  const environment = await createEnvironment(directory, cleanup);
  const [manifest] = await Promise.all([createSampleManifest(), migrateDatabase(environment)]);
  await loadSampleData(environment, manifest);
  // Numbers the warehouses that tests create, across Playwright's workers.
  await runSql(environment.DATABASE_URL, 'CREATE SEQUENCE e2e_warehouse_index');

  const address = `127.0.0.1:${await findFreePort()}`;
  const gunicornArgs = [
    'tagdrop:create_app()',
    `--bind=${address}`,
    '--workers=1',
    '--log-level=warning',
    '--no-control-socket',
  ];
  const celeryArgs = [
    '-A',
    'tagdrop.worker',
    'worker',
    '--pool=solo',
    '--without-mingle',
    '--without-gossip',
    '--loglevel=error',
    '--beat',
    `--schedule=${path.join(directory, 'schedule')}`,
  ];
  const controller = new AbortController();
  for (const child of [
    startServerProcess('gunicorn', gunicornArgs, environment, cleanup),
    startServerProcess('celery', celeryArgs, environment, cleanup),
  ]) {
    child.once('exit', (code) => controller.abort(new Error(`${child.spawnfile} exited with code ${code}`)));
  }
  const apiUrl = `http://${address}`;
  await waitUntilReachable(`${apiUrl}/health`, controller.signal);
  return { apiUrl, environment };
}
