import createConfig from '../../../app.config';

function createConfigWith(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'fails a release build whose API address is %j',
  (apiUrl) => {
    const variables = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };

    expect(() => createConfigWith(variables)).toThrow('requires an https:// EXPO_PUBLIC_API_URL');
  },
);

it('lets an iOS development build reach the local network', () => {
  const { ios } = createConfigWith({ NODE_ENV: 'development' });

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

it.each([
  ['key', true],
  ['', false],
  [undefined, false],
])('maps the Google Maps key %j to hasGoogleMapsKey %s', (key, expectedValue) => {
  const { extra } = createConfigWith({ GOOGLE_MAPS_ANDROID_API_KEY: key });

  expect(extra.hasGoogleMapsKey).toBe(expectedValue);
});
