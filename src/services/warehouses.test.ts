import { act, waitFor } from '@testing-library/react-native';

import { buildWarehouse } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { sortByDistance, useHomeWarehouse, useWarehouseSearch } from './warehouses';

const SEATTLE = buildWarehouse();
const PORTLAND = buildWarehouse({ name: 'Portland', city: 'Portland', number: 97, lat: 45.55, lng: -122.55 });

async function searchOffline(text) {
  const platform = createTestPlatform({ records: { warehouses: [SEATTLE, PORTLAND] } });
  const useServices = (query) => ({ home: useHomeWarehouse(), search: useWarehouseSearch(query) });
  const { result, rerender } = await renderService(platform, useServices, '');
  await waitFor(() => expect(result.current.home).toEqual(SEATTLE));
  await act(() => platform.setOffline(true));
  await rerender(text);
  await waitFor(() => expect(result.current.search.status).not.toBe('loading'));
  return result.current.search;
}

test.each(['portl', '#97'])('offline, "%s" finds the cached warehouse', async (text) => {
  expect((await searchOffline(text)).data).toEqual([PORTLAND]);
});

test('offline, a ZIP code gives the offline state and not an empty result', async () => {
  expect((await searchOffline('97230')).status).toBe('offline');
});

test('sortByDistance puts the nearest warehouse first', () => {
  const [nearest] = sortByDistance([SEATTLE, PORTLAND], PORTLAND);

  expect(nearest).toMatchObject({ name: 'Portland', distanceMiles: 0 });
});
