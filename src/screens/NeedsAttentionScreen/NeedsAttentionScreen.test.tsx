import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount} from '../../../test/builders';
import {
  buildEntryOperation,
  createServicesWithQueue,
  toQueued,
} from '../../../test/operationBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {
  addSpace,
  getDefaultUser,
  type SpaceRecords,
} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {mockEndpoint, server} from '../../../test/server/server';
import {navigationRef} from '../../navigation/rootStack';
import type {QueuedOperation} from '../../store/queue/types';

let space: SpaceRecords;

beforeEach(() => {
  space = addSpace({accounts: [buildAccount()]});
  mockEndpoint('createEntry', () =>
    refuse(422, {
      code: 'account_archived',
      accountId: space.accounts[0].id,
      accountName: 'Cash',
    }),
  );
});

/** Starts in Personal with one queued expense of the group, and opens it once it is refused. */
async function openRefusedExpense(
  overrides: Partial<QueuedOperation> = {},
): Promise<RenderedApp> {
  const operation = buildEntryOperation(space.id, space.accounts[0], {
    type: 'expense',
    note: 'Ice',
  });
  const app = await renderApp({
    services: await createServicesWithQueue([toQueued(operation, overrides)]),
  });
  await app.user.press(await screen.findByText('1 entry needs attention'));
  return app;
}

test('a refused entry shows its space, amount and reason, also after a restart', async () => {
  const {user, restart} = await openRefusedExpense();

  await restart();
  await user.press(await screen.findByText('1 entry needs attention'));

  expect(
    screen.getByText('Tess’s Eatery · Expense · Cash · Mar 15, 2027'),
  ).toBeVisible();
  expect(screen.getByText('₱200.00')).toBeVisible();
  expect(screen.getByText(/^Cash is archived/)).toBeVisible();
});

test('Retry sends the entry again', async () => {
  const {user} = await openRefusedExpense();
  server.resetHandlers();

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('All clear')).toBeVisible();
  await waitFor(() => expect(space.entries).toMatchObject([{note: 'Ice'}]));
});

test('Discard asks first', async () => {
  const {user} = await openRefusedExpense();

  await user.press(screen.getByRole('button', {name: 'Discard'}));
  await screen.findByText(
    '“Ice” is only on this phone. It will be gone for good.',
  );
  await user.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1)!);

  expect(await screen.findByText('All clear')).toBeVisible();
});

test('Edit opens the entry’s editor in the entry’s space', async () => {
  const {services, user} = await openRefusedExpense({
    editRoute: {name: 'QuickActions'},
  });

  await user.press(screen.getByRole('button', {name: 'Edit'}));

  expect(navigationRef.getCurrentRoute()?.name).toBe('QuickActions');
  expect(services.storage.items.get('session')).toContain(space.id);
});

test('a removed member can share the entry but not edit it', async () => {
  getDefaultUser().spaces.pop();
  server.resetHandlers();
  const {services, user} = await openRefusedExpense({
    editRoute: {name: 'QuickActions'},
  });

  await user.press(screen.getByRole('button', {name: 'Share as text'}));

  expect(screen.queryByRole('button', {name: /Edit|Retry/})).toBeNull();
  expect(services.fileSharer.sharedTexts[0].text.split('\n')).toEqual([
    'Kaha entries that didn’t go through',
    '',
    'Ice: ₱200.00',
    'Tess’s Eatery · Expense · Cash · Mar 15, 2027',
    'You’re no longer in this group. Share this with a manager, who can record it if the group doesn’t have it yet.',
  ]);
});

test('a late Undo says that the entry still counts', async () => {
  mockEndpoint('undoEntry', () => refuse(422, {code: 'undo_expired'}));

  await openRefusedExpense({isUndone: true, isAttempted: true});

  expect(
    screen.getByText(/^Undo didn’t go through, so this entry still counts/),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Got it'})).toBeVisible();
});
