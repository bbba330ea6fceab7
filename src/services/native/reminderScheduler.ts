import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import type {ReminderScheduler, ScheduledReminder} from '../ReminderScheduler';
import {createChannel, toNotifeeNotification} from './notifeeNotification';

/** iOS keeps 64 pending notifications and silently drops the others. */
const MAX_REMINDER_COUNT = 50;
/** Notifee throws for a past time, and scheduling 50 reminders takes a moment. */
const MIN_LEAD_TIME_MS = 5_000;

async function canUseExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function selectNearest(reminders: ScheduledReminder[]): ScheduledReminder[] {
  return reminders
    .filter(({fireAt}) => Date.parse(fireAt) > Date.now() + MIN_LEAD_TIME_MS)
    .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt))
    .slice(0, MAX_REMINDER_COUNT);
}

async function scheduleReminder(
  reminder: ScheduledReminder,
  isExact: boolean,
): Promise<void> {
  await createChannel(reminder.channel);
  await notifee.createTriggerNotification(
    toNotifeeNotification(reminder, false),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(reminder.fireAt),
      // Without the permission, Notifee accepts an exact alarm and schedules nothing.
      alarmManager: {
        type: isExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

export function createReminderScheduler(): ReminderScheduler {
  // Kept in memory, so each start schedules everything again: a force stop clears Android's alarms.
  let fingerprints = new Set<string>();

  async function replaceReminders(
    reminders: ScheduledReminder[],
  ): Promise<string[]> {
    const isExact = await canUseExactAlarms();
    const pendingIds = await notifee.getTriggerNotificationIds();
    const nearest = selectNearest(reminders);
    const ids = nearest.map(({id}) => id);
    for (const id of pendingIds.filter(pendingId => !ids.includes(pendingId))) {
      await notifee.cancelTriggerNotification(id);
    }

    const previousFingerprints = fingerprints;
    fingerprints = new Set();
    for (const reminder of nearest) {
      const fingerprint = JSON.stringify([reminder, isExact]);
      if (
        !previousFingerprints.has(fingerprint) ||
        !pendingIds.includes(reminder.id)
      ) {
        await scheduleReminder(reminder, isExact);
      }
      fingerprints.add(fingerprint);
    }
    return ids;
  }

  return {
    replaceReminders,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    canUseExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
