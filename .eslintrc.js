const NATIVE_PACKAGES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'react-native-background-fetch',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Import native-only packages in src/services/native/ only.',
};
const NATIVE_SERVICES = {
  group: ['**/services/native/*', './native/*'],
  message: 'Only index.js imports src/services/native/. Call useServices().',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/*', '**/e2e/*', 'react-dom', 'react-native-web', 'node:*'],
  message: 'Code in src/ ships to the phone and cannot import tooling.',
};
const BROWSER_GLOBALS = [
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '/server/', 'src/api/generated.ts'],
  reportUnusedDisableDirectives: true,
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        ...restrictImports(NATIVE_PACKAGES, NATIVE_SERVICES, DEVELOPMENT_CODE),
        'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: restrictImports(DEVELOPMENT_CODE),
    },
    {
      files: ['e2e/**'],
      // Playwright requires a fixture's first parameter to be a destructuring pattern.
      rules: {'no-empty-pattern': 'off'},
    },
  ],
};
