import {z} from 'zod';

import type {Alert, Alerts} from '../api/generated';
import type {Services} from '../services/Services';
import {JsonStorage, type StorageItem} from '../store/JsonStorage';
import {buildAlertNotification, buildScheduledReminder} from './content';

/** An entry this soon after its author's previous one updates that notification quietly. */
const BURST_INTERVAL_MS = 60_000;
/** The others of a backlog are only in the inbox. */
const MAX_NEW_ALERT_COUNT = 8;
const MAX_REMEMBERED_REMINDER_COUNT = 300;

const historySchema = z.object({
  /** The latest item of each alert that has been shown, by alert id. */
  shownItems: z.record(
    z.string(),
    z.object({sequence: z.number(), createdAt: z.string()}),
  ),
  /** The reminders that are scheduled or have been shown, newest first. */
  reminderIds: z.array(z.string()),
});

type History = z.infer<typeof historySchema>;

const HISTORY_ITEM: StorageItem<History> = {
  key: 'notificationHistory',
  version: 1,
  schema: historySchema,
};

type NotificationServices = Pick<
  Services,
  'notificationPresenter' | 'reminderScheduler' | 'storage'
>;

let lastUpdate: Promise<void> = Promise.resolve();

/** The app and a background fetch can run at once, and both rewrite the history. */
function runExclusively(update: () => Promise<void>): Promise<void> {
  lastUpdate = lastUpdate.then(update).catch(error => {
    console.warn('Updating the system notifications failed', error);
  });
  return lastUpdate;
}

function continuesBurst({id, latestItem}: Alert, history: History): boolean {
  const shownItem = history.shownItems[id];
  return (
    shownItem !== undefined &&
    Date.parse(latestItem.createdAt) - Date.parse(shownItem.createdAt) <
      BURST_INTERVAL_MS
  );
}

async function applyAlerts(
  {notificationPresenter, reminderScheduler, storage}: NotificationServices,
  summary: Alerts,
): Promise<void> {
  const isGranted = (await notificationPresenter.getPermission()) === 'granted';
  const alerts = isGranted ? summary.alerts : [];
  const reminders = isGranted ? summary.upcomingReminders : [];
  const jsonStorage = new JsonStorage(storage);
  const history = (await jsonStorage.read(HISTORY_ITEM)) ?? {
    shownItems: {},
    reminderIds: [],
  };

  // A sent reminder that is still pending here is late: it is cancelled, and shown below.
  const pendingIds = await reminderScheduler.listPendingIds();
  const firedIds = history.reminderIds.filter(id => !pendingIds.includes(id));
  const scheduledIds = await reminderScheduler.replaceReminders(
    reminders.map(buildScheduledReminder),
  );

  const changedAlerts = alerts.filter(
    ({id, latestItem}) =>
      !firedIds.includes(id) &&
      history.shownItems[id]?.sequence !== latestItem.sequence,
  );
  for (const alert of changedAlerts.slice(0, MAX_NEW_ALERT_COUNT).reverse()) {
    await notificationPresenter.show(
      buildAlertNotification(alert),
      continuesBurst(alert, history),
    );
  }

  const sentIds = alerts
    .filter(({latestItem}) => latestItem.subject.kind === 'reminder')
    .map(({id}) => id);
  await jsonStorage.write(HISTORY_ITEM, {
    shownItems: Object.fromEntries(
      alerts.map(({id, latestItem: {sequence, createdAt}}) => [
        id,
        {sequence, createdAt},
      ]),
    ),
    reminderIds: [...new Set([...scheduledIds, ...sentIds, ...firedIds])].slice(
      0,
      MAX_REMEMBERED_REMINDER_COUNT,
    ),
  });
  await notificationPresenter.dismissOthers(
    [...alerts, ...reminders].map(({id}) => id),
  );
}

/**
 * Makes the system's notifications match a fresh response: schedules the
 * reminders, shows each alert once, and removes what was read or undone.
 */
export function syncSystemNotifications(
  services: NotificationServices,
  summary: Alerts,
): Promise<void> {
  return runExclusively(() => applyAlerts(services, summary));
}

/** Leaves nothing of the last user on the lock screen or in the schedule. */
export function clearSystemNotifications({
  notificationPresenter,
  reminderScheduler,
  storage,
}: NotificationServices): Promise<void> {
  return runExclusively(async () => {
    await reminderScheduler.replaceReminders([]);
    await notificationPresenter.dismissOthers([]);
    await storage.removeItem(HISTORY_ITEM.key);
  });
}
