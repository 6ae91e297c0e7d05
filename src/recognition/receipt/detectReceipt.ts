import type { RecognizedPage } from '@/platform/types';

import { DIGIT } from '../text/characters';

import { readPhotoRows } from './photoRows';

const LABELED_MEMBER_NUMBER = new RegExp(`M\\w{1,3}[B8]\\w?R${DIGIT}{9}`);

/** Whether a photo shows any part of a receipt. */
export function isReceiptPhoto(page: RecognizedPage): boolean {
  const rows = readPhotoRows(page);
  const itemRows = rows.filter(
    (row) =>
      row.kind === 'item' && row.numberText.length > 3 && row.description !== null && row.amount !== null,
  );
  const paymentRows = rows.filter((row) =>
    /APPROVED|^CHANGE\b|ITEMS ?SOLD|^WHSE|^TRAN ?ID|^AMOUNT ?:|^TOTAL ?TAX|X{8}/.test(row.text),
  );
  return (
    itemRows.length >= 3 ||
    paymentRows.length >= 2 ||
    rows.some((row) => row.kind === 'subtotal' || LABELED_MEMBER_NUMBER.test(row.text.replace(/\W/g, '')))
  );
}
