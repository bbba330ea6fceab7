import {screen} from '@testing-library/react-native';

import {buildAccount, buildEntry} from '../../test/builders';
import {
  buildEntryOperation,
  createServicesWithQueue,
  toQueued,
} from '../../test/operationBuilders';
import {
  advanceTime,
  openRoute,
  renderApp,
  type RenderedApp,
} from '../../test/renderApp';
import {addSpace, getDefaultUser} from '../../test/server/database';
import {dropConnection} from '../../test/server/endpoint';
import {mockEndpoint} from '../../test/server/server';

/** Opens a form in a group, with one entry unsent, and then removes the user from that group. */
async function removeUserWhileEditing(): Promise<RenderedApp> {
  const account = buildAccount();
  const space = addSpace({
    accounts: [account, buildAccount({name: 'Payroll fund'})],
    entries: [buildEntry({note: 'Catering'})],
  });
  mockEndpoint('createEntry', () => dropConnection());
  const services = await createServicesWithQueue([
    toQueued(buildEntryOperation(space.id, account, {note: 'Ice'})),
  ]);
  const app = await renderApp({space, services});
  await screen.findByText('Catering');
  await openRoute({name: 'GroupSettings'});
  await app.user.paste(await screen.findByLabelText('Group name'), 'Unsaved');
  await advanceTime(2_000);
  expect(readStorage(app)).toContain('Catering');

  getDefaultUser().spaces.pop();
  await app.setOnline(false);
  await app.setOnline(true);
  await screen.findByText('Tess’s Eatery is no longer one of your groups.');
  return app;
}

function readStorage({services}: RenderedApp): string {
  return JSON.stringify([...services.storage.items]);
}

test('a removal closes an open form and returns to Personal', async () => {
  await removeUserWhileEditing();

  expect(await screen.findByRole('radio', {name: 'Personal'})).toBeChecked();
  expect(screen.queryByLabelText('Group name')).toBeNull();
});

test('a removed member’s device drops the group’s data and keeps their unsent entry', async () => {
  const app = await removeUserWhileEditing();

  await advanceTime(2_000);

  expect(readStorage(app)).not.toMatch(/Catering|Payroll fund/);
  expect(readStorage(app)).toContain('Ice');
});
