import Constants from 'expo-constants';

const DEFAULT_DEVELOPMENT_PORT = '8000';

/** Without EXPO_PUBLIC_API_URL, a development build uses the machine that runs Metro. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!__DEV__ || !metroAddress) {
    throw new Error('EXPO_PUBLIC_API_URL is required in a build that Metro does not serve.');
  }
  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_DEVELOPMENT_PORT}`;
}
