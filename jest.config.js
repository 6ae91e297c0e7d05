const shared = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'uuid',
  'supercluster',
  'kdbush',
];

// Pure functions behave the same on both platforms, so they run once and without React Native.
const PURE_DIRECTORIES = ['src/recognition', 'src/utils', 'dev/scripts'];

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // Metro takes this module's source. Its CommonJS build hides the worklets from the Babel plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: 'react-native-worklets/jest/resolver',
  // The React Compiler is part of the phone bundle, so tests run the compiled components too.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
    '/react-native-reanimated/plugin/',
  ],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'pure',
      testEnvironment: 'node',
      testMatch: PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
