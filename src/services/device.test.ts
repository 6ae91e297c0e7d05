import { act, waitFor } from '@testing-library/react-native';

import { buildDealBody, buildReceipt, buildShoppingItem, WAREHOUSE_ID } from '../../dev/testing/builders';
import { createTestPlatform, TEST_DEVICE_ID, TEST_PHOTO } from '../../dev/testing/createTestPlatform';
import { renderService } from '../../dev/testing/renderService';

import { useDealActions } from './deals';
import { useDeleteMyData, useDeviceActions, useDeviceSettings, useHomeWarehouseId } from './device';
import { useOutboxEntries } from './outbox';
import { useSession } from './session/SessionProvider';
import { useShoppingItems } from './shopping';

function renderDevice(platform) {
  return renderService(platform, () => ({
    homeWarehouseId: useHomeWarehouseId(),
    settings: useDeviceSettings(),
    shopping: useShoppingItems(),
    entries: useOutboxEntries(),
    session: useSession(),
    deleteMyData: useDeleteMyData(),
    ...useDeviceActions(),
    ...useDealActions(),
  }));
}

test('a home warehouse chosen offline survives a restart', async () => {
  const platform = createTestPlatform({ isFirstLaunch: true });
  platform.setOffline(true);
  const firstRun = await renderDevice(platform);
  await act(() => firstRun.result.current.setHomeWarehouse(WAREHOUSE_ID));
  await firstRun.closeApp();

  const { result } = await renderDevice(platform);

  expect(result.current.homeWarehouseId).toBe(WAREHOUSE_ID);
});

test('after an offline reinstall, the home warehouse arrives with the connection', async () => {
  const platform = createTestPlatform();
  platform.setOffline(true);
  const { result } = await renderDevice(platform);

  await act(() => platform.setOffline(false));

  await waitFor(() => expect(result.current.homeWarehouseId).toBe(WAREHOUSE_ID));
});

test('subscription changes made offline build on each other', async () => {
  const [first, second, third] = [1, 2, 3].map((digit) => WAREHOUSE_ID.replace(/.$/, digit));
  const platform = createTestPlatform({ records: { device: { subscribedWarehouseIds: [first, second] } } });
  const { result } = await renderDevice(platform);
  await waitFor(() => expect(result.current.settings.subscribedWarehouseIds).toHaveLength(2));
  await act(() => platform.setOffline(true));

  await act(() => result.current.setSubscribed(third, true));
  await act(() => result.current.setSubscribed(first, false));
  await act(() => platform.setOffline(false));

  await waitFor(() => expect(platform.api.records.device.subscribedWarehouseIds).toEqual([second, third]));
});

describe('Delete my data', () => {
  async function renderDeviceWithData() {
    const records = {
      shoppingItems: [buildShoppingItem()],
      receipts: [buildReceipt({ imageUrl: '/media/1' })],
    };
    const platform = createTestPlatform({ records });
    const { result } = await renderDevice(platform);
    platform.api.addFault('POST /deals', { status: 500 });
    await act(() => result.current.publishDeal(buildDealBody(), TEST_PHOTO.uri));
    await waitFor(() => expect(result.current.entries[0].failureCount).toBe(1));
    return { platform, result };
  }

  test('starts a session with a new device id and no home warehouse', async () => {
    const { result } = await renderDeviceWithData();

    await act(() => result.current.deleteMyData());

    expect(result.current.session.deviceId).not.toBe(TEST_DEVICE_ID);
    expect(result.current.homeWarehouseId).toBeNull();
  });

  test('leaves no records, queued writes or files', async () => {
    const { platform, result } = await renderDeviceWithData();

    await act(() => result.current.deleteMyData());

    await waitFor(() => expect(result.current).toMatchObject({ shopping: { data: [] }, entries: [] }));
    expect(platform.files.contents.size).toBe(0);
  });

  test('makes no later request with the old device id', async () => {
    const { platform, result } = await renderDeviceWithData();

    await act(() => result.current.deleteMyData());

    const requests = platform.api
      .getRequests()
      .filter(({ headers }) => headers['X-Device-Id'] === TEST_DEVICE_ID);
    expect(requests.at(-1).route).toBe('DELETE /me');
  });

  test('can be repeated after a local storage error', async () => {
    const { platform, result } = await renderDeviceWithData();
    jest.spyOn(platform.files, 'clearFiles').mockRejectedValueOnce(new Error('Disk error.'));
    await act(() => expect(result.current.deleteMyData()).rejects.toThrow('Disk error.'));

    await act(() => result.current.deleteMyData());

    expect(platform.files.contents.size).toBe(0);
  });

  test('keeps everything and resumes sync when the server does not confirm', async () => {
    const { platform, result } = await renderDeviceWithData();
    platform.api.addFault('DELETE /me', { status: 500 });

    await act(() => expect(result.current.deleteMyData()).rejects.toMatchObject({ kind: 'server' }));
    platform.api.clearFaults();
    await act(() => platform.setAppState('active'));

    await waitFor(() => expect(platform.api.records.deals).toHaveLength(1));
    expect(result.current.shopping.data).toHaveLength(1);
  });
});
