import { act, waitFor } from '@testing-library/react-native';

import { buildWatch, WAREHOUSE_ID } from '../../dev/testing/builders';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useWatchActions, useWatches } from './watches';

const BODY = { warehouseId: WAREHOUSE_ID, itemNumber: '0555', description: 'Kayak', kind: 'markdown' };

async function renderOfflineWatches(watches) {
  const platform = createTestPlatform({ records: { watches } });
  const { result } = await renderService(platform, () => ({ list: useWatches(), ...useWatchActions() }));
  await waitFor(() => expect(result.current.list.status).toBe('ready'));
  await act(() => platform.setOffline(true));
  return { platform, result };
}

test('a watch added offline is listed first as pending', async () => {
  const { result } = await renderOfflineWatches([buildWatch()]);

  await act(() => result.current.addWatch(BODY));

  expect(result.current.list.data[0]).toMatchObject({ itemNumber: '555', syncStatus: 'pending' });
});

test('watching an item again adds no second row', async () => {
  const { result } = await renderOfflineWatches([buildWatch({ itemNumber: '555' })]);

  await act(() => result.current.addWatch(BODY));

  expect(result.current.list.data).toHaveLength(1);
});

test('a new watch replaces an expired one, before and after it is sent', async () => {
  const { platform, result } = await renderOfflineWatches([
    buildWatch({ itemNumber: '555', status: 'expired' }),
  ]);

  await act(() => result.current.addWatch({ ...BODY, itemNumber: '555' }));
  const pendingWatches = result.current.list.data;
  platform.api.records.watches = [];
  await act(() => platform.setOffline(false));

  expect(pendingWatches).toMatchObject([{ status: 'watching', syncStatus: 'pending' }]);
  await waitFor(() =>
    expect(result.current.list.data).toMatchObject([{ status: 'watching', syncStatus: 'synced' }]),
  );
});

test('a watch deleted offline is deleted on the server after a reconnect', async () => {
  const watch = buildWatch();
  const { platform, result } = await renderOfflineWatches([watch]);

  await act(() => result.current.deleteWatch(watch.id));
  await act(() => platform.setOffline(false));

  await waitFor(() => expect(platform.api.records.watches).toEqual([]));
  expect(result.current.list.data).toEqual([]);
});
