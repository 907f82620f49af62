// These ship as ES modules or untranspiled source.
const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__/app', '<rootDir>/src', '<rootDir>/contract'],
  testMatch: ['<rootDir>/__tests__/app/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/__tests__/app/support/set-up.ts',
  ],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '\\.ttf$': '<rootDir>/__tests__/app/support/font.cjs',
  },
};
