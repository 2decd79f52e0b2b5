const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'layouts',
  'components',
  'contexts',
  'services',
  'device',
  'lib',
  'i18n',
  'types',
];
const FEATURES = fs.readdirSync(path.join(__dirname, 'src/screens'));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
    message: 'Imports point down the layer list in docs/architecture.md.',
  })),
  ...FEATURES.map((feature) => ({
    target: `src/screens/${feature}`,
    from: 'src/screens',
    except: [feature],
    message: 'Move what two features need to a lower layer.',
  })),
  {
    target: LAYERS.filter((layer) => layer !== 'device').map((layer) => `src/${layer}`),
    from: 'src/device',
    message: 'Only entry points import adapters. Use the Device interfaces.',
  },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'test'],
    message: 'Production code imports no dev or test code.',
  },
];

const BARREL_IMPORTS = ['lucide-react-native', '@expo-google-fonts/inter', 'date-fns', 'date-fns/locale'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles the whole barrel.',
  }),
);

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-community/datetimepicker',

    'expo-audio',
    'expo-device',
    'expo-file-system',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-print',
    'expo-sensors',
    'expo-sharing',
    'react-native-mmkv',
    'react-native-nfc-manager',
    'react-native-view-shot',
  ],
  message: 'Only src/device imports hardware, storage and system libraries.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-native', 'react-i18next'],
  message: 'This layer has no React.',
};

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] };
}

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
  pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
  alphabetize: { order: 'asc', caseInsensitive: true },
  'newlines-between': 'never',
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/uniwind-types.d.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      ...restrictImports(),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A zod transform signals failure by returning z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      'import/order': ['error', IMPORT_ORDER],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_LIBRARIES),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'parseFloat',
      ],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
      ],
    },
  },
  { files: ['src/device/**/*.{ts,tsx}'], rules: restrictImports() },
  { files: ['src/{lib,services}/**/*.ts'], rules: restrictImports(DEVICE_LIBRARIES, REACT_LIBRARIES) },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended'], jestPlugin.configs['flat/style']],
    rules: { '@typescript-eslint/unbound-method': 'off', 'jest/unbound-method': 'error' },
  },
  prettierConfig,
);
