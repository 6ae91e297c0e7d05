import { applyScan, EMPTY_RECEIPT_VALUES, getReviewLines, setLineEdit } from './receiptValues';

const buildLine = (itemNumber, paidPrice, description = 'Towel') => ({
  itemNumber,
  description,
  paidPrice,
  quantity: 1,
  isSoldByWeight: false,
});
const scanLines = (values, ...lines) =>
  applyScan(values, { ...EMPTY_RECEIPT_VALUES.scan, isRefund: false, lines });
const editFirstLine = (values, line) => setLineEdit(values, getReviewLines(values)[0].key, line);

const TOWEL = buildLine('700456', '19.99');
const OIL = buildLine('71003', '18.99', 'Oil');

describe('another photo', () => {
  it('keeps an edit when it inserts lines before the edited one', () => {
    const values = editFirstLine(scanLines(EMPTY_RECEIPT_VALUES, TOWEL), { ...TOWEL, paidPrice: '17.99' });

    const lines = getReviewLines(scanLines(values, OIL, TOWEL));

    expect(lines).toMatchObject([OIL, { ...TOWEL, paidPrice: '17.99' }]);
  });

  it('does not bring back a removed line', () => {
    const values = editFirstLine(scanLines(EMPTY_RECEIPT_VALUES, TOWEL), null);

    expect(getReviewLines(scanLines(values, TOWEL, OIL))).toMatchObject([OIL]);
  });

  it('does not repeat a line that the shopper completed', () => {
    const values = editFirstLine(scanLines(EMPTY_RECEIPT_VALUES, buildLine(null, '19.99')), TOWEL);

    expect(getReviewLines(scanLines(values, TOWEL))).toMatchObject([TOWEL]);
  });

  it('does not repeat a line that the shopper added', () => {
    const values = setLineEdit(scanLines(EMPTY_RECEIPT_VALUES, TOWEL), 'added', OIL);

    expect(getReviewLines(scanLines(values, TOWEL, OIL))).toMatchObject([TOWEL, OIL]);
  });
});

it('edits one of two equal unread lines', () => {
  const unreadLine = buildLine(null, null);

  const values = editFirstLine(scanLines(EMPTY_RECEIPT_VALUES, unreadLine, unreadLine), TOWEL);

  expect(getReviewLines(values)).toMatchObject([TOWEL, unreadLine]);
});
