import {act, screen} from '@testing-library/react-native';

import {buildId} from '../../../test/builders';
import {INVITE_LINK} from '../../../test/groupBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {CameraPermission} from '../../services/QrScanner';

const preview = {
  groupName: 'Barkada',
  inviterName: 'Marco',
  needsApproval: false,
  spaceId: null,
};

beforeEach(() => {
  mockEndpoint('previewInvite', () => preview);
});

async function pasteLink(text: string): Promise<RenderedApp> {
  const app = await renderApp({route: {name: 'Join'}});
  await app.user.paste(await screen.findByLabelText('Invite link'), text);
  await app.user.press(screen.getByRole('button', {name: 'Open invite'}));
  return app;
}

async function startCamera(
  promptResult: CameraPermission,
): Promise<RenderedApp> {
  const app = await renderApp({route: {name: 'Join'}});
  app.services.qrScanner.promptResult = promptResult;
  await app.user.press(
    await screen.findByRole('button', {name: 'Use the camera'}),
  );
  return app;
}

test('a scanned invite asks for confirmation before joining', async () => {
  const {services} = await startCamera('granted');

  await act(async () => services.qrScanner.emitScan(INVITE_LINK));

  expect(
    await screen.findByText('Marco invited you to join'),
  ).toBeOnTheScreen();
  expect(listRequests('acceptInvite')).toEqual([]);
});

test('another kind of QR code is not opened', async () => {
  const {services} = await startCamera('granted');

  await act(async () =>
    services.qrScanner.emitScan('https://example.com/menu'),
  );

  expect(
    screen.getByText('That QR code isn’t a Kaha invite.'),
  ).toBeOnTheScreen();
});

test('a denied camera permission leads to the settings', async () => {
  const {services, user} = await startCamera('denied');

  await user.press(await screen.findByRole('button', {name: 'Open settings'}));

  expect(services.device.settingsOpenCount).toBe(1);
});

test('pasted text with no invite gets a message at the field', async () => {
  await pasteLink('https://kaha.test/join/');

  expect(
    await screen.findByText(/^That isn’t a Kaha invite link/),
  ).toBeOnTheScreen();
});

test('accepting switches to the group', async () => {
  mockEndpoint('acceptInvite', () => ({
    outcome: 'joined',
    spaceId: addSpace({name: 'Barkada', role: 'view'}).id,
  }));
  const {user} = await pasteLink(INVITE_LINK);

  await user.press(await screen.findByRole('button', {name: 'Join group'}));

  expect(
    await screen.findByRole('radio', {name: 'Barkada', checked: true}),
  ).toBeOnTheScreen();
});

test('an invite that is revoked after its preview is no longer valid', async () => {
  mockEndpoint('acceptInvite', () => refuse(422, {code: 'invite_invalid'}));
  const {user} = await pasteLink(INVITE_LINK);

  await user.press(await screen.findByRole('button', {name: 'Join group'}));

  expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
});

test('without a connection, an invite says that it needs one', async () => {
  mockEndpoint('previewInvite', () => dropConnection());

  await pasteLink(INVITE_LINK);

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('a waiting requester learns of a denial', async () => {
  mockEndpoint('previewInvite', () => ({...preview, needsApproval: true}));
  mockEndpoint('acceptInvite', () => ({
    outcome: 'requested',
    joinRequestId: buildId(),
  }));
  mockEndpoint('getOwnJoinRequest', () => ({status: 'pending', spaceId: null}));
  const {user, services} = await pasteLink(INVITE_LINK);
  await user.press(await screen.findByRole('button', {name: 'Ask to join'}));
  await screen.findByText('Waiting for approval');

  mockEndpoint('getOwnJoinRequest', () => ({status: 'denied', spaceId: null}));
  await act(async () => services.pushGateway.triggerMessage({type: 'stale'}));

  expect(await screen.findByText('Request not approved')).toBeOnTheScreen();
});

test('an invitation on Home is accepted by its id', async () => {
  const invitation = {
    id: buildId(),
    groupName: 'Barkada',
    inviterName: 'Marco',
  };
  mockEndpoint('listInvitations', () => ({
    invitations: [invitation],
    joinRequests: [],
  }));
  mockEndpoint('acceptInvitation', () => ({
    outcome: 'joined',
    spaceId: addSpace({name: 'Barkada'}).id,
  }));
  const {user} = await renderApp();

  await user.press(await screen.findByText('Marco invited you to Barkada'));
  await user.press(await screen.findByRole('button', {name: 'Join group'}));

  await screen.findByRole('radio', {name: 'Barkada', checked: true});
  expect(listRequests('acceptInvitation')).toEqual([{inviteId: invitation.id}]);
});
