import BackgroundFetch from 'react-native-background-fetch';
import type {PushGateway} from '../PushGateway';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

type BackgroundTask = () => Promise<void>;

/** A task that is not finished makes the system grant less background time. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn('The background fetch failed', error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

function logUnavailability(status: unknown): void {
  console.warn('Background fetch is unavailable; status:', status);
}

/** Android runs it after the app has been closed. Call it from the entry point. */
export function registerHeadlessFetch(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

/** Adds a periodic background fetch, which runs `task`, to the events of `socket`. */
export function createPushGateway(
  socket: PushGateway,
  task: BackgroundTask,
): PushGateway {
  return {
    register(token) {
      socket.register(token);
      BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      ).catch(logUnavailability);
    },
    unregister() {
      socket.unregister();
      BackgroundFetch.stop().catch(logUnavailability);
    },
    onMessage: handler => socket.onMessage(handler),
  };
}
