import type { ZodType } from 'zod';
import { useStore } from 'zustand';

import { createId } from '@/api/ids';
import type { Photo } from '@/platform/types';
import { EMPTY_RECEIPT_DRAFT, type StoredReceiptDraft } from '@/stores/receiptDraft';

import { useSession } from './session/SessionProvider';

const PHOTO_FILE_PREFIX = 'draft-';

export interface ReceiptDraft<Values> {
  /** Null when nothing is saved, or when the saved values do not match the schema. */
  values: Values | null;
  photos: Photo[];
  /** `values` must be serializable as JSON. */
  saveValues(values: Values): void;
  /** Copies the files, so that the photos outlive the camera's temporary directory. */
  addPhotos(photos: Photo[]): Promise<void>;
  removePhoto(index: number): Promise<void>;
  /** Deletes the photo files too, so call it after `saveReceipt` has resolved. */
  clearDraft(): Promise<void>;
}

/** The one unsaved receipt, which survives a closed app. `schema` describes the review form's values. */
export function useReceiptDraft<Values>(schema: ZodType<Values>): ReceiptDraft<Values> {
  const { platform, stores } = useSession();
  const { files } = platform;
  const store = stores.receiptDraft;
  const storedValues = useStore(store, (draft) => draft.values);
  const storedPhotos = useStore(store, (draft) => draft.photos);

  async function copyPhoto({ uri, width, height }: Photo): Promise<StoredReceiptDraft['photos'][number]> {
    const fileName = `${PHOTO_FILE_PREFIX}${createId()}.jpg`;
    await files.copyFile(uri, fileName);
    return { fileName, width, height };
  }

  return {
    values: schema.safeParse(storedValues).data ?? null,
    photos: storedPhotos.map(({ fileName, ...size }) => ({ uri: files.getUri(fileName), ...size })),
    saveValues: (values) => void store.setState({ values }),
    async addPhotos(photos) {
      const copies = await Promise.all(photos.map(copyPhoto));
      store.setState((draft) => ({ photos: [...draft.photos, ...copies] }));
    },
    async removePhoto(index) {
      const removedPhoto = store.getState().photos[index];
      store.setState((draft) => ({ photos: draft.photos.filter((photo) => photo !== removedPhoto) }));
      if (removedPhoto) await files.deleteFile(removedPhoto.fileName);
    },
    async clearDraft() {
      store.setState(EMPTY_RECEIPT_DRAFT);
      const fileNames = (await files.listFileNames()).filter((name) => name.startsWith(PHOTO_FILE_PREFIX));
      await Promise.all(fileNames.map((fileName) => files.deleteFile(fileName)));
    },
  };
}
