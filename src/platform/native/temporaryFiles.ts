import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** In the cache directory, which the system empties when storage runs low. */
export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a unique path; the file does not exist yet. */
export function allocateTemporaryFile(extension: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, `${randomUUID()}.${extension}`);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
