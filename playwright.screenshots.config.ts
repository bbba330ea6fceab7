import {defineConfig} from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  globalSetup: './e2e/support/loadScreenshotData.ts',
  use: {...baseConfig.use, deviceScaleFactor: 2},
  projects: [
    {name: 'light'},
    {name: 'dark', use: {colorScheme: 'dark'}},
    {
      name: 'small',
      use: {viewport: {width: 320, height: 568}, locale: 'fil-PH'},
    },
  ],
});
