import type {SystemNotification} from './NotificationPresenter';

export interface ScheduledReminder extends SystemNotification {
  /** An RFC 3339 instant. */
  fireAt: string;
}

/** Hands reminders to the system, which shows them even when the app is closed. */
export interface ReminderScheduler {
  /** Schedules the nearest 50 future ones of `reminders`, cancels all others, and returns their ids. */
  replaceReminders(reminders: ScheduledReminder[]): Promise<string[]>;
  /** The ids of the reminders that have not fired yet. */
  listPendingIds(): Promise<string[]>;
  /** False when the system may delay a reminder until the user allows exact alarms. */
  canUseExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}
