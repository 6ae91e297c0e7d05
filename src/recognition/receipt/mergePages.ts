import { getLetterKey } from '../text/characters';

import type { Row } from './rows';
import type { ReceiptSections } from './sections';

/** Repeated lines allow several overlaps between two photos. This many combinations are kept. */
const MAX_MERGE_COUNT = 32;
/** A row that a photo's edge cuts through is weak evidence against an overlap. */
const CUT_ROW_SCORE = -0.25;
const MIN_RUNNING_SCORE = -1;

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

function hasCommonField(first: Row, second: Row): boolean {
  return (['itemNumber', 'description', 'amount'] as const).some(
    (field) => first[field] !== null && first[field] === second[field],
  );
}

/** What happens to the next rows of two photos: the entry that is kept, and how many rows each one consumes. */
interface Step {
  entry: Row;
  upperCount: 0 | 1;
  lowerCount: 0 | 1;
  score: number;
}

/** Keeps the better of two different readings of one row. Each distance is to the photo's edge, in rows. */
function resolveConflict(
  upperEntry: Row,
  lowerEntry: Row,
  upperDistance: number,
  lowerDistance: number,
): Step {
  const fieldDifference = countReadFields(upperEntry) - countReadFields(lowerEntry);
  const isUpperBetter = fieldDifference === 0 ? upperDistance >= lowerDistance : fieldDifference > 0;
  const isAtEdge = upperDistance === 0 || lowerDistance === 0;
  const isCutRow = isAtEdge && (fieldDifference !== 0 || hasCommonField(upperEntry, lowerEntry));
  const score = isCutRow ? CUT_ROW_SCORE : -1;
  return { entry: isUpperBetter ? upperEntry : lowerEntry, upperCount: 1, lowerCount: 1, score };
}

/** Returns null at the end of either photo. */
function getStep(upper: Row[], lower: Row[], upperIndex: number, lowerIndex: number): Step | null {
  const [upperEntry, lowerEntry] = [upper[upperIndex], lower[lowerIndex]];
  if (!upperEntry || !lowerEntry) return null;
  if (isSameEntry(upperEntry, lowerEntry)) {
    return { entry: combineEntries(upperEntry, lowerEntry), upperCount: 1, lowerCount: 1, score: 1 };
  }
  const [nextUpperEntry, nextLowerEntry] = [upper[upperIndex + 1], lower[lowerIndex + 1]];
  if (!isSameEntry(nextUpperEntry, nextLowerEntry)) {
    // One photo can lack a row.
    if (lowerIndex > 0 && isSameEntry(nextUpperEntry, lowerEntry)) {
      return { entry: upperEntry, upperCount: 1, lowerCount: 0, score: -1 };
    }
    if (isSameEntry(upperEntry, nextLowerEntry))
      return { entry: lowerEntry, upperCount: 0, lowerCount: 1, score: -1 };
  }
  return resolveConflict(upperEntry, lowerEntry, upper.length - 1 - upperIndex, lowerIndex);
}

/** Merges on the assumption that lower starts at upper[startIndex]. Returns null when the rows disagree. */
function mergeAt(upper: Row[], lower: Row[], startIndex: number): Merge | null {
  const sharedEntries: Row[] = [];
  let [upperIndex, lowerIndex, score] = [startIndex, 0, 0];
  while (score >= MIN_RUNNING_SCORE) {
    const step = getStep(upper, lower, upperIndex, lowerIndex);
    if (!step) break;
    sharedEntries.push(step.entry);
    upperIndex += step.upperCount;
    lowerIndex += step.lowerCount;
    score += step.score;
  }
  if (score <= 0) return null;
  const remainingEntries = [...upper.slice(upperIndex), ...lower.slice(lowerIndex)];
  return { entries: [...upper.slice(0, startIndex), ...sharedEntries, ...remainingEntries], score };
}

/** The merges in which lower starts within the last searchLength entries of upper. */
function findOverlaps(upper: Row[], lower: Row[], searchLength = upper.length): Merge[] {
  const merges: Merge[] = [];
  for (let index = Math.max(0, upper.length - searchLength); index < upper.length; index += 1) {
    const merge = mergeAt(upper, lower, index);
    if (merge) merges.push(merge);
  }
  return merges;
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
  const maxPageLength = Math.max(0, ...pages.map((page) => page.entries.length));
  let merges: Merge[] = [{ entries: [], score: 0 }];
  for (const { entries: lower } of orderPages(pages.filter((page) => page.entries.length > 0))) {
    merges = merges
      .flatMap(({ entries: upper, score }) =>
        [...findOverlaps(upper, lower, maxPageLength), { entries: [...upper, ...lower], score: 0 }].map(
          (merge) => ({
            entries: merge.entries,
            score: score + merge.score,
          }),
        ),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, MAX_MERGE_COUNT);
  }
  return merges.map((merge) => merge.entries);
}
