import { getLetterKey } from '../text/characters';

import type { Row } from './rows';
import type { ReceiptSections } from './sections';

/** Repeated lines allow several overlaps between two photos. This many combinations are kept. */
const MAX_MERGE_COUNT = 48;

interface Merge {
  entries: Row[];
  /** The number of rows that two photos share, less those in which they disagree. */
  score: number;
}

function isSameEntry(first?: Row, second?: Row): boolean {
  if (!first || !second || first.kind !== second.kind || first.quantity !== second.quantity) return false;
  if (first.amount !== null && second.amount !== null && first.amount !== second.amount) return false;
  if (first.itemNumber !== null && second.itemNumber !== null) return first.itemNumber === second.itemNumber;
  if (first.description !== null && second.description !== null) {
    return getLetterKey(first.description) === getLetterKey(second.description);
  }
  return first.amount === second.amount || first.kind !== 'item';
}

function countReadFields(row: Row): number {
  return [row.itemNumber, row.description, row.amount].filter((field) => field !== null).length;
}

function combineEntries(first: Row, second: Row): Row {
  return {
    ...(first.itemNumber === null ? second : first),
    description: first.description ?? second.description,
    amount: first.amount ?? second.amount,
  };
}

/** Merges on the assumption that lower starts at upper[startIndex]. Either can lack or misread a row. */
function mergeAt(upper: Row[], lower: Row[], startIndex: number): Merge {
  const sharedEntries: Row[] = [];
  let [upperIndex, lowerIndex, score] = [startIndex, 0, 0];
  for (;;) {
    const [upperEntry, lowerEntry] = [upper[upperIndex], lower[lowerIndex]];
    if (!upperEntry || !lowerEntry || score < -1) break;
    // The edge of a photo can cut through a row.
    const isAtEdge = lowerIndex === 0 || upperIndex === upper.length - 1;
    const isNextPairSame = isSameEntry(upper[upperIndex + 1], lower[lowerIndex + 1]);

    if (isSameEntry(upperEntry, lowerEntry)) {
      sharedEntries.push(combineEntries(upperEntry, lowerEntry));
      [upperIndex, lowerIndex, score] = [upperIndex + 1, lowerIndex + 1, score + 1];
    } else if (!isNextPairSame && lowerIndex > 0 && isSameEntry(upper[upperIndex + 1], lowerEntry)) {
      sharedEntries.push(upperEntry);
      [upperIndex, score] = [upperIndex + 1, score - 1];
    } else if (!isNextPairSame && isSameEntry(upperEntry, lower[lowerIndex + 1])) {
      sharedEntries.push(lowerEntry);
      [lowerIndex, score] = [lowerIndex + 1, score - 1];
    } else {
      const isUpperFartherFromEdge = upper.length - 1 - upperIndex >= lowerIndex;
      const fieldDifference = countReadFields(upperEntry) - countReadFields(lowerEntry);
      const isUpperBetter = fieldDifference === 0 ? isUpperFartherFromEdge : fieldDifference > 0;
      const isMisread = isAtEdge && (fieldDifference !== 0 || hasCommonField(upperEntry, lowerEntry));
      sharedEntries.push(isUpperBetter ? upperEntry : lowerEntry);
      [upperIndex, lowerIndex, score] = [upperIndex + 1, lowerIndex + 1, score - (isMisread ? 0.25 : 1)];
    }
  }
  if (score <= 0) return { entries: [], score };
  const entries = [
    ...upper.slice(0, startIndex),
    ...sharedEntries,
    ...upper.slice(upperIndex),
    ...lower.slice(lowerIndex),
  ];
  return { entries, score };
}

function hasCommonField(first: Row, second: Row): boolean {
  return (['itemNumber', 'description', 'amount'] as const).some(
    (field) => first[field] !== null && first[field] === second[field],
  );
}

function findOverlaps(upper: Row[], lower: Row[]): Merge[] {
  return upper.map((_, startIndex) => mergeAt(upper, lower, startIndex)).filter((merge) => merge.score > 0);
}

function isFollowedBy(upper: ReceiptSections, lower: ReceiptSections): boolean {
  return upper !== lower && !upper.hasFooter && findOverlaps(upper.entries, lower.entries).length > 0;
}

/** Puts the header first and the footer last. Between them, each page is followed by one that overlaps it. */
function orderPages(pages: ReceiptSections[]): ReceiptSections[] {
  const getRank = (page: ReceiptSections) => (page.hasHeader ? -1 : Number(page.hasFooter));
  const remainingPages = [...pages].sort((a, b) => getRank(a) - getRank(b));
  const firstIndex = remainingPages[0]?.hasHeader
    ? 0
    : remainingPages.findIndex(
        (page) => !page.hasFooter && !pages.some((upper) => isFollowedBy(upper, page)),
      );
  const orderedPages = remainingPages.splice(Math.max(firstIndex, 0), 1);
  for (let upper = orderedPages[0]; upper && remainingPages.length > 0; upper = orderedPages.at(-1)) {
    const nextIndex = remainingPages.findIndex((page) => !page.hasFooter && isFollowedBy(upper, page));
    orderedPages.push(...remainingPages.splice(Math.max(nextIndex, 0), 1));
  }
  return orderedPages;
}

/** The possible entry lists of a receipt that was photographed in parts, the most likely first. */
export function mergePages(pages: ReceiptSections[]): Row[][] {
  let merges: Merge[] = [{ entries: [], score: 0 }];
  for (const { entries: lower } of orderPages(pages.filter((page) => page.entries.length > 0))) {
    merges = merges
      .flatMap(({ entries: upper, score }) =>
        [...findOverlaps(upper, lower), { entries: [...upper, ...lower], score: 0 }].map((merge) => ({
          entries: merge.entries,
          score: score + merge.score,
        })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_MERGE_COUNT);
  }
  return merges.map((merge) => merge.entries);
}
