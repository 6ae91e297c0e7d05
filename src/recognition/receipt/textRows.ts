import { isMostlyLowerCase, normalizeText } from '../text/characters';

import { alignAmounts, type LoneAmount } from './alignAmounts';
import { normalizeEntries } from './normalizeEntries';
import { getEntryTotal } from './reconcile';
import { createRow, isFlag, parseRow, type Row } from './rows';
import { splitSections } from './sections';

/**
 * Plain text lists some labels, then their amounts. These are the costs of taking a label from the block
 * before an amount's block, the block after it, and the two blocks before that.
 */
const COST_BY_BLOCK_DISTANCE = new Map([
  [0, 0],
  [1, 0.4],
  [-1, 1.6],
  [-2, 2.2],
]);
/** How far a label's index in its block can be from the amount's index in its own. */
const SEARCH_RADIUS = 15;
/** Breaks a tie in favor of the nearer label. */
const DISTANCE_COST = 0.001;

function isNumberOnly(row: Row): boolean {
  return row.kind === 'item' && row.numberText.length > 2 && row.description === null && row.amount === null;
}

function isLabelWithoutNumber(row: Row): boolean {
  if (row.kind === 'savings') return row.text.startsWith('/');
  return row.kind === 'item' && row.numberText === '' && row.description !== null;
}

function countConsecutiveRows(rows: Row[], startIndex: number, isMatch: (row: Row) => boolean): number {
  let index = startIndex;
  for (let row = rows[index]; row && isMatch(row); row = rows[index]) index += 1;
  return index - startIndex;
}

/** Joins a column of numbers with the column of as many descriptions that follows it. */
function joinNumberColumns(rows: Row[]): Row[] {
  const isNumber = (row: Row) => isNumberOnly(row) || (row.kind === 'savings' && /^\d+$/.test(row.text));
  const joinedRows: Row[] = [];
  let index = 0;
  while (index < rows.length) {
    const count = countConsecutiveRows(rows, index, isNumber);
    const numbers = rows.slice(index, index + Math.max(count, 1));
    const labels = rows.slice(index + count, index + 2 * count);
    const isColumnPair = count > 0 && labels.length === count && labels.every(isLabelWithoutNumber);
    numbers.forEach((row, offset) => {
      const label = isColumnPair ? labels[offset] : undefined;
      joinedRows.push(label ? createRow(`${row.text} ${label.text}`, label.amount, label.isLowerCase) : row);
    });
    index += isColumnPair ? 2 * count : numbers.length;
  }
  return joinedRows;
}

/** Consecutive labels without an amount, and the lone amounts that follow them. */
interface Block {
  rowIndexes: number[];
  amounts: Omit<LoneAmount, 'candidates'>[];
}

function splitBlocks(lines: Row[]): { rows: Row[]; blocks: Block[] } {
  const rows: Row[] = [];
  let block: Block = { rowIndexes: [], amounts: [] };
  const blocks = [block];
  for (const line of lines) {
    if (line.amount !== null && isFlag(line.text)) {
      block.amounts.push({ amount: line.amount, text: line.text, precedingRowIndex: rows.length - 1 });
      continue;
    }
    // The rows above the member number are the header, which has no amounts.
    if (line.kind === 'member' && blocks.length === 1 && block.amounts.length === 0) block.rowIndexes = [];
    if (
      block.amounts.length > 0 ||
      (line.amount !== null && line.kind !== 'quantity' && block.rowIndexes.length > 0)
    ) {
      block = { rowIndexes: [], amounts: [] };
      blocks.push(block);
    }
    if (line.amount === null) block.rowIndexes.push(rows.length);
    rows.push(line);
  }
  return { rows, blocks };
}

/** With a costWeight of 0, only the order of the amounts decides, and not their positions. */
function locateAmounts(blocks: Block[], costWeight: number): LoneAmount[] {
  return blocks.flatMap(({ amounts }, blockIndex) =>
    amounts.map((amount, index) => {
      const candidates = [...COST_BY_BLOCK_DISTANCE].flatMap(([blockDistance, blockCost]) =>
        (blocks[blockIndex + blockDistance]?.rowIndexes ?? [])
          .slice(Math.max(0, index - SEARCH_RADIUS), index + SEARCH_RADIUS)
          .map((rowIndex) => ({
            rowIndex,
            offset: 0,
            cost: costWeight * blockCost + DISTANCE_COST * Math.abs(amount.precedingRowIndex - rowIndex),
          })),
      );
      return { ...amount, candidates };
    }),
  );
}

function sumsToSubtotal(rows: Row[]): boolean {
  const { entries, subtotals } = splitSections(rows);
  return subtotals.includes(getEntryTotal(normalizeEntries(entries)));
}

/** Rebuilds the printed rows from plain text, in which a row's columns can be separate lines. */
export function readTextRows(text: string): Row[] {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => parseRow(normalizeText(line), isMostlyLowerCase(line)))
    .filter((line) => line.amount !== null || !isFlag(line.text));
  const { rows, blocks } = splitBlocks(joinNumberColumns(lines));
  const rowsByPosition = alignAmounts(rows, locateAmounts(blocks, 1));
  if (sumsToSubtotal(rowsByPosition)) return rowsByPosition;
  // On tilted paper, each amount can be listed after the next row's label. The subtotal must confirm that.
  const rowsByOrder = alignAmounts(rows, locateAmounts(blocks, 0));
  return sumsToSubtotal(rowsByOrder) ? rowsByOrder : rowsByPosition;
}
