import {screen, waitFor} from '@testing-library/react-native';

import {buildAccount, NOW} from '../../../test/builders';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildEntryOperation} from '../../../test/operationBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {getDefaultUser, getPersonalSpace} from '../../../test/server/database';
import {dropConnection} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import {JsonStorage} from '../../store/JsonStorage';
import type {QueuedOperation} from '../../store/queue/types';
import {getQueueItem} from '../../store/storageItems';

beforeEach(() => {
  mockEndpoint('listTimeZones', () => [
    {name: 'Asia/Manila', offsetMinutes: 480},
    {name: 'Europe/Rome', offsetMinutes: 60},
  ]);
});

async function pressProfileButton(name: string): Promise<RenderedApp> {
  const app = await renderApp({route: {name: 'Profile'}});
  await app.user.press(await screen.findByRole('button', {name}));
  return app;
}

test('an edited nickname is saved and shown', async () => {
  const {user} = await pressProfileButton('Nickname, Tess');

  await user.paste(await screen.findByLabelText('Nickname'), 'Ate Tess');
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByRole('button', {name: 'Nickname, Ate Tess'}),
  ).toBeOnTheScreen();
});

test('a time zone is found by its city', async () => {
  const {user} = await pressProfileButton('Time zone, Manila');

  await user.paste(await screen.findByLabelText('Search'), 'rome');
  await user.press(await screen.findByRole('radio', {name: /Rome/}));

  expect(
    await screen.findByRole('button', {name: 'Time zone, Rome'}),
  ).toBeOnTheScreen();
  expect(getDefaultUser().profile.timeZone).toBe('Europe/Rome');
});

test('a time zone that cannot be saved is reported', async () => {
  mockEndpoint('updateMe', dropConnection);
  const {user} = await pressProfileButton('Time zone, Manila');

  await user.press(await screen.findByRole('radio', {name: /Manila/}));

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('a new language applies to the app and is sent to the server', async () => {
  const {user} = await pressProfileButton('Language, English');

  await user.press(await screen.findByRole('radio', {name: /Filipino/}));

  expect(await screen.findByText('Sa phone na ito')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listRequests('updateMe')).toEqual([
      {profileUpdate: {language: 'fil'}},
    ]),
  );
});

test('a language that is chosen offline is sent after reconnecting', async () => {
  const {user, setOnline} = await pressProfileButton('Language, English');
  await setOnline(false);
  await user.press(await screen.findByRole('radio', {name: /Filipino/}));
  await screen.findByText('Sa phone na ito');
  expect(listRequests('updateMe')).toEqual([]);

  await setOnline(true);

  await waitFor(() =>
    expect(listRequests('updateMe')).toEqual([
      {profileUpdate: {language: 'fil'}},
    ]),
  );
});

test('a denied camera permission offers the system settings', async () => {
  const {user, services} = await pressProfileButton('Add a photo');
  services.photoPicker.result = {status: 'permission_denied'};

  await user.press(await screen.findByRole('button', {name: /Take a photo/}));
  await user.press(await screen.findByRole('button', {name: 'Settings'}));

  expect(services.device.settingsOpenCount).toBe(1);
});

function buildUnsentSale(): QueuedOperation {
  return {
    ...buildEntryOperation(getPersonalSpace().id, buildAccount()),
    status: 'queued',
    spaceName: 'Personal',
    dependsOn: [],
    savedAtMs: NOW.getTime(),
    submittedAtMs: NOW.getTime(),
    isAttempted: false,
    isUndone: false,
  };
}

test('signing out with unsent entries warns with their count', async () => {
  mockEndpoint('createEntry', dropConnection);
  const services = createFakeServices();
  await new JsonStorage(services.storage).write(
    getQueueItem(getDefaultUser().profile.id),
    [buildUnsentSale(), buildUnsentSale()],
  );
  const {user} = await renderApp({services, route: {name: 'Profile'}});

  await user.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(
    await screen.findByText(/^2 entries have not been sent yet/),
  ).toBeOnTheScreen();
});
