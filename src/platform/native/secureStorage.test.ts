import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an item so that it is readable while the phone is locked', async () => {
  await secureStorage.setItem('deviceId', 'id');

  expect(setItemAsync).toHaveBeenCalledWith('deviceId', 'id', { keychainAccessible: 'afterFirstUnlock' });
});

it('does not report a read error as a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('deviceId')).rejects.toThrow('not allowed');
});
