import {api} from '../src/api/generated';
import {
  buildHomeSummary,
  type HomeSummary,
} from '../src/screens/HomeScreen/mappers';
import {createStore, type AppStore} from '../src/store/createStore';
import {QueueSender} from '../src/store/queue/QueueSender';
import type {
  Operation,
  QueuedOperation,
  SubmitResult,
} from '../src/store/queue/types';
import {startStore} from '../src/store/startStore';
import {buildPerson, TODAY} from './builders';
import {createFakeServices} from './fakes/createFakeServices';
import {storeSession} from './storeSession';

const TIME_STEP_MS = 10;
const MAX_WAIT_MS = 120_000;

export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances the fake clock until `isDone` returns true. */
export async function waitUntil(isDone: () => unknown): Promise<void> {
  for (let elapsedMs = 0; !isDone(); elapsedMs += TIME_STEP_MS) {
    if (elapsedMs > MAX_WAIT_MS) {
      throw new Error(`Still false after ${MAX_WAIT_MS} ms: ${isDone}`);
    }
    await advanceTime(TIME_STEP_MS);
  }
}

/** The app's store and queue with one space's Home open, and no screens. */
export class HeadlessApp {
  readonly services = createFakeServices();
  /** Each distinct cash on hand that Home would have shown, across restarts. */
  readonly cashHistory: number[] = [];
  store!: AppStore;
  sender!: QueueSender;
  stop = (): void => undefined;

  private constructor(readonly spaceId: string) {}

  static async launch(space: {id: string}): Promise<HeadlessApp> {
    const app = new HeadlessApp(space.id);
    await storeSession(app.services, space);
    await app.restart();
    await waitUntil(() => app.getHome());
    // The cache is written shortly after it changes.
    await advanceTime(1_000);
    return app;
  }

  /** Ends the process without warning, and starts a new one on the same storage. */
  async restart(): Promise<void> {
    this.stop();
    const store = createStore(this.services);
    this.store = store;
    this.sender = new QueueSender(store);
    const stopStore = startStore(
      store,
      this.sender,
      this.services.networkMonitor,
    );
    const unsubscribe = store.subscribe(() => this.recordChange());
    this.stop = () => {
      unsubscribe();
      stopStore();
      store.dispatch(api.util.resetApiState());
    };
    await waitUntil(() => store.getState().session.isRestored);
    this.openHome();
  }

  openHome(): void {
    this.store.dispatch(api.endpoints.listSpaces.initiate());
    this.store.dispatch(
      api.endpoints.getHome.initiate({spaceId: this.spaceId}),
    );
  }

  refetchHome(): Promise<unknown> {
    return this.store.dispatch(
      api.endpoints.getHome.initiate(
        {spaceId: this.spaceId},
        {subscribe: false, forceRefetch: true},
      ),
    );
  }

  /** Resolves when the editor would close or show the refusal. */
  async submit(operation: Operation): Promise<SubmitResult | undefined> {
    let result: SubmitResult | undefined;
    this.sender.submit(operation).then(value => (result = value));
    await waitUntil(() => result);
    return result;
  }

  setOnline(isOnline: boolean): void {
    this.services.networkMonitor.setOnline(isOnline);
  }

  /** Waits until nothing is left to send, or only operations that wait for a refused one. */
  async waitUntilSent(blockedCount = 0): Promise<void> {
    await waitUntil(
      () => this.listOperations('queued').length === blockedCount,
    );
    await advanceTime(100);
  }

  listOperations(status: QueuedOperation['status']): QueuedOperation[] {
    return this.store
      .getState()
      .queue.filter(operation => operation.status === status);
  }

  getHome(): HomeSummary | undefined {
    const state = this.store.getState();
    const {data} = api.endpoints.getHome.select({spaceId: this.spaceId})(state);
    return state.session.credentials && data
      ? buildHomeSummary(data, state.queue, buildPerson(), TODAY)
      : undefined;
  }

  private recordChange(): void {
    const cashCentavos = this.getHome()?.cashCentavos;
    if (
      cashCentavos !== undefined &&
      cashCentavos !== this.cashHistory.at(-1)
    ) {
      this.cashHistory.push(cashCentavos);
    }
  }
}
