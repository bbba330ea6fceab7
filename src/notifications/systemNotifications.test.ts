import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {
  buildAlert,
  buildAlerts,
  buildInboxItem,
  buildReminder,
} from '../../test/notificationBuilders';
import {refuse} from '../../test/server/endpoint';
import {mockEndpoint} from '../../test/server/server';
import type {Alerts} from '../api/generated';
import {fetchAlertsInBackground} from './fetchAlertsInBackground';
import {syncSystemNotifications} from './systemNotifications';

const reminder = buildReminder();
const sentReminder = buildAlert(
  buildInboxItem({id: reminder.id, subject: {kind: 'reminder', reminder}}),
);

let services: FakeServices;

function syncAlerts(fields: Partial<Alerts>): Promise<void> {
  return syncSystemNotifications(services, buildAlerts(fields));
}

function syncEntries(itemCount: number, createdAt: string): Promise<void> {
  const item = buildInboxItem({sequence: itemCount, createdAt});
  return syncAlerts({alerts: [buildAlert(item, itemCount)]});
}

beforeEach(() => {
  services = createFakeServices();
});

test('an entry is shown once, without its amount', async () => {
  await syncEntries(1, '2027-03-15T02:00:00Z');
  await syncEntries(1, '2027-03-15T02:00:00Z');

  const {announcedTitles, displayed} = services.notificationPresenter;
  expect(announcedTitles).toEqual(['Ben added a sale']);
  expect(displayed[0].body).toBe('Lunch · Food Stall');
});

test('a burst raises one notification, and a later entry raises it again', async () => {
  const presenter = services.notificationPresenter;
  await syncEntries(1, '2027-03-15T02:00:00Z');
  await syncEntries(50, '2027-03-15T02:00:09Z');
  expect(presenter.announcedTitles).toEqual(['Ben added a sale']);
  expect(presenter.displayed).toMatchObject([{title: 'Ben added 50 entries'}]);

  await syncEntries(51, '2027-03-15T02:30:00Z');

  expect(presenter.announcedTitles[1]).toBe('Ben added 51 entries');
});

test('an entry that was undone or read is dismissed', async () => {
  await syncEntries(1, '2027-03-15T02:00:00Z');

  await syncAlerts({});

  expect(services.notificationPresenter.displayed).toEqual([]);
});

test('a reminder that fired on the phone is not shown again when the server sends it', async () => {
  await syncAlerts({upcomingReminders: [reminder]});
  services.reminderScheduler.pending = [];

  await syncAlerts({alerts: [sentReminder]});

  expect(services.notificationPresenter.announcedTitles).toEqual([]);
});

test('a reminder whose alarm is late is shown at once and its alarm is cancelled', async () => {
  await syncAlerts({upcomingReminders: [reminder]});

  await syncAlerts({alerts: [sentReminder]});
  await syncAlerts({alerts: [sentReminder]});

  expect(services.notificationPresenter.announcedTitles).toEqual([
    'Bill due Mar 16',
  ]);
  expect(services.reminderScheduler.pending).toEqual([]);
});

test('a background fetch shows alerts and schedules reminders in the phone’s language', async () => {
  await services.tokenStore.setToken('token');
  services.device.locale = 'fil-PH';
  mockEndpoint('getAlerts', () =>
    buildAlerts({
      alerts: [buildAlert(buildInboxItem())],
      upcomingReminders: [reminder],
    }),
  );

  await fetchAlertsInBackground(services);

  expect(services.notificationPresenter.announcedTitles).toEqual([
    'Nagtala ng benta si Ben',
  ]);
  expect(await services.reminderScheduler.listPendingIds()).toEqual([
    'reminder-1',
  ]);
});

test('a background fetch cancels the reminders of an ended session', async () => {
  await services.tokenStore.setToken('token');
  await syncAlerts({upcomingReminders: [reminder]});
  mockEndpoint('getAlerts', () => refuse(401, {code: 'unauthorized'}));

  await fetchAlertsInBackground(services);

  expect(services.reminderScheduler.pending).toEqual([]);
});
