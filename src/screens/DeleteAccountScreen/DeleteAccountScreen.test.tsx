import {screen} from '@testing-library/react-native';

import {buildAccount, buildId, buildPerson} from '../../../test/builders';
import {advanceTime} from '../../../test/HeadlessApp';
import {
  buildEntryOperation,
  createServicesWithQueue,
  toQueued,
} from '../../../test/operationBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {getDefaultUser, getPersonalSpace} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';

const route = {name: 'DeleteAccount'} as const;

beforeEach(() => {
  mockEndpoint('getDeletionPlan', () => []);
  mockEndpoint('deleteMe', () => undefined);
});

async function submitDeletion(
  {user}: RenderedApp,
  confirmation: string,
): Promise<void> {
  await user.paste(
    await screen.findByLabelText('Type DELETE to confirm'),
    confirmation,
  );
  await user.press(screen.getByRole('button', {name: 'Delete my account'}));
}

test('nothing is sent until DELETE is typed', async () => {
  await submitDeletion(await renderApp({route}), 'delete');

  expect(
    await screen.findByText('Type the word DELETE in capital letters.'),
  ).toBeOnTheScreen();
  expect(listRequests('deleteMe')).toEqual([]);
});

test('a group with no successor is marked', async () => {
  const spaceId = buildId();
  mockEndpoint('getDeletionPlan', () => [
    {
      spaceId,
      name: 'Family',
      outcome: 'needs_successor',
      candidates: [buildPerson()],
    },
  ]);
  mockEndpoint('deleteMe', () =>
    refuse(422, {code: 'successor_required', spaceId}),
  );

  await submitDeletion(await renderApp({route}), 'DELETE');

  await screen.findByText('Choose who will manage each group after you.');
  expect(
    screen.getByText('Choose who manages Family after you.'),
  ).toBeOnTheScreen();
});

test('deletion warns of unsent entries, then leaves nothing of the user on the device', async () => {
  mockEndpoint('createEntry', () => dropConnection());
  const operation = buildEntryOperation(getPersonalSpace().id, buildAccount());
  const services = await createServicesWithQueue([toQueued(operation)]);
  const app = await renderApp({route, services});
  await screen.findByText(/^1 entry on this phone hasn’t been sent/);

  await submitDeletion(app, 'DELETE');

  await screen.findByText('Your account was deleted.');
  await advanceTime(2_000);
  expect(await services.tokenStore.getToken()).toBeNull();
  expect(JSON.stringify([...services.storage.items])).not.toContain(
    getDefaultUser().profile.id,
  );
});
