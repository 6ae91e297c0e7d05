import { act, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import {
  buildDroppedLine,
  buildReceipt,
  buildReceiptLine,
  getDateDaysAgo,
  WAREHOUSE_ID,
} from '../../dev/testing/builders';
import { createTestPlatform, TEST_DEVICE_ID, TEST_PHOTO } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useReceiptPhotoSource } from './media';
import { useReceiptDraft } from './receiptDraft';
import { getRefundTotals, useReceiptActions, useReceipts } from './receipts';

const INPUT = {
  warehouseId: WAREHOUSE_ID,
  purchaseDate: getDateDaysAgo(2),
  lines: [{ itemNumber: '555', description: 'Olive Oil', paidPrice: '20.00' }],
};

async function renderReceipts(receipts, platform = createTestPlatform({ records: { receipts } })) {
  const rendered = await renderService(platform, () => ({
    receipts: useReceipts(),
    totals: getRefundTotals(useReceipts().data?.flatMap(({ lines }) => lines) ?? []),
    getPhotoSource: useReceiptPhotoSource(),
    ...useReceiptActions(),
  }));
  const { result } = rendered;
  await waitFor(() => expect(result.current.receipts.status).toBe('ready'));
  return { ...rendered, platform, getLine: () => result.current.receipts.data[0].lines[0] };
}

async function renderOfflineLine(line) {
  const receipt = buildReceipt({ lines: [line] });
  const rendered = await renderReceipts([receipt]);
  await act(() => rendered.platform.setOffline(true));
  return { ...rendered, receiptId: receipt.id };
}

describe('saving', () => {
  test('a receipt saved offline is pending, with its claim window', async () => {
    const { platform, result } = await renderReceipts([]);
    await act(() => platform.setOffline(true));

    await act(() => result.current.saveReceipt(INPUT, []));

    expect(result.current.receipts.data).toMatchObject([
      { syncStatus: 'pending', claimableUntil: getDateDaysAgo(-28), lines: [{ status: 'tracking' }] },
    ]);
  });

  test('a line of a pending receipt can be edited', async () => {
    const { platform, result, getLine } = await renderReceipts([]);
    await act(() => platform.setOffline(true));
    const receiptId = await act(() => result.current.saveReceipt(INPUT, []));

    await act(() => result.current.updateLine(receiptId, getLine().id, { quantity: 3 }));
    await act(() => platform.setOffline(false));

    await waitFor(() => expect(platform.api.records.receipts[0].lines[0].quantity).toBe(3));
  });
});

describe('claims', () => {
  test('an offline claim moves the refund to the claimed total', async () => {
    const line = buildDroppedLine({
      paidPrice: '9.99',
      lowestSeenPrice: '7.97',
      quantity: 6,
      refundAmount: '12.12',
    });
    const { result, receiptId } = await renderOfflineLine(line);

    await act(() => result.current.claimLines(receiptId, [line]));

    expect(result.current.totals).toMatchObject({ claimableTotal: 0, claimedTotal: 1212 });
  });

  test('undoing the claim of a reopened line restores its earlier claim', async () => {
    const line = buildDroppedLine({ claimedPrice: '18.97', claimedAmount: '1.03', refundAmount: '2.00' });
    const { result, receiptId, getLine } = await renderOfflineLine(line);
    await act(() => result.current.claimLines(receiptId, [line]));

    await act(() => result.current.restoreClaims(receiptId, [line]));

    expect(getLine()).toEqual(line);
  });

  test.each([
    [{ itemNumber: '999' }, null],
    [{ isSoldByWeight: true }, null],
    [{ paidPrice: '15.00' }, null],
    [{ paidPrice: '21.00', quantity: 2 }, '8.06'],
  ])('the offline edit %j of a dropped line gives the refund %s', async (changes, expectedRefund) => {
    const line = buildDroppedLine();
    const { result, receiptId, getLine } = await renderOfflineLine(line);

    await act(() => result.current.updateLine(receiptId, line.id, changes));

    expect(getLine().refundAmount).toBe(expectedRefund);
  });

  test('raising the paid price of a line without a lower price invents no refund', async () => {
    const line = buildReceiptLine();
    const { result, receiptId, getLine } = await renderOfflineLine(line);

    await act(() => result.current.updateLine(receiptId, line.id, { paidPrice: '25.00' }));

    expect(getLine()).toMatchObject({ status: 'tracking', refundAmount: null });
  });

  test.each([
    [0, 303],
    [1, 0],
  ])('a cached drop whose window ended %i days ago is worth %i cents', async (dayCount, expectedTotal) => {
    const { result } = await renderOfflineLine(
      buildDroppedLine({ claimableUntil: getDateDaysAgo(dayCount) }),
    );

    expect(result.current.totals.claimableTotal).toBe(expectedTotal);
  });
});

describe('photos', () => {
  test('an uploaded photo is kept as a local file', async () => {
    const { platform, result, session } = await renderReceipts([]);

    await act(() => result.current.saveReceipt(INPUT, [TEST_PHOTO.uri]));
    await act(() => session.outbox.flush());

    const { uri } = result.current.getPhotoSource(platform.api.records.receipts[0].imageUrl);
    expect([uri, platform.files.readUri(uri)]).toEqual([expect.stringMatching(/^file:/), TEST_PHOTO.uri]);
  });

  test('the evidence of a drop is downloaded', async () => {
    const line = buildDroppedLine();

    const { result } = await renderReceipts([buildReceipt({ lines: [line] })]);

    await waitFor(() => expect(result.current.getPhotoSource(line.evidence.photoUrl).uri).toMatch(/^file:/));
  });

  test('a photo without a local file is requested with the device header', async () => {
    const { result } = await renderReceipts([]);

    const source = result.current.getPhotoSource('/media/1');

    expect(source).toEqual({ uri: 'http://api.test/media/1', headers: { 'X-Device-Id': TEST_DEVICE_ID } });
  });

  test('the photos of a receipt past its window are not kept', async () => {
    const pastReceipt = buildReceipt({ imageUrl: '/media/1', claimableUntil: getDateDaysAgo(3) });

    const { platform } = await renderReceipts([pastReceipt, buildReceipt({ imageUrl: '/media/2' })]);

    await waitFor(() => expect([...platform.files.contents.values()]).toEqual(['http://api.test/media/2']));
  });

  test('deleting a receipt deletes its local photos', async () => {
    const receipt = buildReceipt({ imageUrl: '/media/1' });
    const { platform, result } = await renderReceipts([receipt]);
    await waitFor(() => expect(platform.files.contents.size).toBe(1));

    await act(() => result.current.deleteReceipt(receipt.id));

    await waitFor(() => expect(platform.files.contents.size).toBe(0));
  });
});

describe('draft', () => {
  const schema = z.object({ purchaseDate: z.string() });

  async function saveDraft(values) {
    const platform = createTestPlatform();
    const { result, closeApp } = await renderService(platform, useReceiptDraft, schema);
    await act(() => result.current.addPhotos([TEST_PHOTO]));
    await act(() => result.current.saveValues(values));
    await closeApp();
    return platform;
  }

  test('values and photos survive a restart in a moved directory', async () => {
    const platform = await saveDraft({ purchaseDate: '2027-01-05' });
    platform.files.moveDirectory();

    const { result } = await renderService(platform, useReceiptDraft, schema);

    expect(result.current.values).toEqual({ purchaseDate: '2027-01-05' });
    expect(platform.files.readUri(result.current.photos[0].uri)).toBe(TEST_PHOTO.uri);
  });

  test('values that do not match the schema are ignored', async () => {
    const platform = await saveDraft({ purchaseDate: 5 });

    const { result } = await renderService(platform, useReceiptDraft, schema);

    expect(result.current.values).toBeNull();
  });

  test('clearing the draft deletes its photos', async () => {
    const platform = await saveDraft({ purchaseDate: '2027-01-05' });
    const { result } = await renderService(platform, useReceiptDraft, schema);

    await act(() => result.current.clearDraft());

    expect(platform.files.contents.size).toBe(0);
  });
});
