import { usePlatform } from '@/platform/PlatformContext';
import type { Photo } from '@/platform/types';
import { parseReceipt, type ReceiptDraft } from '@/recognition';
import { useReceiptDraft } from '@/services/receiptDraft';

import {
  applyScan,
  EMPTY_RECEIPT_VALUES,
  getReviewLines,
  isIncompleteLine,
  receiptValuesSchema,
} from '../receiptReview/receiptValues';

/** `partial` has a complete line but no subtotal yet. A `refund` is not added to the draft. */
export type ReceiptScanResult = 'complete' | 'partial' | 'failed' | 'refund';

export interface ReceiptPhotos {
  photos: Photo[];
  lineCount: number;
  addPhotos(photos: Photo[]): Promise<ReceiptScanResult>;
  removePhoto(index: number): Promise<void>;
  clearDraft(): Promise<void>;
}

/** Keeps the stored receipt draft in step with its photos. */
export function useReceiptPhotos(): ReceiptPhotos {
  const { textRecognizer } = usePlatform();
  const draft = useReceiptDraft(receiptValuesSchema);
  const values = draft.values ?? EMPTY_RECEIPT_VALUES;

  /**
   * Null when recognition fails. Recognized text contains the member number and is never stored, so every
   * change reads all photos again, one at a time because each holds a full bitmap.
   */
  async function readPhotos(photos: Photo[]): Promise<ReceiptDraft | null> {
    const pages = [];
    for (const photo of photos) {
      const page = await textRecognizer.recognizeText(photo).catch(() => null);
      if (!page) return null;
      pages.push(page);
    }
    return parseReceipt(pages);
  }

  return {
    photos: draft.photos,
    lineCount: getReviewLines(values).length,
    async addPhotos(photos) {
      const scan = await readPhotos([...draft.photos, ...photos]);
      if (scan?.isRefund) return 'refund';
      await draft.addPhotos(photos);
      if (!scan) return 'failed';
      draft.saveValues(applyScan(values, scan));
      const hasReadLine = scan.lines.some((line) => !isIncompleteLine(line));
      return scan.subtotal === null && hasReadLine ? 'partial' : 'complete';
    },
    async removePhoto(index) {
      const remainingPhotos = draft.photos.filter((_photo, photoIndex) => photoIndex !== index);
      if (remainingPhotos.length === 0) return draft.clearDraft();
      const scan = await readPhotos(remainingPhotos);
      await draft.removePhoto(index);
      if (scan) draft.saveValues(applyScan(values, scan));
    },
    clearDraft: draft.clearDraft,
  };
}
