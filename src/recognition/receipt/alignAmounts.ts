import type { Cents } from '@/utils/money';

import { findBest } from '../collections';

import { createRow, restoreAmount, type Row, type RowKind } from './rows';

/** A row to which an amount can belong. */
export interface Candidate {
  rowIndex: number;
  /** The penalty for their distance. */
  cost: number;
  /** The amount's vertical offset from the row, in rows. It changes slowly along curled paper. */
  offset: number;
}

export interface LoneAmount {
  /** Null when text is in the amount column but is not a valid amount. */
  amount: Cents | null;
  text: string;
  candidates: Candidate[];
  /** The last row above the amount, or -1. */
  precedingRowIndex: number;
}

/** A partial alignment, as a linked list from its last pair. */
interface Alignment extends Omit<Candidate, 'cost'> {
  amountIndex: number;
  score: number;
  previous?: Alignment;
}

const BEAM_WIDTH = 16;
const OFFSET_CHANGE_COST = 2.5;

const FULL_SCORE = 3;
const WEAK_SCORE = 1.2;
const SCORE_BY_KIND: Partial<Record<RowKind, number>> = {
  fee: FULL_SCORE,
  quantity: FULL_SCORE,
  // When amounts are missing from the end of a column, the later rows go without.
  subtotal: FULL_SCORE - 0.1,
  tax: FULL_SCORE - 0.2,
  total: FULL_SCORE - 0.3,
  footer: WEAK_SCORE,
};

/** How strongly a row's text predicts this amount. */
function getPairScore(row: Row, { amount, text }: LoneAmount): number {
  if (amount === null && row.amount !== null) return 0;
  const isNegative = amount === null ? text.includes('-') : amount < 0;
  if (row.kind === 'savings') return isNegative ? FULL_SCORE + 1 : WEAK_SCORE;
  if (row.kind !== 'item') return SCORE_BY_KIND[row.kind] ?? 0;
  const isCompleteItem = row.numberText !== '' && row.description !== null && !row.isLowerCase;
  if (isCompleteItem) return isNegative ? WEAK_SCORE : FULL_SCORE;
  return row.numberText.length > 3 ? WEAK_SCORE + 0.5 : WEAK_SCORE;
}

function extendBest(
  beam: Alignment[],
  candidate: Candidate,
  amountIndex: number,
  gain: number,
): Alignment | null {
  const getScore = ({ score, offset, previous }: Alignment) =>
    score + gain - (previous ? OFFSET_CHANGE_COST * (candidate.offset - offset) ** 2 : 0);
  const previous = findBest(
    beam.filter(({ rowIndex }) => rowIndex < candidate.rowIndex),
    getScore,
  );
  if (!previous) return null;
  return {
    rowIndex: candidate.rowIndex,
    offset: candidate.offset,
    amountIndex,
    score: getScore(previous),
    previous,
  };
}

/** Keeps the best alignments that end in distinct rows. */
function pruneBeam(alignments: Alignment[]): Alignment[] {
  const bestByRowIndex = new Map<number, Alignment>();
  for (const alignment of alignments.sort((a, b) => b.score - a.score)) {
    if (!bestByRowIndex.has(alignment.rowIndex)) bestByRowIndex.set(alignment.rowIndex, alignment);
  }
  return [...bestByRowIndex.values()].slice(0, BEAM_WIDTH);
}

/** Returns the row index for each assigned amount index, by beam search. */
function findBestAlignment(rows: Row[], amounts: LoneAmount[]): Map<number, number> {
  let beam: Alignment[] = [{ rowIndex: -1, amountIndex: -1, offset: 0, score: 0 }];
  amounts.forEach((amount, amountIndex) => {
    const extensions = amount.candidates.flatMap((candidate) => {
      const row = rows[candidate.rowIndex];
      const gain = row ? getPairScore(row, amount) - candidate.cost : 0;
      return (gain > 0 && extendBest(beam, candidate, amountIndex, gain)) || [];
    });
    beam = pruneBeam([...beam, ...extensions]);
  });

  const rowIndexByAmountIndex = new Map<number, number>();
  for (let pair = beam[0]; pair?.previous; pair = pair.previous) {
    rowIndexByAmountIndex.set(pair.amountIndex, pair.rowIndex);
  }
  return rowIndexByAmountIndex;
}

/** An invalid amount stays in the row's text, from which later steps can restore it. */
function assignAmount(row: Row, { amount, text }: LoneAmount): Row {
  return amount === null ? { ...row, text: `${row.text} ${text}`.trim() } : { ...row, amount };
}

/**
 * Assigns amounts to rows so that both stay in order. The nearest row can be the wrong one, because curled
 * paper shifts the amount column. An amount whose label was not read becomes a row of its own.
 */
export function alignAmounts(rows: Row[], amounts: LoneAmount[]): Row[] {
  const rowIndexByAmountIndex = findBestAlignment(rows, amounts);
  const groups = rows.map((row) => [row]);
  const leadingRows: Row[] = [];
  let lastAssignedIndex = -1;

  amounts.forEach((amount, amountIndex) => {
    const rowIndex = rowIndexByAmountIndex.get(amountIndex) ?? -1;
    const row = rows[rowIndex];
    if (row) {
      groups[rowIndex]?.splice(0, 1, assignAmount(row, amount));
      lastAssignedIndex = rowIndex;
    } else {
      const group = groups[Math.max(lastAssignedIndex, amount.precedingRowIndex)] ?? leadingRows;
      group.push(assignAmount(createRow('', null), amount));
    }
  });
  return [...leadingRows, ...groups.flat()].map(restoreAmount);
}
