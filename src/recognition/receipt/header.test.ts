import { parseReceipt } from './parseReceipt';

describe('purchaseDate', () => {
  test.each([
    '03/18/2026 12:29 1234 4 181 62',
    '03/18/26 12:29',
    '2026/03/18',
    '3/18/2026',
    'K7 03/18/2026',
    '21123400401812603181229',
    '2112340040 1812603181229',
    '03/18/202612:29',
    '03/18/2612:29',
    '2026/03/1812:29',
    'O3/18/2O26',
    '03/1B/2026',
    '0З/18/2026',
    '03/ 18 /2026',
    '03718/2026 12:29',
    '03/1872026 12:29',
    '0371872026 12:29',
    '2026703/18 12:29',
    '03/18/20 26 12:29',
  ])('is read from "%s"', (row) => {
    expect(parseReceipt([row]).purchaseDate).toBe('2026-03-18');
  });

  test.each([
    '02/30/2026 12:29',
    '18/18/2026',
    'Date of Birth = 03/18/00',
    '3/18/26, 3:15 PM',
    '1271726 TOWEL 12.97',
    '6100 SHRIMP 11/15 19.99',
    '6100 GIN 1.12.25',
  ])('is null for "%s"', (row) => {
    expect(parseReceipt([row]).purchaseDate).toBeNull();
  });

  test('is the majority of its copies', () => {
    expect(parseReceipt(['03/13/2026 12:29\n03/18/2026 12:29\n21123400401812603181229']).purchaseDate).toBe(
      '2026-03-18',
    );
  });
});

describe('warehouseNumber', () => {
  test.each([
    'Lakeview #1208',
    'Lakeview#12O8',
    'Lakeview # 120B',
    'Lakeview\n#1208',
    '03/18/2026 12:29 1208 4 181 62',
    '21120800401812603181229',
    'Whse:1208 Trm:4 Trn:181 OP:62',
    'Whse: 12O8Trm:4',
  ])('is read from "%s"', (text) => {
    expect(parseReceipt([text]).warehouseNumber).toBe(1208);
  });

  test.each([
    'Seq# 4372',
    'Seg# 4372',
    'OP#: 62',
    'App# 1208',
    '100 Harbor Road #12',
    '6100 CHEDDAR #2 8.99',
  ])('is null for "%s"', (row) => {
    expect(parseReceipt([row]).warehouseNumber).toBeNull();
  });

  test('is the majority of its copies', () => {
    expect(parseReceipt(['Lakeview #1203\n03/18/2026 12:29 1208 4 181 62\nWhse:1208']).warehouseNumber).toBe(
      1208,
    );
  });
});
