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

const samplesByUri = new Map<string, SamplePhoto>();

export async function loadPhoto(sample: SamplePhoto): Promise<Photo> {
  const photo = await sample.getPhoto();
  samplesByUri.set(photo.uri, sample);
  return photo;
}

/** Returns the sample's recorded lines, which the real parsers then read. */
export const fakeTextRecognizer: TextRecognizer = {
  async recognizeText({ uri }) {
    const sample = samplesByUri.get(uri);
    if (!sample) throw new Error('photo.uri does not belong to a sample photo.');
    return sample.getPage();
  },
};
