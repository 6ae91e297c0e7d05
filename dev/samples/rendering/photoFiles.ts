import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PHOTO_DIRECTORY_NAME, SAMPLE_PHOTOS } from '../photos';
import type { Scene } from '../scenes/scene';

import { renderScene } from './renderScene';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../../node_modules/.cache/tagdrop-samples');

/** Returns the path of the scene's JPEG, which is rendered unless the cache has it. */
export async function getPhotoPath(scene: Scene): Promise<string> {
  const digest = createHash('sha256').update(JSON.stringify(scene)).digest('hex');
  const photoPath = path.join(CACHE_DIRECTORY, `${digest}.jpg`);
  if (!existsSync(photoPath)) {
    // The rename is atomic, so a concurrent test run never reads a partial file.
    const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.tmp`);
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await renderScene(scene));
    await rename(temporaryPath, photoPath);
  }
  return photoPath;
}

/** Writes SAMPLE_PHOTOS, with receipts dated relative to today, where their `getPhoto` expects them. */
export async function renderCameraPhotos(publicDirectory: string): Promise<void> {
  const outputDirectory = path.join(publicDirectory, PHOTO_DIRECTORY_NAME);
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    SAMPLE_PHOTOS.map(async ({ name, getScene }) => {
      await copyFile(await getPhotoPath(getScene()), path.join(outputDirectory, `${name}.jpg`));
    }),
  );
}
