import type { Receipt } from '@/api/generated';

export interface SectionHeader {
  id: 'claimable' | 'recent' | 'past';
}

export function isSectionHeader(row: SectionHeader | Receipt): row is SectionHeader {
  return !('lines' in row);
}

/** Flattens `receipts` (latest purchase first) into list rows. Refunds come first, nearest deadline on top. */
export function groupReceipts<Row extends Receipt>(
  receipts: Row[],
  isWindowOpen: (receipt: Row) => boolean,
): (SectionHeader | Row)[] {
  const sections: Record<SectionHeader['id'], Row[]> = { claimable: [], recent: [], past: [] };
  for (const receipt of receipts) {
    if (receipt.lines.some(({ status }) => status === 'dropped')) sections.claimable.unshift(receipt);
    else sections[isWindowOpen(receipt) ? 'recent' : 'past'].push(receipt);
  }
  return (['claimable', 'recent', 'past'] as const).flatMap((id) =>
    sections[id].length > 0 ? [{ id }, ...sections[id]] : [],
  );
}
