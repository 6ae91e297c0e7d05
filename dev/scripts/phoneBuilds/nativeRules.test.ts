import {
  EXPECTED_ANDROID_PERMISSIONS,
  EXPECTED_IOS_PURPOSE_KEYS,
  findAndroidProblems,
  findIosProblems,
} from './nativeRules';

const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

function createPermission(name, attributes = {}) {
  return { $: { 'android:name': name, ...attributes } };
}

function createAndroidProject({ appPermissions = [], libraryPermissions = [], attributes = {} }) {
  const application = {
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/rules',
    'android:usesCleartextTraffic': 'false',
    ...attributes,
  };
  const permissions = [
    ...EXPECTED_ANDROID_PERMISSIONS.map((name) => createPermission(name)),
    ...appPermissions,
  ];
  return {
    appManifest: { manifest: { 'uses-permission': permissions, application: [{ $: application }] } },
    libraryManifests: [{ manifest: { 'uses-permission': libraryPermissions } }],
  };
}

function createIosProject(entries) {
  const purposes = Object.fromEntries(EXPECTED_IOS_PURPOSE_KEYS.map((key) => [key, 'Purpose']));
  return { infoPlist: { ...purposes, ...entries }, hasPrivacyManifest: true };
}

it('reports a permission that only a library declares', () => {
  const project = createAndroidProject({ libraryPermissions: [createPermission(RECORD_AUDIO)] });

  expect(findAndroidProblems(project)).toEqual([`Unexpected Android permission: ${RECORD_AUDIO}.`]);
});

it("accepts a library's permission that the app removes", () => {
  const project = createAndroidProject({
    libraryPermissions: [createPermission(RECORD_AUDIO)],
    appPermissions: [createPermission(RECORD_AUDIO, { 'tools:node': 'remove' })],
  });

  expect(findAndroidProblems(project)).toEqual([]);
});

it('reports a required permission that the app removes', () => {
  const appPermissions = [createPermission('android.permission.CAMERA', { 'tools:node': 'remove' })];

  expect(findAndroidProblems(createAndroidProject({ appPermissions }))).toEqual([
    'Missing Android permission: android.permission.CAMERA.',
  ]);
});

it('reports cleartext traffic on Android', () => {
  const project = createAndroidProject({ attributes: { 'android:usesCleartextTraffic': 'true' } });

  expect(findAndroidProblems(project)).toEqual([expect.stringContaining('usesCleartextTraffic')]);
});

it('reports an unexpected iOS purpose string', () => {
  const project = createIosProject({ NSMicrophoneUsageDescription: 'Purpose' });

  expect(findIosProblems(project)).toEqual(['Unexpected iOS purpose string: NSMicrophoneUsageDescription.']);
});

it.each([{ NSAllowsLocalNetworking: true }, { NSExceptionDomains: { 'example.com': {} } }])(
  'reports the App Transport Security exception %j',
  (exception) => {
    const project = createIosProject({ NSAppTransportSecurity: exception });

    expect(findIosProblems(project)).toEqual([expect.stringContaining('allows cleartext')]);
  },
);
