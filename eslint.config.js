const js = require('@eslint/js');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Directories of `src/`. Each imports only from those listed after it. */
const LAYERS = [
  'navigation',
  'wear',
  'screens',
  'components',
  'hooks',
  'theme',
  'assets',
  'runtime',
  'core',
  'store',
  'i18n',
  'services',
  'types',
];

/** Libraries that need a phone. Only `src/adapters/` imports them. */
const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  '@tautline/*',
  'react-native-ble-plx',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-share',
  'react-native-sound',
  'react-native-tcp-socket',
  'react-native-view-shot',
  'react-native-watch-connectivity',
];

const BROWSER_AND_NODE_GLOBALS = [
  'document',
  'localStorage',
  'window',
  'process',
];
const GLOBALS_MISSING_FROM_HERMES = ['TextDecoder', 'structuredClone'];
const RESTRICTED_GLOBALS = [
  ...BROWSER_AND_NODE_GLOBALS,
  ...GLOBALS_MISSING_FROM_HERMES,
];

const getLayerPath = layer => `./src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: getLayerPath(layer),
    from: ['adapters', ...LAYERS.slice(0, index)].map(getLayerPath),
  })),
  {
    target: './src/adapters',
    from: './src',
    except: ['./adapters', './services', './types'],
  },
  {
    target: [
      './src',
      './modules',
      './App.tsx',
      './startApp.tsx',
      './index.js',
      './index.wear.js',
    ],
    from: ['./dev', './__tests__', './e2e', './bench', './scripts'],
  },
];

module.exports = typescript.config(
  { ignores: ['android', 'ios', 'vendor', '**/build', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['*.tsx', '{src,dev,modules,bench,scripts}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['*.tsx', 'src/**'],
    rules: { 'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS] },
  },
  {
    files: ['*.tsx', 'src/**'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: NATIVE_ONLY_PACKAGES }],
    },
  },
  {
    files: ['src/{runtime,core,store,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native'], patterns: NATIVE_ONLY_PACKAGES },
      ],
      // JavaScript timers stop in the background; core uses Scheduler instead.
      'no-restricted-globals': [
        'error',
        ...RESTRICTED_GLOBALS,
        'setTimeout',
        'setInterval',
      ],
    },
  },
);
