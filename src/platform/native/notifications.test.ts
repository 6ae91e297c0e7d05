import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mockedLibrary = jest.mocked(Notifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const NOTIFICATION = { id: 'alert', title: 'New deal', body: 'Skillet', url: 'tagdrop://deal/1' };

function createTapResponse(data = { url: 'tagdrop://deal/1' }) {
  return { actionIdentifier: 'default', notification: { request: { content: { data } } } };
}

function storeLastResponse(response) {
  mockedLibrary.getLastNotificationResponse.mockReturnValue(response);
  mockedLibrary.clearLastNotificationResponse.mockImplementation(() =>
    mockedLibrary.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['a granted permission', GRANTED, 'granted'],
  ['Android 13 before its first prompt', DENIED, 'undetermined'],
  ['a final denial', BLOCKED, 'blocked'],
  ['notifications switched off in Android settings', { ...DENIED, granted: true }, 'blocked'],
])('reads the status for %s', async (description, response, expectedStatus) => {
  mockedLibrary.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedStatus);
});

it('reports a refused request as denied', async () => {
  mockedLibrary.requestPermissionsAsync.mockResolvedValue(DENIED);

  expect(await createNotifications().requestPermission()).toBe('denied');
});

it('creates the channel before the permission prompt, on Android only', async () => {
  let channelsAtPrompt;
  mockedLibrary.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...mockedLibrary.setNotificationChannelAsync.mock.calls];
    return GRANTED;
  });

  await createNotifications().requestPermission();

  expect(channelsAtPrompt).toEqual(
    Platform.select({ android: [['alerts', { name: 'Alerts', importance: 6 }]], ios: [] }),
  );
});

it('shows a notification at once, under its id and with its link', async () => {
  mockedLibrary.getPermissionsAsync.mockResolvedValue(GRANTED);

  await createNotifications().showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert',
    content: { title: 'New deal', body: 'Skillet', data: { url: 'tagdrop://deal/1' }, sound: true },
    trigger: { channelId: 'alerts' },
  });
});

it('shows nothing without permission', async () => {
  mockedLibrary.getPermissionsAsync.mockResolvedValue(BLOCKED);

  await createNotifications().showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('shows a banner while the app is in the foreground', async () => {
  createNotifications();

  const [handler] = mockedLibrary.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('returns the link of a cold-start tap once', async () => {
  storeLastResponse(createTapResponse());
  const notifications = createNotifications();

  const urls = [await notifications.getInitialUrl(), await notifications.getInitialUrl()];

  expect(urls).toEqual(['tagdrop://deal/1', null]);
});

it('returns no link for a notification without one', async () => {
  storeLastResponse(createTapResponse({}));

  expect(await createNotifications().getInitialUrl()).toBeNull();
});

it('passes the link of a tap to onOpen', () => {
  const listener = jest.fn();
  createNotifications().onOpen(listener);
  const [emitResponse] = mockedLibrary.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createTapResponse());

  expect(listener).toHaveBeenCalledWith('tagdrop://deal/1');
});
