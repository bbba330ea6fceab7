import 'react-native-gesture-handler/jestSetup';

import {configure} from '@testing-library/react-native';
import {View} from 'react-native';

import {i18n} from '../src/i18n/i18n';
import {NOW} from './builders';
import {resetDatabase} from './server/database';
import {requestLog} from './server/endpoint';
import {server} from './server/server';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 5_000});

jest.mock('react-native-modal', () => require('./fakes/FakeModal').FakeModal);

beforeAll(() => {
  server.listen({onUnhandledRequest: 'error'});
});

beforeEach(async () => {
  // The clock runs, and a test can also advance it. msw needs the real microtask queue.
  jest.useFakeTimers({
    now: NOW,
    advanceTimers: 2,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  await i18n.changeLanguage('en');
  resetDatabase();
  requestLog.length = 0;
  // The snackbar library waits for this measurement before it appears.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation(callback => callback(0, 0, 390, 48));
});

afterEach(() => {
  server.resetHandlers();
});

afterAll(() => {
  server.close();
});
