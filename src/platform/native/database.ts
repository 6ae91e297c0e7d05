import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../types';

export const DATABASE_NAME = 'tagdrop.db';

let databasePromise: Promise<SqlDatabase> | null = null;

/** The app and the background task share one JavaScript runtime, and therefore one connection. */
export function openDatabase(): Promise<SqlDatabase> {
  databasePromise ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}
