/** Runs pytest, with its arguments, on the PostgreSQL and Redis that `npm run dev` uses. */
import { spawnSync } from 'node:child_process';

import { loadServiceUrls, SERVER_DIRECTORY } from './stack/environment';

const { databaseUrl, redisUrl } = loadServiceUrls();
const { status, error } = spawnSync('poetry', ['run', 'pytest', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL: databaseUrl, REDIS_URL: redisUrl },
  stdio: 'inherit',
});
if (error) throw error;
process.exitCode = status ?? 1;
