import {screen, waitFor} from '@testing-library/react-native';

import {buildId} from '../../../test/builders';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  INVITE_LINK,
  buildGroupPerson,
  buildInvite,
} from '../../../test/groupBuilders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Person, Role} from '../../api/generated';

let people: Person[];

beforeEach(() => {
  people = [
    buildGroupPerson({email: 'ana@example.com'}),
    buildGroupPerson({
      name: 'Jun',
      kind: 'name_only',
      hasAccount: false,
      role: null,
      joinedAt: null,
    }),
    buildGroupPerson({name: 'Tess', isMe: true, role: 'manage'}),
  ];
  mockEndpoint('listPeople', () => people);
});

async function openMembers(role: Role = 'manage'): Promise<RenderedApp> {
  const app = await renderApp({
    space: addSpace({role}),
    route: {name: 'Members'},
  });
  await screen.findByText('2 members');
  return app;
}

async function pressButtons(
  {user}: RenderedApp,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await user.press((await screen.findAllByRole('button', {name})).at(-1)!);
  }
}

test('a Viewer can only leave, and requests no invites', async () => {
  await openMembers('view');

  expect(
    screen.queryAllByRole('button', {
      name: /Ana|Jun|Add|Invite|QR|settings|Activity/,
    }),
  ).toHaveLength(0);
  expect(screen.getByRole('button', {name: 'Leave group'})).toBeOnTheScreen();
  expect(listRequests('listInvites')).toEqual([]);
});

test('a changed role shows in the list', async () => {
  mockEndpoint('setMemberRole', ({roleRequest}) => {
    people[0].role = roleRequest.role;
  });
  const app = await openMembers();

  await pressButtons(app, /Ana/);
  await app.user.press(
    await screen.findByRole('radio', {name: /Changes nothing/}),
  );
  await pressButtons(app, 'Save role');

  expect(await screen.findByText('Can only look')).toBeOnTheScreen();
});

test('a removal names its consequence before it is sent', async () => {
  mockEndpoint('removeMember', () => {
    Object.assign(people[0], {
      kind: 'former_member',
      role: null,
      removedAt: '2027-03-15T02:00:00Z',
    });
  });
  const app = await openMembers();

  await pressButtons(app, /Ana/, 'Remove from group');
  await screen.findByText(/^Ana can no longer see this group/);
  await pressButtons(app, 'Remove');

  expect(await screen.findByText('Mar 1 to Mar 15')).toBeOnTheScreen();
});

test('the last manager is told why they cannot leave', async () => {
  mockEndpoint('leaveGroup', () => refuse(422, {code: 'last_manager'}));
  const app = await openMembers();

  await pressButtons(app, 'Leave group', 'Leave group');

  expect(await screen.findByText(/^A group needs a manager/)).toBeOnTheScreen();
});

test('the last manager is not offered another role', async () => {
  const app = await openMembers();

  await pressButtons(app, /Tess \(you\)/);

  expect(await screen.findByText(/^A group needs a manager/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save role'})).toBeNull();
});

test('a deleted account is named in the app’s language', async () => {
  Object.assign(people[1], {name: 'Removed member 1', kind: 'former_member'});
  const services = createFakeServices();
  services.device.getLocale = () => 'fil-PH';

  await renderApp({space: addSpace(), route: {name: 'Members'}, services});

  expect(await screen.findByText('Dating miyembro 1')).toBeOnTheScreen();
});

test('a failed email keeps the typed address', async () => {
  mockEndpoint('createInvite', () => refuse(502, {code: 'email_not_sent'}));
  const app = await openMembers();

  await pressButtons(app, 'Invite by email');
  await app.user.paste(
    await screen.findByLabelText('Email address'),
    'bea@example.com',
  );
  await pressButtons(app, 'Send invite');

  expect(
    await screen.findByText(/^The email could not be sent/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'bea@example.com',
  );
});

test('a one-person code carries the chosen role, and its link can be shared', async () => {
  mockEndpoint('createInvite', ({createInviteRequest: {kind, role}}) =>
    buildInvite({kind, role: role!}),
  );
  const app = await openMembers();

  await pressButtons(app, 'Show QR code');
  await app.user.press(await screen.findByText('One person'));
  await app.user.press(screen.getByRole('radio', {name: /Also records sales/}));
  await pressButtons(app, 'Create QR code', 'Share link');

  expect(
    screen.getByText(
      /^Joins at once with the Add role. Works once, until Mar 22/,
    ),
  ).toBeOnTheScreen();
  expect(app.services.fileSharer.sharedTexts[0].text).toBe(
    `Join Tess’s Eatery on Kaha: ${INVITE_LINK}`,
  );
});

test('a revoked invitation leaves the list', async () => {
  const invites = [
    buildInvite({kind: 'email', email: 'bea@example.com', link: null}),
  ];
  mockEndpoint('listInvites', () => invites);
  mockEndpoint('revokeInvite', () => {
    invites.pop();
  });
  const app = await openMembers();

  await pressButtons(app, 'Revoke bea@example.com', 'Revoke');

  await waitFor(() =>
    expect(screen.queryByText('Pending invitations')).toBeNull(),
  );
});

test('offline, invitations say that they need a connection', async () => {
  const {setOnline} = await openMembers();

  await setOnline(false);

  expect(screen.getByText('Invitations need a connection.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Invite by email'})).toBeNull();
});

test('a join request is denied after a confirmation', async () => {
  const request = {
    id: buildId(),
    name: 'Rico',
    email: 'rico@example.com',
    suggestedRole: 'view',
    createdAt: '2027-03-15T01:00:00Z',
  } as const;
  mockEndpoint('listJoinRequests', () => [request]);
  mockEndpoint('denyJoinRequest', () => undefined);
  const app = await openMembers();

  await pressButtons(app, 'Deny Rico');
  await screen.findByText('Deny Rico’s request?');
  await pressButtons(app, 'Deny');

  await waitFor(() =>
    expect(listRequests('denyJoinRequest')).toMatchObject([
      {joinRequestId: request.id},
    ]),
  );
});

test('a person with only a name is renamed', async () => {
  mockEndpoint('renamePerson', ({renamePersonRequest: {name}}) =>
    Object.assign(people[1], {name}),
  );
  const app = await openMembers();

  await pressButtons(app, /Jun/);
  await app.user.paste(await screen.findByLabelText('Name'), 'Jun Cruz');
  await pressButtons(app, 'Save');

  expect(await screen.findByText('Jun Cruz')).toBeOnTheScreen();
});

test('a person with only a name is linked to the chosen member', async () => {
  mockEndpoint('linkPerson', () => people[0]);
  const app = await openMembers();

  await pressButtons(app, /Jun/, 'Link to a member');
  await app.user.press(await screen.findByRole('radio', {name: /Ana/}));
  await screen.findByText('Link Jun to Ana?');
  await pressButtons(app, 'Link');

  await waitFor(() =>
    expect(listRequests('linkPerson')).toMatchObject([
      {
        personId: people[1].id,
        linkPersonRequest: {memberPersonId: people[0].id},
      },
    ]),
  );
});
