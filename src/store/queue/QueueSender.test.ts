import {buildAccount, buildId} from '../../../test/builders';
import {createGate} from '../../../test/createGate';
import {advanceTime, HeadlessApp, waitUntil} from '../../../test/HeadlessApp';
import {
  buildAccountOperation,
  buildEntryOperation,
} from '../../../test/operationBuilders';
import {addSpace, type SpaceRecords} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {createEntry, getHome} from '../../../test/server/handlers/ledger';
import {listRequests, mockEndpoint, server} from '../../../test/server/server';
import {operationSaved} from './queueSlice';
import type {Operation} from './types';

let space: SpaceRecords;
let app: HeadlessApp;

beforeEach(async () => {
  space = addSpace({accounts: [buildAccount({balanceCentavos: 100_000})]});
  app = await HeadlessApp.launch(space);
});

afterEach(() => app.stop());

function buildOperation(
  options?: Parameters<typeof buildEntryOperation>[2],
): Operation {
  return buildEntryOperation(space.id, space.accounts[0], options);
}

function listServerNotes(): string[] {
  return space.entries.map(({note}) => note);
}

function listOverdraftFlags(): unknown[] {
  return listRequests('createEntry').map(
    args => args.createEntryRequest.allowOverdraft,
  );
}

function loseEntryResponses(): void {
  mockEndpoint('createEntry', (args, token) => {
    createEntry(args, token);
    return dropConnection();
  });
}

function refuseFunds(): never {
  return refuse(422, {
    code: 'insufficient_funds',
    accountId: space.accounts[0].id,
    accountName: 'Cash',
    balanceCentavos: 0,
    requiredCentavos: 20_000,
  });
}

async function submitOffline(...operations: Operation[]): Promise<void> {
  app.setOnline(false);
  for (const operation of operations) {
    await app.submit(operation);
  }
}

describe('saving', () => {
  test('the entry is in storage before its request arrives', async () => {
    let storedText = '';
    mockEndpoint('createEntry', (args, token) => {
      storedText = [...app.services.storage.items.values()].join();
      return createEntry(args, token);
    });

    const result = await app.submit(buildOperation({note: 'Halo-halo'}));

    expect(result?.status).toBe('saved');
    expect(storedText).toContain('Halo-halo');
  });

  test('a double tap sends one request', async () => {
    const operation = buildOperation();

    app.sender.submit(operation);
    await app.submit(operation);
    await app.submit(operation);

    expect(listRequests('createEntry')).toHaveLength(1);
  });

  test('a storage failure refuses the entry and sends nothing', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    const result = await app.submit(buildOperation());

    expect(result).toMatchObject({error: {code: 'device_storage_failed'}});
    expect(listRequests('createEntry')).toEqual([]);
    expect(app.getHome()?.cashCentavos).toBe(100_000);
  });

  test('the 1,001st unsent entry is refused', async () => {
    await submitOffline(buildOperation());
    const [queued] = app.listOperations('queued');
    app.stop();
    for (let count = 1; count < 1_000; count++) {
      app.store.dispatch(operationSaved({...queued, id: buildId()}));
    }

    expect(await app.submit(buildOperation())).toMatchObject({
      error: {code: 'queue_full'},
    });
  });

  test('a refusal goes to the open editor and leaves the queue empty', async () => {
    mockEndpoint('createEntry', refuseFunds);

    const result = await app.submit(buildOperation({type: 'expense'}));

    expect(result).toMatchObject({error: {code: 'insufficient_funds'}});
    expect(app.store.getState().queue).toEqual([]);
  });

  test('an overdraft is allowed only after the editor has closed', async () => {
    const gate = createGate();
    mockEndpoint('createEntry', async (args, token) => {
      await gate.opened;
      return args.createEntryRequest.allowOverdraft
        ? createEntry(args, token)
        : refuseFunds();
    });

    const result = await app.submit(buildOperation({type: 'expense'}));
    gate.open();
    await app.waitUntilSent();

    expect(result).toEqual({status: 'pending'});
    expect(listOverdraftFlags()).toEqual([false, true]);
    expect(space.entries).toHaveLength(1);
  });

  test('an offline expense is sent as already spent, with its age', async () => {
    await submitOffline(buildOperation({type: 'expense'}));
    await advanceTime(3_600_000);

    app.setOnline(true);
    await app.waitUntilSent();

    const [{createEntryRequest}] = listRequests('createEntry');
    expect(createEntryRequest.allowOverdraft).toBe(true);
    expect(Math.floor((createEntryRequest.queuedForMs ?? 0) / 60_000)).toBe(60);
  });
});

test('a backlog refetches Home once, after its last entry', async () => {
  mockEndpoint('createEntry', dropConnection);
  for (let count = 0; count < 5; count++) {
    await app.submit(buildOperation());
  }
  const earlierCount = listRequests('getHome').length;
  server.resetHandlers();

  await app.waitUntilSent();

  expect(listRequests('getHome')).toHaveLength(earlierCount + 1);
});

describe('retrying', () => {
  test('the delay doubles after each failure', async () => {
    const attemptTimesMs: number[] = [];
    mockEndpoint('createEntry', () => {
      attemptTimesMs.push(Date.now());
      return refuse(503, {code: 'service_unavailable'});
    });

    await app.submit(buildOperation());
    await waitUntil(() => attemptTimesMs.length === 4);

    const delays = attemptTimesMs
      .slice(1)
      .map((timeMs, index) =>
        Math.floor((timeMs - attemptTimesMs[index]) / 1_000),
      );
    expect(delays).toEqual([1, 2, 4]);
  });

  test('a request that keeps causing a 500 stops blocking later entries', async () => {
    mockEndpoint('createEntry', (args, token) =>
      args.createEntryRequest.note === 'First'
        ? refuse(500, {code: 'internal'})
        : createEntry(args, token),
    );
    await submitOffline(
      buildOperation({note: 'First'}),
      buildOperation({note: 'Second'}),
    );

    app.setOnline(true);
    await advanceTime(60_000);
    await app.waitUntilSent();

    expect(listServerNotes()).toEqual(['Second']);
    expect(app.listOperations('refused')).toHaveLength(1);
  });
});

describe('counting once', () => {
  test('a ₱200 sale whose response is lost, when Home refetches', async () => {
    loseEntryResponses();

    await app.submit(buildOperation());
    await app.refetchHome();

    expect(app.getHome()).toMatchObject({
      salesCentavos: 20_000,
      latestEntries: [{note: 'Walk-in'}],
    });
    expect(app.cashHistory).toEqual([100_000, 120_000]);
  });

  test('three identical ₱20 sales through a restart and a reconnection', async () => {
    await submitOffline(
      ...[1, 2, 3].map(() => buildOperation({amountCentavos: 2_000})),
    );

    await app.restart();
    app.setOnline(true);
    await app.waitUntilSent();

    expect(space.entries).toHaveLength(3);
    expect(app.cashHistory).toEqual([100_000, 102_000, 104_000, 106_000]);
  });

  test('an acknowledged sale while Home cannot refetch, also after a restart', async () => {
    mockEndpoint('getHome', dropConnection);

    await app.submit(buildOperation());
    await advanceTime(60_000);
    await app.refetchHome();
    await advanceTime(1_000);
    await app.restart();

    expect(app.getHome()?.cashCentavos).toBe(120_000);
    expect(app.cashHistory).toEqual([100_000, 120_000]);
  });

  test('a sale that overtakes a slow Home request', async () => {
    const gate = createGate();
    mockEndpoint('getHome', async (args, token) => {
      await gate.opened;
      return getHome(args, token);
    });
    const refetch = app.refetchHome();

    await app.submit(buildOperation());
    gate.open();
    await refetch;

    expect(app.cashHistory).toEqual([100_000, 120_000]);
  });

  test('more queued sales than one request can name', async () => {
    await submitOffline(
      ...Array.from({length: 110}, () => buildOperation({amountCentavos: 100})),
    );

    app.setOnline(true);
    app.refetchHome();
    await app.waitUntilSent();

    expect(app.cashHistory).toHaveLength(111);
    expect(app.getHome()?.cashCentavos).toBe(111_000);
  });

  test('a synced sale leaves the queue once the stored Home includes it', async () => {
    await app.submit(buildOperation());
    await advanceTime(31_000);

    await app.refetchHome();
    await waitUntil(() => app.store.getState().queue.length === 0);
    await app.restart();

    expect(app.cashHistory).toEqual([100_000, 120_000]);
  });
});

describe('Undo', () => {
  test('an entry that was never attempted is removed with no request', async () => {
    const operation = buildOperation();
    await submitOffline(operation);

    app.sender.undo(operation.id);
    app.setOnline(true);
    await app.waitUntilSent();

    expect([
      ...listRequests('createEntry'),
      ...listRequests('undoEntry'),
    ]).toEqual([]);
    expect(app.cashHistory).toEqual([100_000, 120_000, 100_000]);
  });

  test('a saved entry leaves Home at once, and then the server', async () => {
    const operation = buildOperation();
    await app.submit(operation);
    await app.waitUntilSent();

    app.sender.undo(operation.id);

    expect(app.getHome()).toMatchObject({salesCentavos: 0, latestEntries: []});
    await app.waitUntilSent();
    expect(space.entries).toEqual([]);
    expect(app.cashHistory).toEqual([100_000, 120_000, 100_000]);
  });

  test('an entry whose response was lost is deleted and not sent again', async () => {
    loseEntryResponses();
    const operation = buildOperation();
    await app.submit(operation);

    app.sender.undo(operation.id);
    await app.waitUntilSent();
    await advanceTime(60_000);

    expect(space.entries).toEqual([]);
    expect(listRequests('createEntry')).toHaveLength(1);
  });

  test('an Undo does not wait for a response that never arrives', async () => {
    mockEndpoint('createEntry', async (args, token) => {
      const response = createEntry(args, token);
      await createGate().opened;
      return response;
    });
    const operation = buildOperation();
    await app.submit(operation);

    app.sender.undo(operation.id);
    await advanceTime(1_000);

    expect(space.entries).toEqual([]);
    expect(app.cashHistory).toEqual([100_000, 120_000, 100_000]);
  });

  test('an Undo that arrives too late needs attention, and the entry counts again', async () => {
    mockEndpoint('undoEntry', () => refuse(422, {code: 'undo_expired'}));
    const operation = buildOperation();
    await app.submit(operation);

    app.sender.undo(operation.id);
    await app.waitUntilSent();

    expect(app.listOperations('refused')).toMatchObject([
      {isUndone: true, error: {code: 'undo_expired'}},
    ]);
    expect(app.getHome()?.cashCentavos).toBe(120_000);
  });
});

describe('a new account that the server refuses', () => {
  const drawer = buildAccount({name: 'Drawer', balanceCentavos: 5_000});

  beforeEach(async () => {
    mockEndpoint('createAccount', () => refuse(422, {code: 'name_taken'}));
    await submitOffline(
      buildAccountOperation(space.id, drawer),
      buildEntryOperation(space.id, drawer, {note: 'Into the drawer'}),
      buildOperation({note: 'Into Cash'}),
    );
    app.setOnline(true);
    await app.waitUntilSent(1);
  });

  test('blocks only the entry that refers to it', () => {
    expect(listServerNotes()).toEqual(['Into Cash']);
    expect(app.listOperations('refused')).toMatchObject([{id: drawer.id}]);
  });

  test('releases that entry once it is corrected', async () => {
    server.resetHandlers();

    await app.submit(
      buildAccountOperation(space.id, {...drawer, name: 'Till'}),
    );
    await app.waitUntilSent();

    expect(listServerNotes()).toEqual(['Into Cash', 'Into the drawer']);
    expect(app.getHome()?.cashCentavos).toBe(145_000);
  });

  test('stays in Needs attention when its correction is refused too', async () => {
    const result = await app.submit(
      buildAccountOperation(space.id, {...drawer, name: 'Till'}),
    );

    expect(result?.status).toBe('refused');
    expect(app.listOperations('refused')).toMatchObject([
      {preview: {account: {name: 'Till'}}},
    ]);
  });

  test('passes that entry to Needs attention when it is discarded', async () => {
    app.sender.discard(drawer.id);
    await app.waitUntilSent();

    expect(app.listOperations('refused')).toMatchObject([
      {preview: {entry: {note: 'Into the drawer'}}},
    ]);
  });
});
