import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Variables that override the current process's in a child process. */
export type Environment = Record<string, string>;

export interface ServiceUrls {
  databaseUrl: string;
  redisUrl: string;
}

// Linux packages of PostgreSQL require a password over TCP, but none over this socket.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

function getDefaultDatabaseUrl(): string {
  return existsSync(path.join(LINUX_SOCKET_DIRECTORY, '.s.PGSQL.5432'))
    ? `postgresql:///tagdrop?host=${LINUX_SOCKET_DIRECTORY}`
    : 'postgresql://localhost/tagdrop';
}

/** Loads `.env` into process.env, where variables that are already set take precedence. */
export function loadServiceUrls(): ServiceUrls {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
  // The server's driver defaults to the account's name; pg reads USER, which a container may not set.
  process.env.PGUSER ||= userInfo().username;
  return {
    databaseUrl: process.env.DATABASE_URL || getDefaultDatabaseUrl(),
    redisUrl: process.env.REDIS_URL || 'redis://localhost:6379/0',
  };
}

/** The path of a program in the server's virtual environment. */
export function getServerProgram(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
}
