const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PURE_DIRECTORIES = require('./pureDirectories');

/** Highest layer first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['lib/stores', 'lib/frames'],
  ['lib/graphics'],
  PURE_DIRECTORIES,
];

const SHIPPED_FILES = ['index.tsx', 'App.tsx', '{app,components,constants,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import a higher layer.',
  })),
  {
    target: [...LAYERS.flat(), 'constants', 'App.tsx', 'lib/dependencies.ts'],
    from: 'lib/native',
    message: 'Only entry points import lib/native. Call useDependencies().',
  },
  { target: '.', from: ['dev', 'scripts', 'tests'], message: 'Shipped code must not import tooling.' },
];

const hermesMessage = 'Hermes does not implement this built-in.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: hermesMessage },
        { name: 'crypto', message: hermesMessage },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { property: 'toBase64', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        { object: 'Uint8Array', property: 'fromBase64', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
      ],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**/*.ts`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|zustand|@expo/|@react-native|@shopify/|@tanstack/|@/lib/dependencies)',
              message: 'Pure modules must not import React, React Native, Expo or Skia.',
            },
          ],
        },
      ],
    },
  },
  // A jest.mock factory is hoisted above the imports, so it must use require.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
