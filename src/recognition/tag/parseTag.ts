import type { RecognizedLine, RecognizedPage } from '@/platform/types';

import type { TagDraft } from '../types';

function getHeight({ corners: [topLeft, , , bottomLeft] }: RecognizedLine): number {
  return Math.hypot(bottomLeft[0] - topLeft[0], bottomLeft[1] - topLeft[1]);
}

export function parseTag(page: RecognizedPage): TagDraft {
  const isReceipt = page.lines.some((line) => /SUBTOTAL/i.test(line.text));
  const lines = isReceipt ? [] : [...page.lines].sort((a, b) => a.corners[0][1] - b.corners[0][1]);
  const texts = lines.map((line) => line.text.trim());
  const prices = lines
    .filter((line) => /^\d+\.\d\d$/.test(line.text))
    .sort((a, b) => getHeight(b) - getHeight(a));
  const description = texts.filter((text) => /^[A-Z][^a-z]+$/.test(text) && !/PRICE/.test(text)).slice(0, 3);
  return {
    itemNumber: texts.find((text) => /^\d{4,8}$/.test(text)) ?? null,
    description: description.join(' ') || null,
    price: prices[0]?.text ?? null,
    wasPrice: null,
    hasAsterisk: texts.includes('*'),
    isPerPound: false,
    isReceipt,
  };
}
