import {screen} from '@testing-library/react-native';

import {buildAccount} from '../../../test/builders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace, type SpaceRecords} from '../../../test/server/database';
import {dropConnection} from '../../../test/server/endpoint';
import {mockEndpoint} from '../../../test/server/server';

let space: SpaceRecords;
let app: RenderedApp;

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) {
    await app.user.press(await screen.findByRole('button', {name}));
  }
}

async function openEditor(
  quickActions: SpaceRecords['quickActions'],
): Promise<void> {
  space = addSpace({accounts: [buildAccount()], quickActions});
  app = await renderApp({space, route: {name: 'QuickActions'}});
}

test('adding, removing and reordering changes the buttons on Home', async () => {
  await openEditor(['sale', 'expense']);

  await pressButtons('Remove Sale', 'Add Bill', 'Move Bill up', 'Save');

  expect(await screen.findByRole('button', {name: 'Bill'})).toBeVisible();
  expect(space.quickActions).toEqual(['bill', 'expense']);
});

test('a seventh action is disabled, with the reason', async () => {
  await openEditor(['sale', 'expense', 'transfer', 'bill', 'receivable']);

  await pressButtons('Add Loan');

  expect(await screen.findByText(/^Home is full/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add Pay day'})).toBeDisabled();
});

test('a failed save says why and keeps the choice', async () => {
  mockEndpoint('setQuickActions', dropConnection);
  await openEditor(['sale']);

  await pressButtons('Add Bill', 'Save');

  expect(await screen.findByText(/^This needs a connection/)).toBeVisible();
  expect(screen.getByText('On Home · 2 of 6')).toBeVisible();
});

test('closing with a change asks first', async () => {
  await openEditor(['sale']);

  await pressButtons('Add Bill', 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
