import {defineConfig} from '@playwright/test';
import {SERVER_COMMAND} from './dev/stack';
import {findChromium} from './e2e/support/findChromium';
import {stack} from './e2e/support/stack';

const VITE_OPTIONS = '--config dev/vite.config.mts';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: 'build/e2e',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: stack.previewUrl,
    viewport: {width: 390, height: 844},
    locale: 'en-PH',
    timezoneId: 'Asia/Manila',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [
    {name: 'inbox', command: stack.inboxCommand, url: stack.inboxUrl},
    {
      name: 'preview',
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${stack.previewPort}`,
      env: {KAHA_API_URL: stack.apiUrl},
      url: stack.previewUrl,
      timeout: 5 * 60_000,
    },
    {
      name: 'server',
      command: `tsx e2e/support/resetDatabase.ts && ${SERVER_COMMAND}`,
      env: stack.serverVariables,
      url: `${stack.apiUrl}/ready`,
      stdout: 'pipe',
      // A first run compiles the server and all of its dependencies.
      timeout: 20 * 60_000,
    },
  ],
});
