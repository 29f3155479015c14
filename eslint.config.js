const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature may import only the features before it, so no cycle between features can form.
const FEATURES = [
  'reading',
  'categories',
  'settings',
  'unlock',
  'reminders',
  'receipts',
  'merchants',
  'claims',
  'export',
  'capture',
  'intake',
  'sync',
  'backup',
];

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**', 'e2e/**'];
const PURE_MESSAGE = 'Domain code is pure: it imports other domain code, src/shops and src/utils.';
const feature = (name) => `./src/features/${name}`;

const SURFACE = ['./domain/index.ts', './data/index.ts', './presentation/index.ts', './presentation/screens'];

const zones = [
  ...FEATURES.map((name) => ({
    target: ['./app', './src/shell', ...FEATURES.filter((other) => other !== name).map(feature)],
    from: feature(name),
    except: SURFACE,
    message: "Import another feature through a layer's index.ts, or one of its screens.",
  })),
  ...FEATURES.slice(0, -1).map((name, index) => ({
    target: feature(name),
    from: FEATURES.slice(index + 1).map(feature),
    message: 'A feature imports only the features listed before it in eslint.config.js.',
  })),
  {
    target: FEATURES.map((name) => `${feature(name)}/domain`),
    from: [
      ...FEATURES.flatMap((name) => [`${feature(name)}/data`, `${feature(name)}/presentation`]),
      './components',
    ],
    message: PURE_MESSAGE,
  },
  {
    target: [...FEATURES.map((name) => `${feature(name)}/domain`), './src/shops'],
    from: './src/infrastructure',
    except: ['./pdf/PdfFile.ts'],
    message: PURE_MESSAGE,
  },
  {
    target: FEATURES.map((name) => `${feature(name)}/data`),
    from: [...FEATURES.map((name) => `${feature(name)}/presentation`), './components'],
    message: 'Data code knows no screen.',
  },
  { target: ['./components', './src/infrastructure', './src/shops', './src/utils'], from: './src/features' },
  { target: ['./src/infrastructure', './src/utils'], from: './components' },
  { target: './src/utils', from: './src/infrastructure' },
  { target: ['./components', './src/features', './src/infrastructure'], from: ['./src/shell', './app'] },
  {
    target: ['./server', './protocol'],
    from: ['./app', './components', './src', './scripts'],
    message: 'The server shares only protocol/ with the app.',
  },
  { target: './protocol', from: './server' },
  { target: ['./app', './components', './src'], from: ['./server', './scripts', './test', './bench'] },
];

const missingInHermes = (property, object) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  { ignores: ['dist', 'generated', 'public/vendor', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['{app,components,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        missingInHermes('toSorted'),
        missingInHermes('formatToParts'),
        missingInHermes('groupBy', 'Object'),
        missingInHermes('groupBy', 'Map'),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map((name) =>
          missingInHermes(name, 'Intl'),
        ),
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser: use askUser.' },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**/*.ts', 'src/{shops,utils}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@?react|@?expo|node:|axios|drizzle)', message: 'No React, Expo or I/O here.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'server/**', 'scripts/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
