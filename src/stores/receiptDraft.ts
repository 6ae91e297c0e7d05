import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from './database';
import { loadPersistedStore } from './persistedStore';

export interface StoredReceiptDraft {
  /** The review form's values as JSON. The form validates them when it reads them back. */
  values: unknown;
  photos: { fileName: string; width: number; height: number }[];
}

export const EMPTY_RECEIPT_DRAFT: StoredReceiptDraft = { values: null, photos: [] };

export function loadReceiptDraftStore(storage: KeyValueStorage): Promise<StoreApi<StoredReceiptDraft>> {
  return loadPersistedStore(storage, { name: 'receiptDraft', version: 1 }, EMPTY_RECEIPT_DRAFT);
}
