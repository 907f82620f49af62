// Node and Chromium have all of these, so no test would notice their absence.
const missingOnHermes = 'Hermes does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
  ignorePatterns: ['dist/', '.cache/', 'android/', 'ios/'],
  rules: {
    'no-void': 'off',
    'react/no-unstable-nested-components': ['warn', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: [
        '*.cjs',
        '*.mjs',
        'server/**',
        'scripts/**',
        '__tests__/**',
        'e2e/**',
      ],
      env: {node: true, es2022: true},
    },
    {
      // These tests run on node:test, where Jest's rules do not apply.
      files: ['__tests__/server/**', '__tests__/contract/**', 'e2e/**'],
      rules: {'jest/no-disabled-tests': 'off', 'jest/valid-expect': 'off'},
    },
    {
      files: ['src/**', 'contract/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'URL', 'Buffer'].map(name => ({
            name,
            message: missingOnHermes,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'crypto', property: 'subtle'},
            {object: 'crypto', property: 'randomUUID'},
            {property: 'toSorted'},
          ].map(banned => ({...banned, message: missingOnHermes})),
        ],
      },
    },
  ],
};
