import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])('reads the state %j as isOnline %s', async (state, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await network.isOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to its listener', () => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
