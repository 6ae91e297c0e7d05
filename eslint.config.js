const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A layer imports only its own group and the groups after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['services'],
  ['outbox'],
  ['api', 'stores', 'theme'],
  ['recognition', 'i18n', 'platform'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((group, index) => ({
  target: group
    .map((layer) => `./src/${layer}/!(native)/**`)
    .concat(group.map((layer) => `./src/${layer}/*`)),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((layer) => `./src/${layer}`),
}));

const DEVICE_ONLY_MODULES = [
  '@react-native-ml-kit/text-recognition',
  'expo-background-task',
  'expo-camera',
  'expo-file-system',
  'expo-image-picker',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'react-native-blob-util',
  'react-native-maps',
];

module.exports = defineConfig([
  { ignores: ['server/', 'src/api/generated/', '**/dist/', '**/.expo/', 'ios/', 'android/', '.data/'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [{ target: './src', from: './dev' }] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './src/platform/native'] }] },
      ],
      'no-restricted-imports': ['error', ...DEVICE_ONLY_MODULES],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Color literals belong in src/theme/. Read a semantic token with useTheme().',
        },
      ],
    },
  },
]);
