import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tagdrop';

// Copied from src/theme/: Expo does not compile the TypeScript modules that this file imports.
const COLORS = { brand: '#F5B731', lightBackground: '#F5F7F2', darkBackground: '#0D1117' };

const CAMERA_PURPOSE = 'Tagdrop uses the camera to read price tags and receipts.';
const LOCATION_PURPOSE = 'Tagdrop uses your location to find warehouses and deals near you.';
const PHOTOS_PURPOSE = 'Tagdrop reads the price tags and receipts that you choose from your photos.';
// expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
const MOTION_PURPOSE = 'Tagdrop does not use your motion or fitness activity.';

/** Declared by the project template or a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The server stores these under the device id. It uses a position to answer a request and keeps none. */
const COLLECTED_DATA_TYPES = ['DeviceID', 'OtherUserContent', 'PhotosorVideos', 'PurchaseHistory'];

/** The required-reason APIs that React Native and the libraries call, with their declared reasons. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

function assertReleaseApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, but its value is "${apiUrl}".`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  const { env } = process;
  // Expo sets NODE_ENV when it bundles for release, also from Xcode and Gradle.
  const isRelease = env.NODE_ENV === 'production';
  const googleMapsKey = env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
  if (isRelease) assertReleaseApiUrl(env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Tagdrop',
    slug: 'tagdrop',
    scheme: 'tagdrop',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    experiments: { reactCompiler: true },
    extra: { hasGoogleMapsKey: googleMapsKey !== undefined },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: COLORS.brand,
      },
      // The device id's key never leaves the Keystore, so a restored database would belong to no device.
      // Device-to-device transfer ignores this flag; expo-secure-store's rules exclude the data from it.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-background-task',
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-image-picker',
        { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTOS_PURPOSE, microphonePermission: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_PURPOSE,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.brand }],
      ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 128,
          backgroundColor: COLORS.lightBackground,
          dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkBackground },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ],
  };
}
