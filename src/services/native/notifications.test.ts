import {EventType} from '@notifee/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';

import {FakeStorage} from '../../../test/fakes/FakeStorage';
import type {ScheduledReminder} from '../ReminderScheduler';
import {createNotificationPresenter} from './notificationPresenter';
import {createReminderScheduler} from './reminderScheduler';

// Only the native module is replaced, so Notifee's own validation checks every call.
jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    requestPermission: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule: Record<string, jest.Mock> = NativeModules.NotifeeApiModule;
const TARGET = {
  route: {name: 'Inbox'},
  spaceId: null,
  notificationId: null,
} as const;
const PRESSED_NOTIFICATION = {data: {target: JSON.stringify(TARGET)}};

function buildReminder(
  id: string,
  fireAt = '2027-03-16T01:00:00Z',
): ScheduledReminder {
  return {
    id,
    fireAt,
    channel: 'reminders',
    title: 'Bill due Mar 16',
    body: 'Electricity',
    target: TARGET,
  };
}

function setSystemSettings(authorizationStatus: number, alarm: number): void {
  const settings = {authorizationStatus, android: {alarm}};
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

function listScheduledIds(): string[] {
  return nativeModule.createTriggerNotification.mock.calls.map(([{id}]) => id);
}

beforeEach(() => {
  for (const method of Object.values(nativeModule).filter(
    jest.isMockFunction,
  )) {
    method.mockReset().mockResolvedValue(undefined);
  }
  nativeModule.getTriggerNotificationIds.mockResolvedValue([]);
  setSystemSettings(1, 1);
});

describe('the reminder scheduler', () => {
  test.each([
    ['an exact alarm when exact alarms are granted', 1, 3],
    ['an inexact alarm when exact alarms are denied', 0, 1],
  ])('uses %s', async (_title, alarmSetting, alarmType) => {
    setSystemSettings(1, alarmSetting);

    await createReminderScheduler().replaceReminders([buildReminder('a')]);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'a',
        android: expect.objectContaining({
          channelId: 'reminders',
          smallIcon: 'ic_notification',
          pressAction: {id: 'default', launchActivity: 'default'},
        }),
      }),
      expect.objectContaining({
        timestamp: 1_805_158_800_000,
        alarmManager: {type: alarmType},
      }),
    );
    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'reminders'}),
    );
  });

  test('skips a reminder whose time has passed', async () => {
    const reminders = [
      buildReminder('past', '2027-03-15T01:00:00Z'),
      buildReminder('future'),
    ];

    const ids = await createReminderScheduler().replaceReminders(reminders);

    expect([ids, listScheduledIds()]).toEqual([['future'], ['future']]);
  });

  test('schedules only the nearest 50', async () => {
    const near = Array.from({length: 50}, (_item, index) =>
      buildReminder(`near-${index}`),
    );

    await createReminderScheduler().replaceReminders([
      buildReminder('far', '2027-04-01T01:00:00Z'),
      ...near,
    ]);

    expect(listScheduledIds()).toHaveLength(50);
    expect(listScheduledIds()).not.toContain('far');
  });

  test('cancels a reminder that is gone, moves a changed one and leaves the others', async () => {
    const scheduler = createReminderScheduler();
    const ids = ['paid', 'moved', 'same'];
    await scheduler.replaceReminders(ids.map(id => buildReminder(id)));
    nativeModule.getTriggerNotificationIds.mockResolvedValue(ids);
    nativeModule.createTriggerNotification.mockClear();

    await scheduler.replaceReminders([
      buildReminder('moved', '2027-03-16T05:00:00Z'),
      buildReminder('same'),
    ]);

    expect(listScheduledIds()).toEqual(['moved']);
    expect(
      nativeModule.cancelAllNotificationsWithIds.mock.calls.map(
        ([cancelledIds]) => cancelledIds,
      ),
    ).toEqual([['paid']]);
  });
});

describe('the notification presenter', () => {
  test('reports a denial only after it has asked', async () => {
    const presenter = createNotificationPresenter(new FakeStorage());
    setSystemSettings(0, 1);
    expect(await presenter.getPermission()).toBe('undetermined');

    await presenter.requestPermission();

    expect(await presenter.getPermission()).toBe('denied');
  });

  test('shows users’ text literally, and an update without a sound', async () => {
    const notification = {...buildReminder('a'), body: '<b>R&B</b>'};

    await createNotificationPresenter(new FakeStorage()).show(
      notification,
      true,
    );

    expect(nativeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        body: '&lt;b>R&amp;B&lt;/b>',
        android: expect.objectContaining({onlyAlertOnce: true}),
      }),
    );
  });

  test('keeps a press until the app subscribes', () => {
    const presenter = createNotificationPresenter(new FakeStorage());
    const handler = jest.fn();
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType.PRESS,
      detail: {notification: PRESSED_NOTIFICATION},
    });

    presenter.onPress(handler);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  test('reports the press that started the app once', async () => {
    const presenter = createNotificationPresenter(new FakeStorage());
    const handler = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: PRESSED_NOTIFICATION,
    });

    presenter.onPress(handler);
    presenter.onPress(handler);
    await jest.advanceTimersByTimeAsync(0);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });
});
