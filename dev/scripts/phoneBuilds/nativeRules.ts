import type { AndroidManifest } from 'expo/config-plugins';
import { z } from 'zod';

import type { NativeProjects } from './nativeProjects';

export const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

export const EXPECTED_IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, with a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Every App Transport Security key relaxes it, unless its value is false. */
const strictTransportSecuritySchema = z.record(z.string(), z.literal(false)).optional();

function findDifferences(label: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual.filter((name) => !expected.includes(name)).map((name) => `Unexpected ${label}: ${name}.`),
    ...expected.filter((name) => !actual.includes(name)).map((name) => `Missing ${label}: ${name}.`),
  ];
}

/** Applies the manifest merger's rule: the union, without what the app marks tools:node="remove". */
function mergePermissions(appManifest: AndroidManifest, libraryManifests: AndroidManifest[]): string[] {
  const names = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(({ manifest }) => [
        manifest['uses-permission'] ?? [],
        manifest['uses-permission-sdk-23'] ?? [],
      ])
      .flat()
      .map((permission) => permission.$['android:name']),
  );
  for (const { $: attributes } of appManifest.manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names];
}

export function findAndroidProblems({ appManifest, libraryManifests }: NativeProjects): string[] {
  const permissions = mergePermissions(appManifest, libraryManifests);
  const problems = findDifferences('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS);
  const attributes = appManifest.manifest.application?.[0]?.$;
  for (const name of ['android:usesCleartextTraffic', 'android:allowBackup']) {
    if (attributes?.[name] !== 'false') problems.push(`${name} must be "false" in a release build.`);
  }
  if (!attributes?.['android:dataExtractionRules']) problems.push('android:dataExtractionRules is missing.');
  return problems;
}

export function findIosProblems({ infoPlist, hasPrivacyManifest }: NativeProjects): string[] {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const problems = findDifferences('iOS purpose string', purposeKeys, EXPECTED_IOS_PURPOSE_KEYS);
  if (!strictTransportSecuritySchema.safeParse(infoPlist.NSAppTransportSecurity).success) {
    problems.push('NSAppTransportSecurity allows cleartext traffic in a release build.');
  }
  if (!hasPrivacyManifest) problems.push('PrivacyInfo.xcprivacy is missing.');
  return problems;
}
