import { act, screen } from '@testing-library/react-native';

import {
  buildDroppedLine,
  buildReceipt,
  buildReceiptLine,
  getDateDaysAgo,
} from '../../../../dev/testing/builders';
import { createTestPlatform } from '../../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';

import { groupReceipts } from './receiptSections';

const PATH = 'lists/receipts';
const claimedLine = buildDroppedLine({
  status: 'claimed',
  refundAmount: null,
  claimedPrice: '15.00',
  claimedAmount: '5.00',
});

function renderList(receipts) {
  return renderApp(createTestPlatform({ records: { receipts } }), PATH);
}

describe('groupReceipts', () => {
  const buildDroppedReceipt = (id) => buildReceipt({ id, lines: [buildDroppedLine()] });

  test('orders the sections as claimable, recent and past', () => {
    const receipts = [
      buildReceipt({ id: 'closed' }),
      buildReceipt({ id: 'open' }),
      buildDroppedReceipt('refund'),
    ];

    const rows = groupReceipts(receipts, ({ id }) => id !== 'closed');

    expect(rows.map(({ id }) => id)).toEqual(['claimable', 'refund', 'recent', 'open', 'past', 'closed']);
  });

  test('puts the refund with the nearest deadline first', () => {
    const rows = groupReceipts([buildDroppedReceipt('newer'), buildDroppedReceipt('older')], () => true);

    expect(rows.map(({ id }) => id)).toEqual(['claimable', 'older', 'newer']);
  });
});

test('totals the refunds of all receipts', async () => {
  await renderList([
    buildReceipt({ lines: [buildDroppedLine()] }),
    buildReceipt({ lines: [buildDroppedLine()] }),
  ]);

  expect(await screen.findByText('$6.06')).toBeOnTheScreen();
});

test('totals the claims of all receipts', async () => {
  await renderList([buildReceipt({ lines: [claimedLine] }), buildReceipt({ lines: [claimedLine] })]);

  expect(await screen.findByText('$10.00')).toBeOnTheScreen();
});

test('a row gives its refund and remaining days', async () => {
  await renderList([buildReceipt({ lines: [buildDroppedLine(), buildReceiptLine()] })]);

  expect(await screen.findByRole('button', { name: /Seattle/ })).toHaveTextContent(
    /\+\$3\.03.*1 price drop.*25 days left/,
  );
});

test('a cached refund past its window is listed as a past receipt', async () => {
  const claimableUntil = getDateDaysAgo(1);
  const lines = [buildDroppedLine({ claimableUntil })];
  await renderList([buildReceipt({ purchaseDate: getDateDaysAgo(31), claimableUntil, lines })]);

  expect(await screen.findByRole('heading', { name: 'Past receipts' })).toBeOnTheScreen();
  expect(screen.queryByText(/3\.03/)).toBeNull();
});

test('a row opens its receipt', async () => {
  await renderList([buildReceipt()]);

  await pressButton(/Seattle/);

  expect(await screen.findByText('No price drops yet')).toBeOnTheScreen();
});

test.each([
  ['empty', []],
  ['filled', [buildReceipt()]],
])('the %s list opens the receipt scanner', async (_name, receipts) => {
  await renderList(receipts);

  await pressButton('Scan a receipt');

  expect(await screen.findByRole('radio', { name: 'Receipt' })).toBeChecked();
});

test('shows a skeleton while loading', async () => {
  const platform = createTestPlatform();
  platform.api.addFault('GET /receipts', 'stall');

  await renderApp(platform, PATH);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  const platform = createTestPlatform({ records: { receipts: [buildReceipt()] } });
  platform.api.addFault('GET /receipts', { status: 500 });
  await renderApp(platform, PATH);
  await screen.findByText("That didn't load");
  platform.api.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('Olive Oil')).toBeOnTheScreen();
});

test('stays readable offline', async () => {
  const platform = await renderList([buildReceipt()]);
  await screen.findByText('Olive Oil');

  await act(() => platform.setOffline(true));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Olive Oil')).toBeOnTheScreen();
});
