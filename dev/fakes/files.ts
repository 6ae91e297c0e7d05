import type { FileStorage } from '@/platform/types';

const CACHE_NAME = 'tagdrop-files';
const PATH_PREFIX = '/files/';

/** Stores files in the browser's Cache Storage, which survives a reload. */
export async function openFakeFileStorage(): Promise<FileStorage> {
  const cache = await caches.open(CACHE_NAME);
  // getUri is synchronous, so every stored file has an object URL from the start.
  const objectUrls = new Map<string, string>();

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const fileName = decodeURIComponent(new URL(request.url).pathname.slice(PATH_PREFIX.length));
    if (response) objectUrls.set(fileName, URL.createObjectURL(await response.blob()));
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await cache.put(PATH_PREFIX + fileName, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  async function downloadFile(url: string, fileName: string, headers?: HeadersInit): Promise<void> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Download of ${fileName} failed with status ${response.status}.`);
    await writeBlob(fileName, await response.blob());
  }

  async function deleteFile(fileName: string): Promise<void> {
    objectUrls.delete(fileName);
    await cache.delete(PATH_PREFIX + fileName);
  }

  return {
    getUri: (fileName) => objectUrls.get(fileName) ?? `data:,${fileName}`,
    hasFile: async (fileName) => objectUrls.has(fileName),
    listFileNames: async () => [...objectUrls.keys()],
    copyFile: downloadFile,
    downloadFile,
    readText: async (fileName) => (await cache.match(PATH_PREFIX + fileName))?.text() ?? null,
    writeText: (fileName, text) => writeBlob(fileName, new Blob([text])),
    deleteFile,
    async clearFiles() {
      await Promise.all([...objectUrls.keys()].map(deleteFile));
    },
  };
}
