import { act, screen, waitFor } from '@testing-library/react-native';

import { formatShortDate } from '@/utils/dates';

import {
  buildDeal,
  buildDroppedLine,
  buildReceipt,
  buildReceiptLine,
  getDateDaysAgo,
} from '../../../dev/testing/builders';
import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildReceiptPage, replaceText, takePhoto } from '../../../dev/testing/scanning';

const LINE_ROUTE = 'PATCH /receipts/:id/lines/:lineId';
const CLAIM = { status: 'claimed', refundAmount: null, claimedPrice: '16.97', claimedAmount: '3.03' };

async function renderReceipt(lines, overrides = {}, records = {}) {
  const receipt = buildReceipt({ lines, ...overrides });
  const platform = createTestPlatform({ records: { receipts: [receipt], ...records } });
  await renderApp(platform, `receipt/${receipt.id}`);
  await screen.findByRole('heading', { name: /^Seattle · / });
  return platform;
}

function findLine() {
  return screen.findByRole('button', { name: /Olive Oil/ });
}

function getStoredLine({ api }) {
  return api.records.receipts[0].lines[0];
}

async function editPrice(price) {
  await pressButton(/Olive Oil/);
  await replaceText('Price paid', price);
  await pressButton('Save item');
}

describe('summary', () => {
  test('totals the refunds', async () => {
    await renderReceipt([buildDroppedLine(), buildDroppedLine({ quantity: 2, refundAmount: '6.06' })]);

    expect(screen.getByText('$9.09')).toBeOnTheScreen();
  });

  test.each([
    [25, '25 days left'],
    [0, 'Last day'],
  ])('a window that ends in %d days reads "%s"', async (dayCount, expectedText) => {
    await renderReceipt([buildReceiptLine()], { claimableUntil: getDateDaysAgo(-dayCount) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a receipt without a refund offers no returns desk', async () => {
    await renderReceipt([buildReceiptLine()]);

    expect(screen.queryByRole('button', { name: 'Show at the returns desk' })).toBeNull();
  });

  test('a refund on unverified prices carries a warning', async () => {
    await renderReceipt([buildDroppedLine()], { hasSubtotalMismatch: true });

    expect(screen.getByText(/couldn't be checked against the subtotal/)).toBeOnTheScreen();
  });
});

describe('lines', () => {
  const expiredFields = { claimableUntil: getDateDaysAgo(1) };
  const reopenedFields = { ...CLAIM, status: 'dropped', lowestSeenPrice: '14.97', refundAmount: '2.00' };

  test.each([
    ['dropped', buildDroppedLine(), /\+\$3\.03.*Paid \$20\.00Lowest seen \$16\.97/],
    ['unreported', buildReceiptLine(), /Tracking.*No price reported yet/],
    ['reported', buildReceiptLine({ lastSeenAt: new Date().toISOString() }), /Last seen today.*Lowest seen/],
    ['weighed', buildReceiptLine({ isSoldByWeight: true }), /Sold by weight.*Paid \$20\.00$/],
    ['claimed', buildDroppedLine(CLAIM), /\$3\.03 claimed.*Claimed at \$16\.97/],
    ['reopened', buildDroppedLine(reopenedFields), /\+\$2\.00.*Dropped again since you claimed \$3\.03/],
    ['expired', buildDroppedLine(expiredFields), /^Olive OilExpired/],
  ])('describes a line that is %s', async (_name, line, expectedText) => {
    await renderReceipt([line]);

    expect(await findLine()).toHaveTextContent(expectedText);
  });

  test('a lower price is dated by its evidence, not by a later sighting', async () => {
    const line = buildDroppedLine();
    line.evidence.observedOn = getDateDaysAgo(4);

    await renderReceipt([line]);

    expect(await findLine()).toHaveTextContent(`Last seen ${formatShortDate(getDateDaysAgo(4))}`, {
      exact: false,
    });
  });

  test('a line without a description is named by its item number', async () => {
    await renderReceipt([buildReceiptLine({ description: '', itemNumber: '555' })]);

    expect(screen.getByText('Item 555')).toBeOnTheScreen();
  });

  test('a drop at the end of 60 lines is listed first', async () => {
    const trackedLines = Array.from({ length: 59 }, () => buildReceiptLine());

    await renderReceipt([...trackedLines, buildDroppedLine({ description: 'Vacuum' })]);

    expect(screen.getAllByText(/^(Olive Oil|Vacuum)$/)[0]).toHaveTextContent('Vacuum');
  });

  test('a dropped line opens its deal', async () => {
    const line = buildDroppedLine();
    await renderReceipt([line], {}, { deals: [buildDeal({ id: line.evidence.dealId })] });

    await pressButton(/Olive Oil/);
    await pressButton('See the deal');

    expect(await screen.findByRole('heading', { name: 'Cordless Vacuum' })).toBeOnTheScreen();
  });
});

describe('claims', () => {
  test('a dropped line can be claimed', async () => {
    const platform = await renderReceipt([buildDroppedLine()]);

    await pressButton(/Olive Oil/);
    await pressButton('Mark $3.03 as claimed');

    await waitFor(() => expect(getStoredLine(platform).claimedPrice).toBe('16.97'));
  });

  test('a claim can be removed later', async () => {
    await renderReceipt([buildDroppedLine(CLAIM)]);

    await pressButton(/Olive Oil/);
    await pressButton('Undo the $3.03 claim');

    expect(await screen.findByText('+$3.03')).toBeOnTheScreen();
  });

  test('a rejected claim can be retried', async () => {
    const platform = await renderReceipt([buildDroppedLine()]);
    platform.api.addFault(LINE_ROUTE, { status: 422, code: 'validation_failed' }, 1);
    await pressButton(/Olive Oil/);
    await pressButton('Mark $3.03 as claimed');

    await pressButton('Retry');

    await waitFor(() => expect(getStoredLine(platform).status).toBe('claimed'));
  });
});

describe('editing', () => {
  const PRICE_REJECTION = { status: 422, code: 'validation_failed', errors: { paidPrice: ['Too low.'] } };

  async function rejectEdit() {
    const platform = await renderReceipt([buildReceiptLine()]);
    platform.api.addFault(LINE_ROUTE, PRICE_REJECTION, 1);
    await editPrice('1.99');
    await pressButton('Edit');
    return platform;
  }

  test('sends only the changed field', async () => {
    const { api } = await renderReceipt([buildReceiptLine({ isSoldByWeight: true })]);

    await editPrice('21.99');

    await waitFor(() =>
      expect(api.getRequests(LINE_ROUTE).map(({ body }) => body)).toEqual([{ paidPrice: '21.99' }]),
    );
  });

  test('an offline edit shows at once, as pending', async () => {
    const platform = await renderReceipt([buildReceiptLine()]);
    await act(() => platform.setOffline(true));

    await editPrice('21.99');

    expect(await findLine()).toHaveTextContent(/Paid \$21\.99/);
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test("a rejected edit reopens with the typed value and the server's error", async () => {
    await rejectEdit();

    expect(await screen.findByLabelText('Price paid')).toHaveDisplayValue('1.99');
    expect(screen.getByText('Too low.')).toBeOnTheScreen();
  });

  test.each([
    ['a new price', '21.99'],
    ['the stored price', '20.00'],
  ])('correcting a rejected edit to %s clears the rejection', async (_name, price) => {
    await rejectEdit();

    await replaceText('Price paid', price);
    await pressButton('Save item');

    expect(await findLine()).toHaveTextContent(`Paid $${price}`, { exact: false });
    await waitFor(() => expect(screen.queryByText('Needs attention')).toBeNull());
  });
});

describe('options', () => {
  test('a photo opens in the viewer', async () => {
    await renderReceipt([buildReceiptLine()], {
      imageUrl: '/media/top',
      additionalImageUrls: ['/media/bottom'],
    });

    await pressButton('Photos and options');
    await pressButton('Receipt photo 2');

    expect(await screen.findByLabelText('Receipt photo 2')).toHaveProp('source', [
      expect.objectContaining({ uri: expect.stringContaining('bottom') }),
    ]);
  });

  test('deletion warns of an unclaimed refund', async () => {
    await renderReceipt([buildDroppedLine()]);

    await pressButton('Photos and options');
    await pressButton('Delete receipt');

    expect(await screen.findByText(/You may still get back \$3\.03/)).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the receipt', async () => {
    const { api } = await renderReceipt([buildReceiptLine()]);

    await pressButton('Photos and options');
    await pressButton('Delete receipt');
    await pressButton('Yes, delete');

    await waitFor(() => expect(api.records.receipts).toEqual([]));
  });
});

describe('unsent and missing receipts', () => {
  async function saveScannedReceipt(fault) {
    const platform = createTestPlatform();
    platform.api.addFault('POST /receipts', fault);
    await renderApp(platform, 'lists/receipts');
    await pressButton('Scan a receipt');
    await takePhoto(platform, buildReceiptPage());
    await pressButton('Save and track prices');
    await pressButton('Not now');
  }

  test('a pending receipt says that tracking has not started', async () => {
    await saveScannedReceipt('network');

    expect(await screen.findByText(/Tracking starts once it's sent/)).toBeOnTheScreen();
    expect(screen.queryByText('No price reported yet')).toBeNull();
  });

  test('a rejected receipt reopens in the review form', async () => {
    await saveScannedReceipt({
      status: 422,
      code: 'validation_failed',
      errors: { purchaseDate: ['Invalid.'] },
    });

    await pressButton('Edit');

    expect(await screen.findByRole('heading', { name: 'Check the receipt' })).toBeOnTheScreen();
  });

  test('a deleted receipt leads to the list', async () => {
    await renderApp(createTestPlatform(), `receipt/${buildReceipt().id}`);

    await pressButton('See your receipts');

    expect(await screen.findByText('Track what you paid')).toBeOnTheScreen();
  });

  test('an uncached receipt explains itself offline', async () => {
    const platform = createTestPlatform();
    platform.api.addFault('GET /receipts', 'network');

    await renderApp(platform, `receipt/${buildReceipt().id}`);

    expect(await screen.findByText(/Your receipts will load/)).toBeOnTheScreen();
  });
});
