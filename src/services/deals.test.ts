import { act, waitFor } from '@testing-library/react-native';

import { buildDeal, buildDealBody, WAREHOUSE_ID } from '../../dev/testing/builders';
import { createTestPlatform, TEST_PHOTO } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useDeal, useDealActions, useItem } from './deals';
import { useFeed } from './feed';

/** Loads the feed, with the detail of another deal open. `rerender(dealId)` opens a detail. */
async function renderFeedAndDetail(deals) {
  const otherDeal = buildDeal({ status: 'sold_out' });
  const platform = createTestPlatform({ records: { deals: [...deals, otherDeal] } });
  const useScreens = (dealId) => ({
    feed: useFeed(WAREHOUSE_ID),
    deal: useDeal(dealId),
    ...useDealActions(),
  });
  const rendered = await renderService(platform, useScreens, otherDeal.id);
  await waitFor(() => expect(rendered.result.current.feed.status).toBe('ready'));
  return { ...rendered, platform };
}

test('a deal that was never opened is readable offline from the feed', async () => {
  const deal = buildDeal();
  const { platform, result, rerender } = await renderFeedAndDetail([deal]);
  await act(() => platform.setOffline(true));

  await rerender(deal.id);

  expect(result.current.deal.data).toMatchObject({ id: deal.id, priceHistory: null });
});

test('an opened deal keeps its price history after an offline restart', async () => {
  const priceHistory = [{ price: '29.99', observedOn: '2027-01-02', source: 'receipt' }];
  const deal = { ...buildDeal(), priceHistory };
  const platform = createTestPlatform({ records: { deals: [deal] } });
  const firstRun = await renderService(platform, useDeal, deal.id);
  await waitFor(() => expect(firstRun.result.current.status).toBe('ready'));
  await firstRun.closeApp();
  platform.setOffline(true);

  const { result } = await renderService(platform, useDeal, deal.id);

  expect(result.current.data.priceHistory).toEqual(priceHistory);
});

test('a removed deal has null data and leaves the cached feed', async () => {
  const deal = buildDeal();
  const { result, rerender } = await renderFeedAndDetail([deal]);
  deal.status = 'hidden';

  await rerender(deal.id);

  await waitFor(() => expect(result.current.feed.data).toEqual([]));
  expect(result.current.deal).toMatchObject({ status: 'ready', data: null });
});

test.each([
  ['reportDeal', 'hasReported'],
  ['markDealSoldOut', 'hasMarkedSoldOut'],
  ['confirmDeal', 'hasConfirmedToday'],
])('%s sets %s offline and reaches the server later', async (action, flag) => {
  const deal = buildDeal();
  const { platform, result, rerender } = await renderFeedAndDetail([deal]);
  await act(() => platform.setOffline(true));
  await rerender(deal.id);

  await act(() => result.current[action](deal.id));
  const offlineValue = result.current.deal.data[flag];
  await act(() => platform.setOffline(false));

  expect(offlineValue).toBe(true);
  await waitFor(() => expect(deal[flag]).toBe(true));
});

test('the detail of a pending post follows it to the deal that it duplicates', async () => {
  const existingDeal = buildDeal();
  const { platform, result, rerender } = await renderFeedAndDetail([existingDeal]);
  await act(() => platform.setOffline(true));
  await rerender(await act(() => result.current.publishDeal(buildDealBody(), TEST_PHOTO.uri)));
  platform.api.addFault('POST /deals', { body: existingDeal });

  await act(() => platform.setOffline(false));

  await waitFor(() =>
    expect(result.current.deal.data).toMatchObject({ id: existingDeal.id, syncStatus: 'synced' }),
  );
});

test('a short item number is padded to 4 digits', async () => {
  const { platform, result } = await renderFeedAndDetail([]);

  await act(() => result.current.publishDeal(buildDealBody({ itemNumber: '555' }), TEST_PHOTO.uri));

  await waitFor(() => expect(platform.api.getRequests('POST /deals')[0].body.itemNumber).toBe('0555'));
});

test('an item is not looked up while its number is invalid', async () => {
  const platform = createTestPlatform();

  await renderService(platform, () => useItem(WAREHOUSE_ID, '12/34'));

  expect(platform.api.getRequests('GET /items/:itemNumber')).toEqual([]);
});
