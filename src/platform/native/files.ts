import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStorage } from '../types';

import { allocateTemporaryFile, deleteIfPresent, getTemporaryDirectory } from './temporaryFiles';

// A subdirectory, because expo-sqlite keeps the database in the document directory too.
function getStorageDirectory(): Directory {
  return new Directory(Paths.document, 'files');
}

function getFile(fileName: string): File {
  return new File(getStorageDirectory(), fileName);
}

/** expo-file-system writes in place, so an interrupted write would leave a truncated file under `fileName`. */
async function replaceFile(fileName: string, writeContent: (file: File) => unknown): Promise<void> {
  const temporaryFile = allocateTemporaryFile('partial');
  try {
    await writeContent(temporaryFile);
    getStorageDirectory().create({ idempotent: true });
    // `overwrite` deletes and then renames. The synchronous call keeps a read from running in between.
    temporaryFile.moveSync(getFile(fileName), { overwrite: true });
  } catch (error) {
    deleteIfPresent(temporaryFile);
    throw error;
  }
}

export const files: FileStorage = {
  getUri: (fileName) => getFile(fileName).uri,
  hasFile: async (fileName) => getFile(fileName).exists,
  async listFileNames() {
    const directory = getStorageDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  copyFile: (sourceUri, fileName) => replaceFile(fileName, (file) => new File(sourceUri).copy(file)),
  downloadFile: (url, fileName, headers) =>
    replaceFile(fileName, (file) => File.downloadFileAsync(url, file, { headers })),
  async readText(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.text() : null;
  },
  writeText: (fileName, text) => replaceFile(fileName, (file) => file.write(text)),
  deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),
  async clearFiles() {
    deleteIfPresent(getStorageDirectory());
    deleteIfPresent(getTemporaryDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
