import { act, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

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

test('a truncated deal link shows the removed state', async () => {
  await renderApp(createTestPlatform(), 'deal/ab');

  expect(await screen.findByText('This post was removed')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();

  await userEvent.press(screen.getByRole('button', { name: /^Filter and sort/ }));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a notification that opens another screen closes the open sheet', async () => {
  const platform = await renderApp();
  await userEvent.press(screen.getByRole('button', { name: /^Filter and sort/ }));

  await act(() => platform.openNotification('tagdrop://alerts'));

  expect(await screen.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});
