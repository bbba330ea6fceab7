import {act, screen, waitFor} from '@testing-library/react-native';

import {buildAccount, buildEntry, buildPerson} from '../../../test/builders';
import {createGate} from '../../../test/createGate';
import {openRoute, renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Role} from '../../api/generated';

const INVALID_IMAGE =
  'That photo can’t be used. Choose a JPEG, PNG or WebP photo.';

beforeEach(() => {
  mockEndpoint('addReceipt', () => undefined);
  mockEndpoint('removeReceipt', () => undefined);
  mockEndpoint('getReceiptPhoto', () => 'jpeg');
  mockEndpoint('getReceiptThumbnail', () => 'jpeg');
  mockEndpoint('getEntry', dropConnection);
});

/** Opens the detail of another member's entry. */
async function openEntry(
  role: Role,
  receiptCount: number,
): Promise<RenderedApp> {
  const entry = buildEntry({author: buildPerson({id: 'another-member'})});
  const space = addSpace({role, accounts: [buildAccount()], entries: [entry]});
  entry.receipts = Array.from({length: receiptCount}, (_, index) => {
    const id = `receipt-${index + 1}`;
    const url = `/spaces/${space.id}/receipts/${id}`;
    return {id, photoUrl: `${url}/photo`, thumbnailUrl: `${url}/thumbnail`};
  });
  return renderApp({
    space,
    route: {name: 'EntryDetail', params: {entryId: entry.id, summary: entry}},
  });
}

async function pressButton(
  {user}: RenderedApp,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
}

async function attachPhoto(app: RenderedApp): Promise<void> {
  await pressButton(app, /Add a receipt photo/);
  await pressButton(app, 'Take a photo');
}

describe('on an entry', () => {
  test.each<[Role, number]>([
    ['view', 1],
    ['add', 1],
    ['manage', 3],
  ])('the role %s cannot add to %d photos', async (role, receiptCount) => {
    await openEntry(role, receiptCount);

    expect(await screen.findByText('Receipt photos')).toBeOnTheScreen();
    expect(screen.queryByText('Add a receipt photo')).toBeNull();
  });

  test.each([
    [{type: 'application/pdf'}, INVALID_IMAGE],
    [{size: 9_000_000}, 'That photo is over 8 MB. Choose a smaller one.'],
  ])('a file with %j is refused on the phone', async (fields, expected) => {
    const app = await openEntry('manage', 0);
    const photo = {uri: 'file:///a', name: 'a', type: 'image/jpeg', ...fields};
    app.services.photoPicker.result = {status: 'picked', photo};

    await attachPhoto(app);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(listRequests('addReceipt')).toEqual([]);
  });

  test('a refused upload shows its reason and reaches Needs attention', async () => {
    mockEndpoint('addReceipt', () => refuse(422, {code: 'invalid_image'}));
    const app = await openEntry('manage', 0);

    await attachPhoto(app);
    await screen.findByRole('button', {name: 'Receipt photo 1, not uploaded'});
    await openRoute({name: 'NeedsAttention'});

    expect(await screen.findByText('Receipt photo')).toBeOnTheScreen();
    expect(screen.getByText(INVALID_IMAGE)).toBeOnTheScreen();
  });

  test('a live event refetches while an upload is in flight', async () => {
    const gate = createGate();
    mockEndpoint('addReceipt', () => gate.opened);
    const app = await openEntry('manage', 0);
    await attachPhoto(app);
    await waitFor(() => expect(listRequests('addReceipt')).toHaveLength(1));
    const requestCount = listRequests('getEntry').length;

    await act(async () =>
      app.services.pushGateway.triggerMessage({type: 'stale'}),
    );

    await waitFor(() =>
      expect(listRequests('getEntry')).toHaveLength(requestCount + 1),
    );
    gate.open();
  });

  test('a full device storage is reported', async () => {
    const app = await openEntry('manage', 0);
    app.services.photoStore.isFull = true;

    await attachPhoto(app);

    expect(
      await screen.findByText(/Your entry is saved, but not the photo/),
    ).toBeOnTheScreen();
  });
});

describe('in the viewer', () => {
  test('the shown photo is removed after a confirmation', async () => {
    const app = await openEntry('manage', 3);
    await pressButton(app, 'Receipt photo 3');

    await pressButton(app, 'Remove photo');
    await pressButton(app, 'Remove');

    expect(await screen.findByText('Receipt 2 of 2')).toBeOnTheScreen();
    expect(listRequests('removeReceipt')).toMatchObject([
      {receiptId: 'receipt-3'},
    ]);
  });

  test('a pending photo is removed offline, with its file', async () => {
    const app = await openEntry('manage', 0);
    await screen.findByText('Add a receipt photo');
    await app.setOnline(false);
    await attachPhoto(app);
    await pressButton(app, 'Receipt photo 1, waiting to upload');

    await pressButton(app, 'Remove photo');
    await pressButton(app, 'Remove');

    expect(await screen.findByText('Optional, up to 3')).toBeOnTheScreen();
    expect(app.services.photoStore.photos.size).toBe(0);
  });

  test('a viewer retries a failed download and has no remove button', async () => {
    mockEndpoint('getReceiptPhoto', dropConnection);
    const app = await openEntry('view', 1);
    await pressButton(app, 'Receipt photo 1');
    await screen.findByRole('button', {name: 'Retry'});
    mockEndpoint('getReceiptPhoto', () => 'jpeg');

    await pressButton(app, 'Retry');

    expect(await screen.findByRole('img', {name: 'Receipt'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Remove photo'})).toBeNull();
  });
});

test('the editor uploads the photos that are left at Save', async () => {
  const space = addSpace({accounts: [buildAccount()]});
  const app = await renderApp({
    space,
    route: {
      name: 'EntryEditor',
      params: {type: 'sale', prefill: {amount: '20', note: 'Turon'}},
    },
  });
  await attachPhoto(app);
  await attachPhoto(app);
  await screen.findByText('2 of 3 photos');
  await pressButton(app, 'Remove photo 1');

  await pressButton(app, 'Save sale');

  await waitFor(() =>
    expect(listRequests('addReceipt')).toMatchObject([
      {entryId: space.entries[0].id},
    ]),
  );
  expect(app.services.photoStore.photos.size).toBe(1);
});
