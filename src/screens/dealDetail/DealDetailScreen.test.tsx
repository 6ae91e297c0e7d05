import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useDealActions } from '@/services/deals';

import {
  buildDeal,
  buildDealBody,
  buildShoppingItem,
  buildWarehouse,
  buildWatch,
} from '../../../dev/testing/builders';
import { createTestPlatform, TEST_PHOTO } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderService } from '../../../dev/testing/renderService';

const vacuum = buildDeal({ itemNumber: '1520884', price: '199.97', wasPrice: '249.99', discountPct: 20 });
const bellevue = buildWarehouse({ name: 'Bellevue', lat: 47.62, lng: -122.17 });
const priceHistory = [
  { price: '249.99', observedOn: '2026-11-12', source: 'receipt' },
  { price: '199.97', observedOn: '2026-12-03', source: 'deal' },
];

function createPlatform(overrides = {}, { deals = [], ...records } = {}) {
  return createTestPlatform({
    records: {
      deals: [{ ...vacuum, ...overrides }, ...deals],
      warehouses: [buildWarehouse(), bellevue],
      ...records,
    },
  });
}

function renderDeal(overrides, records) {
  return renderApp(createPlatform(overrides, records), `deal/${vacuum.id}`);
}

async function renderUnsentDeal(fault) {
  const platform = createTestPlatform();
  platform.api.addFault('POST /deals', fault);
  const { result, closeApp } = await renderService(platform, useDealActions);
  const dealId = await result.current.publishDeal(buildDealBody(), TEST_PHOTO.uri);
  await closeApp();
  return renderApp(platform, `deal/${dealId}`);
}

describe('content', () => {
  test('shows the savings against the was price', async () => {
    await renderDeal();

    expect(await screen.findByText('Save $50.02')).toBeOnTheScreen();
  });

  test('explains an asterisk', async () => {
    await renderDeal({ hasAsterisk: true });

    expect(await screen.findByText(/The warehouse won't order more/)).toBeOnTheScreen();
  });

  test('the chart is labelled with its prices and dates', async () => {
    await renderDeal({ priceHistory });

    const name = 'Price history: $249.99 on Nov 12, 2026; $199.97 on Dec 3, 2026';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('the history list includes prices older than the chart', async () => {
    const olderPrices = ['299.99', '289.99', '279.99'].map((price) => ({ ...priceHistory[0], price }));
    await renderDeal({ priceHistory: [...olderPrices, ...priceHistory] });

    await pressButton('See all');

    expect(screen.getByText('$299.99')).toBeOnTheScreen();
  });

  test('lists the same item at another warehouse with the price difference', async () => {
    const cheaperDeal = buildDeal({ warehouseId: bellevue.id, itemNumber: '1520884', price: '179.97' });
    await renderDeal({}, { deals: [cheaperDeal] });

    expect(await screen.findByRole('button', { name: /Bellevue.*\$20\.00 less/ })).toBeOnTheScreen();
  });

  test('omits a nearby item whose number only starts with the same digits', async () => {
    await renderDeal({}, { deals: [buildDeal({ warehouseId: bellevue.id, itemNumber: '15208841' })] });

    expect(await screen.findByText(/^Nobody has posted this item/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    const platform = createPlatform({ status: 'sold_out' });
    platform.api.addFault('GET /deals/:id', 'stall');

    await renderApp(platform, `deal/${vacuum.id}`);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('retry loads the deal after a server error', async () => {
    const platform = createPlatform({ status: 'sold_out' });
    platform.api.addFault('GET /deals/:id', { status: 500 });
    await renderApp(platform, `deal/${vacuum.id}`);
    await screen.findByText("That didn't load");
    platform.api.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Cordless Vacuum' })).toBeOnTheScreen();
  });

  test("offline, the feed's copy is shown without a history", async () => {
    const platform = await renderApp(createPlatform());
    const card = await screen.findByRole('button', { name: /^Cordless Vacuum/ });
    await act(() => platform.setOffline(true));

    await userEvent.press(card);

    expect(await screen.findByText("The price history couldn't be loaded.")).toBeOnTheScreen();
  });

  test('a sold-out deal cannot be added to the list', async () => {
    await renderDeal({ status: 'sold_out' });

    expect(await screen.findByText('This one looks gone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to list' })).toBeNull();
  });

  test('a superseded deal leads to the current one', async () => {
    const currentDeal = buildDeal({ description: 'Vacuum, marked down' });
    await renderDeal({ currentDealId: currentDeal.id }, { deals: [currentDeal] });

    await pressButton('See the latest price');

    expect(await screen.findByRole('heading', { name: 'Vacuum, marked down' })).toBeOnTheScreen();
  });

  test('a removed deal leads back to the feed', async () => {
    await renderDeal({ status: 'hidden' });

    await pressButton('Browse other deals');

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  });

  test('a pending post cannot be shared', async () => {
    await renderUnsentDeal({ status: 503 });

    expect(await screen.findByText('Waiting to be posted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('editing a rejected post reopens its form', async () => {
    await renderUnsentDeal({ status: 422, code: 'validation_failed', errors: { price: ['Invalid.'] } });

    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Patio Heater')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('adds the deal to the shopping list', async () => {
    const { api } = await renderDeal();

    await pressButton('Add to list');

    await waitFor(() => expect(api.records.shoppingItems).toMatchObject([{ dealId: vacuum.id }]));
  });

  test('a deal that is already on the list opens the list', async () => {
    await renderDeal({}, { shoppingItems: [buildShoppingItem({}, vacuum)] });

    await pressButton('On your list');

    expect(await screen.findByRole('checkbox', { name: /Cordless Vacuum/ })).toBeOnTheScreen();
  });

  test('watches for a markdown from the current price', async () => {
    const { api } = await renderDeal();

    await pressButton('Watch');

    await waitFor(() =>
      expect(api.records.watches).toMatchObject([
        { itemNumber: '1520884', kind: 'markdown', lastPrice: '199.97' },
      ]),
    );
  });

  test('pressing Watching deletes the watch', async () => {
    const { api } = await renderDeal({}, { watches: [buildWatch({ itemNumber: '1520884' })] });

    await pressButton('Watching');

    await waitFor(() => expect(api.records.watches).toEqual([]));
  });

  test('"Still here" confirms the deal', async () => {
    const { api } = await renderDeal();

    await pressButton('Still here');

    await waitFor(() => expect(api.records.deals[0].hasConfirmedToday).toBe(true));
  });

  test('"Sold out" votes after a confirmation', async () => {
    const { api } = await renderDeal();

    await pressButton('Sold out');
    await pressButton("Yes, it's sold out");

    await waitFor(() => expect(api.records.deals[0].hasMarkedSoldOut).toBe(true));
  });

  test('reports the deal after a confirmation', async () => {
    const { api } = await renderDeal();

    await pressButton('Report');
    await pressButton('Report post');

    await waitFor(() => expect(api.records.deals[0].hasReported).toBe(true));
  });

  test('the poster removes the deal after a confirmation', async () => {
    const { api } = await renderDeal({ isOwnedByDevice: true });

    await pressButton('Remove my post');
    await pressButton('Yes, remove it');

    await waitFor(() => expect(api.records.deals[0].status).toBe('hidden'));
  });

  test("another device's deal cannot be removed", async () => {
    await renderDeal();
    await screen.findByRole('button', { name: 'Report' });

    expect(screen.queryByRole('button', { name: 'Remove my post' })).toBeNull();
  });

  test('shares the price, warehouse and link as text', async () => {
    const { sharing } = await renderDeal();

    await pressButton('Share');
    await pressButton(/Send the details/);

    expect(sharing.shareText).toHaveBeenCalledWith(
      'Cordless Vacuum is $199.97 on clearance (item #1520884).\nSeen at Seattle, warehouse #1.\n' +
        `Open it in Tagdrop: tagdrop://deal/${vacuum.id}`,
    );
  });

  test('a photo that cannot be shared shows an error', async () => {
    const { sharing } = await renderDeal();
    sharing.sharePhoto.mockRejectedValue(new Error('Download failed.'));

    await pressButton('Share');
    await pressButton(/Send the photo/);

    expect(await screen.findByText(/^That couldn't be shared/)).toBeOnTheScreen();
  });
});
