const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {...preset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
  ],
  // The first render in a file also transforms and loads every screen.
  testTimeout: 60_000,
};
