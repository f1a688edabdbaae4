const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BASE_LAYERS = ['constants', 'types', 'utils', 'i18n'];
const VIEW_LAYERS = [...BASE_LAYERS, 'domain', 'theme', 'context'];

/** Maps each directory of src/ to the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: [...VIEW_LAYERS, 'components', 'store', 'hooks', 'screens'],
  screens: [...VIEW_LAYERS, 'components', 'store', 'hooks'],
  hooks: [...VIEW_LAYERS, 'store'],
  services: [...VIEW_LAYERS, 'components'],
  components: VIEW_LAYERS,
  store: [...BASE_LAYERS, 'domain'],
  domain: BASE_LAYERS,
  context: ['types'],
  theme: ['types', 'utils'],
  i18n: ['constants', 'types', 'utils'],
  types: ['constants', 'utils'],
  utils: ['constants'],
  constants: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  { target: './src/*.tsx', from: './src/services' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './benchmarks'] },
];

const restrictedPackages = [
  { name: 'lodash', message: 'Import lodash/<function>: the root adds 130 KB.' },
  { name: '@expo/vector-icons', message: 'Import the Ionicons entry: the root adds 4 MB.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: restrictedPackages }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedPackages,
          patterns: [{ regex: '^@?(react|redux|expo)', message: 'domain/ is pure TypeScript.' }],
        },
      ],
    },
  },
]);
