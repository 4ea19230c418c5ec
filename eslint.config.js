// Lint rules, including the one-way import order between the top-level directories.
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['core', 'utils', 'locales'],
  ['constants'],
];
const LAYERED_DIRECTORIES = LAYERS.flat();
const SHIPPED_PATHS = [...LAYERED_DIRECTORIES, 'services', 'index.js', 'Root.js'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see LAYERS in eslint.config.js.',
  })),
  {
    target: [...LAYERED_DIRECTORIES, 'Root.js'],
    from: 'services',
    message: 'Only an entry point imports services/.',
  },
  {
    target: 'services',
    from: ['app', 'screens', 'components', 'hooks', 'contexts'],
    message: 'An adapter does not import the user interface.',
  },
  {
    target: SHIPPED_PATHS,
    from: ['dev', 'test', 'examples'],
    message: 'Shipped code does not import development code.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    plugins: { 'import-sort': importSort },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      curly: ['error', 'multi-line'],
      'import-sort/imports': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: SHIPPED_PATHS.map((path) => (path.endsWith('.js') ? path : `${path}/**`)),
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'URL', 'URLSearchParams'],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'Native modals are drawn above the lock screen.',
        },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'core/ is platform-independent.' }] },
      ],
    },
  },
  {
    files: ['dev/**', 'test/**', 'examples/**', 'plugins/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
