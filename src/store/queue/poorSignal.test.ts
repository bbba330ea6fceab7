import {http, HttpResponse} from 'msw';

import {buildAccount, buildId} from '../../../test/builders';
import {createGate} from '../../../test/createGate';
import {advanceTime, HeadlessApp} from '../../../test/HeadlessApp';
import {buildEntryOperation} from '../../../test/operationBuilders';
import {addSpace, type SpaceRecords} from '../../../test/server/database';
import {dropConnection} from '../../../test/server/endpoint';
import {createEntry} from '../../../test/server/handlers/ledger';
import {mockEndpoint, server} from '../../../test/server/server';
import {api} from '../../api/generated';
import {operationSaved} from './queueSlice';
import type {Operation} from './types';

const HOUR_MS = 3_600_000;

let space: SpaceRecords;
let app: HeadlessApp;

beforeEach(async () => {
  space = addSpace({accounts: [buildAccount({balanceCentavos: 100_000})]});
  app = await HeadlessApp.launch(space);
});

afterEach(() => app.stop());

function buildSale(note?: string): Operation {
  return buildEntryOperation(space.id, space.accounts[0], {note});
}

test('a Save behind a failed request does not wait for the server', async () => {
  mockEndpoint('createEntry', dropConnection);
  await app.submit(buildSale());
  mockEndpoint('createEntry', async (args, token) => {
    await createGate().opened;
    return createEntry(args, token);
  });
  const onResult = jest.fn();

  app.sender.submit(buildSale()).then(onResult);
  await advanceTime(100);

  expect(onResult).toHaveBeenCalledWith({status: 'pending'});
});

test('an HTML page with status 200 does not acknowledge an entry', async () => {
  server.use(
    http.post('*/entries', () => HttpResponse.html('<h1>No load</h1>'), {
      once: true,
    }),
  );

  await app.submit(buildSale('Turon'));
  await app.waitUntilSent();

  expect(space.entries.map(({note}) => note)).toEqual(['Turon']);
});

test('a cached list that no screen uses keeps a synced sale in the queue for only an hour', async () => {
  app.store.dispatch(
    api.endpoints.listBills.initiate(
      {spaceId: space.id, type: 'receivable'},
      {subscribe: false},
    ),
  );
  await advanceTime(1_000);
  await app.submit(buildSale());
  await advanceTime(HOUR_MS + 1_000);

  app.refetchHome();
  await advanceTime(1_000);

  expect(app.store.getState().queue).toEqual([]);
  expect(app.cashHistory).toEqual([100_000, 120_000]);
});

test('a Save is refused before the stored queue reaches 2 MB', async () => {
  app.setOnline(false);
  await app.submit(buildSale('🍌'.repeat(200)));
  const [queued] = app.listOperations('queued');
  app.stop();
  for (let count = 1; count < 800; count++) {
    app.store.dispatch(operationSaved({...queued, id: buildId()}));
  }

  expect(await app.submit(buildSale())).toMatchObject({
    error: {code: 'queue_full'},
  });
});
