import type { ReceiptDraft } from '../types';

import { parseReceipt } from './parseReceipt';

function parseRows(...rows: string[]) {
  return parseReceipt([rows.join('\n')]);
}

function getLines(draft: ReceiptDraft) {
  return draft.lines.map((line) => [line.itemNumber, line.paidPrice, line.quantity]);
}

describe('item number', () => {
  test.each([
    '12O0845 OAT BAR',
    '1200B45 OAT BAR',
    '1200В45 OAT BAR',
    'l200845 OAT BAR',
    '120084S OAT BAR',
    'E1200845 OAT BAR',
    'EEEE 1200845 OAT BAR',
    'Е 1200845 OAT BAR',
    '6 1200845 OAT BAR',
    '1200845OAT BAR',
    '12008450RG OAT BAR',
    '120 0845 OAT BAR',
    '12008 45 ORG OAT BAR',
    '1200|845 OAT BAR',
    'OK 1200845 OAT BAR',
    '1200845/OAT BAR',
    '/1200845 OAT BAR',
  ])('reads "%s"', (label) => {
    expect(getLines(parseRows(`${label} 8.49`))).toEqual([['1200845', '8.49', 1]]);
  });

  test.each(['12#0845 OAT BAR', '12000845 OAT BAR', '61003LB SLAW', '1200/845 OAT BAR', '8 30500 BEEF'])(
    'is null for "%s"',
    (label) => {
      expect(getLines(parseRows(`${label} 8.49`))).toEqual([[null, '8.49', 1]]);
    },
  );

  test.each(['Y200845 OAT BAR', '200845 OAT BAR', 'OAT BAR', '120084 5 OAT BAR'])(
    'comes from the savings reference for "%s"',
    (label) => {
      expect(getLines(parseRows(`${label} 8.49`, '0000123456 /1200845 2.00-'))).toEqual([
        ['1200845', '6.49', 1],
      ]);
    },
  );

  test('takes no digit from an E that is read as 8', () => {
    expect(parseRows('8 700456 TOWEL 12.97').lines[0].itemNumber).toBe('700456');
  });

  test('comes from a savings reference that matches no other item', () => {
    const draft = parseRows('OAT BAR 8.49', '6100 SLAW 2.99', '0000123456 /1200845 2.00-');

    expect(getLines(draft)[0]).toEqual(['1200845', '6.49', 1]);
  });

  test.each(['12#0845', '200845', '3'])('comes from a repeated line for "%s"', (numberText) => {
    expect(getLines(parseRows(`${numberText} OAT BAR 8.49`, '1200845 OAT BAR 8.49'))).toEqual([
      ['1200845', '8.49', 2],
    ]);
  });

  test('takes no digit from a size, even when that would match another number', () => {
    expect(parseRows('6100 3 LB SLAW 2.99', '61003 TOWEL 12.97').lines[0].itemNumber).toBe('6100');
  });

  test('stays distinct from a similar number with the same description', () => {
    expect(parseRows('1200845 WOOL SOCKS 8.49', '1200846 WOOL SOCKS 8.49').lines).toHaveLength(2);
  });
});

test('restores the letter O in a description', () => {
  expect(parseRows('6100 0RG T0MAT0 20 CT 8.49').lines[0].description).toBe('ORG TOMATO 20 CT');
});

describe('savings reference', () => {
  test.each([
    '0000123456 /12O0845',
    '0000123456 /1200B45',
    'OOOO123456 / 1200845',
    '0000123456/1200845',
    '0000123456 /120 0845',
    '00001 23456 /1200845',
    '0000123456 71200845',
    '000012345671200845',
    '0000123456 1200845',
    '0000123456 /1200345',
    '0000123456 /12008845',
    'EEEE 0000123456 /1200845',
    '123456 #1200845',
    '/1200845',
    '2012345 TPD71200845',
    '2012345TPD/1200845',
  ])('resolves "%s" past another item', (label) => {
    const draft = parseRows('1200845 OAT BAR 8.49', '6100 SLAW 2.99', `${label} 2.00-`);

    expect(getLines(draft)).toEqual([
      ['1200845', '6.49', 1],
      ['6100', '2.99', 1],
    ]);
  });
});

test('savings with an unread amount leave the price of their own item unread', () => {
  const draft = parseRows('1200845 OAT BAR 8.49', '6100 SLAW 2.99', '0000123456 /1200845 2.#0-');

  expect(draft.lines.map((line) => line.paidPrice)).toEqual([null, '2.99']);
});

describe('amounts', () => {
  test.each([
    'OAT BAR 18,09',
    'OAT BAR 18. 09',
    'OAT BAR 18 .09',
    'OAT BAR 18.O9',
    'OAT BAR 1B.09',
    'OAT BAR l8.09',
    'OAT BAR 18.09 А',
    'OAT BAR 18.09Е',
    'OAT BAR 18.09 EF',
    'OAT BAR 18.09 3',
    'OAT BAR 18.093',
    'OAT BAR 18.09-A',
    'OAT BAR18.09A',
    'OAT BAR $18.09',
    'OAT BAR 1809 A',
    'OAT BAR 18:09',
    'OAT BAR 18.099 A',
    'OAT BAR 18.0 9 A',
    'OAT BAR 18.09 M H',
    'OAT BAR 18.09 A /',
  ])('reads the price in "%s"', (text) => {
    expect(getLines(parseRows('6100 SLAW 2.99', `1200845 ${text}`))[1]).toEqual(['1200845', '18.09', 1]);
  });

  test('reads a thousands separator', () => {
    expect(parseRows('1200845 OLED TV 1,299.99 A').lines[0].paidPrice).toBe('1299.99');
  });

  test.each([
    ' 8,00-',
    ' 8. 00-A',
    ' 8.OO-',
    ' B.00-',
    ' 8.00-А',
    ' 8.00 -A',
    ' 8.00—',
    ' -8.00',
    ' 8.00 A',
    ' 800-A',
    ' 8.000-',
    ' 8.00-/',
    '8.00-',
  ])('reads the savings in "/1200845%s"', (text) => {
    expect(getLines(parseRows('1200845 OAT BAR 18.09', `0000123456 /1200845${text}`))).toEqual([
      ['1200845', '10.09', 1],
    ]);
  });

  test.each([
    '2 @ 4,99',
    '2@4.99',
    '2 @ 4. 99',
    'Z @ 4.99',
    '2 e 4.99',
    '2 8 4.99',
    '2 4.99',
    '24.99',
    '204.99',
    '2 @',
    '@ 4.99',
    '7 @ 4.99',
  ])('reads the quantity in "%s"', (row) => {
    expect(getLines(parseRows('6100 SLAW 2.99', row, '800123 EGGS 9.98'))[1]).toEqual(['800123', '4.99', 2]);
  });

  test.each([
    'SUBTOTAL 18,08',
    'SUBTOTAL 1B.O8',
    'SUBTOTAL18. 08',
    'SU8T0TAL 18.08',
    'SUB TOTAL 18.08',
    '#?!% 18.08',
  ])('reads the subtotal in "%s"', (row) => {
    const draft = parseRows('6100 SLAW 2.99', '1200845 OAT BAR 15.09', row);

    expect(draft).toMatchObject({ subtotal: '18.08', lines: [{}, {}] });
  });
});

describe('evidence', () => {
  test('an unread amount comes from a repeated line', () => {
    expect(getLines(parseRows('6100 SLAW 2.99', '6100 SLAW'))).toEqual([['6100', '2.99', 2]]);
  });

  test('an unread amount does not come from another weighed package', () => {
    expect(parseRows('30500 BEEF 24.45', '30500 BEEF').lines[1].paidPrice).toBeNull();
  });

  test('an unread amount comes from the quantity row', () => {
    expect(getLines(parseRows('2 @ 4.99', '800123 EGGS'))).toEqual([['800123', '4.99', 2]]);
  });

  test('an unread amount comes from the subtotal', () => {
    expect(parseRows('6100 SLAW 2.99', '700456 TOWEL', 'SUBTOTAL 15.96').lines[1].paidPrice).toBe('12.97');
  });

  test('an unread amount stays null when the difference is no shelf price', () => {
    expect(parseRows('6100 SLAW 2.99', '700456 TOWEL', 'SUBTOTAL 20.97').lines[1].paidPrice).toBeNull();
  });

  test('the subtotal corrects a misread digit in a repeated line', () => {
    expect(getLines(parseRows('6100 SLAW 3.99', '6100 SLAW 8.99', 'SUBTOTAL 17.98'))).toEqual([
      ['6100', '8.99', 2],
    ]);
  });

  test('the subtotal corrects misread cents', () => {
    expect(parseRows('6100 SLAW 2.98', '700456 TOWEL 12.97', 'SUBTOTAL 15.96').lines[0].paidPrice).toBe(
      '2.99',
    );
  });

  test('the subtotal corrects a doubled digit', () => {
    expect(parseRows('6100 SLAW 2.99', '700456 TOWEL 122.97', 'SUBTOTAL 15.96').lines[1].paidPrice).toBe(
      '12.97',
    );
  });

  test('a total whose asterisks are read as letters is not the subtotal', () => {
    expect(parseRows('6100 SLAW 2.99', 'SUBTOTAL 2.99', 'TAX 0.20', 'sss TOTAL 3.19').subtotal).toBe('2.99');
  });

  test('the subtotal corrects nothing when several lines could be wrong', () => {
    const draft = parseRows('6100 SLAW 2.99', '700456 TOWEL 12.97', 'SUBTOTAL 16.96');

    expect(draft.lines.map((line) => line.paidPrice)).toEqual(['2.99', '12.97']);
  });

  test('the total and the tax correct a misread subtotal', () => {
    expect(parseRows('6100 SLAW 2.99', 'SUBTOTAL 7.99', 'TAX 0.20', '**** TOTAL 3.19').subtotal).toBe('2.99');
  });
});
