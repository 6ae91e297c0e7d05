import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { formatLongDate } from '@/utils/dates';

import {
  buildAlert,
  buildDroppedLine,
  buildReceipt,
  buildReceiptLine,
  getDateDaysAgo,
} from '../../../dev/testing/builders';
import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openDesk(lines, overrides = {}) {
  const receipt = buildReceipt({ lines, ...overrides });
  const platform = await renderApp(
    createTestPlatform({ records: { receipts: [receipt] } }),
    `receipt/${receipt.id}`,
  );
  await pressButton('Show at the returns desk');
  await screen.findByText('Price adjustment request');
  return platform;
}

function buildLineWithEvidence(overrides) {
  const line = buildDroppedLine();
  return { ...line, evidence: { ...line.evidence, ...overrides } };
}

function buildReopenedLine() {
  const claim = { claimedPrice: '16.97', claimedAmount: '3.03' };
  return buildDroppedLine({ ...claim, lowestSeenPrice: '14.97', refundAmount: '2.00' });
}

function buildTwoLines() {
  return [buildDroppedLine(), buildDroppedLine({ description: 'Vacuum' })];
}

async function toggleLine(name) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

function waitForClaimedPrices({ api }, expectedPrices) {
  return waitFor(() =>
    expect(api.records.receipts[0].lines.map(({ claimedPrice }) => claimedPrice)).toEqual(expectedPrices),
  );
}

describe('request', () => {
  test('gives the figures of a dropped line', async () => {
    const prices = { paidPrice: '9.99', lowestSeenPrice: '7.97', quantity: 6, refundAmount: '12.12' };

    await openDesk([buildDroppedLine({ itemNumber: '555', ...prices })]);

    expect(screen.getAllByText(/^(555|\$[\d.]+|× 6)$/).map(({ props }) => props.children)).toEqual([
      '$12.12',
      '555',
      '$9.99',
      '$7.97',
      '× 6',
      '$12.12',
    ]);
  });

  test('leaves out lines without a drop', async () => {
    await openDesk([buildDroppedLine(), buildReceiptLine({ description: 'Paper Towels' })]);

    expect(screen.queryByText('Paper Towels')).toBeNull();
  });

  test('a reopened line states the earlier adjustment', async () => {
    await openDesk([buildReopenedLine()]);

    expect(screen.getByText('Already adjusted to').parent).toHaveTextContent(/\$16\.97/);
  });

  test("offers each of the receipt's photos", async () => {
    await openDesk([buildDroppedLine()], { imageUrl: '/media/top', additionalImageUrls: ['/media/bottom'] });

    expect(screen.getAllByRole('button', { name: /^Receipt photo/ })).toHaveLength(2);
  });

  test('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await openDesk([buildDroppedLine()]);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('says so when the refund is withdrawn while it is open', async () => {
    const platform = await openDesk([buildDroppedLine()]);
    platform.api.records.receipts[0].lines = [buildReceiptLine()];

    await act(() => platform.pushAlert(buildAlert({ type: 'price_drop', refType: 'receipt' })));

    expect(await screen.findByText('Nothing to claim right now')).toBeOnTheScreen();
  });
});

describe('evidence', () => {
  test('a tag comes with its photo and date', async () => {
    await openDesk([buildDroppedLine()]);

    expect(screen.getByRole('button', { name: 'Shelf tag of Olive Oil' })).toBeOnTheScreen();
    expect(screen.getByText(`Seen ${formatLongDate(getDateDaysAgo(1))}`)).toBeOnTheScreen();
  });

  test("another shopper's receipt is named and has no photo", async () => {
    await openDesk([
      buildLineWithEvidence({ source: 'receipt', dealId: null, photoUrl: null, dealStatus: null }),
    ]);

    expect(screen.getByText("From another shopper's receipt")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Shelf tag/ })).toBeNull();
  });

  test('a deal that has since sold out is marked', async () => {
    await openDesk([buildLineWithEvidence({ dealStatus: 'sold_out' })]);

    expect(screen.getByText(/has since sold out/)).toBeOnTheScreen();
  });
});

describe('claiming', () => {
  test('a single line takes one tap and returns to the receipt', async () => {
    await openDesk([buildDroppedLine()]);

    await pressButton('Mark as claimed');

    expect(await screen.findByText('You claimed')).toBeOnTheScreen();
  });

  test('several lines are all claimed by default', async () => {
    const platform = await openDesk(buildTwoLines());

    await pressButton('Mark as claimed');
    await pressButton('Mark $6.06 as claimed');

    await waitForClaimedPrices(platform, ['16.97', '16.97']);
  });

  test('an unchecked line stays unclaimed', async () => {
    const platform = await openDesk(buildTwoLines());

    await pressButton('Mark as claimed');
    await toggleLine(/Olive Oil/);
    await pressButton('Mark $3.03 as claimed');

    await waitForClaimedPrices(platform, [null, '16.97']);
  });

  test('nothing can be claimed with every line unchecked', async () => {
    await openDesk(buildTwoLines());

    await pressButton('Mark as claimed');
    await toggleLine(/Olive Oil/);
    await toggleLine(/Vacuum/);

    expect(screen.getByRole('button', { name: 'Choose an item' })).toBeDisabled();
  });

  test("Undo restores a reopened line's earlier claim", async () => {
    const platform = await openDesk([buildReopenedLine()]);
    await pressButton('Mark as claimed');
    await waitForClaimedPrices(platform, ['14.97']);

    await pressButton('Undo');

    await waitForClaimedPrices(platform, ['16.97']);
  });

  test('an offline claim is sent after reconnecting', async () => {
    const platform = await openDesk([buildDroppedLine()]);
    await act(() => platform.setOffline(true));
    await pressButton('Mark as claimed');
    await screen.findByText('Pending');

    await act(() => platform.setOffline(false));

    await waitForClaimedPrices(platform, ['16.97']);
  });
});
