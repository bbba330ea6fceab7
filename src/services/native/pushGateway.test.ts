import BackgroundFetch from 'react-native-background-fetch';

import {FakePushGateway} from '../../../test/fakes/FakePushGateway';
import {createPushGateway, registerHeadlessFetch} from './pushGateway';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(async () => true),
}));

const backgroundFetch = jest.mocked(BackgroundFetch);

beforeEach(() => jest.clearAllMocks());

test('registration opens the socket and starts a fetch that outlives the app', () => {
  const socket = new FakePushGateway();

  createPushGateway(socket, jest.fn()).register('token');

  expect(socket.registrations).toEqual(['token']);
  expect(backgroundFetch.configure.mock.calls[0][0]).toEqual({
    minimumFetchInterval: 15,
    requiredNetworkType: 1,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('unregistration stops both', () => {
  const socket = new FakePushGateway();
  const gateway = createPushGateway(socket, jest.fn());
  gateway.register('token');

  gateway.unregister();

  expect(socket.isRegistered).toBe(false);
  expect(backgroundFetch.stop).toHaveBeenCalledTimes(1);
});

test('a headless fetch that fails is still finished', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  registerHeadlessFetch(() => Promise.reject(new Error('offline')));
  const [[task]] = backgroundFetch.registerHeadlessTask.mock.calls;

  await task({taskId: 'task-1', timeout: false});

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task-1');
  warn.mockRestore();
});
