import type { CalendarDate } from '@/utils/dates';
import { toAmount, toCents, type Cents } from '@/utils/money';

import { drawBarcode, type Scene, type SceneText } from './scene';

export interface SampleReceiptItem {
  itemNumber: string;
  description: string;
  /** Per unit, before savings. */
  price: string;
  quantity?: number;
  savings?: string;
  isTaxable?: boolean;
  isSmudged?: boolean;
}

export interface SampleReceipt {
  warehouse: { number: number; city: string; region: string; street: string };
  purchaseDate: CalendarDate;
  items: SampleReceiptItem[];
}

/** One printed row. Recognition returns each cell as a separate line. */
export interface ReceiptRow {
  centered?: string;
  left?: string;
  amount?: string;
  barcode?: string;
  /** Hides the amount from recognition. */
  isSmudged?: boolean;
}

const WIDTH = 1000;
const PAPER = { left: 130, right: 870, top: 50 };
const ROW_HEIGHT = 42;
const FONT_SIZE = 29;
const TAX_RATE = 0.1;

function getNetAmount({ price, quantity = 1, savings = '0' }: SampleReceiptItem): Cents {
  return toCents(price) * quantity - toCents(savings);
}

function sumNetAmounts(items: SampleReceiptItem[]): Cents {
  return items.reduce((sum, item) => sum + getNetAmount(item), 0);
}

function getItemRows(item: SampleReceiptItem, index: number): ReceiptRow[] {
  const { itemNumber, description, price, quantity = 1, savings, isTaxable, isSmudged } = item;
  const rows: ReceiptRow[] = [];
  if (quantity > 1) rows.push({ left: ` ${quantity} @ ${price}` });
  rows.push({
    left: `${isTaxable ? ' ' : 'E'} ${itemNumber.padStart(8)} ${description}`,
    amount: `${toAmount(toCents(price) * quantity)}${isTaxable ? ' A' : '  '}`,
    isSmudged,
  });
  if (savings) {
    const couponNumber = String(351_200 + index).padStart(10, '0');
    rows.push({ left: `${couponNumber} /${itemNumber}`, amount: `${savings}-${isTaxable ? 'A' : ' '}` });
  }
  return rows;
}

export function getReceiptRows({ warehouse, purchaseDate, items }: SampleReceipt): ReceiptRow[] {
  const [year = '', month, day] = purchaseDate.split('-');
  const subtotal = sumNetAmounts(items);
  const tax = Math.round(sumNetAmounts(items.filter((item) => item.isTaxable)) * TAX_RATE);
  const unitCount = items.reduce((sum, item) => sum + (item.quantity ?? 1), 0);
  const barcode = `21${String(warehouse.number).padStart(4, '0')}0040181${year.slice(2)}${month}${day}1229`;
  return [
    { centered: `${warehouse.city} #${warehouse.number}` },
    { centered: warehouse.street },
    { centered: `${warehouse.city}, ${warehouse.region}` },
    {},
    { left: 'K7 Member 111000000000' },
    ...items.flatMap(getItemRows),
    { left: '           SUBTOTAL', amount: `${toAmount(subtotal)}  ` },
    { left: '           TAX', amount: `${toAmount(tax)}  ` },
    { left: '      **** TOTAL', amount: `${toAmount(subtotal + tax)}  ` },
    {},
    { left: `TOTAL NUMBER OF ITEMS SOLD = ${unitCount}` },
    { left: `${month}/${day}/${year} 12:29 ${warehouse.number} 4 181 62` },
    {},
    { barcode },
    { centered: barcode },
    { left: `Whse:${warehouse.number} Trm:4 Trn:181 OP:62` },
  ];
}

function layOutRow({ centered, left, amount, isSmudged }: ReceiptRow, baseline: number): SceneText[] {
  const style = { typeface: 'monospace', size: FONT_SIZE, baseline } as const;
  const glyphWidth = FONT_SIZE * 0.6;
  const texts: SceneText[] = [];
  if (centered) texts.push({ ...style, text: centered, x: WIDTH / 2, align: 'center' });
  if (left) {
    const indent = (left.length - left.trimStart().length) * glyphWidth;
    texts.push({ ...style, text: left.trimStart(), x: PAPER.left + 36 + indent });
  }
  if (amount) {
    const padding = (amount.length - amount.trimEnd().length) * glyphWidth;
    texts.push({
      ...style,
      isSmudged,
      text: amount.trimEnd(),
      x: PAPER.right - 36 - padding,
      align: 'right',
    });
  }
  return texts;
}

/** The given rows of a receipt, lying on a table. */
export function createReceiptScene(rows: ReceiptRow[]): Scene {
  const getBaseline = (index: number): number => PAPER.top + 80 + index * ROW_HEIGHT;
  const paperHeight = getBaseline(rows.length) - PAPER.top + 10;
  const height = paperHeight + PAPER.top * 2;
  const paperSize = `width="${PAPER.right - PAPER.left}" height="${paperHeight}"`;
  const barcodes = rows.map(({ barcode }, index) =>
    barcode ? drawBarcode(barcode, WIDTH / 2 - 245, getBaseline(index) - 52, 490, 56) : '',
  );
  return {
    width: WIDTH,
    height,
    backdrop: `
      <linearGradient id="table" x2="1" y2="1">
        <stop stop-color="#94704f"/><stop offset="1" stop-color="#5f432e"/>
      </linearGradient>
      <rect width="${WIDTH}" height="${height}" fill="url(#table)"/>`,
    icons: [],
    paper: `
      <linearGradient id="paper">
        <stop stop-color="#efede6"/><stop offset=".35" stop-color="#fdfcf8"/><stop offset="1" stop-color="#f3f1ea"/>
      </linearGradient>
      <rect x="${PAPER.left}" y="${PAPER.top + 8}" ${paperSize} opacity=".4" filter="url(#blur)"/>
      <rect x="${PAPER.left}" y="${PAPER.top}" ${paperSize} fill="url(#paper)"/>
      ${barcodes.join('')}`,
    texts: rows.flatMap((row, index) => layOutRow(row, getBaseline(index))),
    tiltDegrees: -1.2,
  };
}
