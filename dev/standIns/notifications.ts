import type {
  NotificationPresenter,
  SystemNotification,
} from '../../src/services/NotificationPresenter';
import type {
  ReminderScheduler,
  ScheduledReminder,
} from '../../src/services/ReminderScheduler';
import {
  DISPLAYED_NOTIFICATIONS_STORAGE_KEY,
  NOTIFICATION_PERMISSION_STORAGE_KEY,
  PRESSED_NOTIFICATION_STORAGE_KEY,
  SCHEDULED_REMINDERS_STORAGE_KEY,
} from '../previewSettings';

function readList<Item>(key: string): Item[] {
  return JSON.parse(localStorage.getItem(key) ?? '[]');
}

function keepDisplayed(
  isKept: (id: string) => boolean,
  ...added: SystemNotification[]
): void {
  const key = DISPLAYED_NOTIFICATIONS_STORAGE_KEY;
  const kept = readList<SystemNotification>(key).filter(({id}) => isKept(id));
  localStorage.setItem(key, JSON.stringify([...kept, ...added]));
}

/** Lists the notifications in localStorage and logs them to the console. */
export const notificationPresenter: NotificationPresenter = {
  getPermission: async () =>
    localStorage.getItem(NOTIFICATION_PERMISSION_STORAGE_KEY) === 'denied'
      ? 'denied'
      : 'granted',
  async requestPermission() {
    console.info('On a phone, the system asks to allow notifications here.');
  },
  async show(notification) {
    console.info(`Notification: ${notification.title} (${notification.body})`);
    keepDisplayed(id => id !== notification.id, notification);
  },
  dismissOthers: async keptIds => keepDisplayed(id => keptIds.includes(id)),
  onPress(handler) {
    const target = localStorage.getItem(PRESSED_NOTIFICATION_STORAGE_KEY);
    localStorage.removeItem(PRESSED_NOTIFICATION_STORAGE_KEY);
    if (target) {
      handler(JSON.parse(target));
    }
    return () => undefined;
  },
};

/** Lists the reminders in localStorage. None fires by itself; the server's copy is shown. */
export const reminderScheduler: ReminderScheduler = {
  async replaceReminders(reminders) {
    const text = JSON.stringify(reminders);
    localStorage.setItem(SCHEDULED_REMINDERS_STORAGE_KEY, text);
    return reminders.map(({id}) => id);
  },
  listPendingIds: async () =>
    readList<ScheduledReminder>(SCHEDULED_REMINDERS_STORAGE_KEY).map(
      ({id}) => id,
    ),
  canUseExactAlarms: async () => true,
  async openExactAlarmSettings() {
    console.info('On Android, the “Alarms & reminders” setting opens here.');
  },
};
