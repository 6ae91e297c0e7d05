import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { buildWarehouse } from '../../../dev/testing/builders';
import { createTestPlatform, TEST_POSITION } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

import { createClusterIndex, getExpansionRegion, getVisiblePins } from './clusters';
import { getRegionAtZoom, getSurroundingRegion } from './regions';

const PHONE_WIDTH = 390;
const COUNTRY_REGION = { lat: 39, lng: -98, latDelta: 80, lngDelta: 64 };
const seattle = { ...buildWarehouse(), activeDealCount: 4 };
const bellevue = buildWarehouse({ name: 'Bellevue', lat: 47.62, lng: -122.17, activeDealCount: 7 });
const portland = buildWarehouse({ name: 'Portland', lat: 45.54, lng: -122.71 });
const nationalWarehouses = Array.from({ length: 661 }, (_, index) =>
  buildWarehouse({ lat: 27 + (index % 23), lng: -123 + Math.floor(index / 23) * 1.8, activeDealCount: 1 }),
);

function createPlatform({ warehouses = [portland, seattle, bellevue], permissions } = {}) {
  return createTestPlatform({ records: { warehouses }, permissions });
}

function renderMap(options) {
  return renderApp(createPlatform(options), 'map');
}

async function changeRegion(region) {
  await fireEvent(await screen.findByTestId('map-view'), 'regionChange', region);
}

describe('clusters', () => {
  const index = createClusterIndex(nationalWarehouses);

  test('661 warehouses need fewer than 40 pins at country scale', () => {
    const { clusters, warehouses } = getVisiblePins(index, COUNTRY_REGION, PHONE_WIDTH);

    expect(clusters.length + warehouses.length).toBeLessThan(40);
  });

  test('the pins account for every deal exactly once', () => {
    const { clusters, warehouses } = getVisiblePins(index, COUNTRY_REGION, PHONE_WIDTH);

    expect(clusters.reduce((sum, { dealCount }) => sum + dealCount, warehouses.length)).toBe(661);
  });

  test('warehouses far outside the region get no pin', () => {
    const region = getRegionAtZoom(seattle, 10, PHONE_WIDTH);

    expect(getVisiblePins(createClusterIndex([seattle, portland]), region, PHONE_WIDTH).warehouses).toEqual([
      seattle,
    ]);
  });

  test('a cluster splits in its expansion region', () => {
    const pairIndex = createClusterIndex([seattle, bellevue]);
    const [cluster] = getVisiblePins(pairIndex, COUNTRY_REGION, PHONE_WIDTH).clusters;

    const region = getExpansionRegion(pairIndex, cluster, PHONE_WIDTH);

    expect(getVisiblePins(pairIndex, region, PHONE_WIDTH).warehouses).toHaveLength(2);
  });
});

describe('regions', () => {
  test('a position far from every warehouse is shown with the nearest one', () => {
    const region = getSurroundingRegion({ lat: 44, lng: -120 }, [seattle, portland], PHONE_WIDTH);

    expect(region.lat + region.latDelta / 2).toBeGreaterThan(portland.lat);
    expect(region.lng - region.lngDelta / 2).toBeLessThan(portland.lng);
  });

  test('a position on another continent shows the nearest warehouse instead', () => {
    const region = getSurroundingRegion({ lat: -34, lng: 151 }, [portland], PHONE_WIDTH);

    expect(region).toMatchObject({ lat: portland.lat, lng: portland.lng });
  });
});

describe('map', () => {
  test('selecting a pin moves it above the center of the map', async () => {
    const { moveMapToRegion } = await renderMap();

    await pressButton('Bellevue, 7 deals');

    expect(moveMapToRegion.mock.lastCall[0].lat).toBeLessThan(bellevue.lat);
  });

  test('a pin shows its deal count', async () => {
    await renderMap();

    expect(
      within(await screen.findByRole('button', { name: 'Bellevue, 7 deals' })).getByText('7'),
    ).toBeOnTheScreen();
  });

  test('zooming out merges nearby pins and sums their deals', async () => {
    await renderMap({ warehouses: [seattle, bellevue] });

    await changeRegion(COUNTRY_REGION);

    expect(screen.getByRole('button', { name: '2 warehouses, 11 deals. Zoom in' })).toBeOnTheScreen();
  });

  test('a count of 1,000 or more is abbreviated', async () => {
    await renderMap({ warehouses: [{ ...seattle, activeDealCount: 2936 }] });

    expect(await screen.findByText('2.9k')).toBeOnTheScreen();
  });

  test('panning and selecting do not rebuild the cluster index', async () => {
    await renderMap();
    await screen.findByTestId('map-view');
    const loadPoints = jest.spyOn(Supercluster.prototype, 'load');

    await pressButton('Bellevue, 7 deals');
    await changeRegion(COUNTRY_REGION);

    expect(loadPoints).not.toHaveBeenCalled();
  });

  test("a pin's card shows the distance from the home warehouse", async () => {
    await renderMap();

    await pressButton('Bellevue, 7 deals');

    expect(screen.getByText('8.4 mi from home')).toBeOnTheScreen();
  });

  test("a pin's card sets the home warehouse", async () => {
    const { api } = await renderMap();
    await pressButton('Bellevue, 7 deals');

    await pressButton('Set as home');

    await waitFor(() => expect(api.records.device.homeWarehouseId).toBe(bellevue.id));
  });

  test("a pin's card subscribes to the warehouse", async () => {
    const { api } = await renderMap();
    await pressButton('Bellevue, 7 deals');

    await pressButton('Subscribe');

    await waitFor(() => expect(api.records.device.subscribedWarehouseIds).toEqual([bellevue.id]));
  });

  test("a tap on the map closes the pin's card", async () => {
    await renderMap();
    await pressButton('Bellevue, 7 deals');

    await fireEvent.press(screen.getByTestId('map-view'));

    expect(screen.queryByRole('heading', { name: 'Bellevue' })).toBeNull();
  });

  test('allowing location centers the map on the device', async () => {
    const { moveMapToRegion } = await renderMap();

    await pressButton('Show my location');
    await pressButton('Allow location');

    await waitFor(() => expect(moveMapToRegion).toHaveBeenCalledWith(expect.objectContaining(TEST_POSITION)));
  });

  test('a position that cannot be determined shows an error', async () => {
    const { location } = await renderMap({ permissions: { location: 'granted' } });
    location.getPosition.mockResolvedValue(null);

    await pressButton('Show my location');

    expect(await screen.findByText(/^We couldn't find you/)).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('the toggle lists the warehouses nearest first', async () => {
    await renderMap();

    await userEvent.press(await screen.findByRole('radio', { name: 'List' }));

    const names = await screen.findAllByText(/^(Seattle|Bellevue|Portland)$/);
    expect(names.map(({ children }) => children[0])).toEqual(['Seattle', 'Bellevue', 'Portland']);
  });

  test('replaces the map offline', async () => {
    const platform = await renderMap();
    await screen.findByTestId('map-view');

    await act(() => platform.setOffline(true));

    expect(await screen.findByRole('button', { name: /Portland/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  test('sets the home warehouse in a build without a map', async () => {
    const platform = createPlatform();
    platform.MapView = null;
    await renderApp(platform, 'map');

    await pressButton(/Portland/);
    await pressButton('Set as home');

    await waitFor(() => expect(platform.api.records.device.homeWarehouseId).toBe(portland.id));
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    const platform = createPlatform();
    platform.api.addFault('GET /warehouses', 'stall');

    await renderApp(platform, 'map');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('retry loads the map after a server error', async () => {
    const platform = createPlatform();
    platform.api.addFault('GET /warehouses', { status: 500 });
    await renderApp(platform, 'map');
    await screen.findByText("That didn't load");
    platform.api.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });

  test('a server without warehouses shows an empty state', async () => {
    await renderMap({ warehouses: [] });

    expect(await screen.findByText('No warehouses yet')).toBeOnTheScreen();
  });
});
