import { WAREHOUSE_ID } from '../../../dev/testing/builders';
import { createTestPlatform, TEST_DEVICE_ID } from '../../../dev/testing/createTestPlatform';
import { openSession } from '../../../dev/testing/renderService';
import { getDeviceQuery } from '../cache/queries';

import { createSession } from './createSession';

afterEach(() => jest.restoreAllMocks());

test('the device id of the first launch is kept', async () => {
  const platform = createTestPlatform({ isFirstLaunch: true });
  const { deviceId } = await openSession(platform);

  const secondSession = await openSession(platform);

  expect(secondSession.deviceId).toBe(deviceId);
});

test('a read error does not replace the device id', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked.'));

  await expect(createSession(platform)).rejects.toThrow('Keychain is locked.');
  expect(await platform.secureStorage.getItem('deviceId')).toBe(TEST_DEVICE_ID);
});

test('after a reinstall, the home warehouse comes from the server', async () => {
  const { stores } = await openSession(createTestPlatform());

  expect(stores.preferences.getState().homeWarehouseId).toBe(WAREHOUSE_ID);
});

test('a start with a stored home warehouse makes no request', async () => {
  const platform = createTestPlatform();
  await openSession(platform);

  await openSession(platform);

  expect(platform.api.getRequests()).toHaveLength(1);
});

test('requests time out after 15 seconds', async () => {
  const { api } = await openSession(createTestPlatform());

  expect(api.client.instance.defaults.timeout).toBe(15_000);
});

test('a closed session makes no request', async () => {
  const platform = createTestPlatform({ isFirstLaunch: true });
  const { api, queryClient, close } = await openSession(platform);
  await close();

  await expect(queryClient.query(getDeviceQuery(api))).rejects.toThrow('closed');
  expect(platform.api.getRequests()).toEqual([]);
});

test('a database from a newer app version is refused', async () => {
  const platform = createTestPlatform();
  await (await platform.openDatabase()).execAsync('PRAGMA user_version = 99');

  await expect(createSession(platform)).rejects.toThrow('Database version 99');
});

test.each([
  ['truncated', '{"buster":"1","clientSt'],
  ['from another version', '{"buster":"0","timestamp":1,"clientState":{"queries":[]}}'],
])('a feed cache that is %s is discarded', async (_name, text) => {
  const platform = createTestPlatform();
  await platform.files.writeText('cache-feed.json', text);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();

  await openSession(platform);

  expect(await platform.files.hasFile('cache-feed.json')).toBe(false);
});
