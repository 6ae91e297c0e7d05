import { screen, userEvent } from '@testing-library/react-native';

import { createTestPlatform } from '../dev/testing/createTestPlatform';
import { renderApp } from '../dev/testing/renderApp';

test('a device with a home warehouse starts on the feed', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('a link with an unknown list segment opens the shopping list', async () => {
  await renderApp(createTestPlatform(), 'lists/unknown');

  expect(await screen.findByRole('radio', { name: 'Shopping' })).toBeChecked();
});

test('restart recovers from a storage error at launch', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const platform = createTestPlatform();
  jest.spyOn(platform.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await renderApp(platform);

  await userEvent.press(screen.getByRole('button', { name: 'Restart Tagdrop' }));

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  consoleError.mockRestore();
});
