import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

beforeEach(() => {
  Constants.expoConfig.hostUri = '192.0.2.10:8081';
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
});
afterEach(() => jest.restoreAllMocks());

it("uses Metro's host in development", () => {
  expect(getApiUrl()).toBe('http://192.0.2.10:8000');
});

it("uses EXPO_PUBLIC_API_PORT with Metro's host", () => {
  process.env.EXPO_PUBLIC_API_PORT = '9000';

  expect(getApiUrl()).toBe('http://192.0.2.10:9000');
});

it('prefers EXPO_PUBLIC_API_URL, without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('has no default in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL is required');
});
