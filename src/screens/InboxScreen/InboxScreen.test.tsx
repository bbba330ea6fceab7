import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  buildAlert,
  buildAlerts,
  buildInboxItem,
  buildReminder,
} from '../../../test/notificationBuilders';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {dropConnection, refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {InboxItem} from '../../api/generated';
import {navigationRef} from '../../navigation/rootStack';

const INBOX = {route: {name: 'Inbox'}} as const;

function mockInbox(item: InboxItem): void {
  mockEndpoint('listNotifications', () => ({items: [item], nextCursor: null}));
  mockEndpoint('getAlerts', () => buildAlerts({alerts: [buildAlert(item)]}));
}

function mockUpcomingReminder(): void {
  mockEndpoint('getAlerts', () =>
    buildAlerts({upcomingReminders: [buildReminder()]}),
  );
}

test('a live event puts the unread count on the bell', async () => {
  const {id: spaceId} = addSpace({});
  const {services} = await renderApp();
  await screen.findByRole('button', {name: 'Inbox'});
  await waitFor(() => expect(listRequests('getAlerts')).toHaveLength(1));

  mockInbox(buildInboxItem({spaceId}));
  await act(async () =>
    services.pushGateway.triggerMessage({type: 'space_changed', spaceId}),
  );

  expect(
    await screen.findByRole('button', {name: 'Inbox, 1 unread'}),
  ).toBeOnTheScreen();
});

test('a row is marked as read and opens its entry in its own space', async () => {
  const {id: spaceId} = addSpace({});
  mockInbox(buildInboxItem({spaceId}));
  mockEndpoint('getEntry', () => refuse(404, {code: 'not_found'}));
  const {user} = await renderApp(INBOX);

  await user.press(await screen.findByText('Ben added a sale'));

  await waitFor(() =>
    expect(listRequests('getEntry')[0]).toEqual({spaceId, entryId: 'sale-1'}),
  );
  expect(listRequests('markNotificationRead')).toEqual([
    {notificationId: 'item-1'},
  ]);
});

test.each([
  [
    'club_contribution',
    'Contribution due Mar 16',
    'getSavingsClub',
    'SavingsClub',
  ],
  ['pay_day', 'Pay day Mar 16', 'getPayroll', 'TeamPay'],
] as const)(
  'a %s reminder opens its screen in its own space',
  async (kind, title, endpoint, routeName) => {
    const {id: spaceId} = addSpace({});
    const reminder = buildReminder({spaceId, kind, entryId: null, note: null});
    mockInbox(buildInboxItem({spaceId, subject: {kind: 'reminder', reminder}}));
    mockEndpoint(endpoint, dropConnection);
    const {user} = await renderApp(INBOX);

    await user.press(await screen.findByText(title));

    await waitFor(() =>
      expect(listRequests(endpoint).at(-1)).toMatchObject({spaceId}),
    );
    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
  },
);

test('a join request is approved in place, in the request’s group', async () => {
  const {id: spaceId} = addSpace({});
  const subject = {
    kind: 'join_request',
    joinRequestId: 'request-1',
    name: 'Rico',
    email: 'rico@example.com',
    suggestedRole: 'add',
    status: 'pending',
  } as const;
  mockInbox(buildInboxItem({spaceId, subject}));
  mockEndpoint('approveJoinRequest', () => undefined);
  const {user} = await renderApp(INBOX);

  await user.press(await screen.findByRole('button', {name: 'Approve Rico'}));
  await user.press(await screen.findByRole('button', {name: 'Add to group'}));

  await waitFor(() =>
    expect(listRequests('approveJoinRequest')).toEqual([
      {spaceId, joinRequestId: 'request-1', approval: {role: 'add'}},
    ]),
  );
});

test('a failed change of a group’s alerts is reported and taken back', async () => {
  addSpace({name: 'Food Stall'});
  mockEndpoint('setGroupMuted', () =>
    refuse(503, {code: 'service_unavailable'}),
  );
  const {user} = await renderApp(INBOX);
  await user.press(
    await screen.findByRole('button', {name: 'Alerts for new entries'}),
  );

  await user.press(await screen.findByRole('switch', {name: /Food Stall/}));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: /Food Stall/})).toBeChecked();
});

test('permission is requested once, when there is first a reminder', async () => {
  const services = createFakeServices();
  services.notificationPresenter.permission = 'undetermined';
  await renderApp({services, ...INBOX});
  await screen.findByText('Nothing here yet');
  expect(services.notificationPresenter.promptCount).toBe(0);

  mockUpcomingReminder();
  await act(async () => services.pushGateway.triggerMessage({type: 'stale'}));

  await waitFor(() =>
    expect(services.reminderScheduler.pending).toHaveLength(1),
  );
  expect(services.notificationPresenter.promptCount).toBe(1);
});

test('with permission denied the inbox works and a banner opens the settings', async () => {
  const services = createFakeServices();
  services.notificationPresenter.permission = 'denied';
  mockInbox(buildInboxItem());
  const {user} = await renderApp({services, ...INBOX});
  await screen.findByText('Ben added a sale');

  await user.press(screen.getByText(/Notifications are off/));

  expect(services.device.settingsOpenCount).toBe(1);
  expect(services.notificationPresenter.displayed).toEqual([]);
});

test('without exact alarms a banner opens the alarm setting', async () => {
  const services = createFakeServices();
  services.reminderScheduler.allowsExactAlarms = false;
  mockUpcomingReminder();
  const {user} = await renderApp({services, ...INBOX});

  await user.press(await screen.findByText(/Reminders may arrive late/));

  expect(services.reminderScheduler.settingsOpenCount).toBe(1);
});

test('a pressed notification does not switch the space under an unsaved form', async () => {
  const {id: spaceId} = addSpace({});
  const {user, services} = await renderApp({route: {name: 'AccountEditor'}});
  await user.type(await screen.findByLabelText('Account name'), 'Drawer');

  await act(async () =>
    services.notificationPresenter.pressHandler?.({
      route: {name: 'Members'},
      spaceId,
      notificationId: 'item-1',
    }),
  );

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('AccountEditor');
  expect(listRequests('markNotificationRead')).toEqual([]);
});

test('a pressed notification closes the open screens and opens its subject', async () => {
  const {id: spaceId} = addSpace({});
  const {services} = await renderApp({route: {name: 'Accounts'}});

  await act(async () =>
    services.notificationPresenter.pressHandler?.({
      route: {name: 'Inbox'},
      spaceId,
      notificationId: null,
    }),
  );

  await screen.findByText('Nothing here yet');
  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
    'Tabs',
    'Inbox',
  ]);
});

test('the end of the session unregisters the phone and cancels its reminders', async () => {
  mockUpcomingReminder();
  const {services} = await renderApp();
  await waitFor(() =>
    expect(services.reminderScheduler.pending).toHaveLength(1),
  );
  expect(services.pushGateway.isRegistered).toBe(true);

  mockEndpoint('getAlerts', () => refuse(401, {code: 'unauthorized'}));
  await act(async () => services.pushGateway.triggerMessage({type: 'stale'}));
  await advanceTime(1_000);

  await waitFor(() => expect(services.reminderScheduler.pending).toEqual([]));
  expect(services.pushGateway.isRegistered).toBe(false);
});
