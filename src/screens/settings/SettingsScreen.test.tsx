import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildWarehouse } from '../../../dev/testing/builders';
import { createTestPlatform, type TestPlatformOptions } from '../../../dev/testing/createTestPlatform';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '2.3.4' } } }));

const renton = buildWarehouse({ number: 2, name: 'Renton', city: 'Renton' });

async function renderSettings({
  records,
  permissions = { notifications: 'granted' },
}: TestPlatformOptions = {}) {
  const warehouses = [buildWarehouse(), renton];
  const platform = createTestPlatform({ records: { warehouses, ...records }, permissions });
  await renderApp(platform, 'settings');
  await screen.findByRole('switch', { name: /Seattle/ });
  return platform;
}

async function pressSwitch(name) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

async function confirmDeletion() {
  await pressButton(/Delete my data/);
  await pressButton('Yes, delete my data');
}

describe('warehouses', () => {
  test('the picker changes the home warehouse', async () => {
    const { api } = await renderSettings();
    await pressButton(/Change/);

    await pressButton(/Renton/);

    await waitFor(() => expect(api.records.device.homeWarehouseId).toBe(renton.id));
  });

  test('adding a warehouse subscribes to it', async () => {
    const { api } = await renderSettings();
    await pressButton(/Add a warehouse/);

    await pressButton(/Renton/);

    await screen.findByRole('switch', { name: /Renton/, checked: true });
    await waitFor(() => expect(api.records.device.subscribedWarehouseIds).toEqual([renton.id]));
  });

  test('a subscription stays listed after it is switched off', async () => {
    const { api } = await renderSettings({ records: { device: { subscribedWarehouseIds: [renton.id] } } });

    await pressSwitch(/Renton/);

    await waitFor(() => expect(api.records.device.subscribedWarehouseIds).toEqual([]));
    expect(screen.getByRole('switch', { name: /Renton/ })).not.toBeChecked();
  });
});

describe('notifications', () => {
  test('the switch sets pushEnabled', async () => {
    const { api } = await renderSettings();

    await pressSwitch(/Show notifications/);

    await waitFor(() => expect(api.records.device.pushEnabled).toBe(false));
  });

  test('an undetermined permission can be granted in the app', async () => {
    await renderSettings({ permissions: { notifications: 'undetermined' } });

    await pressButton(/Not allowed yet/);

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  test('a blocked permission leads to system settings', async () => {
    const platform = await renderSettings({ permissions: { notifications: 'blocked' } });

    await pressButton(/Not allowed/);

    expect(platform.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the status follows a change in system settings', async () => {
    const platform = await renderSettings({ permissions: { notifications: 'blocked' } });
    platform.permissions.notifications = 'granted';

    await act(() => platform.setAppState('active'));

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });
});

test('a theme can be chosen', async () => {
  await renderSettings();

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each([
  ['pending', 'network', '1 waiting to be sent'],
  ['rejected', { status: 422, code: 'validation_failed' }, '1 needs attention'],
] as const)('the outbox row counts a %s change', async (_status, fault, expectedText) => {
  const { api } = await renderSettings();
  api.addFault('PUT /me', fault);

  await pressSwitch(/Show notifications/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('help', () => {
  test('the tag guide leads to the scanner', async () => {
    await renderSettings();
    await pressButton(/How to read a tag/);

    await pressButton('Scan a tag');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('About shows the version', async () => {
    await renderSettings();

    await pressButton(/About Tagdrop/);

    expect(await screen.findByText('Version 2.3.4')).toBeOnTheScreen();
  });

  test('a data credit opens its source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSettings();
    await pressButton(/About Tagdrop/);

    await userEvent.press(await screen.findByRole('link', { name: /GeoNames/ }));

    expect(openUrl).toHaveBeenCalledWith('https://www.geonames.org/');
  });
});

describe('Delete my data', () => {
  test('Cancel deletes nothing', async () => {
    const { api } = await renderSettings();
    await pressButton(/Delete my data/);

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('a confirmed deletion ends at onboarding', async () => {
    await renderSettings();

    await confirmDeletion();

    expect(await screen.findByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });

  test('the screen cannot be left while the deletion runs', async () => {
    const { api } = await renderSettings();
    api.addFault('DELETE /me', 'stall');
    await confirmDeletion();
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Deleting…', busy: true })).toBeDisabled();
  });

  test.each([
    ['network', /^Deleting needs a connection/],
    [{ status: 500 }, /^Something went wrong on our side/],
  ] as const)('the fault %j is explained', async (fault, expectedText) => {
    const { api } = await renderSettings();
    api.addFault('DELETE /me', fault);

    await confirmDeletion();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a second attempt finishes after a storage error', async () => {
    const { files } = await renderSettings();
    jest.spyOn(files, 'clearFiles').mockRejectedValueOnce(new Error('The disk is unavailable.'));
    await confirmDeletion();
    await screen.findByText(/^This phone couldn't clear its storage/);

    await pressButton('Yes, delete my data');

    expect(await screen.findByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
  });
});
