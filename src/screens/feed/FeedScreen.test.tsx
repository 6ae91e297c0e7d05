import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildDeal,
  buildDroppedLine,
  buildReceipt,
  buildWarehouse,
  getTimestampMinutesAgo,
  WAREHOUSE_ID,
} from '../../../dev/testing/builders';
import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import { renderApp } from '../../../dev/testing/renderApp';

const mockRenderedPrices = [];

// Each render of a card formats its price, which makes renders countable.
jest.mock('@/utils/money', () => {
  const money = jest.requireActual('@/utils/money');
  return {
    ...money,
    formatMoney: (value) => {
      mockRenderedPrices.push(value);
      return money.formatMoney(value);
    },
  };
});

const vacuum = buildDeal({ description: 'Vacuum', price: '199.97', wasPrice: '249.99', discountPct: 20 });
const jacket = buildDeal({ description: 'Jacket', price: '20.00', category: 'apparel' });

async function renderFeed(deals = [vacuum, jacket], records = {}) {
  const platform = await renderApp(createTestPlatform({ records: { deals: [...deals], ...records } }));
  await screen.findAllByTestId('deal-card');
  return platform;
}

function renderFeedWithFault(fault) {
  const platform = createTestPlatform({ records: { deals: [vacuum] } });
  platform.api.addFault('GET /deals', fault);
  return renderApp(platform);
}

async function postDealFromAnotherDevice(platform) {
  const postedAt = getTimestampMinutesAgo(0);
  const deal = buildDeal({ description: 'Blender', price: '49.97', postedAt, lastConfirmedAt: postedAt });
  platform.api.records.deals.unshift(deal);
  await act(() => platform.emitFeedChange({ warehouseId: WAREHOUSE_ID, dealId: deal.id }));
}

function scrollFeedDown() {
  return fireEvent.scroll(screen.getByTestId('feed'), { nativeEvent: { contentOffset: { x: 0, y: 200 } } });
}

describe('states', () => {
  test('a card announces description, price, discount and age', async () => {
    await renderFeed();

    expect(
      screen.getByRole('button', { name: /^Vacuum, \$199\.97, 20% off, \d min ago$/ }),
    ).toBeOnTheScreen();
  });

  test('a warehouse without deals invites a scan', async () => {
    await renderApp();

    expect(await screen.findByText('No deals posted here yet — scan one.')).toBeOnTheScreen();
  });

  test('a skeleton shows while the first page loads', async () => {
    await renderFeedWithFault('stall');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a timeout is explained', async () => {
    await renderFeedWithFault('timeout');

    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
  });

  test('Retry loads the feed after a server error', async () => {
    const platform = await renderFeedWithFault({ status: 500 });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    platform.api.clearFaults();

    await userEvent.press(retryButton);

    expect(await screen.findByText('Vacuum')).toBeOnTheScreen();
  });

  test('the offline banner states the age of the cached feed', async () => {
    const platform = await renderFeed();

    await act(() => platform.setOffline(true));

    expect(await screen.findByText("You're offline. Last updated just now.")).toBeOnTheScreen();
  });

  test('the cached feed renders while every request is stalled', async () => {
    const platform = await renderFeed();
    await screen.unmount();
    platform.api.addFault('*', 'stall');

    await renderApp(platform);

    expect(await screen.findByText('Vacuum')).toBeOnTheScreen();
  });

  test('the claim card shows the refund and the days left', async () => {
    await renderFeed([vacuum], { receipts: [buildReceipt({ lines: [buildDroppedLine()] })] });

    expect(
      await screen.findByRole('button', { name: /\$3\.03 ready to claim.*1 item dropped · 25 days left/ }),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function applyPriceRange(minPrice, maxPrice) {
    await userEvent.press(screen.getByRole('button', { name: /^Filter and sort/ }));
    await fireEvent.changeText(screen.getByLabelText('Min price'), minPrice);
    await fireEvent.changeText(screen.getByLabelText('Max price'), maxPrice);
    await userEvent.press(screen.getByRole('button', { name: 'Apply' }));
  }

  test('a category chip filters the request', async () => {
    const platform = await renderFeed();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Apparel' }));

    await waitFor(() =>
      expect(platform.api.getRequests('GET /deals').at(-1).query.get('category')).toBe('apparel'),
    );
  });

  test('a typed price range hides the deals outside it', async () => {
    await renderFeed();

    await applyPriceRange(' $15 ', '20,00');

    await waitFor(() => expect(screen.getAllByTestId('deal-card')).toHaveLength(1));
    expect(screen.getByText('Jacket')).toBeOnTheScreen();
  });

  test('a maximum below the minimum shows an inline error', async () => {
    await renderFeed();

    await applyPriceRange('50', '20');

    expect(await screen.findByText('Make this at least the min price.')).toBeOnTheScreen();
  });

  test('an unreadable price shows an inline error', async () => {
    await renderFeed();

    await applyPriceRange('1.2.3', '');

    expect(await screen.findByText('Enter a price up to $9,999.99.')).toBeOnTheScreen();
  });

  test('Clear filters restores the feed after no deal matches', async () => {
    await renderFeed();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Grocery' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findAllByTestId('deal-card')).toHaveLength(2);
  });
});

describe('live updates', () => {
  test('a new deal re-renders no other card', async () => {
    const platform = await renderFeed();
    mockRenderedPrices.length = 0;

    await postDealFromAnotherDevice(platform);

    await screen.findByText('Blender');
    expect(new Set(mockRenderedPrices)).toEqual(new Set(['49.97']));
  });

  test('a new deal waits behind a button while the list is scrolled', async () => {
    const platform = await renderFeed();
    await scrollFeedDown();

    await postDealFromAnotherDevice(platform);

    expect(await screen.findByRole('button', { name: '1 new deal' })).toBeOnTheScreen();
    expect(screen.queryByText('Blender')).toBeNull();
  });

  test('the new deals button reveals them', async () => {
    const platform = await renderFeed();
    await scrollFeedDown();
    await postDealFromAnotherDevice(platform);

    await userEvent.press(await screen.findByRole('button', { name: '1 new deal' }));

    expect(await screen.findByText('Blender')).toBeOnTheScreen();
  });
});

describe('warehouse switcher', () => {
  test('selects a subscribed warehouse while offline', async () => {
    const kirkland = buildWarehouse({ name: 'Kirkland', number: 8 });
    const platform = await renderFeed([vacuum], {
      warehouses: [buildWarehouse(), kirkland],
      device: { subscribedWarehouseIds: [kirkland.id] },
    });
    await userEvent.press(await screen.findByRole('button', { name: 'Seattle, switch warehouse' }));
    await act(() => platform.setOffline(true));

    await userEvent.press(await screen.findByRole('button', { name: /Kirkland/ }));

    expect(await screen.findByRole('button', { name: 'Kirkland, switch warehouse' })).toBeOnTheScreen();
  });

  test('the first subscription explains notifications before the system prompt', async () => {
    const platform = await renderFeed();
    await userEvent.press(await screen.findByRole('button', { name: 'Seattle, switch warehouse' }));

    await userEvent.press(screen.getByRole('switch', { name: 'Alert me to new deals here' }));

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
    expect(platform.notifications.requestPermission).not.toHaveBeenCalled();
  });
});
