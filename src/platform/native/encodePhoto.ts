import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { Photo, PhotoKind } from '../types';

import { allocateTemporaryFile, deleteIfPresent } from './temporaryFiles';

interface PhotoLimits {
  maxSidePx: number;
  maxPixelCount: number;
  maxBytes: number;
}

const LIMITS: Record<PhotoKind, PhotoLimits> = {
  tag: { maxSidePx: 1600, maxPixelCount: Infinity, maxBytes: 500_000 },
  // Limited by area, so that a long, narrow screenshot keeps the width that its text needs.
  receipt: { maxSidePx: 12_000, maxPixelCount: 6_000_000, maxBytes: 1_500_000 },
};

/** Below the last quality, artifacts blur digits more than a smaller image does. */
const JPEG_QUALITIES = [0.8, 0.65, 0.5];
const SCALE_STEP = 0.8;

/** Decoding applies the EXIF orientation to the pixels. The caller releases the result. */
async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (width !== undefined) context.resize({ width });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveWithinSize(image: ImageRef, maxBytes: number): Promise<Photo | null> {
  for (const compress of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size <= maxBytes) {
      const destination = allocateTemporaryFile('jpg');
      await file.move(destination);
      return { uri: destination.uri, width, height };
    }
    file.delete();
  }
  return null;
}

function getMaxScale({ width, height }: ImageRef, { maxSidePx, maxPixelCount }: PhotoLimits): number {
  return Math.min(1, maxSidePx / Math.max(width, height), Math.sqrt(maxPixelCount / (width * height)));
}

/**
 * Re-encodes an image as an upright JPEG without metadata, within the limits for `kind`.
 * Deletes `sourceUri` when it is a cached copy, since that still holds the location and other metadata.
 */
export async function encodePhoto(sourceUri: string, kind: PhotoKind): Promise<Photo> {
  const limits = LIMITS[kind];
  const original = await renderImage(sourceUri);
  try {
    for (let scale = getMaxScale(original, limits); ; scale *= SCALE_STEP) {
      const image = await renderImage(original, Math.max(1, Math.floor(original.width * scale)));
      const photo = await saveWithinSize(image, limits.maxBytes).finally(() => image.release());
      if (photo) return photo;
    }
  } finally {
    original.release();
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri));
  }
}
