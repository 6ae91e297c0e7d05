import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildWarehouse, WAREHOUSE_ID } from '../../../dev/testing/builders';
import { createTestPlatform } from '../../../dev/testing/createTestPlatform';
import { renderApp } from '../../../dev/testing/renderApp';

const portland = buildWarehouse({ name: 'Portland', city: 'Portland', number: 2, lat: 45.56, lng: -122.52 });

function createNewDevice(options = {}) {
  return createTestPlatform({
    isFirstLaunch: true,
    records: { warehouses: [portland, buildWarehouse()] },
    ...options,
  });
}

async function continueWithLocation(platform) {
  await renderApp(platform);
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await screen.findByText('Choose your warehouse');
  return platform;
}

test('launch does not ask for location', async () => {
  const platform = await renderApp(createNewDevice());

  expect(platform.location.requestPermission).not.toHaveBeenCalled();
});

test('with location, the nearest warehouse comes first', async () => {
  await continueWithLocation(createNewDevice());

  const rows = await screen.findAllByRole('button', { name: /Seattle|Portland/ });

  expect(rows[0]).toHaveTextContent(/^Seattle.*3\.1 mi$/);
});

test('choosing a warehouse opens its feed', async () => {
  await continueWithLocation(createNewDevice());

  await userEvent.press(await screen.findByRole('button', { name: /Portland/ }));

  expect(await screen.findByRole('button', { name: 'Portland, switch warehouse' })).toBeOnTheScreen();
});

test('the alert switch subscribes to the chosen warehouse', async () => {
  const platform = await continueWithLocation(createNewDevice());
  await userEvent.press(screen.getByRole('switch', { name: 'Alert me to new deals here' }));

  await userEvent.press(await screen.findByRole('button', { name: /Seattle/ }));

  await waitFor(() => expect(platform.api.records.device.subscribedWarehouseIds).toEqual([WAREHOUSE_ID]));
});

test('blocked location links to system settings', async () => {
  const platform = await continueWithLocation(createNewDevice({ permissions: { location: 'blocked' } }));

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(platform.openSystemSettings).toHaveBeenCalled();
});

test('a search without a match suggests what to type', async () => {
  await continueWithLocation(createNewDevice());

  await fireEvent.changeText(screen.getByLabelText('ZIP code or city'), 'Atlantis');

  expect(await screen.findByText('Nothing found for “Atlantis”')).toBeOnTheScreen();
});

test('a first launch offline explains that it needs a connection', async () => {
  const platform = createNewDevice();
  platform.setOffline(true);

  await continueWithLocation(platform);

  expect(await screen.findByText(/needs a connection to look up warehouses/)).toBeOnTheScreen();
});

test('a server without warehouses says so', async () => {
  await continueWithLocation(createNewDevice({ records: { warehouses: [] } }));

  expect(await screen.findByText('No warehouses yet')).toBeOnTheScreen();
});
