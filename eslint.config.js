const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

const FEATURES = [
  'create',
  'editor',
  'library',
  'result',
  'saved',
  'sentences',
  'settings',
  'shell',
  'teleprompter',
];

/** Directories of src/, highest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['app'],
  ['features'],
  ['components', 'stores'],
  ['storage', 'lib'],
  ['engine', 'constants'],
];

const toPath = (directory) => `./src/${directory}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toPath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toPath),
}));
const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Sixfold makes no network call.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './test', './e2e', './bench'],
            },
            ...layerZones,
            ...featureZones,
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'expo/fetch', message: NETWORK_MESSAGE },
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>: the index adds 2.7 MB.',
              allowTypeImports: true,
            },
          ],
          patterns: [{ group: ['@/engine/*'], message: 'Import from @/engine.' }],
        },
      ],
    },
  },
  {
    files: ['src/engine/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@/)',
              message: 'The engine is pure TypeScript and uses relative imports.',
            },
          ],
        },
      ],
    },
  },
]);
