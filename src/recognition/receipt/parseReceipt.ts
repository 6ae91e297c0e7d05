import type { RecognizedPage } from '@/platform/types';

import type { ReceiptDraft } from '../types';

function getPageText(page: RecognizedPage | string): string {
  if (typeof page === 'string') return page;
  return [...page.lines]
    .sort((a, b) => a.corners[0][1] - b.corners[0][1] || a.corners[0][0] - b.corners[0][0])
    .map((line) => line.text)
    .join('\n');
}

/** Parses the photos of one receipt. A string is plain text with one row per line. */
export function parseReceipt(pages: (RecognizedPage | string)[]): ReceiptDraft {
  const text = pages.map(getPageText).join('\n');
  const date = /(\d\d)\/(\d\d)\/(\d{4})/.exec(text);
  return {
    warehouseNumber: Number(/#(\d{1,4})/.exec(text)?.[1]) || null,
    purchaseDate: date && `${date[3]}-${date[1]}-${date[2]}`,
    subtotal: /SUBTOTAL\s+(\d+\.\d\d)/.exec(text)?.[1] ?? null,
    feeTotal: '0.00',
    isRefund: /SUBTOTAL\s+\d+\.\d\d-/.test(text),
    lines: [...text.matchAll(/^[EF ]*(\d{1,8})\s+(.*[A-Z].*?)\s+(\d+\.\d\d)(?!-)/gm)].map((match) => ({
      itemNumber: match[1] ?? null,
      description: match[2] ?? null,
      paidPrice: match[3] ?? null,
      quantity: 1,
      isSoldByWeight: false,
    })),
  };
}
