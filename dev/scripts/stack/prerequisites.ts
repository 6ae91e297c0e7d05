import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';

import { createDatabaseIfMissing } from './database';
import { getServerProgram } from './environment';
import { runServerCommand } from './programs';

/** Its message is one line that names the missing prerequisite and its remedy. */
export class PrerequisiteError extends Error {}

export function checkVirtualEnvironment(): void {
  if (!existsSync(getServerProgram('gunicorn'))) {
    throw new PrerequisiteError(
      'The virtual environment server/.venv is missing. Run: poetry -P server install',
    );
  }
}

export async function checkRedis(redisUrl: string): Promise<void> {
  try {
    await runServerCommand(['python', '-m', 'dev.redis_keys', 'ping'], { REDIS_URL: redisUrl });
  } catch {
    throw new PrerequisiteError('Redis is unavailable. Start it, or set REDIS_URL in .env.');
  }
}

/** Creates the database unless it exists. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    // A refused connection to a name with several addresses is an AggregateError without a message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new PrerequisiteError(
      `PostgreSQL is unavailable (${message || code}). Start it with a role that can create databases, or set DATABASE_URL in .env.`,
    );
  }
}

/** Binds and releases `port`, and returns it. For port 0, the system chooses a free one. */
export async function findFreePort(port = 0, host = '127.0.0.1'): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export async function checkPort(port: number, purpose: string): Promise<void> {
  try {
    await findFreePort(port, '0.0.0.0');
  } catch {
    throw new PrerequisiteError(
      `Port ${port}, which ${purpose} needs, is in use. Stop the program that uses it.`,
    );
  }
}
