import { act, waitFor } from '@testing-library/react-native';

import { buildDeal, buildDealBody, getTimestampMinutesAgo, WAREHOUSE_ID } from '../../dev/testing/builders';
import { createTestPlatform, TEST_PHOTO } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useDealActions } from './deals';
import { useFeed, useFeedFilters } from './feed';

async function renderFeed(platform, expectedStatus = 'ready') {
  const renders = [];
  const rendered = await renderService(platform, (options) => {
    const feed = useFeed(WAREHOUSE_ID, options);
    renders.push(feed);
    return { feed, ...useDealActions(), ...useFeedFilters() };
  });
  const { result } = rendered;
  await waitFor(() => expect(result.current.feed.status).toBe(expectedStatus));
  return {
    ...rendered,
    renders,
    getDescriptions: () => result.current.feed.data.map((deal) => deal.description),
    publishDeal: (overrides?) =>
      act(() => result.current.publishDeal(buildDealBody(overrides), TEST_PHOTO.uri)),
  };
}

const createPlatform = (deals = [buildDeal()]) => createTestPlatform({ records: { deals } });
const buildDeals = (length) => Array.from({ length }, () => buildDeal());

async function postFromOtherDevice(platform, overrides = {}) {
  const deal = buildDeal({ description: 'Kayak', postedAt: getTimestampMinutesAgo(0), ...overrides });
  platform.api.records.deals.unshift(deal);
  await act(() => platform.emitFeedChange({ warehouseId: WAREHOUSE_ID, dealId: deal.id }));
}

describe('states', () => {
  test.each([
    ['stall', 'loading'],
    ['network', 'offline'],
    ['timeout', 'error'],
    [{ status: 500 }, 'error'],
    [{ body: { items: [{ id: 1 }] } }, 'error'],
  ])('without a cache, the fault %j gives the status %s', async (fault, expectedStatus) => {
    const platform = createPlatform();
    platform.api.addFault('GET /deals', fault);

    const { result } = await renderFeed(platform, expectedStatus);

    expect(result.current.feed.data).toBeUndefined();
  });

  test('a cold start shows the cached feed in its first render', async () => {
    const platform = createPlatform();
    await (await renderFeed(platform)).closeApp();
    platform.setOffline(true);

    const { renders } = await renderFeed(platform);

    expect(renders[0]).toMatchObject({ status: 'ready', isOffline: true, data: [{ price: '14.97' }] });
  });

  test('the cache survives a failed refetch and a month without use', async () => {
    const platform = createPlatform();
    await (await renderFeed(platform)).closeApp();
    platform.setOffline(true);
    await (await renderFeed(platform)).closeApp();
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * 86_400_000);

    const { renders } = await renderFeed(platform);
    dateSpy.mockRestore();

    expect(renders[0].data).toHaveLength(1);
  });

  test('a failed refresh keeps the deals and reports them as offline', async () => {
    const platform = createPlatform();
    const { result } = await renderFeed(platform);
    platform.api.addFault('*', { status: 503 });

    await act(() => result.current.feed.refetch());

    await waitFor(() => expect(result.current.feed).toMatchObject({ isOffline: true, data: [{}] }));
  });
});

describe('paging', () => {
  async function renderPages(platform, pageCount) {
    const rendered = await renderFeed(platform);
    for (let page = 2; page <= pageCount; page += 1) {
      await act(() => rendered.result.current.feed.fetchNextPage());
      await waitFor(() => expect(rendered.result.current.feed.data).toHaveLength(page * 20));
    }
    return rendered;
  }

  test('only the first 5 pages are stored', async () => {
    const platform = createPlatform(buildDeals(120));
    await (await renderPages(platform, 6)).closeApp();
    platform.setOffline(true);

    const { result } = await renderFeed(platform);

    expect(result.current.feed.data).toHaveLength(100);
  });

  test('a refresh requests only the first page', async () => {
    const platform = createPlatform(buildDeals(60));
    const { result } = await renderPages(platform, 3);

    await act(() => result.current.feed.refetch());

    expect(platform.api.getRequests('GET /deals')).toHaveLength(4);
  });

  test('a failed refresh keeps every loaded page', async () => {
    const platform = createPlatform(buildDeals(40));
    const { result } = await renderPages(platform, 2);
    platform.api.isOffline = true;

    await act(() => result.current.feed.refetch());

    await waitFor(() => expect(result.current.feed.error).not.toBeNull());
    expect(result.current.feed.data).toHaveLength(40);
  });
});

describe('filters', () => {
  test('are sent as query parameters', async () => {
    const platform = createPlatform();
    const { result } = await renderFeed(platform);
    const filters = { categories: ['home', 'other'], minPrice: 0, maxPrice: 2050, minDiscountPct: 30 };

    await act(() => result.current.setFilters({ ...filters, sort: 'discount' }));

    expect(platform.api.getRequests('GET /deals').at(-1).url).toContain(
      'category=home&category=other&minPrice=0.00&maxPrice=20.50&minPct=30&sort=discount',
    );
  });

  test('apply to the cached feed while offline', async () => {
    const platform = createPlatform([10, null, 40].map((discountPct) => buildDeal({ discountPct })));
    const { result } = await renderFeed(platform);
    await act(() => platform.setOffline(true));

    await act(() => result.current.setFilters({ sort: 'discount' }));

    await waitFor(() =>
      expect(result.current.feed.data?.map((deal) => deal.discountPct)).toEqual([40, 10, null]),
    );
  });
});

describe('posts', () => {
  test('a pending post takes its position in the sort order', async () => {
    const platform = createPlatform([buildDeal({ price: '5.97' }), buildDeal({ price: '50.97' })]);
    const { result, publishDeal } = await renderFeed(platform);
    await act(() => result.current.setFilters({ sort: 'price_asc' }));
    platform.api.addFault('POST /media', 'stall');

    await publishDeal({ price: '20.97' });

    await waitFor(() =>
      expect(result.current.feed.data?.map((deal) => deal.syncStatus)).toEqual([
        'synced',
        'pending',
        'synced',
      ]),
    );
  });

  test('a pending post is shown offline without a cache', async () => {
    const platform = createPlatform();
    platform.setOffline(true);
    const { result, publishDeal } = await renderFeed(platform, 'offline');

    await publishDeal();

    expect(result.current.feed).toMatchObject({ status: 'ready', data: [{ syncStatus: 'pending' }] });
  });

  test('a post has exactly one card in every render from pending to published', async () => {
    const platform = createPlatform([]);
    const { result, renders, publishDeal } = await renderFeed(platform);
    await act(() => platform.setOffline(true));
    await publishDeal();
    renders.length = 0;

    await act(() => platform.setOffline(false));
    await waitFor(() => expect(result.current.feed.data[0].syncStatus).toBe('synced'));

    expect(new Set(renders.map(({ data }) => data.length))).toEqual(new Set([1]));
  });

  test('a duplicate post ends as the existing card', async () => {
    const existingDeal = buildDeal();
    const platform = createPlatform([existingDeal]);
    const { result, renders, publishDeal } = await renderFeed(platform);
    platform.api.addFault('POST /deals', { body: existingDeal });

    await publishDeal({ itemNumber: existingDeal.itemNumber });

    await waitFor(() => expect(result.current.feed.data).toMatchObject([{ id: existingDeal.id }]));
    expect(renders.some(({ data }) => data?.length > 1)).toBe(false);
  });

  test('a rejected post does not hide the card of its item', async () => {
    const existingDeal = buildDeal();
    const platform = createPlatform([existingDeal]);
    const { result, publishDeal } = await renderFeed(platform);
    platform.api.addFault('POST /deals', { status: 422 });

    await publishDeal({ itemNumber: existingDeal.itemNumber });

    await waitFor(() =>
      expect(result.current.feed.data.map((deal) => deal.syncStatus)).toEqual(['rejected', 'synced']),
    );
  });

  test('a post removed offline leaves the feed at once', async () => {
    const deal = buildDeal({ isOwnedByDevice: true });
    const platform = createPlatform([deal]);
    const { result } = await renderFeed(platform);
    await act(() => platform.setOffline(true));

    await act(() => result.current.deleteDeal(deal.id));

    expect(result.current.feed.data).toEqual([]);
  });
});

describe('live updates', () => {
  test('a new deal is inserted without a refetch of the feed', async () => {
    const platform = createPlatform();
    const { getDescriptions } = await renderFeed(platform);

    await postFromOtherDevice(platform);

    await waitFor(() => expect(getDescriptions()).toEqual(['Kayak', 'Cordless Vacuum']));
    expect(platform.api.getRequests('GET /deals')).toHaveLength(1);
  });

  test('a new deal keeps the identity of the other rows', async () => {
    const platform = createPlatform();
    const { result } = await renderFeed(platform);
    const [row] = result.current.feed.data;

    await postFromOtherDevice(platform);

    await waitFor(() => expect(result.current.feed.data[1]).toBe(row));
  });

  test('a burst of changes causes one refetch', async () => {
    const platform = createPlatform([]);
    const { result } = await renderFeed(platform);
    platform.api.records.deals = buildDeals(10);

    await act(() => {
      for (const { id } of platform.api.records.deals) {
        platform.emitFeedChange({ warehouseId: WAREHOUSE_ID, dealId: id });
      }
    });

    await waitFor(() => expect(result.current.feed.data).toHaveLength(10));
    expect(platform.api.getRequests('GET /deals')).toHaveLength(2);
  });

  test.each(['sold_out', 'hidden'])('a deal that becomes %s leaves the feed', async (status) => {
    const deal = buildDeal();
    const platform = createPlatform([deal]);
    const { result } = await renderFeed(platform);
    deal.status = status;

    await act(() => platform.emitFeedChange({ warehouseId: WAREHOUSE_ID, dealId: deal.id }));

    await waitFor(() => expect(result.current.feed.data).toEqual([]));
  });

  test('a new deal is counted while held and shown when released', async () => {
    const platform = createPlatform();
    const { result, rerender, getDescriptions } = await renderFeed(platform);
    await rerender({ holdNewDeals: true });

    await postFromOtherDevice(platform);
    await waitFor(() => expect(result.current.feed.newDealCount).toBe(1));
    const heldDescriptions = getDescriptions();
    await rerender({ holdNewDeals: false });

    expect(heldDescriptions).toEqual(['Cordless Vacuum']);
    expect(getDescriptions()).toEqual(['Kayak', 'Cordless Vacuum']);
  });

  test('the next page is not held', async () => {
    const { result, rerender } = await renderFeed(createPlatform(buildDeals(25)));
    await rerender({ holdNewDeals: true });

    await act(() => result.current.feed.fetchNextPage());

    await waitFor(() => expect(result.current.feed.data).toHaveLength(25));
  });
});
