import type { Photo, PhotoKind, TextRecognizer } from '@/platform/types';
import { create } from 'zustand';

import { SAMPLE_PHOTOS } from '../samples/photos';

import { readSettings } from './settings';

export type SamplePhoto = (typeof SAMPLE_PHOTOS)[number];

export interface LibraryRequest {
  kind: PhotoKind;
  maxCount: number;
  resolve(samples: SamplePhoto[]): void;
}

interface PhotoSelection {
  /** Null while no camera is mounted. */
  cameraKind: PhotoKind | null;
  selectedNames: Partial<Record<PhotoKind, string>>;
  libraryRequest: LibraryRequest | null;
}

export const usePhotoSelection = create<PhotoSelection>(() => ({
  cameraKind: null,
  selectedNames: {},
  libraryRequest: null,
}));

/** Samples of `kind` come first. The others stay available, to try a receipt in the tag scanner. */
export function listSamples(kind: PhotoKind): SamplePhoto[] {
  return [...SAMPLE_PHOTOS].sort((a, b) => Number(b.kind === kind) - Number(a.kind === kind));
}

export function useSelectedSample(kind: PhotoKind): SamplePhoto {
  const name = usePhotoSelection((state) => state.selectedNames[kind] ?? readSettings().samplePhoto);
  const sample = listSamples(kind).find((candidate) => name === undefined || candidate.name === name);
  if (!sample) throw new Error(`No sample photo is named "${name}".`);
  return sample;
}

async function fetchByteCount(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

/** A stored copy of a sample has another URI, so it is identified by its dimensions and file size. */
async function isSamePhoto(photo: Photo, original: Photo): Promise<boolean> {
  if (!photo.uri.startsWith('blob:')) return photo.uri === original.uri;
  if (photo.width !== original.width || photo.height !== original.height) return false;
  return (await fetchByteCount(photo.uri)) === (await fetchByteCount(original.uri));
}

/** Returns the sample's recorded lines, which the real parsers then read. */
export const fakeTextRecognizer: TextRecognizer = {
  async recognizeText(photo) {
    for (const sample of SAMPLE_PHOTOS) {
      if (await isSamePhoto(photo, await sample.getPhoto())) return sample.getPage();
    }
    throw new Error('photo does not match a sample photo.');
  },
};
