import {buildAccount, buildId} from '../../../test/builders';
import {createGate} from '../../../test/createGate';
import {advanceTime, HeadlessApp, waitUntil} from '../../../test/HeadlessApp';
import {buildEntryOperation} from '../../../test/operationBuilders';
import {addSpace, type SpaceRecords} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import {signOut} from '../session';

let space: SpaceRecords;
let app: HeadlessApp;

beforeEach(async () => {
  space = addSpace({accounts: [buildAccount()]});
  app = await HeadlessApp.launch(space);
  mockEndpoint('addReceipt', () => undefined);
});

afterEach(() => app.stop());

async function saveEntryWithPhoto(): Promise<string> {
  const entry = buildEntryOperation(space.id, space.accounts[0]);
  await app.submit(entry);
  const id = buildId();
  await app.services.photoStore.savePhoto(id, {
    uri: 'file:///tmp/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
  await app.sender.queueUpload({
    id,
    spaceId: space.id,
    request: {
      endpoint: 'addReceipt',
      args: {spaceId: space.id, entryId: entry.id, receiptId: id},
    },
    preview: {receipt: {entryId: entry.id, entryNote: 'Walk-in'}},
  });
  return entry.id;
}

function saveEntry(): ReturnType<HeadlessApp['submit']> {
  return app.submit(buildEntryOperation(space.id, space.accounts[0]));
}

test('an upload in flight does not delay the next entry', async () => {
  const gate = createGate();
  mockEndpoint('addReceipt', () => gate.opened);
  await saveEntryWithPhoto();
  await waitUntil(() => listRequests('addReceipt').length === 1);

  expect(await saveEntry()).toMatchObject({status: 'saved'});

  gate.open();
  await app.waitUntilSent();
});

test('a failing upload does not delay the next entry, and is retried', async () => {
  mockEndpoint('addReceipt', dropConnection);
  await saveEntryWithPhoto();

  expect(await saveEntry()).toMatchObject({status: 'saved'});

  mockEndpoint('addReceipt', () => undefined);
  await app.waitUntilSent();
  expect(app.listOperations('refused')).toEqual([]);
});

test('an upload survives a restart, and its file is deleted after it is sent', async () => {
  app.setOnline(false);
  const entryId = await saveEntryWithPhoto();
  await app.restart();

  app.setOnline(true);
  await app.waitUntilSent();
  await advanceTime(31_000);
  app.refetchHome();

  await waitUntil(() => app.services.photoStore.photos.size === 0);
  expect(listRequests('addReceipt')).toMatchObject([{entryId}]);
});

test('an upload waits while its entry is refused', async () => {
  mockEndpoint('createEntry', () => refuse(403, {code: 'forbidden'}));
  app.setOnline(false);
  await saveEntryWithPhoto();

  app.setOnline(true);
  await app.waitUntilSent(1);

  expect(listRequests('addReceipt')).toEqual([]);
});

test('an upload whose file is gone is refused', async () => {
  app.setOnline(false);
  await saveEntryWithPhoto();
  app.services.photoStore.photos.clear();

  app.setOnline(true);
  await app.waitUntilSent();

  expect(app.listOperations('refused')).toMatchObject([
    {error: {code: 'photo_missing'}},
  ]);
});

test('Undo removes the entry’s upload and its file', async () => {
  app.setOnline(false);

  app.sender.undo(await saveEntryWithPhoto());

  await waitUntil(() => app.services.photoStore.photos.size === 0);
  expect(app.store.getState().queue).toEqual([]);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a sign-out with deletesQueue %s leaves %d files',
  async (deletesQueue, expectedCount) => {
    app.setOnline(false);
    await saveEntryWithPhoto();

    await app.store.dispatch(signOut({deletesQueue}));

    expect(app.services.photoStore.photos.size).toBe(expectedCount);
  },
);
