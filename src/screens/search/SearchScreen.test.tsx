import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildDeal, buildWarehouse } from '../../../dev/testing/builders';
import { createTestPlatform, TEST_POSITION } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

const bellevue = buildWarehouse({ name: 'Bellevue', lat: 47.62, lng: -122.17 });
const deals = [
  buildDeal({ description: 'Oak chair' }),
  buildDeal({ description: 'Office chair' }),
  buildDeal({ description: 'Accent chair', warehouseId: bellevue.id }),
];

function renderSearch(permissions = {}) {
  const records = { deals: [...deals], warehouses: [buildWarehouse(), bellevue] };
  return renderApp(createTestPlatform({ records, permissions }), 'search');
}

function typeQuery(text, options) {
  return userEvent.type(screen.getByLabelText('Search deals'), text, options);
}

async function addRecentSearch(text) {
  await typeQuery(text, { submitEditing: true });
  await pressButton('Clear search');
}

function getLastQuery({ api }) {
  return Object.fromEntries(new URLSearchParams(api.getRequests('GET /search').at(-1)?.query));
}

describe('results', () => {
  test('deals are grouped under their warehouse with its distance', async () => {
    await renderSearch();

    await typeQuery('chair');

    const [, card] = await screen.findAllByTestId('search-result');
    expect(card).toHaveTextContent(/^Bellevue8\.4 miAccent chair/);
    expect(within(card).getAllByRole('button')).toHaveLength(1);
  });

  test('the header counts deals and warehouses', async () => {
    await renderSearch();

    await typeQuery('chair');

    expect(await screen.findByText('3 deals at 2 warehouses')).toBeOnTheScreen();
  });

  test('a result opens its deal', async () => {
    await renderSearch();
    await typeQuery('oak');

    await pressButton(/Oak chair/);

    expect(await screen.findByRole('heading', { name: 'Oak chair' })).toBeOnTheScreen();
  });

  test('an empty result widens the radius to 50 miles', async () => {
    const platform = await renderSearch();
    await typeQuery('kayak');

    await pressButton('Search within 50 miles');

    await waitFor(() => expect(getLastQuery(platform)).toMatchObject({ q: 'kayak', radius: '50' }));
  });

  test('an empty result at 50 miles leads to the watch list', async () => {
    await renderSearch();
    await userEvent.press(screen.getByRole('radio', { name: '50 mi' }));
    await typeQuery('kayak');

    await pressButton('Open watch list');

    expect(await screen.findByRole('radio', { name: 'Watch' })).toBeChecked();
  });
});

describe('states', () => {
  test('shows a skeleton while searching', async () => {
    const { api } = await renderSearch();
    api.addFault('GET /search', 'stall');

    await typeQuery('chair');
    await waitFor(() => expect(api.getRequests('GET /search')).not.toEqual([]));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('retry searches again after a timeout', async () => {
    const { api } = await renderSearch();
    api.addFault('GET /search', 'timeout');
    await typeQuery('oak');
    await screen.findByText('That took too long');
    api.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Oak chair')).toBeOnTheScreen();
  });

  test('a new search offline says that it needs a connection', async () => {
    const platform = await renderSearch();
    await act(() => platform.setOffline(true));

    await typeQuery('chair');

    expect(await screen.findByText(/^Search needs a connection/)).toBeOnTheScreen();
  });
});

describe('origin', () => {
  test('without location it names the home warehouse', async () => {
    await renderSearch({ location: 'denied' });

    expect(await screen.findByText('Within 25 miles of Seattle')).toBeOnTheScreen();
  });

  test('allowing location searches from the device', async () => {
    const platform = await renderSearch();
    await pressButton('Use my location');
    await pressButton('Allow location');

    await typeQuery('chair');

    await waitFor(() => expect(getLastQuery(platform)).toMatchObject({ lat: String(TEST_POSITION.lat) }));
  });

  test('blocked location leads to the system settings', async () => {
    const platform = await renderSearch({ location: 'blocked' });

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(platform.openSystemSettings).toHaveBeenCalled();
  });
});

describe('recent searches', () => {
  test('a submitted search can be repeated', async () => {
    await renderSearch();
    await addRecentSearch('oak');

    await pressButton('oak');

    expect(await screen.findByText('Oak chair')).toBeOnTheScreen();
  });

  test('removing one keeps the others', async () => {
    await renderSearch();
    await addRecentSearch('oak');
    await addRecentSearch('tv');

    await pressButton('Remove “oak”');

    expect(screen.queryByRole('button', { name: 'oak' })).toBeNull();
    expect(screen.getByRole('button', { name: 'tv' })).toBeOnTheScreen();
  });

  test('clearing all shows the introduction again', async () => {
    await renderSearch();
    await addRecentSearch('oak');

    await pressButton('Clear all');

    expect(screen.getByText('Find it on clearance')).toBeOnTheScreen();
  });
});
