import { z } from 'zod';

import type { Receipt, ReceiptLineCreate } from '@/api/generated';
import { toReadableCase, type ReceiptDraft, type ReceiptDraftLine } from '@/recognition';
import { normalizeItemNumber } from '@/services/deals';

const MAX_DESCRIPTION_LENGTH = 80;

const lineSchema = z.object({
  itemNumber: z.string().nullable(),
  description: z.string().nullable(),
  paidPrice: z.string().nullable(),
  quantity: z.number(),
  isSoldByWeight: z.boolean(),
});

/** The shopper's edits are kept apart from the scan, so that they survive when another photo changes the scan. */
export const receiptValuesSchema = z.object({
  scan: z.object({
    warehouseNumber: z.number().nullable(),
    purchaseDate: z.string().nullable(),
    subtotal: z.string().nullable(),
    feeTotal: z.string(),
    lines: z.array(lineSchema),
  }),
  chosenWarehouseId: z.string().nullable(),
  chosenDate: z.string().nullable(),
  /** By ReviewLine.key. Null marks a removed line. */
  lineEdits: z.record(z.string(), lineSchema.nullable()),
});

export type ReceiptValues = z.infer<typeof receiptValuesSchema>;

export const EMPTY_RECEIPT_VALUES: ReceiptValues = {
  scan: { warehouseNumber: null, purchaseDate: null, subtotal: null, feeTotal: '0.00', lines: [] },
  chosenWarehouseId: null,
  chosenDate: null,
  lineEdits: {},
};

export interface ReviewLine extends ReceiptDraftLine {
  key: string;
}

export function applyScan(values: ReceiptValues, draft: ReceiptDraft): ReceiptValues {
  const { warehouseNumber, purchaseDate, subtotal, feeTotal } = draft;
  const lines = draft.lines.map((line) => ({
    ...line,
    description: line.description && toReadableCase(line.description).slice(0, MAX_DESCRIPTION_LENGTH),
  }));
  const nextValues = { ...values, scan: { warehouseNumber, purchaseDate, subtotal, feeTotal, lines } };

  // A line that the shopper typed replaces the same line once a photo shows it, so that it is not listed twice.
  const previousKeys = new Set(getScannedLines(values).map(({ key }) => key));
  const scannedLines = getScannedLines(nextValues);
  const newLines = scannedLines.filter(({ key }) => !previousKeys.has(key));
  const lineEdits = Object.entries(values.lineEdits).map(([key, edit]) => {
    if (scannedLines.some((line) => line.key === key)) return [key, edit] as const;
    const match = newLines.find(
      (line) => line.itemNumber === edit?.itemNumber && line.paidPrice === edit.paidPrice,
    );
    return [match?.key ?? key, edit] as const;
  });
  return { ...nextValues, lineEdits: Object.fromEntries(lineEdits) };
}

/** Keys derive from content, not from the index, which shifts when a photo adds lines. */
export function getScannedLines({ scan }: ReceiptValues): ReviewLine[] {
  const contents = scan.lines.map(({ itemNumber, paidPrice }) => `${itemNumber}/${paidPrice}`);
  return scan.lines.map((line, index) => {
    const occurrence = contents.slice(0, index).filter((content) => content === contents[index]).length;
    return { ...line, key: `${contents[index]}/${occurrence}` };
  });
}

/** The scanned lines with their edits, followed by the lines that only the shopper supplied. */
export function getReviewLines(values: ReceiptValues): ReviewLine[] {
  const scannedLines = getScannedLines(values);
  const scannedKeys = new Set(scannedLines.map(({ key }) => key));
  const currentLines = scannedLines.flatMap((line) => {
    const edit = values.lineEdits[line.key];
    return edit === null ? [] : [{ ...line, ...edit }];
  });
  const typedLines = Object.entries(values.lineEdits).flatMap(([key, edit]) =>
    edit && !scannedKeys.has(key) ? [{ ...edit, key }] : [],
  );
  return [...currentLines, ...typedLines];
}

export function setLineEdit(
  values: ReceiptValues,
  key: string,
  line: ReceiptDraftLine | null,
): ReceiptValues {
  return { ...values, lineEdits: { ...values.lineEdits, [key]: line } };
}

export function isIncompleteLine(line: ReceiptDraftLine): boolean {
  return line.itemNumber === null || line.paidPrice === null;
}

/** Leaves out incomplete lines. */
export function toLineBodies(lines: ReviewLine[]): ReceiptLineCreate[] {
  return lines.flatMap(({ itemNumber, description, paidPrice, quantity, isSoldByWeight }) =>
    itemNumber === null || paidPrice === null
      ? []
      : [{ itemNumber, description: description ?? '', paidPrice, quantity, isSoldByWeight }],
  );
}

interface ReceiptIdentity {
  warehouseId: string | undefined;
  purchaseDate: string | null;
  lines: ReceiptDraftLine[];
}

/** A second trip on the same day shares few items. A second scan shares most, even with misread lines. */
export function findDuplicateReceipt(
  receipts: Receipt[],
  { warehouseId, purchaseDate, lines }: ReceiptIdentity,
): Receipt | undefined {
  const itemNumbers = new Set(
    lines.flatMap(({ itemNumber }) => (itemNumber ? [normalizeItemNumber(itemNumber)] : [])),
  );
  return receipts.find((receipt) => {
    if (receipt.warehouseId !== warehouseId || receipt.purchaseDate !== purchaseDate) return false;
    const sharedCount = receipt.lines.filter((line) => itemNumbers.has(line.itemNumber)).length;
    return sharedCount > Math.min(itemNumbers.size, receipt.lines.length) / 2;
  });
}
