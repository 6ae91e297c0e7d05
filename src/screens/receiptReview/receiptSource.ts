import { useState } from 'react';

import type { ReceiptLineErrors } from '@/components/ReceiptLineSheet';
import type { ReceiptBody } from '@/outbox/operations';
import { useOutboxActions, useOutboxEntry, type Rejection } from '@/services/outbox';
import { useReceiptDraft } from '@/services/receiptDraft';
import { toAmount, toCents } from '@/utils/money';

import {
  EMPTY_RECEIPT_VALUES,
  getScannedLines,
  receiptValuesSchema,
  type ReceiptValues,
} from './receiptValues';

/** What the review edits: the stored draft, or a rejected outbox entry. */
export interface ReceiptSource {
  values: ReceiptValues;
  photoUris: string[];
  rejected?: { entryId: string; receiptId: string; rejection: Rejection; hasChanges: boolean };
  setValues(values: ReceiptValues): void;
  /** Deletes the draft or the entry, with its photos. */
  discard(): Promise<void>;
}

export function useDraftSource(): ReceiptSource {
  const { values, photos, saveValues, clearDraft } = useReceiptDraft(receiptValuesSchema);
  return {
    values: values ?? EMPTY_RECEIPT_VALUES,
    photoUris: photos.map(({ uri }) => uri),
    setValues: saveValues,
    discard: clearDraft,
  };
}

function getBodyValues(body: ReceiptBody, { fieldErrors }: Rejection): ReceiptValues {
  const lines = body.lines.map(
    ({ itemNumber, description, paidPrice, quantity = 1, isSoldByWeight = false }) => ({
      itemNumber,
      description,
      paidPrice,
      quantity,
      isSoldByWeight,
    }),
  );
  // The entry has no printed subtotal. Lines that matched it stay confirmed for as long as their sum is unchanged.
  const lineTotal = lines.reduce((total, line) => total + toCents(line.paidPrice) * line.quantity, 0);
  const subtotal = body.hasSubtotalMismatch ? null : toAmount(lineTotal);
  return {
    ...EMPTY_RECEIPT_VALUES,
    scan: { ...EMPTY_RECEIPT_VALUES.scan, purchaseDate: body.purchaseDate, subtotal, lines },
    chosenWarehouseId: 'warehouseId' in fieldErrors ? null : body.warehouseId,
  };
}

/** Null when the entry does not exist or is no longer rejected. */
export function useEntrySource(entryId: string): ReceiptSource | null {
  // Saving replaces the entry while the form is still on screen, so the form keeps its first version.
  const [entry] = useState(useOutboxEntry(entryId));
  const [editedValues, setValues] = useState<ReceiptValues | null>(null);
  const { discardEntry } = useOutboxActions();
  if (entry?.operation.type !== 'createReceipt' || !entry.rejection) return null;
  return {
    values: editedValues ?? getBodyValues(entry.operation.body, entry.rejection),
    photoUris: entry.photoUris,
    rejected: {
      entryId,
      receiptId: entry.operation.recordId,
      rejection: entry.rejection,
      hasChanges: editedValues !== null,
    },
    setValues,
    discard: () => discardEntry(entryId),
  };
}

/** The server's errors by line key, for the lines that have not been edited since. */
export function getLineErrors({ values, rejected }: ReceiptSource): Record<string, ReceiptLineErrors> {
  const scannedLines = rejected ? getScannedLines(values) : [];
  const lineErrors: Record<string, ReceiptLineErrors> = {};
  for (const [path, [message]] of Object.entries(rejected?.rejection.fieldErrors ?? {})) {
    const [root, index, fieldName = ''] = path.split('.');
    const key = root === 'lines' ? scannedLines[Number(index)]?.key : undefined;
    if (key !== undefined && !(key in values.lineEdits))
      lineErrors[key] = { ...lineErrors[key], [fieldName]: message };
  }
  return lineErrors;
}
