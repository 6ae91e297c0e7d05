import {
  createPage,
  createReceiptPage,
  formatReceiptRow,
  RECEIPT_ROW_PITCH,
  type TextPlacement,
  transformPage,
} from '../../../dev/testing/recognizedPages';
import type { ReceiptDraft } from '../types';

import { parseReceipt } from './parseReceipt';

function parseRows(...rows: string[]) {
  return parseReceipt([rows.join('\n')]);
}

function getLines(draft: ReceiptDraft) {
  return draft.lines.map((line) => [line.itemNumber, line.paidPrice, line.quantity]);
}

describe('columns', () => {
  const EXPECTED = [
    ['1200845', '6.49', 1],
    ['700456', '12.97', 1],
    ['6100', '2.99', 1],
  ];
  const ROWS = [
    formatReceiptRow('1200845', 'OAT BAR', '8.49  '),
    formatReceiptRow('0000123456', '/1200845', '2.00- '),
    formatReceiptRow('700456', 'TOWEL', '12.97 A'),
    formatReceiptRow('6100', 'SLAW', '2.99  '),
    formatReceiptRow('', 'SUBTOTAL', '22.45  '),
  ];

  test.each([
    [
      'after each label',
      '1200845 OAT BAR|8.49|0000123456 /1200845|2.00-|700456 TOWEL|12.97 A|6100 SLAW|2.99',
    ],
    [
      'before each label',
      '8.49|1200845 OAT BAR|2.00-|0000123456 /1200845|12.97 A|700456 TOWEL|2.99|6100 SLAW',
    ],
    [
      'before a label on its row',
      '8.49 1200845 OAT BAR|2.00- 0000123456 /1200845|12.97 A 700456 TOWEL|6100 SLAW 2.99',
    ],
    [
      'after all labels',
      'EEEE|1200845 OAT BAR|0000123456 /1200845|700456 TOWEL|6100 SLAW|SUBTOTAL|TAX|8.49|2.00-|12.97 A|2.99|22.45',
    ],
    [
      'in uneven blocks',
      '1200845 OAT BAR|8.49|2.00-|0000123456 /1200845|700456 TOWEL|6100 SLAW|12.97 A|2.99',
    ],
    [
      'after separate numbers and descriptions',
      '1200845|0000123456|700456|6100|OAT BAR|/1200845|TOWEL|SLAW|8.49|2.00-|12.97 A|2.99',
    ],
  ])('reads text that lists amounts %s', (_, text) => {
    expect(getLines(parseRows(...text.split('|')))).toEqual(EXPECTED);
  });

  test("reads text that lists each amount after the next row's label", () => {
    const rows = ['6100 SLAW', '7100 KALE', '2.99', '8100 LEEK', '3.99', '9100 BEET', '4.99', '5.99'];

    expect(getLines(parseRows(...rows, 'SUBTOTAL', '17.96', 'TAX', '0.00', 'TOTAL'))).toEqual([
      ['6100', '2.99', 1],
      ['7100', '3.99', 1],
      ['8100', '4.99', 1],
      ['9100', '5.99', 1],
    ]);
  });

  test('gives no amount to a header row of text', () => {
    const header = ['555 0100', 'K7 Member 111222333444'];

    const draft = parseRows(...header, '6100 SLAW 2.99', '24.99', '800123 EGGS 9.98');

    expect(getLines(draft)).toEqual([
      ['6100', '2.99', 1],
      ['800123', '4.99', 2],
    ]);
  });

  test('keeps a misread amount of a shifted column in its own row', () => {
    const rows = [...ROWS.slice(0, 2), formatReceiptRow('700456', 'TOWEL', '1297  '), ROWS[3]];
    const page = transformPage(createReceiptPage(rows), ([x, y]) => [
      x,
      x > 560 ? y - 0.8 * RECEIPT_ROW_PITCH : y,
    ]);

    expect(getLines(parseReceipt([page]))).toEqual(EXPECTED);
  });

  test.each([-0.9, -0.6, 0.6, 0.9])('aligns an amount column that is shifted by %s rows', (rowCount) => {
    const page = transformPage(createReceiptPage(ROWS), ([x, y]) => [
      x,
      x > 560 ? y + rowCount * RECEIPT_ROW_PITCH : y,
    ]);

    expect(getLines(parseReceipt([page]))).toEqual(EXPECTED);
  });

  test.each([-2, 2])('aligns paper that curls by %s rows', (rowCount) => {
    const page = transformPage(createReceiptPage(ROWS), ([x, y]) => [
      x,
      y + rowCount * RECEIPT_ROW_PITCH * (x / 800) ** 3,
    ]);

    expect(getLines(parseReceipt([page]))).toEqual(EXPECTED);
  });

  test('leaves the other amounts in place when one is lost', () => {
    const page = createReceiptPage([formatReceiptRow('30500', 'BEEF', ''), ...ROWS.slice(0, 4)]);

    expect(getLines(parseReceipt([page]))).toEqual([['30500', null, 1], ...EXPECTED]);
  });

  test('keeps an amount whose label is lost', () => {
    const page = createReceiptPage([...ROWS.slice(0, 4), formatReceiptRow('', '', '5.99  ')]);

    expect(getLines(parseReceipt([page]))).toEqual([...EXPECTED, [null, '5.99', 1]]);
  });

  test('ignores the E column as one vertical box', () => {
    const page = createReceiptPage(ROWS);
    page.lines.push({
      text: 'EEEE',
      corners: [
        [10, 40],
        [30, 40],
        [30, 170],
        [10, 170],
      ],
    });

    expect(getLines(parseReceipt([page]))).toEqual(EXPECTED);
  });

  test('prefers the amount column to a size that ends a description', () => {
    const page = createReceiptPage([formatReceiptRow('6100', 'GIN 1.75', '19.99 A')]);

    expect(getLines(parseReceipt([page]))).toEqual([['6100', '19.99', 1]]);
  });

  test('joins the wrapped description of a digital receipt', () => {
    const page = createPage([
      ['WOOL HIKING', 300, 80, 30],
      ['1200845', 100, 100, 30],
      ['18.493', 650, 100, 30],
      ['SOCKS', 300, 120, 30],
    ]);

    expect(parseReceipt([page]).lines).toMatchObject([
      { itemNumber: '1200845', description: 'WOOL HIKING SOCKS', paidPrice: '18.49' },
    ]);
  });
});

describe('boxes', () => {
  const LABEL: TextPlacement = ['1200845 OAT BAR', 100, 100, 30];
  const AMOUNT: TextPlacement = ['18.49', 600, 100, 30];

  test.each<[string, TextPlacement[]]>([
    ['repeat a digit of the item number', [['1200845', 100, 100, 30], ['5 OAT BAR', 208, 100, 30], AMOUNT]],
    ['repeat part of a digit', [['1200845', 100, 100, 30], ['3 OAT BAR', 208, 100, 30], AMOUNT]],
    [
      'split the item number',
      [['120084', 100, 100, 30], ['5', 210, 100, 30], ['OAT BAR', 300, 100, 30], AMOUNT],
    ],
    ['repeat a digit of the amount', [LABEL, ['18', 600, 100, 30], ['8.49', 618, 100, 30]]],
    ['split the dollars', [LABEL, ['1', 600, 100, 30], ['8.49', 619, 100, 30]]],
    ['split off the cents', [LABEL, ['18.', 600, 100, 30], ['49', 660, 100, 30]]],
  ])('joins boxes that %s', (_, placements) => {
    expect(parseReceipt([createPage(placements)]).lines).toMatchObject([
      { itemNumber: '1200845', description: 'OAT BAR', paidPrice: '18.49' },
    ]);
  });

  test('joins boxes that repeat a digit of the savings reference', () => {
    const savings: TextPlacement[] = [
      ['0000123456 /1200', 46, 168, 30],
      ['0845', 316, 168, 30],
      ['2.00-', 618, 168, 30],
    ];
    const page = createPage([LABEL, AMOUNT, ['6100 SLAW', 154, 134, 30], ['2.99', 618, 134, 30], ...savings]);

    expect(parseReceipt([page]).lines[0].paidPrice).toBe('16.49');
  });

  test('joins boxes that repeat a digit of the date', () => {
    const page = createPage([
      ['03/14/20', 100, 100, 30],
      ['026 12:29', 226, 100, 30],
    ]);

    expect(parseReceipt([page]).purchaseDate).toBe('2026-03-14');
  });
});
