import type { FileStorage, SecureStorage, SqlDatabase } from '@/platform/types';
import initSqlJs from 'sql.js';

/** Real SQLite in memory. */
export async function createMemoryDatabase(): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),
    async getAllAsync<Row>(sql, parameters) {
      const [result] = database.exec(sql, parameters);
      if (!result) return [];
      return result.values.map(
        (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },
  };
}

export interface MemoryFiles extends FileStorage {
  /** By file name. A photo's content is the URI or URL that it first came from. */
  contents: Map<string, string>;
  /** Changes the directory's path, as an iOS app update does. Earlier URIs stop working. */
  moveDirectory(): void;
  /** Throws for a stale URI or a deleted file. A URI outside the directory is a temporary photo. */
  readUri(uri: string): string;
}

const DIRECTORY_PREFIX = 'file:///documents-';

export function createMemoryFiles(isOffline: () => boolean): MemoryFiles {
  const contents = new Map<string, string>();
  let directoryVersion = 1;
  const getUri = (fileName: string): string => `${DIRECTORY_PREFIX}${directoryVersion}/${fileName}`;

  function readUri(uri: string): string {
    if (!uri.startsWith(DIRECTORY_PREFIX)) return uri;
    const content = contents.get(uri.replace(getUri(''), ''));
    if (content === undefined) throw new Error(`No file at ${uri}.`);
    return content;
  }

  return {
    contents,
    moveDirectory: () => void (directoryVersion += 1),
    readUri,
    getUri,
    hasFile: async (fileName) => contents.has(fileName),
    listFileNames: async () => [...contents.keys()],
    copyFile: async (sourceUri, fileName) => void contents.set(fileName, readUri(sourceUri)),
    async downloadFile(url, fileName) {
      if (isOffline()) throw new Error(`Download of ${url} failed: offline.`);
      contents.set(fileName, url);
    },
    readText: async (fileName) => contents.get(fileName) ?? null,
    writeText: async (fileName, text) => void contents.set(fileName, text),
    deleteFile: async (fileName) => void contents.delete(fileName),
    clearFiles: async () => contents.clear(),
  };
}

export function createMemorySecureStorage(values: Record<string, string>): SecureStorage {
  return {
    getItem: async (key) => values[key] ?? null,
    setItem: async (key, value) => void (values[key] = value),
  };
}
