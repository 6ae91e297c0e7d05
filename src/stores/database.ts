import type { SqlDatabase } from '@/platform/types';

import { createSerialQueue } from './serialQueue';

/** Append only. `PRAGMA user_version` holds the number of migrations that a database has had. */
const MIGRATIONS = [
  `CREATE TABLE outbox_entries (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     entry TEXT NOT NULL
   );
   CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE notified_alerts (id TEXT PRIMARY KEY, created_at INTEGER NOT NULL);`,
];

async function runTransaction(database: SqlDatabase, sql: string): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await database.execAsync(`${sql}; COMMIT`);
  } catch (error) {
    await database.execAsync('ROLLBACK');
    throw error;
  }
}

// The app and its background task share one connection, and can start at the same time.
const runSerially = createSerialQueue();

export function migrateDatabase(database: SqlDatabase): Promise<void> {
  return runSerially(() => applyMigrations(database));
}

async function applyMigrations(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than the supported ${MIGRATIONS.length}.`);
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(database, `${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}`);
  }
}

export async function clearDatabase(database: SqlDatabase): Promise<void> {
  // Without secure_delete, SQLite leaves the deleted content in the file's free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  await runTransaction(
    database,
    'DELETE FROM outbox_entries; DELETE FROM key_values; DELETE FROM notified_alerts',
  );
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<unknown>;
  removeItem(key: string): Promise<unknown>;
}

export function createKeyValueStorage(database: SqlDatabase): KeyValueStorage {
  return {
    async getItem(key) {
      const sql = 'SELECT value FROM key_values WHERE key = ?';
      const [row] = await database.getAllAsync<{ value: string }>(sql, [key]);
      return row?.value ?? null;
    },
    setItem: (key, value) =>
      database.runAsync('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, value]),
    removeItem: (key) => database.runAsync('DELETE FROM key_values WHERE key = ?', [key]),
  };
}
