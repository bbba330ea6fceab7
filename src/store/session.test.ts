import {buildAccount, buildEntry} from '../../test/builders';
import {createGate} from '../../test/createGate';
import {advanceTime, HeadlessApp, waitUntil} from '../../test/HeadlessApp';
import {buildEntryOperation} from '../../test/operationBuilders';
import {
  addSpace,
  addUser,
  getDefaultUser,
  type SpaceRecords,
  type UserRecords,
} from '../../test/server/database';
import {dropConnection, refuse} from '../../test/server/endpoint';
import {getHome} from '../../test/server/handlers/ledger';
import {listRequests, mockEndpoint} from '../../test/server/server';
import {listTagsOfWrite} from '../api/cacheTags';
import {api} from '../api/generated';
import {preferencesChanged} from './preferencesSlice';
import {selectCurrentSpace, selectSessionStatus} from './selectors';
import {signIn, signOut} from './session';

let tess: UserRecords;
let space: SpaceRecords;
let app: HeadlessApp;

beforeEach(async () => {
  tess = getDefaultUser();
  space = addSpace({
    accounts: [buildAccount()],
    entries: [buildEntry({note: 'Secret recipe'})],
  });
  app = await HeadlessApp.launch(space);
});

afterEach(() => app.stop());

async function queueSale(): Promise<void> {
  app.setOnline(false);
  await app.submit(
    buildEntryOperation(space.id, space.accounts[0], {note: 'Unsent'}),
  );
}

async function signInAs({profile, token}: UserRecords): Promise<void> {
  await app.store.dispatch(signIn({token, user: profile}));
  await advanceTime(1_000);
}

async function expireToken(): Promise<void> {
  tess.token = 'renewed-token';
  app.setOnline(true);
  await waitUntil(
    () => selectSessionStatus(app.store.getState()) === 'signedOut',
  );
  await advanceTime(1_000);
}

function getDeviceText(): string {
  return JSON.stringify([app.store.getState(), ...app.services.storage.items]);
}

describe('after a 401 with an unsent entry', () => {
  beforeEach(async () => {
    await queueSale();
    await expireToken();
  });

  test('the device keeps the entry, and neither the token nor the cache', () => {
    expect(app.services.tokenStore.token).toBeNull();
    expect(getDeviceText()).toContain('Unsent');
    expect(getDeviceText()).not.toContain('Secret recipe');
  });

  test('another user neither sees nor sends it', async () => {
    const requestCount = listRequests('createEntry').length;

    await signInAs(addUser({email: 'ana@example.com'}));

    expect(app.store.getState().queue).toEqual([]);
    expect(listRequests('createEntry')).toHaveLength(requestCount);
  });

  test('it syncs when its author returns after another user', async () => {
    await signInAs(addUser({email: 'ana@example.com'}));
    await app.store.dispatch(signOut());

    await signInAs(tess);

    expect(space.entries.map(({note}) => note)).toEqual([
      'Secret recipe',
      'Unsent',
    ]);
  });
});

describe('a late answer to an earlier user', () => {
  async function switchUserBefore(answer: typeof getHome): Promise<void> {
    const gate = createGate();
    mockEndpoint('getHome', async (args, token) => {
      await gate.opened;
      return answer(args, token);
    });
    app.refetchHome();
    await app.store.dispatch(signOut());
    await signInAs(addUser({email: 'ana@example.com'}));
    gate.open();
    await advanceTime(1_000);
  }

  test('is not cached', async () => {
    await switchUserBefore(getHome);

    expect(getDeviceText()).not.toContain('Secret recipe');
  });

  test('does not end the new session when it is a 401', async () => {
    await switchUserBefore(() => refuse(401, {code: 'unauthorized'}));

    expect(app.store.getState().session.credentials).not.toBeNull();
  });
});

describe('signing out', () => {
  test('works with no connection', async () => {
    mockEndpoint('signOut', dropConnection);

    await app.store.dispatch(signOut());
    await app.restart();

    expect(selectSessionStatus(app.store.getState())).toBe('signedOut');
  });

  test('of a deleted account also deletes its unsent entries', async () => {
    await queueSale();

    await app.store.dispatch(signOut({deletesQueue: true}));

    expect(getDeviceText()).not.toContain('Unsent');
  });

  test('keeps the preferences', async () => {
    app.store.dispatch(preferencesChanged({theme: 'dark', language: 'fil'}));

    await app.store.dispatch(signOut());
    await app.restart();

    expect(app.store.getState().preferences).toEqual({
      theme: 'dark',
      language: 'fil',
    });
  });
});

describe('storage', () => {
  test('a token left in the keychain by an earlier installation is not a session', async () => {
    app.services.storage.items.clear();

    await app.restart();

    expect(selectSessionStatus(app.store.getState())).toBe('signedOut');
  });

  test.each([
    ['truncated', '{"version":1,"value":[{"endpointNa'],
    [
      'of another shape',
      '{"version":1,"value":[{"endpointName":"getHome","value":7}]}',
    ],
    ['of another version', '{"version":0,"value":[]}'],
  ])(
    'a cache that is %s is refetched, and the queue survives',
    async (_description, text) => {
      await queueSale();
      app.services.storage.items.set(`cache:${tess.profile.id}`, text);

      await app.restart();
      await waitUntil(() => app.getHome());

      expect(app.getHome()?.latestEntries).toMatchObject([
        {note: 'Unsent', isPending: true},
        {note: 'Secret recipe'},
      ]);
    },
  );

  test('an unreadable queue is copied before it is overwritten', async () => {
    const key = `queue:${tess.profile.id}`;
    app.services.storage.items.set(key, '{"version":1,"val');

    await app.restart();

    expect(app.services.storage.items.get(`${key}:unreadable`)).toBe(
      '{"version":1,"val',
    );
  });

  test('the stored cache is bounded and keeps Home', async () => {
    const value = Array.from({length: 400}, () => ({
      name: 'x'.repeat(100),
      offsetMinutes: 0,
    }));
    mockEndpoint('listTimeZones', () => value);
    for (let page = 0; page < 20; page++) {
      await app.store.dispatch(
        api.endpoints.listTimeZones.initiate(page as never),
      );
    }
    await advanceTime(1_000);

    const text = app.services.storage.items.get(`cache:${tess.profile.id}`);
    expect(text?.length).toBeLessThan(601_000);
    expect(text).toContain('Secret recipe');
  });

  test('an unused result stays available offline after a write in its space', async () => {
    const args = {spaceId: space.id};
    await app.store.dispatch(
      api.endpoints.listCategories.initiate(args, {subscribe: false}),
    );

    app.store.dispatch(api.util.invalidateTags(listTagsOfWrite(space.id)));
    await advanceTime(120_000);

    expect(
      api.endpoints.listCategories.select(args)(app.store.getState()).data,
    ).toEqual([]);
  });
});

describe('after removal from a group', () => {
  beforeEach(async () => {
    await queueSale();
    tess.spaces.pop();
  });

  test('a 404 drops the group’s data and selects Personal', async () => {
    await app.refetchHome();
    await advanceTime(1_000);

    expect(getDeviceText()).not.toContain('Secret recipe');
    expect(selectCurrentSpace(app.store.getState())?.kind).toBe('personal');
  });

  test('the user’s unsent entry moves to Needs attention', async () => {
    app.setOnline(true);
    await app.waitUntilSent();

    expect(app.listOperations('refused')).toMatchObject([
      {spaceName: 'Tess’s Eatery', preview: {entry: {note: 'Unsent'}}},
    ]);
  });
});
